import { formatCellKey, getMeteorologyCell } from './grid';
import { removeDuplicates } from './removeDuplicates';
import type { Town } from './towns';

/** GeoNames feature codes for a section of a town, a historical town and an abandoned town. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ'];
/** GeoNames feature codes for the capital of a country and of a first-level division. */
const CAPITAL_FEATURE_CODES = ['PPLC', 'PPLA'];
/** Nearer the poles, winter peak sun hours approach zero. */
const MAX_LATITUDE_DEG = 60;
const MIN_POPULATION = 10_000;

function isEligible(town: Town): boolean {
  return !EXCLUDED_FEATURE_CODES.includes(town.featureCode) && Math.abs(town.latitudeDeg) <= MAX_LATITUDE_DEG;
}

function getCountryCellKey(town: Town): string {
  return `${town.countryCode} ${formatCellKey(getMeteorologyCell(town))}`;
}

/** The towns that become regions, in descending order of population. */
export function selectTowns(towns: Town[]): Town[] {
  const candidates = towns
    .filter(isEligible)
    .sort((first, second) => second.population - first.population || first.geonameId - second.geonameId);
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
