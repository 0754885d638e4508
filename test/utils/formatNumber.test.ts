import { countDecimals, formatNumber, selectSeparators } from '@/utils/formatNumber';

const SEPARATORS = { decimalSeparator: '.', groupSeparator: ',' } as const;

describe('selectSeparators', () => {
  it.each([
    ['en', ',', { decimalSeparator: '.', groupSeparator: ',' }],
    ['pt', '.', { decimalSeparator: ',', groupSeparator: '.' }],
  ] as const)('ignores the device separator in %s', (language, deviceSeparator, expected) => {
    expect(selectSeparators(language, deviceSeparator)).toEqual(expected);
  });

  it.each(['.', ','])('follows the device separator "%s" in Spanish', (decimalSeparator) => {
    expect(selectSeparators('es', decimalSeparator)).toEqual({ decimalSeparator, groupSeparator: '\u00A0' });
  });

  it.each([null, '٫'])('falls back to a point in Spanish when the device reports %j', (deviceSeparator) => {
    expect(selectSeparators('es', deviceSeparator).decimalSeparator).toBe('.');
  });
});

describe('formatNumber', () => {
  it.each([
    [2.5, 2, '2.50'],
    [55.5556, 1, '55.6'],
    [1.005, 2, '1.01'],
    [999.96, 1, '1,000.0'],
    [1_234_567.4, 0, '1,234,567'],
    [-9.391, 2, '-9.39'],
    [1e-7, 2, '0.00'],
  ])('rounds %d to %i decimals as %s', (value, decimals, expected) => {
    expect(formatNumber(value, { ...SEPARATORS, decimals })).toBe(expected);
  });

  it.each([
    [2.5, 2, '2.5'],
    [100, 2, '100'],
    [100, 0, '100'],
    [0, 2, '0'],
  ])('trims only the fraction zeros of %d at %i decimals', (value, decimals, expected) => {
    expect(formatNumber(value, { ...SEPARATORS, decimals, trimsZeros: true })).toBe(expected);
  });
});

describe('countDecimals', () => {
  it.each([
    [0.063, 3],
    [0.63, 2],
    [6.3, 1],
    [63, 0],
    [630, -1],
  ])('counts the decimals that show two significant digits of %d', (value, expected) => {
    expect(countDecimals(value, 2)).toBe(expected);
  });

  it('returns 0 for zero, which has no logarithm', () => {
    expect(countDecimals(0, 2)).toBe(0);
  });
});
