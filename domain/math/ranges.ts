import type { Range } from '../../types/numberField';
import { removeFloatingPointError } from './rounding';

export function isWithinRange(value: number, { min, max, isMinExclusive }: Range): boolean {
  const roundedValue = removeFloatingPointError(value);
  return (isMinExclusive ? roundedValue > min : roundedValue >= min) && roundedValue <= max;
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}
