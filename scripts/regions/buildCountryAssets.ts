import type { CountryCode, LocalizedName, Region } from '@/types/region';
import type { CountryAssets } from '@/utils/regions/TownEntry';
import { buildInvariantName, formatTownId } from '@/utils/regions/townNames';

import { assignRegions } from './assignRegions';
import { buildGazetteer } from './buildGazetteer';
import { computeClimate, getElevationM, type ClimateTables } from './climate';
import { listEmptyCells, type CountryPosition } from './landCells';
import { roundToTwoDecimals } from './rounding';
import { listHighLatitudeTowns, listSearchableTowns } from './selectTowns';
import type { Town } from './towns';

/** The inputs of all countries. */
export type SourceData = {
  towns: Town[];
  landCells: CountryPosition[];
  climateTables: ClimateTables;
  nameOverrides: Map<number, LocalizedName>;
};

function getTownName(town: Town, { nameOverrides }: SourceData): LocalizedName {
  return nameOverrides.get(town.geonameId) ?? buildInvariantName(town.name);
}

function buildRegion(town: Town, source: SourceData): Region {
  return {
    id: formatTownId(town.countryCode, town.geonameId),
    countryCode: town.countryCode,
    divisionId: town.divisionId,
    name: getTownName(town, source),
    lat: roundToTwoDecimals(town.lat),
    lon: roundToTwoDecimals(town.lon),
    ...computeClimate(town, source.climateTables),
  };
}

export function buildCountryAssets(countryCode: CountryCode, source: SourceData): CountryAssets {
  const { climateTables } = source;
  const countryTowns = source.towns.filter((town) => town.countryCode === countryCode);
  const landCells = source.landCells.filter((cell) => cell.countryCode === countryCode);
  const towns = listSearchableTowns(countryTowns);
  const assignments = assignRegions(towns, (town) => getElevationM(town, climateTables));
  const regionTowns = assignments
    .filter(({ town, regionTown }) => town === regionTown)
    .map(({ town }) => town);

  return {
    regions: regionTowns.map((town) => buildRegion(town, source)),
    gazetteer: buildGazetteer({
      towns: towns.map((town) => ({ ...town, name: getTownName(town, source).en })),
      regionIndexes: assignments.map(({ regionTown }) => regionTowns.indexOf(regionTown)),
      landPoints: listEmptyCells(landCells, towns).map(({ lat, lon }) => ({
        lat,
        lon,
        ...computeClimate({ lat, lon }, climateTables),
      })),
      highLatitudeTowns: listHighLatitudeTowns(countryTowns),
    }),
  };
}
