import type { RegionRepository } from '@/services/RegionRepository';
import type { CountryCode, Division, Region } from '@/types/region';
import { LANGUAGES, type Language } from '@/types/settings';
import { buildSearchKey } from './text';

const ABBREVIATIONS: Record<string, string> = { st: 'saint', ft: 'fort', mt: 'mount' };

export type RegionIndexEntry = {
  region: Region;
  division: Division;
  nameKey: string;
  /** The town's names in other languages, `nameKey`, then the division's name. */
  fullKey: string;
};

export type CountryRegions = { divisions: Division[]; regionIndex: RegionIndexEntry[] };

/** The source data writes both "St. Louis" and "Saint Paul", and so do users. */
function buildRegionKey(name: string): string {
  return buildSearchKey(name).replace(/\b(st|ft|mt)(?= )/g, (abbreviation) => ABBREVIATIONS[abbreviation]);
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

/** Ranks names that start with `query`, then names that contain it, then matches on the division or another language. */
export function searchRegions(
  regionIndex: RegionIndexEntry[],
  { query, divisionId }: { query: string; divisionId: string | null },
): RegionIndexEntry[] {
  const queryKey = buildRegionKey(query);
  const prefixMatches: RegionIndexEntry[] = [];
  const substringMatches: RegionIndexEntry[] = [];
  const otherMatches: RegionIndexEntry[] = [];

  for (const entry of regionIndex) {
    if (divisionId !== null && entry.division.id !== divisionId) continue;
    if (!entry.fullKey.includes(queryKey)) continue;

    const matchIndex = entry.nameKey.indexOf(queryKey);
    if (matchIndex === 0) prefixMatches.push(entry);
    else if (matchIndex > 0) substringMatches.push(entry);
    else otherMatches.push(entry);
  }
  return prefixMatches.concat(substringMatches, otherMatches);
}
