import {
  computeDesignDemand,
  computeLivestockVolumeM3,
  computeMonthlyDemandM3Day,
} from '@/domain/demand/designDemand';
import {
  buildCropInput,
  buildLivestockInput,
  buildProjectInput,
  buildRegion,
} from '@/test/fixtures/builders';

const REGION = buildRegion({ lowestPsh: 4, et0MmDay: 5 });

describe('computeLivestockVolumeM3', () => {
  it('returns 6.6 m³ for 50 dairy cattle and 200 sheep', () => {
    const lines = [
      { headCount: 50, litresPerHead: 100 },
      { headCount: 200, litresPerHead: 8 },
    ];

    expect(computeLivestockVolumeM3(lines)).toBe(6.6);
  });

  it('returns 0 without lines', () => {
    expect(computeLivestockVolumeM3([])).toBe(0);
  });
});

describe('computeDesignDemand', () => {
  it("divides the volume by the design month's PSH for flowM3h", () => {
    expect(computeDesignDemand(buildProjectInput({ directVolumeM3: 10 }), REGION)).toMatchObject({
      usedMonth: 6,
      dailyVolumeM3: 10,
      psh: 4,
      flowM3h: 2.5,
    });
  });

  it('uses the herd total for livestock', () => {
    expect(computeDesignDemand(buildLivestockInput(), REGION).dailyVolumeM3).toBe(6.6);
  });

  // 50 m³ ÷ the method's efficiency, to one decimal.
  it.each([
    ['drip', 55.6],
    ['sprinkler', 66.7],
    ['furrow', 83.3],
  ] as const)('sizes %s on 1 ha at an ETc of 5 mm/day for %p m³', (irrigationMethod, expectedM3) => {
    const input = buildCropInput({ cropKc: 1, cropAreaHa: 1, irrigationMethod });

    expect(computeDesignDemand(input, REGION).dailyVolumeM3).toBeCloseTo(expectedM3, 1);
  });

  it('scales the crop volume with cropKc and cropAreaHa', () => {
    expect(computeDesignDemand(buildCropInput({ cropKc: 1.2, cropAreaHa: 3 }), REGION).dailyVolumeM3).toBe(
      200,
    );
  });

  it('multiplies ET0 by cropKc for etcMmDay', () => {
    expect(computeDesignDemand(buildCropInput({ cropKc: 1.2 }), REGION).etcMmDay).toBe(6);
  });

  it('reports ET0 without ETc for a direct volume', () => {
    expect(computeDesignDemand(buildProjectInput(), REGION)).toMatchObject({ et0MmDay: 5, etcMmDay: null });
  });

  it('reports a null et0MmDay for a region without ET0', () => {
    expect(computeDesignDemand(buildProjectInput(), buildRegion({ et0: [] })).et0MmDay).toBeNull();
  });

  it('throws for a crop in a region without ET0', () => {
    expect(() => computeDesignDemand(buildCropInput(), buildRegion({ et0: [] }))).toThrow('has no et0');
  });

  it('throws for a null directVolumeM3', () => {
    expect(() => computeDesignDemand(buildProjectInput({ directVolumeM3: null }), REGION)).toThrow(
      'directVolumeM3',
    );
  });

  it.each(['cropKc', 'cropAreaHa', 'irrigationMethod'])('throws for a crop with a null %s', (field) => {
    expect(() => computeDesignDemand(buildCropInput({ [field]: null }), REGION)).toThrow(field);
  });
});

describe('computeMonthlyDemandM3Day', () => {
  // 0.9 ha under drip needs 10 m³ per millimetre of ET0.
  const seasonalRegion = buildRegion({ et0: [8, 5, 5, 4, 2, 1, 2, 2, 4, 4, 5, 10] });
  const summerCrop = buildCropInput({ cropAreaHa: 0.9, irrigationMonths: [1, 2, 12] });

  it('repeats a direct volume in every month', () => {
    expect(computeMonthlyDemandM3Day(buildProjectInput({ directVolumeM3: 10 }), REGION)).toEqual(
      Array(12).fill(10),
    );
  });

  it("follows ET0 in a crop's irrigation months and is 0 in the others", () => {
    expect(computeMonthlyDemandM3Day(summerCrop, seasonalRegion)).toEqual([
      80, 50, 0, 0, 0, 0, 0, 0, 0, 0, 0, 100,
    ]);
  });

  it('includes a fixed design month that is not an irrigation month', () => {
    const input = buildCropInput({ ...summerCrop, designMonthMode: 'fixed', designMonth: 7 });

    expect(computeMonthlyDemandM3Day(input, seasonalRegion)[6]).toBe(20);
  });
});
