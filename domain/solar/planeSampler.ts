import { MONTHS } from '../../constants/months';
import type { Region } from '../../types/region';
import { memoizeByNumber } from '../math/memoize';
import { listDailyIrradiationsKwhM2 } from './clearness';
import { computeDailyProfile, computeDaySteps, type SkyState } from './dailyProfile';
import { computeMeanSolarDay } from './solarGeometry';
import { buildPlane, computePlaneIrradianceKwM2 } from './transposition';

/** A month's five day classes, from overcast to clear. Each holds one sample per step of `stepDurationH`. */
type MonthSamples<Sample> = { days: Sample[][]; stepDurationH: number };

/** The irradiance on the array, in kW/m². */
export type PlaneSamples = MonthSamples<number>;

/** Returns the twelve months for an array that faces the equator. */
export type PlaneSampler = (tiltDeg: number) => PlaneSamples[];

type SolarResource = Pick<Region, 'lat' | 'psh'>;

function sampleSky({ lat: latitudeDeg, psh }: SolarResource, month: number): MonthSamples<SkyState> {
  const solarDay = computeMeanSolarDay({ latitudeDeg, month });
  const steps = computeDaySteps(solarDay);
  const irradiationsKwhM2 = listDailyIrradiationsKwhM2({
    psh: psh[month - 1],
    extraterrestrialKwhM2: solarDay.extraterrestrialKwhM2,
    latitudeDeg,
  });
  return {
    days: irradiationsKwhM2.map((irradiationKwhM2) => computeDailyProfile(steps, irradiationKwhM2)),
    stepDurationH: steps.stepDurationH,
  };
}

/** Computes the sky once and caches each tilt, because neither depends on the system being sized. */
export function createPlaneSampler(resource: SolarResource): PlaneSampler {
  const monthlySky = MONTHS.map((month) => sampleSky(resource, month));

  function transposeSky(tiltDeg: number): PlaneSamples[] {
    const plane = buildPlane(tiltDeg);
    return monthlySky.map(({ days, stepDurationH }) => ({
      days: days.map((skyStates) => skyStates.map((sky) => computePlaneIrradianceKwM2(sky, plane))),
      stepDurationH,
    }));
  }

  return memoizeByNumber(transposeSky);
}
