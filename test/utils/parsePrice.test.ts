import { parsePrice } from '@/utils/parsePrice';

describe.each(['.', ','] as const)('with the decimal separator "%s"', (decimalSeparator) => {
  // prettier-ignore
  it.each([
    ['0', 0], ['180', 18_000], [' 180 ', 18_000], ['180.', 18_000], ['5.2', 520], ['5,20', 520], ['.5', 50], ['$.99', 99],
    ['1.15', 115], ['19.99', 1999], ['1,200.50', 120_050], ['1.200,50', 120_050], ['1 200,50', 120_050],
    ['1\u00A0200', 120_000], ['85.000.000', 8_500_000_000], ['85,000,000', 8_500_000_000], ["1'200.000", 120_000_000],
    ['1’200,000.50', 120_000_050], ["1'200", 120_000], ['$180', 18_000], ['R$ 1.234,56', 123_456], ['US$180', 18_000],
    ['U$S 180', 18_000], ['$U 180', 18_000], ['Gs.180', 18_000], ['Gs. 85.000.000', 8_500_000_000], ['₲ 180', 18_000],
    ['S/. 180', 18_000], ['S/.180', 18_000], ['B/.5.20', 520], ['Q180', 18_000], ['180 usd', 18_000], ['180,50 €', 18_050],
    ['$1.250.000.-', 125_000_000], ['\u200E180', 18_000], ['9999999999.99', 999_999_999_999], ['10000000000', 1e12],
  ])('reads "%s" as %d minor units', (text, priceMinor) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ priceMinor });
  });

  it('reads blank text as no price', () => {
    expect(parsePrice('  ', decimalSeparator)).toEqual({ priceMinor: null });
  });

  it.each([
    '₡.500',
    '(5)',
    '5k',
    '2 mil',
    '1.5M',
    '10%',
    '5-6',
    '1e3',
    '1,2,3',
    '12 34',
    'free',
    '$',
    '9'.repeat(41),
  ])('returns invalid for "%s"', (text) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ error: 'invalid' });
  });

  it.each(['0.125', '5,2555', '1200.505'])('returns tooManyDecimals for "%s"', (text) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ error: 'tooManyDecimals' });
  });

  it.each(['10000000000.01', '-5', '$-5'])('returns outOfRange for "%s"', (text) => {
    expect(parsePrice(text, decimalSeparator)).toEqual({ error: 'outOfRange' });
  });

  it('returns ambiguous for the decimal separator before three digits', () => {
    expect(parsePrice(`$2${decimalSeparator}900`, decimalSeparator)).toEqual({ error: 'ambiguous' });
  });
});

it.each([
  ['2,900', '.'],
  ['2.900', ','],
] as const)('reads "%s" as thousands with the decimal separator "%s"', (text, decimalSeparator) => {
  expect(parsePrice(text, decimalSeparator)).toEqual({ priceMinor: 290_000 });
});
