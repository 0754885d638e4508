import { MAX_LATITUDE_DEG } from '@/constants/regions';
import type { Position } from '@/types/region';
import type { TownQuery } from './address';
import type { RegionIndex } from './regionIndex';
import { expandAbbreviations } from './townNames';

/** The only division of the app's countries with towns beyond `MAX_LATITUDE_DEG`. */
const ALASKA_DIVISION_ID = 'US.AK';
/** The state's extent north of 60°, rounded outwards to whole degrees. */
const NORTHERN_ALASKA_BOUNDS = { north: 72, west: -174, east: -139 };

export function isNorthernAlaskaPoint({ countryCode }: RegionIndex, { lat, lon }: Position): boolean {
  const { north, west, east } = NORTHERN_ALASKA_BOUNDS;
  return countryCode === 'US' && lat > MAX_LATITUDE_DEG && lat <= north && lon >= west && lon <= east;
}

/** True for the name of an unlisted Alaskan town, for Alaska alone, and for a query in Alaska without matches. */
export function isNorthernAlaskaQuery(
  { highLatitudeTownKeys }: RegionIndex,
  { nameKey, divisions }: TownQuery,
  hasMatches: boolean,
): boolean {
  const isUnlistedTown = highLatitudeTownKeys.includes(expandAbbreviations(nameKey));
  if (divisions === null) return isUnlistedTown;
  return (
    divisions.some(({ id }) => id === ALASKA_DIVISION_ID) && (isUnlistedTown || nameKey === '' || !hasMatches)
  );
}
