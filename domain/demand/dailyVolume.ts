import { LITRES_PER_M3 } from '../../constants/conversions';
import { MONTHS } from '../../constants/months';
import type { Demand, LivestockLine } from '../../types/demand';
import type { Region } from '../../types/region';
import { computeSum } from '../math/statistics';
import { computeCropVolumeM3 } from './cropDemand';

type LineIntake = Pick<LivestockLine, 'headCount' | 'litresPerHead'>;

export function computeLineLitres({ headCount, litresPerHead }: LineIntake): number {
  return headCount * litresPerHead;
}

export function computeLivestockVolumeM3(lines: LineIntake[]): number {
  return computeSum(lines.map(computeLineLitres)) / LITRES_PER_M3;
}

/** The daily volume of `demand` in `month`, without the heat allowance. */
export function computeDemandVolumeM3(demand: Demand, region: Region, month: number): number {
  if (!demand.activeMonths.includes(month)) return 0;

  switch (demand.demandMethod) {
    case 'direct':
      return demand.directVolumeM3;
    case 'livestock':
      return computeLivestockVolumeM3(demand.livestockLines);
    case 'crop':
      return computeCropVolumeM3(demand, region, month);
    case 'people':
      return (demand.personCount * demand.litresPerPerson) / LITRES_PER_M3;
  }
}

/** The daily volume of all `demands` in `month`, without the heat allowance. */
export function computeTotalVolumeM3(demands: Demand[], region: Region, month: number): number {
  return computeSum(demands.map((demand) => computeDemandVolumeM3(demand, region, month)));
}

export function listActiveMonths(demands: Demand[]): number[] {
  return MONTHS.filter((month) => demands.some((demand) => demand.activeMonths.includes(month)));
}
