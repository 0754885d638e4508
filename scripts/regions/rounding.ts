export function roundToTwoDecimals(value: number): number {
  return Number(value.toFixed(2));
}
