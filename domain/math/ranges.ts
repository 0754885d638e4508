import type { Range } from '../../constants/limits';
import { removeFloatingPointError } from './rounding';

export function isWithinRange(value: number, { min, max, isMinExclusive }: Range): boolean {
  const roundedValue = removeFloatingPointError(value);
  return (isMinExclusive ? roundedValue > min : roundedValue >= min) && roundedValue <= max;
}
