import { MILLIDEGREES_PER_DEGREE } from '@/constants/regions';
import { removeFloatingPointError } from '@/domain/math/rounding';
import type { Gazetteer, LandPoint } from '@/types/region';
import { groupBy } from '@/utils/groupBy';
import { findNearest } from '@/utils/regions/distance';
import { buildNameKeys } from '@/utils/regions/townNames';

import type { Town } from './towns';

type GazetteerSource = {
  /** In descending order of population. */
  towns: Town[];
  regionIndexes: number[];
  landPoints: LandPoint[];
  highLatitudeTowns: Town[];
};

function convertToMillidegrees(degrees: number): number {
  return Math.floor(removeFloatingPointError(degrees * MILLIDEGREES_PER_DEGREE));
}

function listReferenceTownIndexes(towns: Town[]): Gazetteer['referenceTownIndexes'] {
  const nameKeys = buildNameKeys(towns.map((town) => town.name));
  const indexedTowns = towns.map((town, index) => ({ ...town, index, nameKey: nameKeys[index] }));
  const groups = groupBy(indexedTowns, (town) => `${town.divisionId} ${town.nameKey}`);
  const duplicates = [...groups.values()].filter((group) => group.length > 1).flat();

  return duplicates.flatMap((town) => {
    const largerTowns = indexedTowns.slice(0, town.index).filter(({ nameKey }) => nameKey !== town.nameKey);
    const referenceTown = findNearest(largerTowns, town);
    return referenceTown ? [[town.index, referenceTown.index]] : [];
  });
}

/** The query "Houston" means the town in Texas, and "College" is the start of College Station. */
function isPrefixOfLargerTown({ name, population }: Town, towns: Town[]): boolean {
  return towns.some((town) => town.population > population && town.name.startsWith(name));
}

export function buildGazetteer({
  towns,
  regionIndexes,
  landPoints,
  highLatitudeTowns,
}: GazetteerSource): Gazetteer {
  return {
    geonameIds: towns.map((town) => town.geonameId),
    names: towns.map((town) => town.name),
    divisionIds: towns.map((town) => town.divisionId),
    latitudesMdeg: towns.map((town) => convertToMillidegrees(town.lat)),
    longitudesMdeg: towns.map((town) => convertToMillidegrees(town.lon)),
    regionIndexes,
    referenceTownIndexes: listReferenceTownIndexes(towns),
    landPoints,
    highLatitudeTownNames: highLatitudeTowns
      .filter((town) => !isPrefixOfLargerTown(town, towns))
      .map((town) => town.name),
  };
}
