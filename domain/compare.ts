import { INPUT_RANGES } from '../constants/limits';
import { MONTHS } from '../constants/months';
import { IRRIGATION_METHODS, type ProjectInput } from '../types/project';
import type { Region } from '../types/region';
import type { SizingResult } from '../types/sizingResult';
import { isWithinRange } from './math/ranges';
import { sizeSystem } from './sizeSystem';

/** The project with one choice changed. */
export type Alternative = {
  changes: Partial<ProjectInput>;
  input: ProjectInput;
  result: SizingResult;
  /** False when the daily volume is outside its range, so that the form would reject `input`. */
  isValid: boolean;
};

export function sizeAlternative(
  baseInput: ProjectInput,
  changes: Partial<ProjectInput>,
  region: Region,
): Alternative {
  const input = { ...baseInput, ...changes };
  const result = sizeSystem(input, region);
  return { changes, input, result, isValid: isWithinRange(result.dailyVolumeM3, INPUT_RANGES.dailyVolumeM3) };
}

export function compareDesignMonths(input: ProjectInput, region: Region): Alternative[] {
  return MONTHS.map((designMonth) =>
    sizeAlternative(input, { designMonthMode: 'fixed', designMonth }, region),
  );
}

export function compareIrrigationMethods(input: ProjectInput, region: Region): Alternative[] {
  return IRRIGATION_METHODS.map((irrigationMethod) => sizeAlternative(input, { irrigationMethod }, region));
}
