import { computeSum } from '@/domain/math/statistics';
import { computeClearnessQuantile, listDailyIrradiationsKwhM2 } from '@/domain/solar/clearness';

describe('computeClearnessQuantile', () => {
  // Each probability is Duffie and Beckman's equation 2.9.4 at expectedClearness, rounded to four decimals.
  it.each([
    { meanClearness: 0.3, probability: 0.3652, expectedClearness: 0.2 },
    { meanClearness: 0.3, probability: 0.8262, expectedClearness: 0.5 },
    { meanClearness: 0.5, probability: 0.0982, expectedClearness: 0.2 },
    { meanClearness: 0.5, probability: 0.8282, expectedClearness: 0.7 },
    { meanClearness: 0.7, probability: 0.3645, expectedClearness: 0.7 },
  ])(
    'returns $expectedClearness at probability $probability and mean $meanClearness',
    ({ expectedClearness, ...query }) => {
      expect(computeClearnessQuantile(query)).toBeCloseTo(expectedClearness, 3);
    },
  );

  it.each([0.3, 0.4, 0.5, 0.6, 0.7])('describes a distribution whose mean is %p', (meanClearness) => {
    const quantiles = Array.from({ length: 100 }, (_, index) =>
      computeClearnessQuantile({ meanClearness, probability: (index + 0.5) / 100 }),
    );

    // The explicit gamma approximates the root of the equation for the mean.
    expect(computeSum(quantiles) / 100).toBeCloseTo(meanClearness, 2);
  });
});

describe('listDailyIrradiationsKwhM2', () => {
  function listRelativeIrradiations(meanClearness: number): number[] {
    const irradiationsKwhM2 = listDailyIrradiationsKwhM2({
      psh: 1,
      extraterrestrialKwhM2: 1 / meanClearness,
      latitudeDeg: 0,
    });
    return irradiationsKwhM2.map((irradiationKwhM2) => Number(irradiationKwhM2.toFixed(9)));
  }

  it.each([0, 0.5, 3.9, 7, 9.5])('returns five days whose mean is a psh of %p', (psh) => {
    const irradiationsKwhM2 = listDailyIrradiationsKwhM2({ psh, extraterrestrialKwhM2: 10, latitudeDeg: 0 });

    expect(irradiationsKwhM2).toHaveLength(5);
    expect(computeSum(irradiationsKwhM2) / 5).toBeCloseTo(psh, 9);
  });

  it.each([
    [-12, 0.6],
    [60, 0.95],
  ])('scales the spread at latitude %i by %d, against 0.42 at the equator', (latitudeDeg, expected) => {
    const [overcastKwhM2] = listDailyIrradiationsKwhM2({ psh: 5, extraterrestrialKwhM2: 10, latitudeDeg });
    const [equatorKwhM2] = listDailyIrradiationsKwhM2({ psh: 5, extraterrestrialKwhM2: 10, latitudeDeg: 0 });

    expect((5 - overcastKwhM2) / (5 - equatorKwhM2)).toBeCloseTo(expected / 0.42);
  });

  it('orders the days from overcast to clear', () => {
    const irradiations = listRelativeIrradiations(0.5);

    expect(irradiations).toEqual([...irradiations].sort((first, second) => first - second));
  });

  it.each([
    [0.03, 0.1],
    [0.95, 0.85],
  ])('clamps a mean clearness of %p to %p', (meanClearness, bound) => {
    expect(listRelativeIrradiations(meanClearness)).toEqual(listRelativeIrradiations(bound));
  });
});
