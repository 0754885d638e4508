import { HYDRAULICS_FIELDS } from '../../constants/numberFields';
import type { SizedSystem } from '../../types/project';
import type { InstallationPlan } from '../../types/sizingResult';
import { findLowestInteger } from '../math/bisect';
import { removeFloatingPointError, roundUpToTwoSignificantDigits } from '../math/rounding';
import { computeSum } from '../math/statistics';
import { createPlaneSampler } from '../solar/planeSampler';
import { MAX_DEFICIT_PANEL_COUNT_FACTOR } from './installationPlan';
import { computeStorageVolumeM3, listDeficitMonths, MAX_SUFFICIENT_SHORTAGE_DAYS } from './supplyStatus';
import { createWaterBalance, type SimulationContext } from './waterBalance';

/** The resolution of the search for a tank volume. */
const STEPS_PER_STORAGE_DAY = 10;

export type LimitingPart = 'well' | 'pump' | 'panels';

function createContext({ input, region, result }: SizedSystem): SimulationContext {
  return { input, sizing: result, samplePlane: createPlaneSampler(region) };
}

/** The cause of the deficit months of `plan`: the panels if they are below the minimum, or if more would remove them. */
export function findLimitingPart(system: SizedSystem, plan: InstallationPlan): LimitingPart {
  if (plan.panelCount < plan.minimumPanelCount) return 'panels';

  const balance = createWaterBalance(createContext(system), plan);
  const monthlySupplyM3Day = balance.simulateMonthlySupplyM3Day(
    plan.minimumPanelCount * MAX_DEFICIT_PANEL_COUNT_FACTOR,
  );
  if (listDeficitMonths({ ...plan, monthlySupplyM3Day }).length === 0) return 'panels';

  const { wellYieldM3h } = system.input;
  return wellYieldM3h !== null && removeFloatingPointError(system.result.flowM3h / wellYieldM3h) >= 1
    ? 'well'
    : 'pump';
}

/** The smallest tank that meets `MAX_SUFFICIENT_SHORTAGE_DAYS`, or null when the maximum `storageDays` does not. */
export function findSufficientTankVolumeM3(system: SizedSystem, plan: InstallationPlan): number | null {
  const context = createContext(system);
  const maxStepCount = HYDRAULICS_FIELDS.storageDays.range.max * STEPS_PER_STORAGE_DAY;

  function computeVolumeM3(stepCount: number): number {
    return roundUpToTwoSignificantDigits(computeStorageVolumeM3(plan, stepCount / STEPS_PER_STORAGE_DAY));
  }

  function isSufficient(stepCount: number): boolean {
    const balance = createWaterBalance(context, { ...plan, tankVolumeM3: computeVolumeM3(stepCount) });
    const shortageDays = balance.simulateMonthlyShortageDays(plan.panelCount);
    return computeSum(shortageDays ?? []) <= MAX_SUFFICIENT_SHORTAGE_DAYS;
  }

  if (!isSufficient(maxStepCount)) return null;
  return computeVolumeM3(findLowestInteger({ min: 1, max: maxStepCount }, isSufficient));
}
