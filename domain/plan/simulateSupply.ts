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

/** The volume pumped on each of a month's five day classes. */
export function simulateDailySuppliesM3({ days, stepDurationH }: PlaneSamples, system: PumpSystem): number[] {
  const { flowM3h, curve } = system;
  const maxFlowM3h = system.wellYieldM3h ?? flowM3h;
  // installedWp is rated at 1 kW/m².
  const loadPerKwM2 = ((system.installedWp / W_PER_KW) * system.derate) / system.pumpKw;

  return days.map((irradiancesKwM2) => {
    const flowSumM3h = irradiancesKwM2.reduce(
      (sum, irradianceKwM2) =>
        sum + Math.min(maxFlowM3h, flowM3h * computeFlowFraction(curve, loadPerKwM2 * irradianceKwM2)),
      0,
    );
    return flowSumM3h * stepDurationH;
  });
}
