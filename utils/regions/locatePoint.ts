import { MAX_CLIMATE_DISTANCE_KM, MAX_LATITUDE_DEG } from '@/constants/regions';
import type { Climate, Position } from '@/types/region';
import { findNearestInGrid, listCellItems } from './cellGrid';
import { findNearest } from './distance';
import type { PointEntry, RegionIndex } from './regionIndex';
import { buildReferenceTown } from './TownEntry';
import { buildInvariantName } from './townNames';

/** Bounds the search for the nearest town. Every point with a climate has a town within this distance. */
const MAX_TOWN_DISTANCE_KM = 2000;

/** The climate of the nearest town or land point in the solar cell of `position`, or else of the nearest one. */
function findClimate({ townGrid, landPointGrid }: RegionIndex, position: Position): Climate | undefined {
  const cellSites = [...listCellItems(townGrid, position), ...listCellItems(landPointGrid, position)];
  const sites =
    cellSites.length > 0
      ? cellSites
      : [
          findNearestInGrid(townGrid, position, MAX_CLIMATE_DISTANCE_KM),
          findNearestInGrid(landPointGrid, position, MAX_CLIMATE_DISTANCE_KM),
        ].filter((site) => site !== undefined);
  const site = findNearest(sites, position);
  return site && 'region' in site ? site.region : site;
}

/** The entry of `position`, or null when it is outside the country or beyond `MAX_LATITUDE_DEG`. */
export function locatePoint(index: RegionIndex, position: Position): PointEntry | null {
  const { lat, lon } = position;
  if (Math.abs(lat) > MAX_LATITUDE_DEG) return null;
  const climate = findClimate(index, position);
  const nearestTown = climate && findNearestInGrid(index.townGrid, position, MAX_TOWN_DISTANCE_KM);
  if (!climate || !nearestTown) return null;

  const { countryCode } = index;
  const { psh, et0, monthlyTemperatureC } = climate;
  const id = `${countryCode.toLowerCase()}@${lat},${lon}`;
  const name = buildInvariantName(`${lat}, ${lon}`);
  return {
    region: { id, countryCode, divisionId: null, name, lat, lon, psh, et0, monthlyTemperatureC },
    division: null,
    referenceTown: buildReferenceTown(nearestTown, position),
  };
}
