import { computeDiffuseFraction } from '@/domain/solar/diffuseFraction';

describe('computeDiffuseFraction', () => {
  // The published correlation, evaluated separately and rounded to five decimals.
  it.each([
    [0.1, 0.99],
    [0.3, 0.88751],
    [0.5, 0.60375],
    [0.7, 0.25975],
    [0.78, 0.2108],
    [0.85, 0.2],
  ])('maps a clearness of %p to %p', (clearness, expected) => {
    expect(computeDiffuseFraction(clearness)).toBeCloseTo(expected, 5);
  });

  it.each([0.75, 0.8])('is continuous at a clearness of %p', (clearness) => {
    // Three decimals are those of the coefficients. The variant 21.865 leaves a step of 0.004.
    expect(computeDiffuseFraction(clearness - 1e-9)).toBeCloseTo(computeDiffuseFraction(clearness), 3);
  });
});
