/** The lowest integer from `min` to `max` that satisfies the monotonic `predicate`, or `max` when none does. */
export function findLowestInteger(
  { min, max }: { min: number; max: number },
  predicate: (value: number) => boolean,
): number {
  let lowerBound = min;
  let upperBound = max;
  while (lowerBound < upperBound) {
    const midpoint = Math.floor((lowerBound + upperBound) / 2);
    if (predicate(midpoint)) upperBound = midpoint;
    else lowerBound = midpoint + 1;
  }
  return lowerBound;
}
