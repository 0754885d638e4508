import { scaleToTotal } from '../math/statistics';

const MIN_DAILY_CLEARNESS = 0.05;
/** The distribution needs a mean between its bounds, and the upper bound falls below the mean at 0.86. */
const MIN_MEAN_CLEARNESS = 0.1;
const MAX_MEAN_CLEARNESS = 0.85;
/** The midpoints of five equally likely classes of day, from overcast to clear. */
const DAY_PROBABILITIES = [0.1, 0.3, 0.5, 0.7, 0.9];
export const DAY_CLASS_COUNT = DAY_PROBABILITIES.length;

type ClearnessQuery = { meanClearness: number; probability: number };
type MonthlyIrradiation = { psh: number; extraterrestrialKwhM2: number; latitudeDeg: number };

/**
 * The daily clearness index that the fraction `probability` of a month's days stays below: the inverse of the
 * distribution of Bendt, Collares-Pereira and Rabl (1981). Duffie and Beckman, equations 2.9.4 to 2.9.6.
 */
export function computeClearnessQuantile({ meanClearness, probability }: ClearnessQuery): number {
  const maxClearness = 0.6313 + 0.267 * meanClearness - 11.9 * (meanClearness - 0.75) ** 8;
  const clearnessRange = maxClearness - MIN_DAILY_CLEARNESS;
  const xi = clearnessRange / (maxClearness - meanClearness);
  const gamma = -1.498 + (1.184 * xi - 27.182 * Math.exp(-1.5 * xi)) / clearnessRange;
  // log1p and expm1 keep their precision where gamma changes sign, at a meanClearness near 0.39.
  return MIN_DAILY_CLEARNESS + Math.log1p(probability * Math.expm1(gamma * clearnessRange)) / gamma;
}

/** Observed ÷ Bendt's day-to-day spread, which is twice too wide in the tropics. Fitted to daily records of 45 sites. */
function computeSpreadFactor(latitudeDeg: number): number {
  return Math.min(0.95, 0.42 + 0.015 * Math.abs(latitudeDeg));
}

/** The irradiation on a level surface of five equally likely days, in ascending order, whose mean is `psh`. */
export function listDailyIrradiationsKwhM2({
  psh,
  extraterrestrialKwhM2,
  latitudeDeg,
}: MonthlyIrradiation): number[] {
  const meanClearness = Math.min(
    Math.max(psh / extraterrestrialKwhM2, MIN_MEAN_CLEARNESS),
    MAX_MEAN_CLEARNESS,
  );
  const quantiles = DAY_PROBABILITIES.map((probability) =>
    computeClearnessQuantile({ meanClearness, probability }),
  );
  const spreadFactor = computeSpreadFactor(latitudeDeg);
  return scaleToTotal(quantiles, psh * quantiles.length).map(
    (dayKwhM2) => psh + spreadFactor * (dayKwhM2 - psh),
  );
}
