import type { LocalizedName, Region } from '@/types/region';

import { computeMonthlyEt0MmDay, type TownClimate } from './monthlyEt0';
import { readTownNameOverrides } from './names';
import {
  getMonthlyValues,
  getPowerRow,
  METEOROLOGY_LAYOUT,
  readPowerTable,
  SOLAR_LAYOUT,
  type PowerTable,
} from './powerTables';
import { roundToTwoDecimals } from './rounding';
import { selectTowns } from './selectTowns';
import { readTowns, type Town } from './towns';

type SourceTables = {
  solar: PowerTable;
  meteorology: PowerTable;
  nameOverrides: Map<number, LocalizedName>;
};

function getTownClimate(town: Town, tables: SourceTables): TownClimate {
  const solarRow = getPowerRow(tables.solar, town);
  const meteorologyRow = getPowerRow(tables.meteorology, town);
  return {
    latitudeDeg: town.latitudeDeg,
    elevationM: town.elevationM ?? meteorologyRow.elevation_m,
    cellElevationM: meteorologyRow.elevation_m,
    cellTemperatureC: getMonthlyValues(meteorologyRow, 'T2M'),
    temperatureRangeC: getMonthlyValues(meteorologyRow, 'T2M_RANGE'),
    relativeHumidityPct: getMonthlyValues(meteorologyRow, 'RH2M'),
    windSpeedAt10mMs: getMonthlyValues(meteorologyRow, 'WS10M'),
    solarRadiationKwhM2: getMonthlyValues(solarRow, 'ALLSKY_SFC_SW_DWN'),
  };
}

function buildRegion(town: Town, tables: SourceTables): Region {
  const climate = getTownClimate(town, tables);
  return {
    id: `${town.countryCode.toLowerCase()}-${town.geonameId}`,
    countryCode: town.countryCode,
    divisionId: town.divisionId,
    name: tables.nameOverrides.get(town.geonameId) ?? { en: town.name, es: town.name, pt: town.name },
    lat: roundToTwoDecimals(town.latitudeDeg),
    lon: roundToTwoDecimals(town.longitudeDeg),
    psh: climate.solarRadiationKwhM2.map(roundToTwoDecimals),
    et0: computeMonthlyEt0MmDay(climate).map(roundToTwoDecimals),
  };
}

/** The regions of all countries, in descending order of population. */
export function buildRegions(inputDirectory: string): Region[] {
  const towns = selectTowns(readTowns(inputDirectory));
  const tables: SourceTables = {
    solar: readPowerTable(inputDirectory, SOLAR_LAYOUT),
    meteorology: readPowerTable(inputDirectory, METEOROLOGY_LAYOUT),
    nameOverrides: readTownNameOverrides(),
  };
  return towns.map((town) => buildRegion(town, tables));
}
