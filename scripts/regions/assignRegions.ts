import { groupBy } from '@/utils/groupBy';
import { findNearest } from '@/utils/regions/distance';

import { formatCountrySolarCellKey } from './landCells';
import { selectTowns } from './selectTowns';
import type { Town } from './towns';

/** `regionTown` supplies the climate of `town`. They are the same object when `town` is a region. */
export type RegionAssignment = { town: Town; regionTown: Town };

/** 2.6 °C at the standard lapse rate. */
const MAX_ELEVATION_DIFFERENCE_M = 400;

/**
 * Assigns each town its country's nearest region in the same solar cell and at a similar elevation. A town without
 * one becomes a region. `towns` must be in descending order of population, so that the largest such town does.
 */
export function assignRegions(towns: Town[], getElevationM: (town: Town) => number): RegionAssignment[] {
  const regionTowns = new Set(selectTowns(towns));
  const townsByCellKey = groupBy(towns, formatCountrySolarCellKey);

  function findRegionTown(town: Town): Town | undefined {
    if (regionTowns.has(town)) return town;
    const cellTowns = townsByCellKey.get(formatCountrySolarCellKey(town)) ?? [];
    const candidates = cellTowns.filter(
      (candidate) =>
        regionTowns.has(candidate) &&
        Math.abs(getElevationM(candidate) - getElevationM(town)) <= MAX_ELEVATION_DIFFERENCE_M,
    );
    return findNearest(candidates, town);
  }

  for (const town of towns) {
    if (!findRegionTown(town)) regionTowns.add(town);
  }
  // A second pass, because a region added after a town was visited can be its nearest.
  return towns.map((town) => ({ town, regionTown: findRegionTown(town) ?? town }));
}
