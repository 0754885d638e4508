import { en } from '@/i18n/messages';
import { buildCropInput, buildProject, buildRegion } from '@/test/fixtures/builders';
import { buildLocalizer } from '@/test/i18n/buildLocalizer';
import {
  describeIrrigationComparison,
  describeMonthComparison,
  formatArrayChange,
  type Comparison,
} from '@/presenters/comparison';
import { buildMonthlyValues } from './buildPlan';

const FIXED_JANUARY = { designMonthMode: 'fixed', designMonth: 1 } as const;
const localizer = buildLocalizer();

function listCurrentTitles({ rows }: Comparison): string[] {
  return rows.filter(({ isCurrent }) => isCurrent).map(({ title }) => title);
}

describe('describeMonthComparison', () => {
  it('lists an automatic mode before the twelve months for a project in fixed mode', () => {
    const { rows } = describeMonthComparison(buildProject(FIXED_JANUARY), localizer);

    expect(rows.map(({ input }) => input.designMonth)).toEqual([null, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it('marks the fixed month as current', () => {
    const project = buildProject({ designMonthMode: 'fixed', designMonth: 3 });

    expect(listCurrentTitles(describeMonthComparison(project, localizer))).toEqual(['March']);
  });

  it('lists an automatic mode before the twelve months', () => {
    const { rows } = describeMonthComparison(buildProject(), localizer);

    expect(rows.map(({ input }) => input.designMonth)).toEqual([null, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it.each([
    ['lowest', 'June (lowest sun)'],
    ['critical', 'June (hardest)'],
  ] as const)('marks only the row of %s mode as current', (designMonthMode, expected) => {
    const comparison = describeMonthComparison(buildProject({ designMonthMode }), localizer);

    expect(listCurrentTitles(comparison)).toEqual([expected]);
  });

  it('counts the months that a row supplies', () => {
    // No pump sized for 6 sun hours delivers the same volume in 1.
    const region = buildRegion({ lat: 0, psh: buildMonthlyValues(7, { 1: 6, 6: 1, 7: 1 }) });

    const [, january] = describeMonthComparison(
      buildProject({ ...FIXED_JANUARY, panelWp: 800, region }),
      localizer,
    ).rows;

    expect(january.description).toMatch(/^1 panel.*10 of 12 months/);
  });

  it('counts only the irrigation months of a crop', () => {
    const project = buildProject(
      buildCropInput({ designMonthMode: 'critical', irrigationMonths: [1, 2, 3] }),
    );

    expect(describeMonthComparison(project, localizer).rows[0].description).toContain('3 of 3 months');
  });

  it('says why an outOfRange row has no panels', () => {
    const { rows } = describeMonthComparison(
      buildProject({ directVolumeM3: 40, staticHeadM: 250 }),
      localizer,
    );

    expect(rows[0].description).toBe(en.warnings.outsidePreliminaryRange.title);
  });
});

describe('describeIrrigationComparison', () => {
  it('states the daily volume of each method', () => {
    // 50 m³ of ETc ÷ 0.90, 0.75 and 0.60
    const { rows } = describeIrrigationComparison(buildProject(buildCropInput()), localizer);

    expect(rows).toMatchObject([
      { title: 'Drip', description: expect.stringMatching(/55\.6\sm³\/day/) },
      { title: 'Sprinkler', description: expect.stringMatching(/66\.7\sm³\/day/) },
      { title: 'Furrow', description: expect.stringMatching(/83\.3\sm³\/day/) },
    ]);
  });

  it('marks irrigationMethod as current', () => {
    const project = buildProject(buildCropInput({ irrigationMethod: 'furrow' }));

    expect(listCurrentTitles(describeIrrigationComparison(project, localizer))).toEqual(['Furrow']);
  });

  it('states the limit that a method exceeds', () => {
    const project = buildProject(buildCropInput({ cropAreaHa: 30, pipeDiameterMm: 400 }));

    const [, , furrow] = describeIrrigationComparison(project, localizer).rows;

    expect(furrow).toMatchObject({ isValid: false, description: expect.stringMatching(/2,000\sm³/) });
  });

  it.each([
    [0, /no outlet pressure.*sprinklers need/],
    [20, /same outlet pressure, 1\.96\sbar.*sprinklers need/],
  ])('says that the rows share an outletHeadM of %i', (outletHeadM, expected) => {
    const project = buildProject(buildCropInput({ outletHeadM }));

    expect(describeIrrigationComparison(project, localizer).introduction).toMatch(expected);
  });
});

describe('formatArrayChange', () => {
  it.each([
    [1250, '+25%'],
    [670, '−33%'],
    [1000, '0%'],
    [998, '0%'],
  ])('formats the change from 1,000 to %i Wp as %s', (arrayWp, expected) => {
    expect(formatArrayChange({ arrayWp, currentWp: 1000 }, localizer)).toBe(expected);
  });
});
