import { COUNTRY_ALIASES, COUNTRY_NAMES } from '@/constants/countries';
import type { Country, Division } from '@/types/region';
import { buildSearchKey } from '../text';
import { removeSpaces } from './nameIndex';
import { expandAbbreviations } from './townNames';

/** The search keys of a country and its divisions. They have no spaces, so "N.S.W." and "Edo Mex" match their codes. */
export type AddressKeys = { countryKeys: Set<string>; divisionsByKey: Map<string, Division[]> };

/** One interpretation of a query: a town name, to be matched in `divisions`, or in all of them when it is null. */
export type TownQuery = { nameKey: string; divisions: Division[] | null };

const DIVISION_TYPE =
  '(?:state|estado|edo|provincia|prov|pcia|departamento|depto|dpto|region)(?: (?:of|del?|d[ao]))?';
/** "Provincia de Lima" is also typed as "Lima". */
const DIVISION_PREFIX_PATTERN = new RegExp(
  `^(?:ciudad autonoma de|region metropolitana de|${DIVISION_TYPE}) `,
);
/** "North Dakota" is also typed as "N Dakota". */
const COMPASS_PREFIX_PATTERN = /^(?:north|south|west|western) /;
const TRAILING_DIVISION_TYPE_PATTERN = new RegExp(`(?:^| )${DIVISION_TYPE}$`);
const TOWN_PREFIX_PATTERN =
  /^(?:city|town|near|ciudad|cd|cidade|municipio|cerca|perto)(?: (?:of|de|d[ao]))?(?: |$)/;
const POSTAL_CODE_PATTERN = /\b\d{4,5}(?: ?\d{3,4})?\b/g;

function buildUnspacedKey(text: string): string {
  return removeSpaces(buildSearchKey(text));
}

function listDivisionKeys({ name, codes }: Division): Set<string> {
  const names = Object.values(name);
  const shortNames = names.map((fullName) =>
    buildSearchKey(fullName)
      .replace(DIVISION_PREFIX_PATTERN, '')
      .replace(COMPASS_PREFIX_PATTERN, (prefix) => prefix[0]),
  );
  return new Set([...names, ...shortNames, ...codes].map(buildUnspacedKey));
}

export function buildAddressKeys({ code, divisions }: Country): AddressKeys {
  const divisionsByKey = new Map<string, Division[]>();
  for (const division of divisions) {
    for (const key of listDivisionKeys(division)) {
      divisionsByKey.set(key, [...(divisionsByKey.get(key) ?? []), division]);
    }
  }
  const countryNames = [...Object.values(COUNTRY_NAMES[code]), ...(COUNTRY_ALIASES[code] ?? [])];
  return { countryKeys: new Set(countryNames.map(buildUnspacedKey)), divisionsByKey };
}

/** The divisions whose name or code is `words`. */
export function findDivisions({ divisionsByKey }: AddressKeys, words: string[]): Division[] | null {
  const expandedKey = removeSpaces(expandAbbreviations(words.join(' ')));
  return divisionsByKey.get(words.join('')) ?? divisionsByKey.get(expandedKey) ?? null;
}

/** The divisions with a name or code that starts with `words`. */
export function listDivisionsByPrefix({ divisionsByKey }: AddressKeys, words: string[]): Division[] {
  const prefix = words.join('');
  return [...divisionsByKey].filter(([key]) => key.startsWith(prefix)).flatMap(([, divisions]) => divisions);
}

/** The index at which the longest suffix accepted by `isMatch` starts, or `words.length` when there is none. */
function findSuffixIndex(words: string[], isMatch: (suffix: string[]) => boolean): number {
  const suffixIndex = words.findIndex((_word, index) => isMatch(words.slice(index)));
  return suffixIndex === -1 ? words.length : suffixIndex;
}

function findDivisionIndex(addressKeys: AddressKeys, words: string[]): number {
  return findSuffixIndex(words, (suffix) => findDivisions(addressKeys, suffix) !== null);
}

/** Keeps a country name that ends the name of a division, as in "Western Australia". */
function removeCountry(addressKeys: AddressKeys, words: string[]): string[] {
  const countryIndex = findSuffixIndex(words, (suffix) => addressKeys.countryKeys.has(suffix.join('')));
  return findDivisionIndex(addressKeys, words) < countryIndex ? words : words.slice(0, countryIndex);
}

/** In "Ciudad de Oaxaca", `nameKey` is only the prefix, and `divisionKey` is the town's name. */
function removeTownPrefix(nameKey: string, divisionKey: string): string {
  if (!TOWN_PREFIX_PATTERN.test(nameKey)) return nameKey;
  return nameKey.replace(TOWN_PREFIX_PATTERN, '') || divisionKey || nameKey;
}

/**
 * The distinct interpretations of `searchKey`, each shorter than the one before: the whole key, then the key
 * without its postal code and country, without its division, and without words such as "Ciudad de" and "Estado de".
 */
export function listTownQueries(addressKeys: AddressKeys, searchKey: string): TownQuery[] {
  const allWords = searchKey.replace(POSTAL_CODE_PATTERN, '').split(' ').filter(Boolean);
  if (allWords.length === 0) return [{ nameKey: searchKey, divisions: null }];

  const words = removeCountry(addressKeys, allWords);
  const divisionIndex = findDivisionIndex(addressKeys, words);
  const divisions = findDivisions(addressKeys, words.slice(divisionIndex));
  const nameKey = words.slice(0, divisionIndex).join(' ');
  const shortKey = divisions ? nameKey.replace(TRAILING_DIVISION_TYPE_PATTERN, '') : nameKey;
  const queries = [
    { nameKey: searchKey, divisions: null },
    { nameKey: words.join(' '), divisions: null },
    { nameKey, divisions },
    { nameKey: removeTownPrefix(shortKey, words.slice(divisionIndex).join(' ')), divisions },
  ];
  return queries.filter((query, index) => query.nameKey !== queries[index - 1]?.nameKey);
}
