import { en, pt } from '@/i18n/messages';
import { describeWarnings, type WarningDescription } from '@/presenters/warnings';
import { buildDirectDemand, buildEquipment, buildProject } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import type { ProjectInput } from '@/types/project';
import type { WarningCode } from '@/types/sizingResult';

/** 5 m³/h through 20 mm: 4.42 m/s, with 52.6 m of friction and minor losses. */
const NARROW_PIPE = { demands: [buildDirectDemand(20)], pipeDiameterMm: 20 };
/** Above 25 bar, which no polyethylene size is rated for. */
const DEEP_POLY_WELL = { staticHeadM: 256, pipeMaterial: 'hdpe' } as const;

function getWarning(
  code: WarningCode,
  input: Partial<ProjectInput>,
  localizer = buildLocalizer(),
): WarningDescription {
  const warning = describeWarnings(buildProject(input), localizer).find((item) => item.code === code);
  if (!warning) throw new Error(`The project has no ${code} warning`);
  return { ...warning, message: normalizeSpaces(warning.message) };
}

describe('describeWarnings', () => {
  it('returns an empty list for a project without warnings', () => {
    expect(describeWarnings(buildProject({ pipeDiameterMm: 35 }), buildLocalizer())).toEqual([]);
  });

  it('translates a stored code into the current language', () => {
    const { title } = getWarning('highVelocity', NARROW_PIPE, buildLocalizer({ language: 'pt' }));

    expect(title).toBe(pt.warnings.highVelocity.title);
  });

  it('states the velocity and its limit', () => {
    expect(getWarning('highVelocity', NARROW_PIPE).message).toMatch(/4\.42 m\/s.*1\.50? m\/s/);
  });

  it('includes the minor losses in the friction figure', () => {
    const project = buildProject(NARROW_PIPE);
    project.result = { ...project.result, frictionM: 40, minorLossM: 4, warnings: ['highFriction'] };

    expect(describeWarnings(project, buildLocalizer())[0].message).toMatch(/44\.0\sm/);
  });

  it.each([
    ['metric', /2\.50 m³\/h.*2\.00 m³\/h/],
    ['us', /11\.0 gpm.*8\.8 gpm/],
  ] as const)('states the design flow and the well yield in %s units', (unitSystem, expected) => {
    const { message } = getWarning(
      'exceedsWellYield',
      { wellYieldM3h: 2, equipment: buildEquipment({ pumpFlowM3h: 2.5 }) },
      buildLocalizer({ unitSystem }),
    );

    expect(message).toMatch(expected);
  });

  it('states the rating of a standard size and the pressure', () => {
    const input = { staticHeadM: 100, pipeSizeId: 'pvcMetric-50', pipeDiameterMm: 44 };

    // 100.3 m × 0.0981 = 9.84 bar, rounded up.
    expect(getWarning('pipeOverpressure', input).message).toMatch(/7\.5 bar.*9\.9 bar/);
  });

  it('rounds up a pressure that exceeds the rating by 0.03 bar', () => {
    // 76.8 m × 0.0981 bar/m = 7.53 bar
    const input = { staticHeadM: 76.5, pipeSizeId: 'pvcMetric-50', pipeDiameterMm: 44 };

    const { message } = getWarning('pipeOverpressure', input);

    const [ratingBar, pressureBar] = (message.match(/[\d.]+(?= bar)/g) ?? []).map(Number);
    expect(pressureBar).toBeGreaterThan(ratingBar);
  });

  it('states only the required rating for a typed diameter', () => {
    // 120.2 m × 0.0981 bar/m
    const { message } = getWarning('pipeOverpressure', { staticHeadM: 120 });

    expect(message.match(/[\d.]+ bar/g)).toEqual(['11.8 bar']);
  });

  it('offers the recommended size on the first pipe warning only', () => {
    // The 40 mm size loses 3.3 m, over 10% of the 30 m static head.
    const warnings = describeWarnings(
      buildProject({ ...NARROW_PIPE, wellYieldM3h: 2, equipment: buildEquipment({ pumpFlowM3h: 5 }) }),
      buildLocalizer(),
    );

    expect(warnings).toMatchObject([
      { code: 'pipeOverpressure', recommendedSize: { id: 'pvcMetric-50' } },
      { code: 'exceedsWellYield', recommendedSize: null },
      { code: 'highVelocity', recommendedSize: null },
      { code: 'highFriction', recommendedSize: null },
    ]);
  });

  it('adds decimals when the velocity rounds to the limit', () => {
    // 2.5 m³/h in 24.26 mm is 1.5023 m/s.
    expect(getWarning('highVelocity', { pipeDiameterMm: 24.26 }).message).toContain(
      '1.502 m/s, above the advised 1.500 m/s',
    );
  });

  it('offers no size for lowVelocity', () => {
    expect(getWarning('lowVelocity', {}).recommendedSize).toBeNull();
  });

  it('names another material when no size of the material is suitable', () => {
    expect(getWarning('pipeOverpressure', DEEP_POLY_WELL)).toMatchObject({
      recommendedSize: null,
      message: expect.stringContaining(`${en.pipes.noRecommendation} Change the material to PVC.`),
    });
  });
});
