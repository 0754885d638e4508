import { DAYS_PER_MONTH } from '../../constants/months';
import type { ProjectInput } from '../../types/project';
import type { InstallationPlan, PumpSizing } from '../../types/sizingResult';
import { isCrop } from '../demand/cropDemand';
import { memoizeByNumber } from '../math/memoize';
import { computeMean, computeSum } from '../math/statistics';
import type { PlaneSampler, PlaneSamples } from '../solar/planeSampler';
import { buildPumpSystem, simulateDailySuppliesM3, type PumpSystem } from './simulateSupply';
import { computeMonthlyShortageDays } from './tankBalance';

/** Supply ÷ demand. The margin covers the error of the simulation. */
const REQUIRED_SUPPLY_RATIO = 1.1;
const MAX_SHORTAGE_DAY_FRACTION = 0.05;

export type SimulationContext = { input: ProjectInput; sizing: PumpSizing; samplePlane: PlaneSampler };

export type Targets = Pick<InstallationPlan, 'targetMonths' | 'monthlyDemandM3Day'>;

export type Layout = Targets & Pick<InstallationPlan, 'tiltDeg' | 'tankVolumeM3'>;

/** The simulated figures of one `Layout`, as functions of the panel count. */
export type WaterBalance = {
  simulateMonthlySupplyM3Day: (panelCount: number) => number[];
  /** Null without a tank, and when every demand is a crop, because the soil holds water. */
  simulateMonthlyShortageDays: (panelCount: number) => number[] | null;
  /** Negative when a target month is below `REQUIRED_SUPPLY_RATIO`. */
  computeSupplyRatioMargin: (panelCount: number) => number;
  /** Allowed minus simulated shortage days of the target months. Infinite when the tank balance does not apply. */
  computeShortageMarginDays: (panelCount: number) => number;
};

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

/** Caches each simulation, because a search ends on a panel count that it has already evaluated. */
export function createWaterBalance(
  { input, sizing, samplePlane }: SimulationContext,
  layout: Layout,
): WaterBalance {
  const { tiltDeg, tankVolumeM3, targetMonths, monthlyDemandM3Day } = layout;
  const monthlySamples = samplePlane(tiltDeg);

  const simulateYear = memoizeByNumber((panelCount) => {
    const system = buildPumpSystem(input, sizing, panelCount);
    return monthlySamples.map((samples) => simulateDailySuppliesM3(samples, system));
  });

  const simulateMonthlyShortageDays = memoizeByNumber((panelCount) => {
    if (tankVolumeM3 === null || input.demands.every(isCrop)) return null;
    const dailySuppliesM3 = simulateYear(panelCount);
    return computeMonthlyShortageDays({ dailySuppliesM3, monthlyDemandM3Day, tankVolumeM3 });
  });

  function sumTargetMonths(monthlyValues: readonly number[]): number {
    return computeSum(targetMonths.map((month) => monthlyValues[month - 1]));
  }

  return {
    simulateMonthlySupplyM3Day: (panelCount) => simulateYear(panelCount).map(computeMean),
    simulateMonthlyShortageDays,
    computeSupplyRatioMargin: (panelCount) => {
      const system = buildPumpSystem(input, sizing, panelCount);
      return computeMinSupplyRatio(system, monthlySamples, layout) - REQUIRED_SUPPLY_RATIO;
    },
    computeShortageMarginDays: (panelCount) => {
      const shortageDays = simulateMonthlyShortageDays(panelCount);
      if (shortageDays === null) return Infinity;
      return MAX_SHORTAGE_DAY_FRACTION * sumTargetMonths(DAYS_PER_MONTH) - sumTargetMonths(shortageDays);
    },
  };
}
