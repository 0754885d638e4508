import { W_PER_KW } from '../constants/conversions';
import { EQUIPMENT_FIELDS } from '../constants/numberFields';
import type { Equipment, ProjectInput } from '../types/project';
import type { Region } from '../types/region';
import type { InstallationPlan, PumpSizing, SizingResult } from '../types/sizingResult';
import { createBaseline, sizeAlternative, type Alternative, type Baseline } from './compare';
import { resetPumpAndPanels } from './equipment';
import { isWithinRange } from './math/ranges';
import { computeMinimumPanelCount } from './plan/installationPlan';
import { isAsReliable, listDeficitMonths } from './plan/supplyStatus';
import { createWaterBalance } from './plan/waterBalance';
import { sizePump, sizeWithSampler } from './sizeSystem';
import { listAddedWarnings } from './warnings';

const REDUCED_FLOW_PERCENTAGES = [30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80, 85, 90, 95];
/** Below this power the smallest pumps on sale apply, so a lower flow saves nothing. */
const MIN_PUMP_KW = 0.15;
const MAX_SIZE_RATIO = 0.8;

type PlannedSystem = { input: ProjectInput; result: SizingResult; plan: InstallationPlan };
/** `minSizeW` is a lower bound of the system size that needs no simulation. */
type Candidate = { equipment: Equipment; sizing: PumpSizing; minSizeW: number };

/** Installed Wp + pump W: the proxy for cost that the match minimizes. */
function computeSystemSizeW({ panelWp }: ProjectInput, { pumpKw }: PumpSizing, panelCount: number): number {
  return panelCount * panelWp + pumpKw * W_PER_KW;
}

/** Each reduced flow and the automatic flow, in ascending order. */
function listCandidates(baseline: Baseline): Candidate[] {
  const input = { ...baseline.input, ...resetPumpAndPanels(baseline.input) };
  const { flowM3h } = sizePump(input, baseline.region);
  const reducedFlowsM3h = REDUCED_FLOW_PERCENTAGES.map((percentage) => (flowM3h * percentage) / 100).filter(
    (pumpFlowM3h) => isWithinRange(pumpFlowM3h, EQUIPMENT_FIELDS.pumpFlowM3h.range),
  );

  return [...reducedFlowsM3h, null].map((pumpFlowM3h) => {
    const equipment = { ...input.equipment, pumpFlowM3h };
    const sizing = sizePump({ ...input, equipment }, baseline.region);
    const minSizeW = computeSystemSizeW(input, sizing, computeMinimumPanelCount(input, sizing));
    return { equipment, sizing, minSizeW };
  });
}

function meetsPanelCountRule({ input, result, plan }: PlannedSystem, { samplePlane }: Baseline): boolean {
  const balance = createWaterBalance({ input, sizing: result, samplePlane }, plan);
  return (
    balance.computeSupplyRatioMargin(plan.panelCount) >= 0 &&
    balance.computeShortageMarginDays(plan.panelCount) >= 0
  );
}

/** True when a target month is in deficit or the shortage limit is exceeded. No accepted candidate has either. */
function hasShortfall({ input, result, plan }: PlannedSystem, { samplePlane }: Baseline): boolean {
  const hasTargetDeficit = listDeficitMonths(plan).some((month) => plan.targetMonths.includes(month));
  const balance = createWaterBalance({ input, sizing: result, samplePlane }, plan);
  return hasTargetDeficit || balance.computeShortageMarginDays(plan.panelCount) < 0;
}

/** The upper bound of a match's size. Infinite when `result` has a shortfall or no plan. */
function computeMaxSizeW(result: SizingResult, baseline: Baseline): number {
  const { input } = baseline;
  const plan = result.installationPlan;
  if (!plan || hasShortfall({ input, result, plan }, baseline)) return Infinity;
  return MAX_SIZE_RATIO * computeSystemSizeW(input, result, plan.panelCount);
}

/**
 * The smallest system that supplies the demand as reliably as the current one. A pump of lower flow starts in weaker sun
 * and runs longer. Returns null unless it is 20% smaller, or removes a shortfall or an out-of-range result.
 */
export function matchPump(input: ProjectInput, region: Region): Alternative | null {
  const baseline = createBaseline(input, region);
  const current = sizeWithSampler(input, region, baseline.samplePlane);
  if (current.pumpKw < MIN_PUMP_KW) return null;

  let match: Alternative | null = null;
  let maxSizeW = computeMaxSizeW(current, baseline);
  for (const { equipment, sizing, minSizeW } of listCandidates(baseline)) {
    if (minSizeW > maxSizeW || listAddedWarnings(sizing, current).length > 0) continue;

    const alternative = sizeAlternative(baseline, { equipment });
    const plan = alternative.result.installationPlan;
    if (!plan || !isAsReliable(plan, current.installationPlan)) continue;

    // A tie goes to the higher flow.
    const sizeW = computeSystemSizeW(input, sizing, plan.panelCount);
    if (sizeW <= maxSizeW && meetsPanelCountRule({ ...alternative, plan }, baseline)) {
      match = alternative;
      maxSizeW = sizeW;
    }
  }
  return match;
}
