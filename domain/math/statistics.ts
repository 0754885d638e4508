export function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Scales `weights` so that they add up to `total`. All-zero weights stay zero. */
export function scaleToTotal(weights: number[], total: number): number[] {
  const weightSum = computeSum(weights);
  return weightSum === 0 ? weights : weights.map((weight) => (weight / weightSum) * total);
}
