import { MAX_LATITUDE_DEG } from '@/constants/regions';

import { formatCellKey, getMeteorologyCell } from './grid';
import { removeDuplicates } from './removeDuplicates';
import type { Town } from './towns';

/** GeoNames feature codes for a historical town and an abandoned town. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ'];
/** A section of a town. Most Australian towns also have this code. */
const SECTION_FEATURE_CODE = 'PPLX';
/** GeoNames feature codes for the capital of a country and of a first-level division. */
const CAPITAL_FEATURE_CODES = ['PPLC', 'PPLA'];
const MIN_POPULATION = 10_000;

function listInhabitedTowns(towns: Town[]): Town[] {
  return towns
    .filter((town) => !EXCLUDED_FEATURE_CODES.includes(town.featureCode))
    .sort((first, second) => second.population - first.population || first.geonameId - second.geonameId);
}

/** The towns that the app lists, in descending order of population. */
export function listSearchableTowns(towns: Town[]): Town[] {
  return listInhabitedTowns(towns).filter((town) => Math.abs(town.lat) <= MAX_LATITUDE_DEG);
}

export function listHighLatitudeTowns(towns: Town[]): Town[] {
  return listInhabitedTowns(towns).filter((town) => Math.abs(town.lat) > MAX_LATITUDE_DEG);
}

function getCountryCellKey(town: Town): string {
  return `${town.countryCode} ${formatCellKey(getMeteorologyCell(town))}`;
}

/** The towns that become regions even when a similar region is nearby, in descending order of population. */
export function selectTowns(towns: Town[]): Town[] {
  const candidates = listSearchableTowns(towns).filter((town) => town.featureCode !== SECTION_FEATURE_CODE);
  // Gives rural areas a region with their own climate.
  const largestTownsOfCells = new Set(removeDuplicates(candidates, getCountryCellKey));
  const selectedTowns = candidates.filter(
    (town) =>
      town.population >= MIN_POPULATION ||
      CAPITAL_FEATURE_CODES.includes(town.featureCode) ||
      largestTownsOfCells.has(town),
  );
  return removeDuplicates(selectedTowns, (town) => `${town.divisionId} ${town.name}`);
}
