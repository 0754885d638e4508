import { MONTHS } from '../../constants/months';
import type { ProjectInput } from '../../types/project';
import type { Region } from '../../types/region';
import type { InstallationPlan, PumpSizing } from '../../types/sizingResult';
import { isCrop } from '../demand/cropDemand';
import { resolveDesignMonthMode } from '../demand/designMonth';
import { computeMonthlyDemandM3Day } from '../demand/heatAllowance';
import { computePressureBar } from '../hydraulics/pipeHydraulics';
import { findLowestInteger } from '../math/bisect';
import { findZeroCrossing } from '../math/falsePosition';
import { removeFloatingPointError, roundUpToTwoSignificantDigits } from '../math/rounding';
import { computeSum, findMaxBy } from '../math/statistics';
import { selectAzimuthDeg } from '../solar/solarGeometry';
import { CENTRIFUGAL_CURVE } from './pumpCurve';
import { buildPumpSystem } from './simulateSupply';
import {
  computeMinSupplyRatio,
  createWaterBalance,
  type SimulationContext,
  type Targets,
  type WaterBalance,
} from './waterBalance';

const CANDIDATE_TILTS_DEG = [10, 15, 20, 25, 30, 35, 40, 45, 50];
/** The tilt is selected for this multiple of `arrayWp` on one curve, so that the panel count cannot change it. */
const TILT_ARRAY_FACTOR = 1.25;
/** The upper bound of `panelCount` ÷ `minimumPanelCount`, above which the pump is mostly saturated. */
const MAX_PANEL_COUNT_FACTOR = 2;
/** Replaces `MAX_PANEL_COUNT_FACTOR` where the extra panels remove a deficit. */
export const MAX_DEFICIT_PANEL_COUNT_FACTOR = 3;
/** An array of this multiple of `arrayWp` saturates the pump for nearly all of the day. */
const SATURATED_ARRAY_FACTOR = 4;

function selectTargets({ input, sizing }: SimulationContext, region: Region): Targets {
  const mode = resolveDesignMonthMode(input, region);
  const isSizedForOneMonth = mode === 'fixed' || (mode === 'lowest' && input.demands.every(isCrop));
  const candidateMonths = isSizedForOneMonth ? [sizing.usedMonth] : MONTHS;
  const monthlyDemandM3Day = computeMonthlyDemandM3Day(input.demands, region);
  return {
    monthlyDemandM3Day,
    targetMonths: candidateMonths.filter((month) => monthlyDemandM3Day[month - 1] > 0),
  };
}

/** Maximizes the lowest supply ÷ demand of the target months. Ties go to the lower tilt. */
function selectTiltDeg({ input, sizing, samplePlane }: SimulationContext, targets: Targets): number {
  const equivalentPanelCount = (TILT_ARRAY_FACTOR * sizing.arrayWp) / input.panelWp;
  const system = { ...buildPumpSystem(input, sizing, equivalentPanelCount), curve: CENTRIFUGAL_CURVE };
  const designMonths = targets.targetMonths.filter((month) => month === sizing.usedMonth);

  function computeRatio(tiltDeg: number, targetMonths: number[]): number {
    return computeMinSupplyRatio(system, samplePlane(tiltDeg), { ...targets, targetMonths });
  }

  // The ratio of the design month is an upper bound of the lowest ratio, and excludes most tilts at a twelfth of the cost.
  const tilts = CANDIDATE_TILTS_DEG.map((tiltDeg) => ({
    tiltDeg,
    upperBound: computeRatio(tiltDeg, designMonths),
  }));
  const initialTilt = findMaxBy(tilts, ({ upperBound }) => upperBound);
  const initialRatio = computeRatio(initialTilt.tiltDeg, targets.targetMonths);
  const remainingTilts = tilts.filter(({ upperBound }) => upperBound >= initialRatio);
  return findMaxBy(remainingTilts, (tilt) =>
    tilt === initialTilt ? initialRatio : computeRatio(tilt.tiltDeg, targets.targetMonths),
  ).tiltDeg;
}

function selectTankVolumeM3(
  { input }: SimulationContext,
  { targetMonths, monthlyDemandM3Day }: Targets,
): number | null {
  if (input.outletType === 'emitters') return null;
  const peakDemandM3Day = Math.max(0, ...targetMonths.map((month) => monthlyDemandM3Day[month - 1]));
  return input.equipment.tankVolumeM3 ?? roundUpToTwoSignificantDigits(input.storageDays * peakDemandM3Day);
}

export function computeMinimumPanelCount({ panelWp }: ProjectInput, { arrayWp }: PumpSizing): number {
  return Math.ceil(arrayWp / panelWp);
}

/** For a system that cannot reach the supply margin: the count that saturates the pump, or more to avoid a deficit. */
function selectFallbackPanelCount({ input, sizing }: SimulationContext, balance: WaterBalance): number {
  const minimumPanelCount = computeMinimumPanelCount(input, sizing);
  const min = Math.min(
    minimumPanelCount * MAX_PANEL_COUNT_FACTOR,
    Math.ceil((SATURATED_ARRAY_FACTOR * sizing.arrayWp) / input.panelWp),
  );
  const hasAutomaticPump = input.equipment.pumpFlowM3h === null;
  const max =
    minimumPanelCount * (hasAutomaticPump ? MAX_DEFICIT_PANEL_COUNT_FACTOR : MAX_PANEL_COUNT_FACTOR);
  return balance.meetsDemand(max) ? findLowestInteger({ min, max }, balance.meetsDemand) : min;
}

/** The lowest count that meets the supply ratio and, as far as the maximum count can, the shortage limit. */
function selectPanelCount(context: SimulationContext, balance: WaterBalance): number {
  const minimumPanelCount = computeMinimumPanelCount(context.input, context.sizing);
  const max = minimumPanelCount * MAX_PANEL_COUNT_FACTOR;
  const supplyPanelCount = findZeroCrossing(
    { min: minimumPanelCount, max },
    balance.computeSupplyRatioMargin,
  );
  if (supplyPanelCount === max && balance.computeSupplyRatioMargin(max) < 0) {
    return selectFallbackPanelCount(context, balance);
  }
  // The tank balance is the slower test, and supplyPanelCount usually passes it.
  return findZeroCrossing({ min: supplyPanelCount, max }, balance.computeShortageMarginDays);
}

export function planInstallation(context: SimulationContext, region: Region): InstallationPlan {
  const { equipment } = context.input;
  const targets = selectTargets(context, region);
  const layout = {
    ...targets,
    tiltDeg: equipment.tiltDeg ?? selectTiltDeg(context, targets),
    tankVolumeM3: selectTankVolumeM3(context, targets),
  };
  const balance = createWaterBalance(context, layout);
  const minimumPanelCount = computeMinimumPanelCount(context.input, context.sizing);
  const panelCount = equipment.panelCount ?? selectPanelCount(context, balance);

  const monthlyShortageDays = balance.simulateMonthlyShortageDays(panelCount);
  return {
    ...layout,
    panelCount,
    minimumPanelCount,
    azimuthDeg: selectAzimuthDeg(region.lat),
    pipePressureBar: computePressureBar(context.sizing.tdhM),
    monthlySupplyM3Day: balance.simulateMonthlySupplyM3Day(panelCount),
    shortageDaysPerYear: monthlyShortageDays && removeFloatingPointError(computeSum(monthlyShortageDays)),
  };
}
