import { BAR_PER_M } from '../../constants/conversions';
import { EMITTER_PRESSURE_BAR } from '../../constants/irrigation';
import type { Demand, EmitterMethod } from '../../types/demand';
import type { HydraulicsInput } from '../../types/project';
import { isCrop } from '../demand/cropDemand';

/** The method that needs the most pressure among the crops of `demands`, or null without drip or sprinklers. */
export function findHighestPressureMethod(demands: Demand[]): EmitterMethod | null {
  const methods = demands.filter(isCrop).map((crop) => crop.irrigationMethod);
  if (methods.includes('sprinkler')) return 'sprinkler';
  return methods.includes('drip') ? 'drip' : null;
}

/** `findHighestPressureMethod` when every demand is a drip or sprinkler crop, otherwise null. */
export function findEmitterMethod(demands: Demand[]): EmitterMethod | null {
  const hasOnlyEmitters = demands.every((demand) => isCrop(demand) && demand.irrigationMethod !== 'furrow');
  return hasOnlyEmitters ? findHighestPressureMethod(demands) : null;
}

/** The outlet that feeds the emitters of `demands` directly, or an open tank when they cannot be fed so. */
export function buildDirectOutlet(demands: Demand[]): Pick<HydraulicsInput, 'outletType' | 'outletHeadM'> {
  const method = findEmitterMethod(demands);
  if (method === null) return { outletType: 'tank', outletHeadM: 0 };
  return { outletType: 'emitters', outletHeadM: EMITTER_PRESSURE_BAR[method] / BAR_PER_M };
}
