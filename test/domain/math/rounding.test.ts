import {
  removeFloatingPointError,
  roundUpToMultiple,
  roundUpToTwoSignificantDigits,
} from '@/domain/math/rounding';

describe('removeFloatingPointError', () => {
  it('returns the decimal result of binary arithmetic', () => {
    expect(removeFloatingPointError(0.1 + 0.2)).toBe(0.3);
  });
});

describe('roundUpToMultiple', () => {
  it.each([
    [570.9, 580],
    [570.001, 580],
    [570, 570],
    [570.0000000000001, 570],
  ])('rounds %p to %p in steps of 10', (value, expected) => {
    expect(roundUpToMultiple(value, 10)).toBe(expected);
  });
});

describe('roundUpToTwoSignificantDigits', () => {
  it.each([
    [19.8, 20],
    [9.61, 9.7],
    [99.1, 100],
    [1234, 1300],
    [0.00121, 0.0013],
  ])('rounds %p up to %p', (value, expected) => {
    expect(roundUpToTwoSignificantDigits(value)).toBe(expected);
  });

  it.each([0, 1.1, 30, 20_000, Number.MIN_VALUE])('leaves %p unchanged', (value) => {
    expect(roundUpToTwoSignificantDigits(value)).toBe(value);
  });

  it('does not round up floating-point error', () => {
    expect(roundUpToTwoSignificantDigits(3 * 3.2)).toBe(9.6);
  });
});
