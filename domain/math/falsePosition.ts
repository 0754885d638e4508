import { clampToRange } from './ranges';

/**
 * The lowest integer from `min` to `max` at which the non-decreasing `computeMargin` is at least 0, or `max` when there
 * is none. False position in its Illinois form (Dowell and Jarratt 1971): for a smooth margin over a wide range it needs
 * about half the evaluations of bisection.
 */
export function findZeroCrossing(
  { min, max }: { min: number; max: number },
  computeMargin: (value: number) => number,
): number {
  if (min === max) return max;
  let lower = { value: min, margin: computeMargin(min) };
  if (lower.margin >= 0) return min;
  let upper = { value: max, margin: computeMargin(max) };
  if (upper.margin < 0) return max;

  let previousValue: number | null = null;
  let hasPlateau = upper.margin === 0;
  while (upper.value - lower.value > 1) {
    // A plateau gives no slope to interpolate, so the search bisects after the first plateau.
    const fraction = hasPlateau ? 0.5 : lower.margin / (lower.margin - upper.margin);
    const estimate = Math.round(lower.value + fraction * (upper.value - lower.value));
    const value = clampToRange(estimate, { min: lower.value + 1, max: upper.value - 1 });
    const margin = computeMargin(value);
    hasPlateau ||= [0, lower.margin, upper.margin].includes(margin);

    // Halving the margin of a bound that is kept twice in a row prevents one-sided convergence.
    if (margin >= 0) {
      if (upper.value === previousValue) lower.margin /= 2;
      upper = { value, margin };
    } else {
      if (lower.value === previousValue) upper.margin /= 2;
      lower = { value, margin };
    }
    previousValue = value;
  }
  return upper.value;
}
