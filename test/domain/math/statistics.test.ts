import { computeSum, scaleToTotal } from '@/domain/math/statistics';

describe('computeSum', () => {
  it('adds the values', () => {
    expect(computeSum([1, 2, 4])).toBe(7);
  });

  it('returns 0 for an empty array', () => {
    expect(computeSum([])).toBe(0);
  });
});

describe('scaleToTotal', () => {
  it('keeps the proportions of the weights', () => {
    expect(scaleToTotal([1, 3], 20)).toEqual([5, 15]);
  });

  it('returns zeros for all-zero weights', () => {
    expect(scaleToTotal([0, 0], 0)).toEqual([0, 0]);
  });
});
