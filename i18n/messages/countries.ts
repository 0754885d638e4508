import { COUNTRY_NAMES } from '@/constants/countries';
import { COUNTRY_CODES, type CountryCode } from '@/types/region';
import type { Language } from '@/types/settings';

type CountryMessages = { countries: Record<CountryCode, string> };

function buildMessages(language: Language): CountryMessages {
  const entries = COUNTRY_CODES.map((code) => [code, COUNTRY_NAMES[code][language]]);
  return { countries: Object.fromEntries(entries) };
}

export const countriesMessages = {
  en: buildMessages('en'),
  es: buildMessages('es'),
  pt: buildMessages('pt'),
};
