/**
 * The diffuse fraction of a day's irradiation on a level surface, by Collares-Pereira and Rabl (1979).
 * Some transcriptions give the cubic coefficient as 21.865; only 21.856 meets the linear segment at 0.75.
 */
export function computeDiffuseFraction(clearness: number): number {
  if (clearness <= 0.17) return 0.99;
  if (clearness < 0.75) {
    return (
      1.188 - 2.272 * clearness + 9.473 * clearness ** 2 - 21.856 * clearness ** 3 + 14.648 * clearness ** 4
    );
  }
  if (clearness < 0.8) return 0.632 - 0.54 * clearness;
  return 0.2;
}
