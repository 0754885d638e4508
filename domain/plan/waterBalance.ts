import { DAYS_PER_MONTH } from '../../constants/months';
import type { ProjectInput } from '../../types/project';
import type { InstallationPlan, PumpSizing } from '../../types/sizingResult';
import { isCrop } from '../demand/cropDemand';
import { computeMean, computeSum } from '../math/statistics';
import type { PlaneSampler, PlaneSamples } from '../solar/planeSampler';
import { buildPumpSystem, simulateDailySuppliesM3, type PumpSystem } from './simulateSupply';
import { computeMonthlyShortageDays } from './tankBalance';

/** Supply ÷ demand. The margin covers the error of the simulation. */
const REQUIRED_SUPPLY_RATIO = 1.1;
const MAX_SHORTAGE_DAY_FRACTION = 0.05;

export type SimulationContext = { input: ProjectInput; sizing: PumpSizing; samplePlane: PlaneSampler };

export type Targets = Pick<InstallationPlan, 'targetMonths' | 'monthlyDemandM3Day'>;

export type Installation = Targets & Pick<InstallationPlan, 'panelCount' | 'tiltDeg' | 'tankVolumeM3'>;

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

/** The lowest supply ÷ demand of the target months. */
export function computeMinSupplyRatio(
  system: PumpSystem,
  monthlySamples: PlaneSamples[],
  { targetMonths, monthlyDemandM3Day }: Targets,
): number {
  const supplyRatios = targetMonths.map(
    (month) =>
      computeMean(simulateDailySuppliesM3(monthlySamples[month - 1], system)) / monthlyDemandM3Day[month - 1],
  );
  return Math.min(...supplyRatios);
}

/** Negative when a target month is below `REQUIRED_SUPPLY_RATIO`. */
export function computeSupplyRatioMargin(
  { input, sizing, samplePlane }: SimulationContext,
  installation: Installation,
): number {
  const system = buildPumpSystem(input, sizing, installation.panelCount);
  return (
    computeMinSupplyRatio(system, samplePlane(installation.tiltDeg), installation) - REQUIRED_SUPPLY_RATIO
  );
}

/** Allowed minus simulated shortage days of the target months. Infinite when the tank balance does not apply. */
export function computeShortageMarginDays(context: SimulationContext, installation: Installation): number {
  function sumTargetMonths(monthlyValues: readonly number[]): number {
    return computeSum(installation.targetMonths.map((month) => monthlyValues[month - 1]));
  }

  const shortageDays = simulateMonthlyShortageDays(context, installation);
  if (shortageDays === null) return Infinity;
  return MAX_SHORTAGE_DAY_FRACTION * sumTargetMonths(DAYS_PER_MONTH) - sumTargetMonths(shortageDays);
}
