import { getInstallationPlan, getSupplyStatus } from '@/domain/plan/supplyStatus';
import { buildMonthlyValues, buildPlan } from '@/test/fixtures/buildPlan';

describe('getSupplyStatus', () => {
  it.each([
    [null, 'sufficient'],
    [7.4, 'sufficient'],
    [7.5, 'frequentShortage'],
  ])('maps a shortageDaysPerYear of %p to %s', (shortageDaysPerYear, expected) => {
    expect(getSupplyStatus(buildPlan({ shortageDaysPerYear }), [])).toBe(expected);
  });

  it.each([
    [4.9, 'tankTooSmall'],
    [5, 'sufficient'],
    [null, 'sufficient'],
  ])('maps a tankVolumeM3 of %p at 10 m³/day to %s', (tankVolumeM3, expected) => {
    expect(getSupplyStatus(buildPlan({ tankVolumeM3 }), [])).toBe(expected);
  });

  it('returns deficit before any other status', () => {
    const plan = buildPlan({
      monthlySupplyM3Day: buildMonthlyValues(12, { 6: 9.9 }),
      tankVolumeM3: 1,
      shortageDaysPerYear: 40,
    });

    expect(getSupplyStatus(plan, ['exceedsWellYield'])).toBe('deficit');
  });

  it('does not return sufficient for a pump above the well yield', () => {
    expect(getSupplyStatus(buildPlan(), ['exceedsWellYield'])).toBe('exceedsWellYield');
  });
});

describe('getInstallationPlan', () => {
  it('returns null for a stored plan outside the preliminary range', () => {
    expect(
      getInstallationPlan({ warnings: ['outsidePreliminaryRange'], installationPlan: buildPlan() }),
    ).toBeNull();
  });
});
