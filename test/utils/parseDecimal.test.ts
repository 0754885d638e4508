import { DECIMAL_SEPARATORS } from '@/types/settings';
import { parseDecimal } from '@/utils/parseDecimal';

describe.each(DECIMAL_SEPARATORS)('parseDecimal with decimalSeparator "%s"', (decimalSeparator) => {
  it.each([
    ['0', 0],
    ['42', 42],
    ['007', 7],
    ['1500', 1500],
  ])('reads the integer %j', (text, value) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ value });
  });

  it.each([
    ['27.8', 27.8],
    ['27,8', 27.8],
    ['1.50', 1.5],
    ['1,5000', 1.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['5,', 5],
  ])('reads either mark in %j as the decimal separator', (text, value) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ value });
  });

  it.each([
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['.125', 0.125],
    [',125', 0.125],
    ['1500.125', 1500.125],
    ['1500,125', 1500.125],
  ])('reads three decimals in %j, whose mark cannot group thousands', (text, value) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ value });
  });

  it.each([
    ['1 500', 1500],
    ['1\u00A0500', 1500],
    ['1\u202F500', 1500],
    ['1 500,5', 1500.5],
    ['1 500.5', 1500.5],
    ['1.500,5', 1500.5],
    ['1,500.5', 1500.5],
    ['1.500.000', 1_500_000],
    ['1,500,000', 1_500_000],
    ['1 500 000', 1_500_000],
  ])('reads the grouped thousands of %j', (text, value) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ value });
  });

  it.each([' 12.5', '12.5 ', '\t12,5\n', '\u00A012.5\u00A0'])('ignores the outer spaces of %j', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ value: 12.5 });
  });

  it.each(['', '   '])('returns empty for %j', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ error: 'empty' });
  });

  it.each(['1 5', '1 50', '1 5000', '1. 5', '1 ,5'])(
    'rejects %j, whose inner space is not before three digits',
    (text) => {
      expect(parseDecimal(text, decimalSeparator)).toEqual({ error: 'invalid' });
    },
  );

  it.each(['.', ',', '1..5', '1.2.3', '1,50.5', '1.500.5', '1,500,5', '1.500,000.5', '0.500.000'])(
    'rejects the misplaced marks of %j',
    (text) => {
      expect(parseDecimal(text, decimalSeparator)).toEqual({ error: 'invalid' });
    },
  );

  it.each(['12abc', '12 m', '45%', '1e3', '-3', '+3', '0x10', '1/2', '1 1/4', '1½', 'NaN', 'Infinity'])(
    'rejects %j instead of reading a part of it',
    (text) => {
      expect(parseDecimal(text, decimalSeparator)).toEqual({ error: 'invalid' });
    },
  );

  it('rejects digits that overflow a double', () => {
    expect(parseDecimal('9'.repeat(400), decimalSeparator)).toEqual({ error: 'invalid' });
  });
});

describe('parseDecimal with one mark before exactly three digits', () => {
  it.each([
    ['1.500', ','],
    ['12.500', ','],
    ['123.456', ','],
    [' 1.500 ', ','],
    ['1,500', '.'],
    ['999,000', '.'],
  ] as const)('returns ambiguous for %j when decimalSeparator is "%s"', (text, decimalSeparator) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ error: 'ambiguous' });
  });

  it.each([
    ['1.500', '.'],
    ['1,500', ','],
  ] as const)('reads %j as 1.5 when decimalSeparator is "%s"', (text, decimalSeparator) => {
    expect(parseDecimal(text, decimalSeparator)).toEqual({ value: 1.5 });
  });
});
