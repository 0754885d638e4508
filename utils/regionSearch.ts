import type { RegionRepository } from '@/services/RegionRepository';
import type { CountryCode, Division, Region, RegionSnapshot } from '@/types/region';
import { LANGUAGES, type Language } from '@/types/settings';
import { buildSearchKey } from './text';

/** The source data writes both "St. Louis" and "Saint Paul", and so do users. */
const ABBREVIATIONS = new Map([
  ['cd', 'ciudad'],
  ['ft', 'fort'],
  ['gral', 'general'],
  ['mt', 'mount'],
  ['st', 'saint'],
  ['sta', 'santa'],
  ['sto', 'santo'],
]);

/** As in "Lubbock TX". The index holds the divisions' names, not their codes. */
const DIVISION_CODE_PATTERN = / [a-z]{2,3}$/;

export type RegionIndexEntry = {
  region: Region;
  division: Division;
  nameKey: string;
  /** The town's names in other languages, `nameKey`, then the division's name. */
  fullKey: string;
};

export type CountryRegions = { divisions: Division[]; regionIndex: RegionIndexEntry[] };

function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

function buildRegionKey(name: string): string {
  return buildSearchKey(name).split(' ').map(expandAbbreviation).join(' ');
}

/** Computes every search key once, so that a keystroke only compares strings. Keeps the order of `regions`. */
function buildRegionIndex(regions: Region[], divisions: Division[], language: Language): RegionIndexEntry[] {
  const divisionsById = new Map(
    divisions.map((division) => [
      division.id,
      { division, divisionKey: buildRegionKey(division.name[language]) },
    ]),
  );

  return regions.map((region) => {
    const divisionEntry = divisionsById.get(region.divisionId);
    if (!divisionEntry) throw new Error(`Region ${region.id} has unknown divisionId ${region.divisionId}`);

    const nameKey = buildRegionKey(region.name[language]);
    const otherNameKeys = LANGUAGES.filter((other) => region.name[other] !== region.name[language]).map(
      (other) => buildRegionKey(region.name[other]),
    );
    const fullKey = [...otherNameKeys, nameKey, divisionEntry.divisionKey].join(' ');
    return { region, division: divisionEntry.division, nameKey, fullKey };
  });
}

export async function loadCountryRegions(
  repository: RegionRepository,
  countryCode: CountryCode,
  language: Language,
): Promise<CountryRegions> {
  const [countries, regions] = await Promise.all([
    repository.listCountries(),
    repository.listRegions(countryCode),
  ]);
  const divisions = countries.find((country) => country.code === countryCode)?.divisions ?? [];
  return { divisions, regionIndex: buildRegionIndex(regions, divisions, language) };
}

function rankMatches(entries: RegionIndexEntry[], searchKey: string): RegionIndexEntry[] {
  const typedWords = searchKey.split(' ');
  const words = typedWords.map(expandAbbreviation);
  const expandedKey = words.join(' ');
  // The last word may be unfinished: "st" also starts "Stockton".
  const unfinishedKey = [...words.slice(0, -1), ...typedWords.slice(-1)].join(' ');
  // Every match holds the first word, unless that is an abbreviation. This one test rejects most entries.
  const requiredText = words[0] === typedWords[0] ? words[0] : '';

  const prefixMatches: RegionIndexEntry[] = [];
  const substringMatches: RegionIndexEntry[] = [];
  const wordMatches: RegionIndexEntry[] = [];
  for (const entry of entries) {
    const { nameKey, fullKey } = entry;
    if (!fullKey.includes(requiredText)) continue;
    if (nameKey.startsWith(unfinishedKey) || nameKey.startsWith(expandedKey)) prefixMatches.push(entry);
    else if (nameKey.includes(unfinishedKey)) substringMatches.push(entry);
    else if (words.every((word) => fullKey.includes(word))) wordMatches.push(entry);
  }
  return prefixMatches.concat(substringMatches, wordMatches);
}

/** Ranks names that start with `query`, then names that contain it, then entries whose `fullKey` holds all its words. */
export function searchRegions(
  regionIndex: RegionIndexEntry[],
  { query, divisionId }: { query: string; divisionId: string | null },
): RegionIndexEntry[] {
  const entries =
    divisionId === null ? regionIndex : regionIndex.filter((entry) => entry.division.id === divisionId);
  const searchKey = buildSearchKey(query);
  const matches = rankMatches(entries, searchKey);
  if (matches.length > 0 || !DIVISION_CODE_PATTERN.test(searchKey)) return matches;
  return rankMatches(entries, searchKey.replace(DIVISION_CODE_PATTERN, ''));
}

export function createRegionSnapshot({ region, division }: RegionIndexEntry): RegionSnapshot {
  return { ...region, divisionName: division.name };
}
