import { DAYS_PER_MONTH } from '../../constants/months';
import type { ProjectInput } from '../../types/project';
import type { InstallationPlan, PumpSizing } from '../../types/sizingResult';
import { isCrop } from '../demand/cropDemand';
import { computeMean, computeSum } from '../math/statistics';
import type { PlaneSampler } from '../solar/planeSampler';
import { buildPumpSystem, simulateDailySuppliesM3 } from './simulateSupply';
import { computeMonthlyShortageDays } from './tankBalance';

/** Supply ÷ demand. The margin covers the error of the simulation. */
const REQUIRED_SUPPLY_RATIO = 1.1;
const MAX_SHORTAGE_DAY_FRACTION = 0.05;

export type SimulationContext = { input: ProjectInput; sizing: PumpSizing; samplePlane: PlaneSampler };

export type Installation = Pick<
  InstallationPlan,
  'panelCount' | 'tiltDeg' | 'tankVolumeM3' | 'monthlyDemandM3Day' | 'targetMonths'
>;

function simulateYear(
  { input, sizing, samplePlane }: SimulationContext,
  { panelCount, tiltDeg }: Installation,
): number[][] {
  const system = buildPumpSystem(input, sizing, panelCount);
  return samplePlane(tiltDeg).map((samples) => simulateDailySuppliesM3(samples, system));
}

export function simulateMonthlySupplyM3Day(context: SimulationContext, installation: Installation): number[] {
  return simulateYear(context, installation).map(computeMean);
}

/** Null without a tank, and when every demand is a crop, because the soil holds water. */
export function simulateMonthlyShortageDays(
  context: SimulationContext,
  installation: Installation,
): number[] | null {
  const { tankVolumeM3, monthlyDemandM3Day } = installation;
  if (tankVolumeM3 === null || context.input.demands.every(isCrop)) return null;
  return computeMonthlyShortageDays({
    dailySuppliesM3: simulateYear(context, installation),
    monthlyDemandM3Day,
    tankVolumeM3,
  });
}

export function meetsSupplyRatio(context: SimulationContext, installation: Installation): boolean {
  const { targetMonths, monthlyDemandM3Day } = installation;
  const supplyM3Day = simulateMonthlySupplyM3Day(context, installation);
  return targetMonths.every(
    (month) => supplyM3Day[month - 1] >= REQUIRED_SUPPLY_RATIO * monthlyDemandM3Day[month - 1],
  );
}

export function meetsShortageLimit(context: SimulationContext, installation: Installation): boolean {
  function sumTargetMonths(monthlyValues: readonly number[]): number {
    return computeSum(installation.targetMonths.map((month) => monthlyValues[month - 1]));
  }

  const shortageDays = simulateMonthlyShortageDays(context, installation);
  return (
    shortageDays === null ||
    sumTargetMonths(shortageDays) <= MAX_SHORTAGE_DAY_FRACTION * sumTargetMonths(DAYS_PER_MONTH)
  );
}
