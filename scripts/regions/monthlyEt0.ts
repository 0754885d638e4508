import { MONTHS } from '@/constants/months';
import { computeSolarDay } from '@/domain/solar/solarGeometry';

import {
  computeActualVaporPressureKpa,
  computeClearSkyRadiationMjM2,
  computeEt0MmDay,
  computeSoilHeatFluxMjM2,
  computeWindSpeedAt2mMs,
} from './fao56';
import { MJ_PER_KWH } from './radiationUnits';

/** A town's position and the monthly means of its two POWER cells. Arrays start in January. */
export type TownClimate = {
  latitudeDeg: number;
  elevationM: number;
  /** The elevation at which `cellTemperatureC` applies. */
  cellElevationM: number;
  cellTemperatureC: number[];
  /** Daily maximum minus daily minimum. POWER's climatological T2M_MAX and T2M_MIN are extremes, not means. */
  temperatureRangeC: number[];
  relativeHumidityPct: number[];
  windSpeedAt10mMs: number[];
  solarRadiationKwhM2: number[];
};

/** The lapse rate of the standard atmosphere, which FAO-56 equation 7 also assumes. */
const LAPSE_RATE_C_PER_M = 0.0065;
/** FAO-56's lower limit: buoyancy exchanges air at the surface even without wind. */
const MIN_WIND_SPEED_MS = 0.5;

/** FAO-56's approximation for monthly calculations. */
function computeMidMonthDayOfYear(month: number): number {
  return Math.floor(30.4 * month - 15);
}

function computeTownTemperatureC(climate: TownClimate, month: number): number {
  const { elevationM, cellElevationM, cellTemperatureC } = climate;
  return cellTemperatureC[month - 1] - LAPSE_RATE_C_PER_M * (elevationM - cellElevationM);
}

/** The mean temperature of each month at `elevationM`, in whole degrees. */
export function computeMonthlyTemperatureC(climate: TownClimate): number[] {
  return MONTHS.map((month) => Math.round(computeTownTemperatureC(climate, month)));
}

function computeMidMonthEt0MmDay(climate: TownClimate, month: number): number {
  const { latitudeDeg, elevationM, cellTemperatureC } = climate;
  const index = month - 1;
  const temperatureC = computeTownTemperatureC(climate, month);
  const solarDay = computeSolarDay({ latitudeDeg, dayOfYear: computeMidMonthDayOfYear(month) });
  return computeEt0MmDay({
    elevationM,
    maxTemperatureC: temperatureC + climate.temperatureRangeC[index] / 2,
    minTemperatureC: temperatureC - climate.temperatureRangeC[index] / 2,
    actualVaporPressureKpa: computeActualVaporPressureKpa({
      temperatureC,
      relativeHumidityPct: climate.relativeHumidityPct[index],
    }),
    windSpeedAt2mMs: Math.max(computeWindSpeedAt2mMs(climate.windSpeedAt10mMs[index]), MIN_WIND_SPEED_MS),
    solarRadiationMjM2: climate.solarRadiationKwhM2[index] * MJ_PER_KWH,
    clearSkyRadiationMjM2: computeClearSkyRadiationMjM2({
      extraterrestrialRadiationMjM2: solarDay.extraterrestrialKwhM2 * MJ_PER_KWH,
      elevationM,
    }),
    soilHeatFluxMjM2: computeSoilHeatFluxMjM2({
      previousMonthTemperatureC: cellTemperatureC[(index + MONTHS.length - 1) % MONTHS.length],
      nextMonthTemperatureC: cellTemperatureC[(index + 1) % MONTHS.length],
    }),
  });
}

/** ET0 of each month. A negative result of equation 6 means condensation, and is clamped to 0. */
export function computeMonthlyEt0MmDay(climate: TownClimate): number[] {
  return MONTHS.map((month) => Math.max(computeMidMonthEt0MmDay(climate, month), 0));
}
