import type { Equipment, ProjectInput } from '../types/project';

type PumpInput = Pick<ProjectInput, 'equipment' | 'efficiency'>;

/** True when the pump or the panel count is overridden. Both are valid for one duty point only. */
export function hasPumpOrPanelOverride({ pumpFlowM3h, pumpClass, panelCount }: Equipment): boolean {
  return pumpFlowM3h !== null || pumpClass !== null || panelCount !== null;
}

/** The changes that make the pump and the panel count automatic. The tilt and the tank stay. */
export function resetPumpAndPanels({ equipment, efficiency }: PumpInput): PumpInput {
  const { tiltDeg, tankVolumeM3, replacedEfficiency } = equipment;
  return {
    equipment: { pumpFlowM3h: null, pumpClass: null, panelCount: null, tiltDeg, tankVolumeM3 },
    efficiency: replacedEfficiency ?? efficiency,
  };
}
