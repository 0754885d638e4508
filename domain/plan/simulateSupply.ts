import { W_PER_KW } from '../../constants/conversions';
import { MONTHS } from '../../constants/months';
import { listDailyIrradiationsKwhM2 } from '../solar/clearness';
import { computeDailyProfile, computeDaySteps, type SkyState } from '../solar/dailyProfile';
import { computePumpFlowM3h, type PumpRating } from './pumpCurve';
import { computeMeanSolarDay } from '../solar/solarGeometry';
import { buildPlane, computePlaneIrradianceKwM2 } from '../solar/transposition';

type SolarResource = { latitudeDeg: number; monthlyPsh: number[] };

export type PumpSystem = PumpRating & { arrayWp: number; derate: number };

/** The steps of a month's five days. Each counts for `sampleDurationH` of the month's average day. */
export type SkySamples = { skyStates: SkyState[]; sampleDurationH: number };

/** `SkySamples` on a tilted plane. */
export type PlaneSamples = { irradiancesKwM2: number[]; sampleDurationH: number };

/** One entry per month. It depends on neither the tilt nor the system, so a search over those computes it once. */
export function sampleMonthlySky({ latitudeDeg, monthlyPsh }: SolarResource): SkySamples[] {
  return MONTHS.map((month) => {
    const solarDay = computeMeanSolarDay({ latitudeDeg, month });
    const steps = computeDaySteps(solarDay);
    const irradiationsKwhM2 = listDailyIrradiationsKwhM2({
      psh: monthlyPsh[month - 1],
      extraterrestrialKwhM2: solarDay.extraterrestrialKwhM2,
    });
    return {
      skyStates: irradiationsKwhM2.flatMap((irradiationKwhM2) =>
        computeDailyProfile(steps, irradiationKwhM2),
      ),
      sampleDurationH: steps.stepDurationH / irradiationsKwhM2.length,
    };
  });
}

export function transposeSamples({ skyStates, sampleDurationH }: SkySamples, tiltDeg: number): PlaneSamples {
  const plane = buildPlane(tiltDeg);
  return {
    irradiancesKwM2: skyStates.map((sky) => computePlaneIrradianceKwM2(sky, plane)),
    sampleDurationH,
  };
}

export function computeSupplyM3Day(
  { irradiancesKwM2, sampleDurationH }: PlaneSamples,
  system: PumpSystem,
): number {
  // arrayWp is rated at 1 kW/m².
  const deratedArrayKw = (system.arrayWp / W_PER_KW) * system.derate;
  let flowSumM3h = 0;
  for (const irradianceKwM2 of irradiancesKwM2) {
    flowSumM3h += computePumpFlowM3h(system, deratedArrayKw * irradianceKwM2);
  }
  return flowSumM3h * sampleDurationH;
}

/** The water pumped on the average day of each month, in m³/day, by an array that faces the equator. */
export function simulateSupply({
  latitudeDeg,
  monthlyPsh,
  tiltDeg,
  ...system
}: SolarResource & PumpSystem & { tiltDeg: number }): number[] {
  return sampleMonthlySky({ latitudeDeg, monthlyPsh }).map((skySamples) =>
    computeSupplyM3Day(transposeSamples(skySamples, tiltDeg), system),
  );
}
