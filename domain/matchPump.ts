import { W_PER_KW } from '../constants/conversions';
import { EQUIPMENT_FIELDS } from '../constants/numberFields';
import type { ProjectInput } from '../types/project';
import type { Region } from '../types/region';
import type { InstallationPlan, SizingResult } from '../types/sizingResult';
import { createBaseline, sizeAlternative, type Alternative, type Baseline } from './compare';
import { resetPumpAndPanels } from './equipment';
import { isWithinRange } from './math/ranges';
import { isAsReliable, listDeficitMonths } from './plan/supplyStatus';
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
  const reducedFlowsM3h = REDUCED_FLOW_PERCENTAGES.map((percentage) => (flowM3h * percentage) / 100).filter(
    (pumpFlowM3h) => isWithinRange(pumpFlowM3h, EQUIPMENT_FIELDS.pumpFlowM3h.range),
  );

  return [null, ...reducedFlowsM3h]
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
    (candidate) =>
      listAddedWarnings(candidate.result, result).length === 0 &&
      isAsReliable(candidate.plan, result.installationPlan) &&
      meetsPanelCountRule(candidate, baseline),
  );
  if (!match) return null;
  if (!result.installationPlan) return match.alternative;

  const current = { input, result, plan: result.installationPlan };
  const isSmaller = computeSystemSizeW(match) <= MAX_SIZE_RATIO * computeSystemSizeW(current);
  return isSmaller || hasShortfall(current, baseline) ? match.alternative : null;
}
