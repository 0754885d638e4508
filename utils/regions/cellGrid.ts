import type { Position } from '@/types/region';
import { groupBy } from '../groupBy';
import { findNearest, KM_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from './distance';

/** Items by the 1° solar cell that contains them. */
export type CellGrid<Item> = Map<number, Item[]>;

const CELLS_PER_ROW = 360;
const INITIAL_RADIUS_KM = 10;

function computeCellKey({ lat, lon }: Position): number {
  return Math.floor(lat) * CELLS_PER_ROW + Math.floor(lon);
}

export function buildCellGrid<Item extends Position>(items: Item[]): CellGrid<Item> {
  return groupBy(items, computeCellKey);
}

export function listCellItems<Item>(grid: CellGrid<Item>, position: Position): Item[] {
  return grid.get(computeCellKey(position)) ?? [];
}

/** The items of every cell that overlaps the bounding box of the circle of `radiusKm` around `center`. */
function listSurroundingItems<Item>(grid: CellGrid<Item>, center: Position, radiusKm: number): Item[] {
  const latitudeRadius = radiusKm / KM_PER_LATITUDE_DEGREE;
  const longitudeRadius =
    latitudeRadius / Math.cos((Math.abs(center.lat) + latitudeRadius) * RADIANS_PER_DEGREE);
  const items: Item[] = [];
  for (let lat = Math.floor(center.lat - latitudeRadius); lat <= center.lat + latitudeRadius; lat += 1) {
    for (let lon = Math.floor(center.lon - longitudeRadius); lon <= center.lon + longitudeRadius; lon += 1) {
      items.push(...listCellItems(grid, { lat, lon }));
    }
  }
  return items;
}

/** `findNearest` over a radius that doubles up to `maxDistanceKm`, which must not reach a pole. */
export function findNearestInGrid<Item extends Position>(
  grid: CellGrid<Item>,
  position: Position,
  maxDistanceKm: number,
): Item | undefined {
  for (let radiusKm = INITIAL_RADIUS_KM; radiusKm < 2 * maxDistanceKm; radiusKm *= 2) {
    const limitKm = Math.min(radiusKm, maxDistanceKm);
    const nearestItem = findNearest(listSurroundingItems(grid, position, limitKm), position, limitKm);
    if (nearestItem) return nearestItem;
  }
  return undefined;
}
