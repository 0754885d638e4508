import { describePriceError, formatMoney, listPriceReadings } from '@/presenters/price';
import { buildLocalizer } from '@/test/i18n/buildLocalizer';

const localizer = buildLocalizer();

describe('formatMoney', () => {
  it.each([
    { language: 'en', locale: 'en-US', currency: 'USD', symbol: '$', decimals: 2 },
    { language: 'en', locale: 'en-US', currency: 'USD', symbol: '$', decimals: 0 },
    { language: 'pt', locale: 'pt-BR', currency: 'BRL', symbol: 'R$', decimals: 2 },
  ] as const)(
    'matches CLDR for $currency in $locale with $decimals decimals',
    ({ language, locale, currency, symbol, decimals }) => {
      const cldrFormat = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        maximumFractionDigits: decimals,
      });

      expect(formatMoney(123_456_705, { symbol, decimals }, buildLocalizer({ language }))).toBe(
        cldrFormat.format(1_234_567.05),
      );
    },
  );

  it.each([
    ['₡', '₡720.00'],
    ['Q', 'Q\u00A0720.00'],
    ['S/', 'S/\u00A0720.00'],
  ])('joins the symbol %s to the amount as %j', (symbol, expected) => {
    expect(formatMoney(72_000, { symbol, decimals: 2 }, localizer)).toBe(expected);
  });

  it('pads an amount below one unit', () => {
    expect(formatMoney(5, { symbol: '$', decimals: 2 }, localizer)).toBe('$0.05');
  });

  it('keeps every digit of an amount above Number.MAX_SAFE_INTEGER', () => {
    expect(formatMoney(100_000_000_000_000_001n, { symbol: '$', decimals: 2 }, localizer)).toBe(
      '$1,000,000,000,000,000.01',
    );
  });
});

describe('listPriceReadings', () => {
  it.each([
    { text: '2.900', language: 'en', expected: ['2900', '2.90'] },
    { text: '12.000', language: 'en', expected: ['12000', '12'] },
    { text: 'R$ 2,900', language: 'pt', expected: ['2900', '2,90'] },
  ] as const)('returns $expected for "$text" in $language', ({ text, language, expected }) => {
    expect(listPriceReadings(text, buildLocalizer({ language }))).toEqual(expected);
  });

  it('rounds the decimal reading half up to two decimals', () => {
    expect(listPriceReadings('1.255', localizer)).toEqual(['1255', '1.26']);
  });
});

describe('describePriceError', () => {
  it.each([
    ['invalid', '5k', 'Type the whole price in figures, such as 1250.50.'],
    ['tooManyDecimals', '0.125', 'Use two decimals at most.'],
    ['outOfRange', '99999999999', 'Enter a value from 0 to 10,000,000,000.'],
    ['ambiguous', '2.900', 'This could be read two ways. Type 2900 or 2.90.'],
  ] as const)('describes %s for %j', (error, text, expected) => {
    expect(describePriceError(error, text, localizer)).toBe(expected);
  });
});
