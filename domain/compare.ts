import { DAILY_VOLUME_RANGE } from '../constants/numberFields';
import { IRRIGATION_METHODS, type IrrigationMethod } from '../types/demand';
import type { DesignMonthInput, ProjectInput } from '../types/project';
import type { Region } from '../types/region';
import type { SizingResult } from '../types/sizingResult';
import { isCrop } from './demand/cropDemand';
import { listActiveMonths } from './demand/dailyVolume';
import {
  findCriticalMonth,
  findLowestSunMonth,
  resolveDesignMonthMode,
  selectDesignMonth,
} from './demand/designMonth';
import { resetPumpAndPanels } from './equipment';
import { buildDirectOutlet, findEmitterMethod } from './hydraulics/outlet';
import { isWithinRange } from './math/ranges';
import { sizeWithSampler } from './sizeSystem';
import { createPlaneSampler, type PlaneSampler } from './solar/planeSampler';

/** The project with `changes` applied. */
export type Alternative = {
  changes: Partial<ProjectInput>;
  input: ProjectInput;
  result: SizingResult;
  /** False when the daily volume is outside its range, so that the form would reject `input`. */
  isValid: boolean;
};

export type Baseline = { input: ProjectInput; region: Region; samplePlane: PlaneSampler };

export function createBaseline(input: ProjectInput, region: Region): Baseline {
  return { input, region, samplePlane: createPlaneSampler(region) };
}

/** Sizes `baseline` with `overrides`, starting from an automatic pump and panel count. */
export function sizeAlternative(baseline: Baseline, overrides: Partial<ProjectInput>): Alternative {
  const changes = { ...resetPumpAndPanels(baseline.input), ...overrides };
  const input = { ...baseline.input, ...changes };
  const result = sizeWithSampler(input, baseline.region, baseline.samplePlane);
  return { changes, input, result, isValid: isWithinRange(result.dailyVolumeM3, DAILY_VOLUME_RANGE) };
}

/** The design month keeps its mode. The critical month takes an automatic one, which sizes the panels for every month. */
function selectComparedMode(input: ProjectInput, region: Region, month: number): DesignMonthInput {
  if (month === selectDesignMonth(input, region)) {
    return { designMonthMode: resolveDesignMonthMode(input, region), designMonth: input.designMonth };
  }
  if (month !== findCriticalMonth(input.demands, region))
    return { designMonthMode: 'fixed', designMonth: month };

  const isLowestEquivalent = month === findLowestSunMonth(region) && !input.demands.every(isCrop);
  return { designMonthMode: isLowestEquivalent ? 'lowest' : 'critical', designMonth: null };
}

/** One alternative for each month in which a demand is active. */
export function compareDesignMonths(input: ProjectInput, region: Region): Alternative[] {
  const baseline = createBaseline(input, region);
  return listActiveMonths(input.demands).map((month) =>
    sizeAlternative(baseline, selectComparedMode(input, region, month)),
  );
}

function changeIrrigationMethod(
  input: ProjectInput,
  irrigationMethod: IrrigationMethod,
): Partial<ProjectInput> {
  const demands = input.demands.map((demand) => (isCrop(demand) ? { ...demand, irrigationMethod } : demand));
  const keepsOutlet = input.outletType === 'tank' || irrigationMethod === findEmitterMethod(input.demands);
  return keepsOutlet ? { demands } : { demands, ...buildDirectOutlet(demands) };
}

/** One alternative for each of `IRRIGATION_METHODS`, applied to every crop. */
export function compareIrrigationMethods(input: ProjectInput, region: Region): Alternative[] {
  const baseline = createBaseline(input, region);
  return IRRIGATION_METHODS.map((method) => sizeAlternative(baseline, changeIrrigationMethod(input, method)));
}
