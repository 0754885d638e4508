import type { ProjectInput } from '../../types/project';
import type { SizingResult } from '../../types/sizingResult';
import type { DesignDemand } from '../demand/designDemand';
import { removeFloatingPointError } from '../math/rounding';

const MAX_PUMPING_HOURS = 12;

export type DesignFlow = {
  flowM3h: number;
  /** Replaces PSH in the energy formula. */
  pumpingHours: number;
};

/** `equipment.pumpFlowM3h` if set, otherwise the lower of volume ÷ PSH and `wellYieldM3h`. */
export function selectDesignFlow(
  { equipment, wellYieldM3h }: Pick<ProjectInput, 'equipment' | 'wellYieldM3h'>,
  { dailyVolumeM3, psh }: DesignDemand,
): DesignFlow {
  function buildFixedFlow(flowM3h: number): DesignFlow {
    return { flowM3h, pumpingHours: Math.min(dailyVolumeM3 / flowM3h, MAX_PUMPING_HOURS) };
  }

  const flowM3h = dailyVolumeM3 / psh;
  if (equipment.pumpFlowM3h !== null) return buildFixedFlow(equipment.pumpFlowM3h);
  if (wellYieldM3h !== null && wellYieldM3h < removeFloatingPointError(flowM3h)) {
    return buildFixedFlow(wellYieldM3h);
  }
  return { flowM3h, pumpingHours: psh };
}

/** The origin of the flow of a stored `result`. */
export function getFlowSource(
  input: ProjectInput,
  { flowM3h, dailyVolumeM3, psh }: SizingResult,
): 'equipment' | 'wellYield' | 'sunHours' {
  if (input.equipment.pumpFlowM3h !== null) return 'equipment';
  return flowM3h < dailyVolumeM3 / psh ? 'wellYield' : 'sunHours';
}
