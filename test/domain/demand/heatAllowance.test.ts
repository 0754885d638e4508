import { computeMonthlyDemandM3Day, findHeatPeak } from '@/domain/demand/heatAllowance';
import { buildLivestockDemand, buildPeopleDemand, buildRegion } from '@/test/fixtures/builders';
import { buildMonthlyValues } from '@/test/fixtures/buildPlan';

const REGION = buildRegion({ monthlyTemperatureC: buildMonthlyValues(12, { 1: 30, 2: 24 }) });

describe('computeMonthlyDemandM3Day', () => {
  it.each([
    ['dairy', 110],
    ['cowCalf', 110],
    ['sheepGoat', 11.2],
    ['beef', 75],
    ['horse', 75],
    ['pig', 34],
    ['poultry', 0.6],
  ] as const)('raises 1,000 %s to %d m³ at 30 °C', (animalType, expected) => {
    expect(computeMonthlyDemandM3Day([buildLivestockDemand({ [animalType]: 1000 })], REGION)[0]).toBeCloseTo(
      expected,
    );
  });

  it('does not lower the intake below 20 °C', () => {
    expect(computeMonthlyDemandM3Day([buildLivestockDemand({ beef: 100 })], REGION)[5]).toBe(5);
  });

  it('adds nothing when hasHeatAllowance is false', () => {
    expect(
      computeMonthlyDemandM3Day(
        [buildLivestockDemand({ beef: 100 }, { hasHeatAllowance: false })],
        REGION,
      )[0],
    ).toBe(5);
  });

  it('adds nothing for a region without monthlyTemperatureC', () => {
    expect(
      computeMonthlyDemandM3Day(
        [buildLivestockDemand({ beef: 100 })],
        buildRegion({ monthlyTemperatureC: undefined }),
      )[0],
    ).toBe(5);
  });
});

describe('findHeatPeak', () => {
  it('returns the total of all demands in the hottest month', () => {
    expect(findHeatPeak([buildLivestockDemand({ beef: 100 }), buildPeopleDemand(10)], REGION)).toEqual({
      month: 1,
      dailyVolumeM3: 8.5,
    });
  });

  it('ignores a hotter month in which the herd is inactive', () => {
    expect(findHeatPeak([buildLivestockDemand({ beef: 100 }, { activeMonths: [2, 3] })], REGION)).toEqual({
      month: 2,
      dailyVolumeM3: 6,
    });
  });

  it('returns null when no active month exceeds 20 °C', () => {
    expect(findHeatPeak([buildLivestockDemand({ beef: 100 }, { activeMonths: [6] })], REGION)).toBeNull();
  });
});
