import { DAYS_PER_MONTH, MONTHS } from '../../constants/months';
import { createRandomGenerator } from '../math/random';
import { DAY_CLASS_COUNT } from '../solar/clearness';

const YEAR_COUNT = 30;
/** The probability that a day repeats the class of the day before. Fitted to daily irradiation records. */
const REPEAT_PROBABILITY = 0.45;
/** Fixed, so that equal inputs give equal results. It is the default seed of MINSTD. */
const SEED = 1;
/** Relative. Without it, 9.6 − 3.2 − 3.2 − 3.2 is below 0 in floating point and counts as a shortage. */
const CAPACITY_TOLERANCE = 1e-9;

export type TankBalance = {
  /** By month index, then by day class in ascending order of irradiation. */
  dailySuppliesM3: number[][];
  monthlyDemandM3Day: number[];
  tankVolumeM3: number;
};

/** Consecutive days of one class. Their net inflow is constant, so the balance takes them in one step. */
type DayRun = { dayClass: number; dayCount: number };
type SyntheticMonth = { monthIndex: number; runs: DayRun[] };

function encodeRuns(dayClasses: number[]): DayRun[] {
  const runs: DayRun[] = [];
  for (const dayClass of dayClasses) {
    const lastRun = runs.at(-1);
    if (lastRun?.dayClass === dayClass) lastRun.dayCount += 1;
    else runs.push({ dayClass, dayCount: 1 });
  }
  return runs;
}

/** A first-order Markov chain over the day classes. */
function generateSyntheticMonths(): SyntheticMonth[] {
  const drawRandom = createRandomGenerator(SEED);
  let dayClass = Math.floor(DAY_CLASS_COUNT / 2);

  function drawDayClass(): number {
    if (drawRandom() >= REPEAT_PROBABILITY) dayClass = Math.floor(drawRandom() * DAY_CLASS_COUNT);
    return dayClass;
  }

  return Array.from({ length: YEAR_COUNT * MONTHS.length }, (_, index) => {
    const monthIndex = index % MONTHS.length;
    return { monthIndex, runs: encodeRuns(Array.from({ length: DAYS_PER_MONTH[monthIndex] }, drawDayClass)) };
  });
}

const SYNTHETIC_MONTHS = generateSyntheticMonths();

/** The mean count of days in each month whose demand exceeds the supply and the stored volume. The tank starts full. */
export function computeMonthlyShortageDays({
  dailySuppliesM3,
  monthlyDemandM3Day,
  tankVolumeM3,
}: TankBalance): number[] {
  const monthlyNetInflowsM3 = dailySuppliesM3.map((suppliesM3, monthIndex) =>
    suppliesM3.map((supplyM3) => supplyM3 - monthlyDemandM3Day[monthIndex]),
  );
  const hasOnlySurplusDays = monthlyNetInflowsM3.map((netInflowsM3) => Math.min(...netInflowsM3) >= 0);
  const hasOnlyDeficitDays = monthlyNetInflowsM3.map((netInflowsM3) => Math.max(...netInflowsM3) < 0);
  const shortageDayCounts = MONTHS.map(() => 0);
  const capacityM3 = tankVolumeM3 * (1 + CAPACITY_TOLERANCE);
  let levelM3 = capacityM3;

  for (const { monthIndex, runs } of SYNTHETIC_MONTHS) {
    // Most months keep a full tank full or an empty one empty, and skipping them saves most of the run time.
    if (levelM3 === capacityM3 && hasOnlySurplusDays[monthIndex]) continue;
    if (levelM3 === 0 && hasOnlyDeficitDays[monthIndex]) {
      shortageDayCounts[monthIndex] += DAYS_PER_MONTH[monthIndex];
      continue;
    }

    const netInflowsM3 = monthlyNetInflowsM3[monthIndex];
    const runCount = runs.length;
    for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
      const run = runs[runIndex];
      const nextLevelM3 = levelM3 + netInflowsM3[run.dayClass] * run.dayCount;
      if (nextLevelM3 > capacityM3) {
        levelM3 = capacityM3;
      } else if (nextLevelM3 >= 0) {
        levelM3 = nextLevelM3;
      } else {
        const suppliedDayCount = Math.floor(levelM3 / -netInflowsM3[run.dayClass]);
        shortageDayCounts[monthIndex] += run.dayCount - suppliedDayCount;
        levelM3 = 0;
      }
    }
  }
  return shortageDayCounts.map((dayCount) => dayCount / YEAR_COUNT);
}
