import type { Demand } from '../../types/demand';
import type { DemandInput, DesignMonthMode } from '../../types/project';
import type { Region } from '../../types/region';
import { findMaxBy } from '../math/statistics';
import { computeTotalVolumeM3, listActiveMonths } from './dailyVolume';

/** Ties go to the earlier month. */
export function findLowestSunMonth(region: Region): number {
  return region.psh.indexOf(Math.min(...region.psh)) + 1;
}

/** The active month with the highest volume ÷ PSH. Ties go to the earlier month. */
export function findCriticalMonth(demands: Demand[], region: Region): number {
  return findMaxBy(
    listActiveMonths(demands),
    (month) => computeTotalVolumeM3(demands, region, month) / region.psh[month - 1],
  );
}

/** `lowest` becomes `critical` when the volume of the lowest-sun month is 0. */
export function resolveDesignMonthMode(
  { designMonthMode, demands }: DemandInput,
  region: Region,
): DesignMonthMode {
  const lowestMonthVolumeM3 = computeTotalVolumeM3(demands, region, findLowestSunMonth(region));
  return designMonthMode === 'lowest' && lowestMonthVolumeM3 === 0 ? 'critical' : designMonthMode;
}

export function selectDesignMonth(input: DemandInput, region: Region): number {
  const mode = resolveDesignMonthMode(input, region);
  if (mode === 'fixed' && input.designMonth !== null) return input.designMonth;
  return mode === 'lowest' ? findLowestSunMonth(region) : findCriticalMonth(input.demands, region);
}
