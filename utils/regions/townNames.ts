import type { CountryCode, LocalizedName } from '@/types/region';
import { buildSearchKey } from '../text';

/** The source data writes both "St. Louis" and "Saint Paul", and so do users. */
const ABBREVIATIONS: Record<string, string> = {
  cd: 'ciudad',
  cel: 'coronel',
  cnel: 'coronel',
  edo: 'estado',
  ft: 'fort',
  gral: 'general',
  mt: 'mount',
  pto: 'puerto',
  sn: 'san',
  st: 'saint',
  sta: 'santa',
  ste: 'sainte',
  sto: 'santo',
};
/** The days of the month in Spanish. Towns named after a date appear as both "9 de Julio" and "Nueve de Julio". */
// prettier-ignore
const DAY_NAMES = [
  'primero', 'dos', 'tres', 'cuatro', 'cinco', 'seis', 'siete', 'ocho', 'nueve', 'diez', 'once', 'doce',
  'trece', 'catorce', 'quince', 'dieciseis', 'diecisiete', 'dieciocho', 'diecinueve', 'veinte', 'veintiuno',
  'veintidos', 'veintitres', 'veinticuatro', 'veinticinco', 'veintiseis', 'veintisiete', 'veintiocho',
  'veintinueve', 'treinta',
];
const ABBREVIATION_PATTERN = new RegExp(`\\b(?:${Object.keys(ABBREVIATIONS).join('|')}|\\d\\d?)\\b`, 'g');
/** No town name contains it, and `buildSearchKey` keeps it. */
const NAME_SEPARATOR = '|';

export function expandAbbreviations(searchKey: string): string {
  return searchKey.replace(
    ABBREVIATION_PATTERN,
    (word) => ABBREVIATIONS[word] ?? DAY_NAMES[Number(word) - 1] ?? word,
  );
}

/** The search key of each name. One pass over the joined names is several times faster than one pass per name. */
export function buildNameKeys(names: string[]): string[] {
  const keys = expandAbbreviations(buildSearchKey(names.join(NAME_SEPARATOR))).split(NAME_SEPARATOR);
  return names.map((_name, index) => keys[index].trim());
}

export function buildInvariantName(name: string): LocalizedName {
  return { en: name, es: name, pt: name };
}

export function formatTownId(countryCode: CountryCode, geonameId: number): string {
  return `${countryCode.toLowerCase()}-${geonameId}`;
}
