import { W_PER_KW } from '../../constants/conversions';
import type { ProjectInput } from '../../types/project';
import type { SizingResult } from '../../types/sizingResult';
import type { PlaneSamples } from '../solar/planeSampler';
import { computeFlowFraction, getPumpCurve, type PumpCurve } from './pumpCurve';

export type PumpSystem = {
  installedWp: number;
  derate: number;
  /** The electrical input at the design flow. */
  pumpKw: number;
  flowM3h: number;
  curve: PumpCurve;
  wellYieldM3h: number | null;
};

export function buildPumpSystem(
  { panelWp, derate, wellYieldM3h }: ProjectInput,
  { pumpKw, flowM3h, pumpClass }: Pick<SizingResult, 'pumpKw' | 'flowM3h' | 'pumpClass'>,
  panelCount: number,
): PumpSystem {
  return {
    installedWp: panelCount * panelWp,
    derate,
    pumpKw,
    flowM3h,
    curve: getPumpCurve(pumpClass),
    wellYieldM3h,
  };
}

/** The volume pumped on each of a month's five day classes. The inner loop avoids calls, which are slow without a JIT. */
export function simulateDailySuppliesM3({ days, stepDurationH }: PlaneSamples, system: PumpSystem): number[] {
  const { flowM3h, curve } = system;
  const maxFlowM3h = system.wellYieldM3h ?? flowM3h;
  // installedWp is rated at 1 kW/m².
  const loadPerKwM2 = ((system.installedWp / W_PER_KW) * system.derate) / system.pumpKw;

  return days.map((irradiancesKwM2) => {
    let flowSumM3h = 0;
    for (let stepIndex = 0; stepIndex < irradiancesKwM2.length; stepIndex += 1) {
      const stepFlowM3h = flowM3h * computeFlowFraction(curve, loadPerKwM2 * irradiancesKwM2[stepIndex]);
      flowSumM3h += stepFlowM3h < maxFlowM3h ? stepFlowM3h : maxFlowM3h;
    }
    return flowSumM3h * stepDurationH;
  });
}
