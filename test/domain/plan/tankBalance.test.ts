import { MONTHS } from '@/constants/months';
import { computeSum } from '@/domain/math/statistics';
import { computeMonthlyShortageDays } from '@/domain/plan/tankBalance';
import { buildMonthlyValues } from '@/test/fixtures/buildPlan';

const monthlyDemandM3Day = buildMonthlyValues(10);
const ONE_ZERO_SUPPLY_CLASS = MONTHS.map(() => [0, 100, 100, 100, 100]);

describe('computeMonthlyShortageDays', () => {
  it('counts the days of a month without supply after a three-day tank is empty', () => {
    const dailySuppliesM3 = buildMonthlyValues(20, { 6: 0 }).map((supplyM3) => Array(5).fill(supplyM3));

    expect(computeMonthlyShortageDays({ dailySuppliesM3, monthlyDemandM3Day, tankVolumeM3: 30 })).toEqual(
      buildMonthlyValues(0, { 6: 27 }),
    );
  });

  it('counts no shortage on the day that exactly empties the tank', () => {
    const shortageDays = computeMonthlyShortageDays({
      dailySuppliesM3: buildMonthlyValues(20, { 6: 0 }).map((supplyM3) => Array(5).fill(supplyM3)),
      monthlyDemandM3Day: buildMonthlyValues(3.2),
      tankVolumeM3: 9.6,
    });

    expect(computeSum(shortageDays)).toBe(30 - 3);
  });

  // One day in five has no supply, and follows such a day with probability 0.45 + 0.55 ÷ 5 = 0.56.
  // The tolerance of 5 days is about twice the standard error of a 30-year mean.
  it.each([
    [0, 73],
    [10, 73 * 0.56],
  ])(
    'counts with one zero-supply class and a tank of %d m³ about %d days a year',
    (tankVolumeM3, expected) => {
      const shortageDays = computeMonthlyShortageDays({
        dailySuppliesM3: ONE_ZERO_SUPPLY_CLASS,
        monthlyDemandM3Day,
        tankVolumeM3,
      });

      expect(computeSum(shortageDays)).toBeCloseTo(expected, -1);
    },
  );
});
