import { LITRES_PER_M3 } from '../../constants/conversions';
import { HEAT_RATE_PER_C } from '../../constants/livestock';
import { MONTHS } from '../../constants/months';
import type { Demand } from '../../types/demand';
import type { Region } from '../../types/region';
import { findMaxBy } from '../math/statistics';
import { computeLineLitres, computeTotalVolumeM3 } from './dailyVolume';

const BASE_TEMPERATURE_C = 20;

export type HeatPeak = { month: number; dailyVolumeM3: number };

/** The daily volume that livestock drink in `month` in addition to their intake at `BASE_TEMPERATURE_C`. */
function computeHeatAllowanceM3(demands: Demand[], region: Region, month: number): number {
  const temperatureC = region.monthlyTemperatureC?.[month - 1] ?? BASE_TEMPERATURE_C;
  if (temperatureC <= BASE_TEMPERATURE_C) return 0;

  const herds = demands
    .filter((demand) => demand.demandMethod === 'livestock')
    .filter((demand) => demand.hasHeatAllowance && demand.activeMonths.includes(month));
  let slopeM3PerC = 0;
  for (const herd of herds) {
    for (const line of herd.livestockLines) {
      slopeM3PerC += (computeLineLitres(line) / LITRES_PER_M3) * HEAT_RATE_PER_C[line.animalType];
    }
  }
  return slopeM3PerC * (temperatureC - BASE_TEMPERATURE_C);
}

/** Each month's total daily volume, with the heat allowance. */
export function computeMonthlyDemandM3Day(demands: Demand[], region: Region): number[] {
  return MONTHS.map(
    (month) => computeTotalVolumeM3(demands, region, month) + computeHeatAllowanceM3(demands, region, month),
  );
}

/** The month with the largest heat allowance and its total daily volume, or null when the allowance is always 0. */
export function findHeatPeak(demands: Demand[], region: Region): HeatPeak | null {
  const peakMonth = findMaxBy(MONTHS, (month) => computeHeatAllowanceM3(demands, region, month));
  if (computeHeatAllowanceM3(demands, region, peakMonth) === 0) return null;
  return { month: peakMonth, dailyVolumeM3: computeMonthlyDemandM3Day(demands, region)[peakMonth - 1] };
}
