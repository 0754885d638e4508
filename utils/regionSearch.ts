import { MAX_REGION_QUERY_LENGTH } from '@/constants/regions';
import type { RegionRepository } from '@/services/RegionRepository';
import type { CountryCode, Division, Position, RegionSnapshot } from '@/types/region';
import type { Language } from '@/types/settings';
import { listTownQueries } from './regions/address';
import { isNorthernAlaskaPoint, isNorthernAlaskaQuery } from './regions/alaska';
import { locatePoint } from './regions/locatePoint';
import {
  parseCoordinates,
  type CoordinateCandidates,
  type CoordinateError,
} from './regions/parseCoordinates';
import {
  buildRegionIndex,
  type PointEntry,
  type RegionIndex,
  type RegionIndexEntry,
} from './regions/regionIndex';
import { searchTowns } from './regions/searchTowns';
import { buildSearchKey, sortByLabel } from './text';

/** The longest town name has 12 words. */
const MAX_WORD_COUNT = 24;

/** `divisions` are in alphabetical order. */
export type CountryRegions = { divisions: Division[]; regionIndex: RegionIndex };

/** `divisionId` restricts towns, but not coordinates. */
export type RegionQuery = { query: string; divisionId: string | null };

/** Why a query has no matches, or what the user must check in its matches. */
export type RegionNotice =
  | CoordinateError
  | 'noMatch'
  | 'queryTooLong'
  | 'outsideCountry'
  | 'latitudeLimit'
  | 'ambiguousSigns'
  | 'swappedAxes';

export type RegionSearchResult = { matches: RegionIndexEntry[]; notice: RegionNotice | null };

export async function loadCountryRegions(
  repository: RegionRepository,
  countryCode: CountryCode,
  language: Language,
): Promise<CountryRegions> {
  const [countries, regions, gazetteer] = await Promise.all([
    repository.listCountries(),
    repository.listRegions(countryCode),
    repository.getGazetteer(countryCode),
  ]);
  if (regions.length === 0) throw new Error(`The repository has no regions for countryCode ${countryCode}`);

  const divisions = countries.find((country) => country.code === countryCode)?.divisions ?? [];
  const labeledDivisions = divisions.map((division) => ({ division, label: division.name[language] }));
  return {
    divisions: sortByLabel(labeledDivisions).map(({ division }) => division),
    regionIndex: buildRegionIndex({ code: countryCode, divisions }, { regions, gazetteer }),
  };
}

function locatePoints(index: RegionIndex, positions: Position[]): PointEntry[] {
  return positions.flatMap((position) => locatePoint(index, position) ?? []);
}

function resolveCoordinates(index: RegionIndex, candidates: CoordinateCandidates): RegionSearchResult {
  const { positions, swappedPositions, hasSign } = candidates;
  const matches = locatePoints(index, positions);
  // Without any sign, the point nearer to a town is the more probable one.
  if (!hasSign)
    matches.sort((first, second) => first.referenceTown.distanceKm - second.referenceTown.distanceKm);
  if (matches.length > 0) return { matches, notice: matches.length > 1 ? 'ambiguousSigns' : null };

  const swappedMatches = locatePoints(index, swappedPositions);
  if (swappedMatches.length > 0) return { matches: swappedMatches, notice: 'swappedAxes' };

  const isInAlaska = [...positions, ...swappedPositions].some((point) => isNorthernAlaskaPoint(index, point));
  return { matches: [], notice: isInAlaska ? 'latitudeLimit' : 'outsideCountry' };
}

function resolveTownName(index: RegionIndex, { query, divisionId }: RegionQuery): RegionSearchResult {
  const searchKey = buildSearchKey(query);
  if (searchKey.split(' ').length > MAX_WORD_COUNT) return { matches: [], notice: 'queryTooLong' };

  const queries = listTownQueries(index.addressKeys, searchKey);
  const towns = searchKey === '' ? index.towns : searchTowns(index, queries);
  const matches = divisionId === null ? towns : towns.filter((town) => town.division.id === divisionId);

  const { nameKey, divisions: typedDivisions } = queries[queries.length - 1];
  const divisions =
    divisionId === null ? typedDivisions : index.divisions.filter(({ id }) => id === divisionId);
  const hasMatches = matches.length > 0;
  if (isNorthernAlaskaQuery(index, { nameKey, divisions }, hasMatches))
    return { matches, notice: 'latitudeLimit' };
  return { matches, notice: hasMatches ? null : 'noMatch' };
}

/** The towns or points that a town name, a pair of coordinates or a map link refers to, with any notice about them. */
export function resolveRegionQuery(index: RegionIndex, regionQuery: RegionQuery): RegionSearchResult {
  if (regionQuery.query.length > MAX_REGION_QUERY_LENGTH) return { matches: [], notice: 'queryTooLong' };

  const coordinates = parseCoordinates(regionQuery.query);
  if (coordinates === null) return resolveTownName(index, regionQuery);
  if (typeof coordinates === 'string') return { matches: [], notice: coordinates };
  return resolveCoordinates(index, coordinates);
}

/** The matches of `resolveRegionQuery`, best first. */
export function searchRegions(index: RegionIndex, regionQuery: RegionQuery): RegionIndexEntry[] {
  return resolveRegionQuery(index, regionQuery).matches;
}

export function createRegionSnapshot({ region, division, referenceTown }: RegionIndexEntry): RegionSnapshot {
  if (division) return { ...region, divisionName: division.name };
  return { ...region, divisionName: null, nearestTown: referenceTown };
}
