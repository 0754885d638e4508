import type { Position } from '@/types/region';

/** The IUGG mean radius. */
const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance, by the haversine formula. */
export function computeDistanceKm(from: Position, to: Position): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm));
}

/** The item nearest to `position` and under `maxDistanceKm` from it. A tie goes to the earlier item. */
export function findNearest<Item extends Position>(
  items: Item[],
  position: Position,
  maxDistanceKm = Infinity,
): Item | undefined {
  let nearestItem: Item | undefined;
  let minDistanceKm = maxDistanceKm;
  for (const item of items) {
    const distanceKm = computeDistanceKm(position, item);
    if (distanceKm < minDistanceKm) {
      nearestItem = item;
      minDistanceKm = distanceKm;
    }
  }
  return nearestItem;
}
