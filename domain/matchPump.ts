import { W_PER_KW } from '../constants/conversions';
import type { ProjectInput } from '../types/project';
import type { Region } from '../types/region';
import type { InstallationPlan, SizingResult } from '../types/sizingResult';
import { createBaseline, sizeAlternative, type Alternative, type Baseline } from './compare';
import { resetPumpAndPanels } from './equipment';
import { listDeficitMonths, MAX_SUFFICIENT_SHORTAGE_DAYS } from './plan/supplyStatus';
import { meetsShortageLimit, meetsSupplyRatio } from './plan/waterBalance';
import { sizePump, sizeWithSampler } from './sizeSystem';
import { listAddedWarnings } from './warnings';

const REDUCED_FLOW_PERCENTAGES = [95, 90, 85, 80, 75, 70, 65, 60, 55, 50, 45, 40, 35, 30];
/** Below this power the smallest pumps on sale apply, so a lower flow saves nothing. */
const MIN_PUMP_KW = 0.15;
const MAX_SIZE_RATIO = 0.8;

type PlannedSystem = { input: ProjectInput; result: SizingResult; plan: InstallationPlan };
type Candidate = PlannedSystem & { alternative: Alternative };

/** Installed Wp + pump W: the proxy for cost that the match minimizes. */
function computeSystemSizeW({ input, result, plan }: PlannedSystem): number {
  return plan.panelCount * input.panelWp + result.pumpKw * W_PER_KW;
}

/** The automatic flow and each reduced flow that has a plan, in ascending order of system size. */
function listCandidates(baseline: Baseline): Candidate[] {
  const { equipment } = resetPumpAndPanels(baseline.input);
  const { flowM3h } = sizePump({ ...baseline.input, equipment }, baseline.region);
  const pumpFlowsM3h = [null, ...REDUCED_FLOW_PERCENTAGES.map((percentage) => (flowM3h * percentage) / 100)];

  return pumpFlowsM3h
    .flatMap((pumpFlowM3h) => {
      const alternative = sizeAlternative(baseline, { equipment: { ...equipment, pumpFlowM3h } });
      const { input, result } = alternative;
      return result.installationPlan ? { alternative, input, result, plan: result.installationPlan } : [];
    })
    .sort((first, second) => computeSystemSizeW(first) - computeSystemSizeW(second));
}

function meetsPanelCountRule({ input, result, plan }: PlannedSystem, { samplePlane }: Baseline): boolean {
  const context = { input, sizing: result, samplePlane };
  return meetsSupplyRatio(context, plan) && meetsShortageLimit(context, plan);
}

/** True when the candidate adds no warning, no deficit month, and no shortage days above the sufficient count. */
function isAsReliable({ result, plan }: PlannedSystem, current: SizingResult): boolean {
  const currentPlan = current.installationPlan;
  const maxShortageDays = Math.max(currentPlan?.shortageDaysPerYear ?? 0, MAX_SUFFICIENT_SHORTAGE_DAYS);
  const addsDeficitMonth =
    currentPlan !== null && listDeficitMonths(plan).length > listDeficitMonths(currentPlan).length;
  return (
    listAddedWarnings(result, current).length === 0 &&
    !addsDeficitMonth &&
    (plan.shortageDaysPerYear ?? 0) <= maxShortageDays
  );
}

/** True when a target month is in deficit or the shortage limit is exceeded. Every accepted candidate cures both. */
function hasShortfall({ input, result, plan }: PlannedSystem, { samplePlane }: Baseline): boolean {
  const hasTargetDeficit = listDeficitMonths(plan).some((month) => plan.targetMonths.includes(month));
  return hasTargetDeficit || !meetsShortageLimit({ input, sizing: result, samplePlane }, plan);
}

/**
 * The smallest system that supplies the demand as reliably as the current one. A pump of lower flow starts in weaker sun
 * and runs longer. Returns null unless it is 20% smaller, or cures a shortfall or an out-of-range result.
 */
export function matchPump(input: ProjectInput, region: Region): Alternative | null {
  const baseline = createBaseline(input, region);
  const result = sizeWithSampler(input, region, baseline.samplePlane);
  if (result.pumpKw < MIN_PUMP_KW) return null;

  const match = listCandidates(baseline).find(
    (candidate) => isAsReliable(candidate, result) && meetsPanelCountRule(candidate, baseline),
  );
  if (!match) return null;
  if (!result.installationPlan) return match.alternative;

  const current = { input, result, plan: result.installationPlan };
  const isSmaller = computeSystemSizeW(match) <= MAX_SIZE_RATIO * computeSystemSizeW(current);
  return isSmaller || hasShortfall(current, baseline) ? match.alternative : null;
}
