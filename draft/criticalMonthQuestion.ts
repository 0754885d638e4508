import { computeTotalVolumeM3 } from '@/domain/demand/dailyVolume';
import { findCriticalMonth, findLowestSunMonth } from '@/domain/demand/designMonth';
import type { Demand } from '@/types/demand';
import type { CriticalMonthAnswer } from '@/types/draft';
import type { DemandInput } from '@/types/project';
import type { Region } from '@/types/region';

export function buildCriticalMonthAnswer(demands: Demand[], region: Region): CriticalMonthAnswer {
  return { regionId: region.id, criticalMonth: findCriticalMonth(demands, region) };
}

/** True when the lowest-sun and the critical month differ, both have demand, and `answer` is missing or outdated. */
export function needsCriticalMonthAnswer(
  { demands, designMonthMode }: DemandInput,
  region: Region,
  answer: CriticalMonthAnswer | null,
): boolean {
  const lowestMonth = findLowestSunMonth(region);
  const criticalMonth = findCriticalMonth(demands, region);
  const hasTwoCandidates =
    criticalMonth !== lowestMonth && computeTotalVolumeM3(demands, region, lowestMonth) > 0;
  if (designMonthMode === 'fixed' || !hasTwoCandidates) return false;

  if (answer === null) return designMonthMode === 'lowest';
  return answer.regionId !== region.id || answer.criticalMonth !== criticalMonth;
}
