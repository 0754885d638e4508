import type { Climate, Position } from '@/types/region';

import { computeMonthlyEt0MmDay, computeMonthlyTemperatureC, type TownClimate } from './monthlyEt0';
import {
  getMonthlyValues,
  getPowerRow,
  METEOROLOGY_LAYOUT,
  readPowerTable,
  SOLAR_LAYOUT,
  type PowerTable,
} from './powerTables';
import { roundToTwoDecimals } from './rounding';

export type ClimateTables = { solar: PowerTable; meteorology: PowerTable };

type Site = Position & { elevationM?: number | null };

export function readClimateTables(inputDirectory: string): ClimateTables {
  return {
    solar: readPowerTable(inputDirectory, SOLAR_LAYOUT),
    meteorology: readPowerTable(inputDirectory, METEOROLOGY_LAYOUT),
  };
}

/** The site's `elevationM`, or without one the elevation of its meteorology cell. */
export function getElevationM(site: Site, tables: ClimateTables): number {
  return site.elevationM ?? getPowerRow(tables.meteorology, site).elevation_m;
}

export function computeClimate(site: Site, tables: ClimateTables): Required<Climate> {
  const solarRow = getPowerRow(tables.solar, site);
  const meteorologyRow = getPowerRow(tables.meteorology, site);
  const climate: TownClimate = {
    latitudeDeg: site.lat,
    elevationM: getElevationM(site, tables),
    cellElevationM: meteorologyRow.elevation_m,
    cellTemperatureC: getMonthlyValues(meteorologyRow, 'T2M'),
    temperatureRangeC: getMonthlyValues(meteorologyRow, 'T2M_RANGE'),
    relativeHumidityPct: getMonthlyValues(meteorologyRow, 'RH2M'),
    windSpeedAt10mMs: getMonthlyValues(meteorologyRow, 'WS10M'),
    solarRadiationKwhM2: getMonthlyValues(solarRow, 'ALLSKY_SFC_SW_DWN'),
  };
  return {
    psh: climate.solarRadiationKwhM2.map(roundToTwoDecimals),
    et0: computeMonthlyEt0MmDay(climate).map(roundToTwoDecimals),
    monthlyTemperatureC: computeMonthlyTemperatureC(climate),
  };
}
