import { computeSum } from './statistics';

/** Drops the error that binary arithmetic leaves in the last digits: 3 × 3.2 becomes 9.6, not 9.600000000000001. */
export function removeFloatingPointError(value: number): number {
  return Number(value.toPrecision(12));
}

export function roundUpToMultiple(value: number, multiple: number): number {
  return Math.ceil(removeFloatingPointError(value / multiple)) * multiple;
}

/** Works on the decimal exponent as text, because a power of ten underflows for a denormal `value`. */
export function roundUpToTwoSignificantDigits(value: number): number {
  const [mantissa, exponent] = value.toExponential().split('e').map(Number);
  const leadingDigits = roundUpToMultiple(mantissa * 10, 1);
  return Number(`${leadingDigits}e${exponent - 1}`);
}

/** Rounds `values` to integers whose sum is the rounded sum of `values`, by the largest remainder method. */
export function roundPreservingSum(values: number[]): number[] {
  const integers = values.map(Math.floor);
  const missingCount = Math.round(computeSum(values)) - computeSum(integers);
  const roundedUpIndexes = [...values.keys()]
    .sort((first, second) => (values[second] % 1) - (values[first] % 1))
    .slice(0, missingCount);
  return integers.map((integer, index) => (roundedUpIndexes.includes(index) ? integer + 1 : integer));
}
