import { DAYS_PER_MONTH, MONTHS } from '../../constants/months';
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
  /** True when no target month has a deficit. */
  meetsDemand: (panelCount: number) => boolean;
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

function computeMarginDays(monthlyShortageDays: number[], months: number[]): number {
  const dayCount = computeSum(months.map((month) => DAYS_PER_MONTH[month - 1]));
  return (
    MAX_SHORTAGE_DAY_FRACTION * dayCount - computeSum(months.map((month) => monthlyShortageDays[month - 1]))
  );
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

  const computeSupplyRatio = memoizeByNumber((panelCount) =>
    computeMinSupplyRatio(buildPumpSystem(input, sizing, panelCount), monthlySamples, layout),
  );

  function computeShortageMarginDays(panelCount: number): number {
    const shortageDays = simulateMonthlyShortageDays(panelCount);
    if (shortageDays === null) return Infinity;

    // Without the margin of demandMonths, a fixed design month could need more panels than all twelve months.
    const demandMonths = MONTHS.filter((month) => monthlyDemandM3Day[month - 1] > 0);
    return Math.max(
      computeMarginDays(shortageDays, targetMonths),
      computeMarginDays(shortageDays, demandMonths),
    );
  }

  return {
    simulateMonthlySupplyM3Day: (panelCount) => simulateYear(panelCount).map(computeMean),
    simulateMonthlyShortageDays,
    meetsDemand: (panelCount) => computeSupplyRatio(panelCount) >= 1,
    computeSupplyRatioMargin: (panelCount) => computeSupplyRatio(panelCount) - REQUIRED_SUPPLY_RATIO,
    computeShortageMarginDays,
  };
}
