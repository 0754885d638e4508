export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: number[]): number {
  return computeSum(values) / values.length;
}

/** Scales `weights` so that they add up to `total`. All-zero weights stay zero. */
export function scaleToTotal(weights: number[], total: number): number[] {
  const weightSum = computeSum(weights);
  return weightSum === 0 ? weights : weights.map((weight) => (weight / weightSum) * total);
}

/** The first of the non-empty `items` with the highest score. */
export function findMaxBy<Item>(items: readonly Item[], computeScore: (item: Item) => number): Item {
  const scores = items.map(computeScore);
  return items[scores.indexOf(Math.max(...scores))];
}
