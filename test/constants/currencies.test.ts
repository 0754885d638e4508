import { CURRENCIES } from '@/constants/currencies';
import { COUNTRY_CODES } from '@/types/region';

const LANGUAGES: Record<string, string> = { AU: 'en', US: 'en', BR: 'pt' };

// CLDR has "Bs.S" for Venezuela, whose symbol has been "Bs." since 2021.
it.each(COUNTRY_CODES.filter((code) => code !== 'VE'))(
  'has the CLDR currency symbol for %s',
  (countryCode) => {
    const { code, symbol } = CURRENCIES[countryCode];
    const locale = `${LANGUAGES[countryCode] ?? 'es'}-${countryCode}`;

    const parts = new Intl.NumberFormat(locale, { style: 'currency', currency: code }).formatToParts(1);

    expect(parts).toContainEqual({ type: 'currency', value: symbol });
  },
);
