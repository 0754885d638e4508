import { computeDemandVolumeM3, computeTotalVolumeM3 } from '@/domain/demand/dailyVolume';
import {
  buildCropDemand,
  buildDirectDemand,
  buildLivestockDemand,
  buildPeopleDemand,
  buildRegion,
} from '@/test/fixtures/builders';

const REGION = buildRegion({ et0MmDay: 5 });

describe('computeDemandVolumeM3', () => {
  it('returns 6.6 m³ for 50 dairy cattle and 200 sheep', () => {
    expect(computeDemandVolumeM3(buildLivestockDemand({ dairy: 50, sheepGoat: 200 }), REGION, 1)).toBe(6.6);
  });

  it('returns 7 m³ for 140 people at 50 L', () => {
    expect(computeDemandVolumeM3(buildPeopleDemand(140, { litresPerPerson: 50 }), REGION, 1)).toBe(7);
  });

  it.each([
    ['drip', 55.6],
    ['sprinkler', 66.7],
    ['furrow', 83.3],
  ] as const)('maps 1 ha at Kc 1 under %s to %d m³', (irrigationMethod, expected) => {
    expect(computeDemandVolumeM3(buildCropDemand({ irrigationMethod }), REGION, 1)).toBeCloseTo(expected, 1);
  });

  it('returns 0 outside activeMonths', () => {
    expect(computeDemandVolumeM3(buildDirectDemand(10, { activeMonths: [5, 6] }), REGION, 7)).toBe(0);
  });
});

describe('computeTotalVolumeM3', () => {
  it('adds the demands that are active in each month', () => {
    const demands = [buildDirectDemand(10), buildPeopleDemand(20, { activeMonths: [6] })];

    expect([5, 6].map((month) => computeTotalVolumeM3(demands, REGION, month))).toEqual([10, 12]);
  });
});
