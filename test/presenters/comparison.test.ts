import { describeIrrigationComparison, describeMonthComparison } from '@/presenters/comparison';
import { buildCropDemand, buildCropInput, buildEquipment, buildProject } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';

const localizer = buildLocalizer();

describe('describeMonthComparison', () => {
  it('marks only the design month as current', () => {
    const { rows } = describeMonthComparison(buildProject(), localizer);

    expect(rows.filter((row) => row.isCurrent).map((row) => row.title)).toEqual(['June (lowest sun)']);
  });

  it('marks no row as current when the saved result has a pump override', () => {
    const { rows } = describeMonthComparison(
      buildProject({ equipment: buildEquipment({ pumpFlowM3h: 2 }) }),
      localizer,
    );

    expect(rows.filter((row) => row.isCurrent)).toEqual([]);
  });

  it('returns a problem and a null change for a smaller system with a deficit', () => {
    const [january] = describeMonthComparison(buildProject({ panelWp: 50 }), localizer).rows;

    expect(january).toMatchObject({
      change: null,
      problem: { label: expect.stringContaining('Not enough water') },
    });
  });

  it('reports a deficit in every row when the well yield is too low', () => {
    const { rows } = describeMonthComparison(buildProject({ wellYieldM3h: 0.5 }), localizer);

    expect(new Set(rows.map((row) => row.problem?.label))).toEqual(new Set(['Not enough water: all year']));
  });
});

describe('describeIrrigationComparison', () => {
  it('reports the warning that a method adds', () => {
    // In 60 mm, drip runs at 1.36 m/s and sprinklers at 1.64 m/s.
    const project = buildProject(buildCropInput({ designMonthMode: 'critical', pipeDiameterMm: 60 }));

    expect(describeIrrigationComparison(project, localizer).rows[1].problem?.label).toBe(
      'The water moves too fast',
    );
  });

  it('reports about +50% of panels for furrows, which pump 0.9 ÷ 0.6 of the volume of drip', () => {
    const project = buildProject(
      buildCropInput({ designMonthMode: 'critical', pipeDiameterMm: 200, panelWp: 50 }),
    );

    expect(describeIrrigationComparison(project, localizer).rows[2].change).toMatch(/^\+(49|50|51)%$/);
  });

  it('states the volume limit in an invalid row', () => {
    const project = buildProject({ demands: [buildCropDemand({ cropAreaHa: 28 })] });

    expect(normalizeSpaces(describeIrrigationComparison(project, localizer).rows[2].description)).toContain(
      'Over the limit of 2,000 m³ a day',
    );
  });
});
