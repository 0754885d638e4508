import {
  assessSelectedPipe,
  assessPipe,
  exceedsRating,
  findSuitableMaterial,
  recommendPipeSize,
} from '@/domain/hydraulics/pipeAdvice';
import { buildProjectInput } from '@/test/fixtures/builders';

// Calculated separately for 2.5 m³/h through 50 m of PVC, with 10% minor losses:
//   size, mm       25     32     40     50
//   bore, mm       21.6   27.8   35.2   44
//   velocity, m/s  1.90   1.14   0.71   0.46
//   loss, m        10.01  2.93   0.93   0.31
const DUTY = { ...buildProjectInput({ countryCode: 'BR', staticHeadM: 30, pipeLengthM: 50 }), flowM3h: 2.5 };

describe('exceedsRating', () => {
  it.each([
    [10.1, 10, true],
    [10, 10, false],
    [99, null, false],
  ])('compares %p bar with a rating of %p as %p', (pressureBar, ratingBar, expected) => {
    expect(exceedsRating(pressureBar, ratingBar)).toBe(expected);
  });
});

describe('assessPipe', () => {
  it.each([
    { innerDiameterMm: 21.6, staticHeadM: 70, expected: 'overpressure' },
    { innerDiameterMm: 21.6, staticHeadM: 30, expected: 'highVelocity' },
    { innerDiameterMm: 27.8, staticHeadM: 29, expected: 'highFriction' },
    { innerDiameterMm: 27.8, staticHeadM: 30, expected: 'suitable' },
    { innerDiameterMm: 27.8, staticHeadM: 60, expected: 'suitable' },
    { innerDiameterMm: 27.8, staticHeadM: 61, expected: 'lowSurgeMargin' },
    { innerDiameterMm: 44, staticHeadM: 30, expected: 'lowVelocity' },
  ])(
    'returns $expected for a 7.5 bar bore of $innerDiameterMm mm at $staticHeadM m',
    ({ innerDiameterMm, staticHeadM, expected }) => {
      expect(assessPipe({ ...DUTY, staticHeadM }, { innerDiameterMm, ratingBar: 7.5 }).pipeStatus).toBe(
        expected,
      );
    },
  );

  it('returns the velocity in the assessed bore', () => {
    expect(assessPipe(DUTY, { innerDiameterMm: 27.8, ratingBar: 7.5 }).velocityMs).toBeCloseTo(1.14, 2);
  });
});

describe('recommendPipeSize', () => {
  it('returns the smallest size with a velocity of at most 1.5 m/s', () => {
    expect(recommendPipeSize({ ...DUTY, pipeLengthM: 1 })?.id).toBe('pvcMetric-32');
  });

  it('skips a size that loses more than 10% of nonFrictionHeadM', () => {
    expect(recommendPipeSize({ ...DUTY, staticHeadM: 29 })?.id).toBe('pvcMetric-40');
  });

  it('counts drawdown and outlet head in the loss limit', () => {
    expect(recommendPipeSize({ ...DUTY, staticHeadM: 10, drawdownM: 10, outletHeadM: 10 })?.id).toBe(
      'pvcMetric-32',
    );
  });

  it('accepts a loss of up to 1 m at any head', () => {
    expect(recommendPipeSize({ ...DUTY, staticHeadM: 0 })?.id).toBe('pvcMetric-40');
  });

  it('accepts a low velocity', () => {
    expect(recommendPipeSize({ ...DUTY, flowM3h: 0.1 })?.id).toBe('pvcMetric-20');
  });

  it("stays in the selected size's series", () => {
    expect(recommendPipeSize({ ...DUTY, pipeSizeId: 'pvcSchedule40-2' })?.seriesId).toBe('pvcSchedule40');
  });

  it("tries a stronger series of the country's unit when no rating is 20% above the pressure", () => {
    expect(recommendPipeSize({ ...DUTY, staticHeadM: 65 })?.id).toBe('pvcPn10-32');
  });

  it('accepts steel at any pressure', () => {
    expect(recommendPipeSize({ ...DUTY, pipeMaterial: 'steel', staticHeadM: 300 })?.id).toBe(
      'steelSchedule40-1',
    );
  });

  it('returns null when no series of the material has a size', () => {
    expect(recommendPipeSize({ ...DUTY, pipeMaterial: 'hdpe', staticHeadM: 220 })).toBeNull();
  });
});

describe('findSuitableMaterial', () => {
  it('returns steel when 34 bar exceeds every plastic rating of a wide enough size', () => {
    expect(findSuitableMaterial({ ...DUTY, staticHeadM: 290 })).toBe('steel');
  });
});

// The weakest listed PVC is rated 6 bar, which leaves a 20% surge margin up to 51 m of head.
describe('assessSelectedPipe', () => {
  it.each([
    { pipeSizeId: null, staticHeadM: 47, expected: 'suitable' },
    { pipeSizeId: null, staticHeadM: 50, expected: 'unknownRating' },
    { pipeSizeId: null, staticHeadM: 110, expected: 'unknownRating' },
    { pipeSizeId: 'pvcMetric-32', staticHeadM: 77, expected: 'overpressure' },
  ])('returns $expected for pipeSizeId $pipeSizeId at $staticHeadM m', ({ expected, ...overrides }) => {
    expect(assessSelectedPipe({ ...DUTY, ...overrides }, 27.8).pipeStatus).toBe(expected);
  });
});
