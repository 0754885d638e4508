import { describeMainProblem, describeSupplyStatus, explainSupplyStatus } from '@/presenters/supplyStatus';
import { buildProject } from '@/test/fixtures/builders';
import { buildMonthlyValues, buildPlan } from '@/test/fixtures/buildPlan';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';

const localizer = buildLocalizer();
const DEFICIT = { monthlySupplyM3Day: buildMonthlyValues(12, { 5: 9, 6: 7, 7: 8 }) };

describe('describeSupplyStatus', () => {
  it.each([
    [{}, 'success', 'Enough water in all 12 months'],
    [
      { monthlyDemandM3Day: buildMonthlyValues(10, { 6: 0 }) },
      'success',
      'Enough water in every month you need it',
    ],
    [{ shortageDaysPerYear: 13.6 }, 'warning', 'The tank runs empty about 14 days a year'],
    [{ tankVolumeM3: 2 }, 'error', 'The tank is too small'],
    [DEFICIT, 'error', 'Not enough water: May to July'],
  ])('describes plan %#', (overrides, tone, label) => {
    expect(describeSupplyStatus(buildPlan(overrides), [], localizer)).toEqual({ tone, label });
  });
});

describe('explainSupplyStatus', () => {
  it.each([
    [
      { ...DEFICIT, panelCount: 1 },
      'In June it gives about 7.0 m³/day of the 10.0 m³/day needed. The panels are the limit: add more.',
    ],
    [
      { monthlySupplyM3Day: buildMonthlyValues(12, { 6: 9.98 }) },
      'about 9.98 m³/day of the 10.00 m³/day needed',
    ],
    [{ tankVolumeM3: 2 }, 'at least half a day’s water, 5 m³.'],
    [{ shortageDaysPerYear: 1.2 }, 'Cloudy spells empty the tank about 1 day a year.'],
  ])('explains plan %#', (overrides, expected) => {
    expect(normalizeSpaces(explainSupplyStatus(buildProject(), buildPlan(overrides), localizer)!)).toContain(
      expected,
    );
  });

  it('returns null for a sufficient plan without a tank balance', () => {
    expect(
      explainSupplyStatus(buildProject(), buildPlan({ shortageDaysPerYear: null }), localizer),
    ).toBeNull();
  });
});

describe('describeMainProblem', () => {
  it.each([
    [DEFICIT, ['highVelocity'], 'Not enough water: May to July'],
    [{ shortageDaysPerYear: 14 }, ['pipeOverpressure'], 'This pipe could burst'],
    [{}, ['highVelocity'], 'The water moves too fast'],
    [{}, [], undefined],
  ] as const)('selects the most severe problem of case %#', (overrides, [...warnings], expected) => {
    expect(
      describeMainProblem({ installationPlan: buildPlan(overrides), warnings }, warnings, localizer)?.label,
    ).toBe(expected);
  });
});
