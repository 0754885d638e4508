import { isWithinRange } from '@/domain/math/ranges';

describe('isWithinRange', () => {
  it.each([0.5, 0.8, 1])('accepts %p in 0.5 to 1', (value) => {
    expect(isWithinRange(value, { min: 0.5, max: 1 })).toBe(true);
  });

  it.each([0.49, 1.2, NaN, Infinity])('rejects %p in 0.5 to 1', (value) => {
    expect(isWithinRange(value, { min: 0.5, max: 1 })).toBe(false);
  });

  it('rejects an exclusive minimum', () => {
    expect(isWithinRange(0, { min: 0, max: 1, isMinExclusive: true })).toBe(false);
  });

  it('accepts a value that exceeds the maximum only by floating-point error', () => {
    expect(isWithinRange(0.1 + 0.2, { min: 0, max: 0.3 })).toBe(true);
  });
});
