import { MONTHS } from '../../constants/months';
import type { ProjectInput } from '../../types/project';
import type { Region } from '../../types/region';
import type { InstallationPlan, SizingResult } from '../../types/sizingResult';
import { computeMonthlyDemandM3Day } from '../demand/designDemand';
import { resolveDesignMonthMode } from '../demand/designMonth';
import { computePressureBar } from '../hydraulics/pipeHydraulics';
import { roundUpToTwoSignificantDigits } from '../math/rounding';
import {
  computeSupplyM3Day,
  sampleMonthlySky,
  transposeSamples,
  type PlaneSamples,
  type PumpSystem,
  type SkySamples,
} from './simulateSupply';
import { selectAzimuthDeg } from '../solar/solarGeometry';

const CANDIDATE_TILTS_DEG = [10, 15, 20, 25, 30, 35, 40, 45, 50];
/** Supply ÷ demand. The margin is for the simulation's optimism under lasting overcast. */
const REQUIRED_SUPPLY_RATIO = 1.1;
/** Beyond this multiple of the minimum count the pump is saturated, so more panels add little water. */
const MAX_PANEL_COUNT_FACTOR = 2;

type Sizing = Pick<SizingResult, 'usedMonth' | 'flowM3h' | 'tdhM' | 'pumpKw' | 'arrayWp'>;

/** A target month. `demandM3Day` is above 0. */
type Target<Samples> = { samples: Samples; demandM3Day: number };

function isSizedForOneMonth(input: ProjectInput, region: Region): boolean {
  const mode = resolveDesignMonthMode(input, region);
  return mode === 'fixed' || (mode === 'lowest' && input.demandMethod === 'crop');
}

function transposeTargets(targets: Target<SkySamples>[], tiltDeg: number): Target<PlaneSamples>[] {
  return targets.map(({ samples, demandM3Day }) => ({
    samples: transposeSamples(samples, tiltDeg),
    demandM3Day,
  }));
}

function computeSupplyRatio({ samples, demandM3Day }: Target<PlaneSamples>, system: PumpSystem): number {
  return computeSupplyM3Day(samples, system) / demandM3Day;
}

/** Maximizes the worst month's supply ÷ demand. Ties go to the lower tilt. */
function selectTiltDeg(targets: Target<SkySamples>[], system: PumpSystem): number {
  const ratios = CANDIDATE_TILTS_DEG.map((tiltDeg) =>
    Math.min(...transposeTargets(targets, tiltDeg).map((target) => computeSupplyRatio(target, system))),
  );
  return CANDIDATE_TILTS_DEG[ratios.indexOf(Math.max(...ratios))];
}

/** Bisects for the lowest count that satisfies the monotonic `isSufficient`. Returns the cap when none does. */
function findPanelCount(minimumPanelCount: number, isSufficient: (panelCount: number) => boolean): number {
  let lowerBound = minimumPanelCount;
  let upperBound = minimumPanelCount * MAX_PANEL_COUNT_FACTOR;
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (isSufficient(midpoint)) upperBound = midpoint;
    else lowerBound = midpoint + 1;
  }
  return lowerBound;
}

export function planInstallation(input: ProjectInput, region: Region, sizing: Sizing): InstallationPlan {
  const { panelWp, derate } = input;
  const { arrayWp, pumpKw, flowM3h } = sizing;
  const system = { arrayWp, derate, pumpKw, flowM3h };

  const monthlyDemandM3Day = computeMonthlyDemandM3Day(input, region);
  const monthlySky = sampleMonthlySky({ latitudeDeg: region.lat, monthlyPsh: region.psh });
  const candidateMonths = isSizedForOneMonth(input, region) ? [sizing.usedMonth] : MONTHS;
  const targetMonths = candidateMonths.filter((month) => monthlyDemandM3Day[month - 1] > 0);
  const targets = targetMonths.map((month) => ({
    samples: monthlySky[month - 1],
    demandM3Day: monthlyDemandM3Day[month - 1],
  }));

  const tiltDeg = selectTiltDeg(targets, system);
  const tiltedTargets = transposeTargets(targets, tiltDeg);
  const minimumPanelCount = Math.ceil(arrayWp / panelWp);

  function meetsDemand(target: Target<PlaneSamples>, count: number): boolean {
    return computeSupplyRatio(target, { ...system, arrayWp: count * panelWp }) >= REQUIRED_SUPPLY_RATIO;
  }

  // Supply never falls as panels are added, so the search can leave out the months that the minimum already meets.
  const unmetTargets = tiltedTargets.filter((target) => !meetsDemand(target, minimumPanelCount));
  const panelCount = findPanelCount(minimumPanelCount, (count) =>
    unmetTargets.every((target) => meetsDemand(target, count)),
  );

  const installedSystem = { ...system, arrayWp: panelCount * panelWp };
  const peakDemandM3Day = Math.max(0, ...targets.map((target) => target.demandM3Day));
  return {
    panelCount,
    minimumPanelCount,
    tiltDeg,
    azimuthDeg: selectAzimuthDeg(region.lat),
    tankVolumeM3: roundUpToTwoSignificantDigits(input.storageDays * peakDemandM3Day),
    pipePressureBar: computePressureBar(sizing.tdhM),
    targetMonths,
    monthlySupplyM3Day: monthlySky.map((samples) =>
      computeSupplyM3Day(transposeSamples(samples, tiltDeg), installedSystem),
    ),
    monthlyDemandM3Day,
  };
}
