import { computeDiffuseFraction } from './diffuseFraction';
import {
  computeSunDirection,
  convertToHours,
  SOLAR_CONSTANT_KW_M2,
  type SolarDay,
  type SunDirection,
} from './solarGeometry';
import { scaleToTotal } from '../math/statistics';

const HALF_DAY_STEP_COUNT = 6;

type HourAngles = { hourAngleRad: number; sunsetHourAngleRad: number };

/** The part of a day's profile that does not depend on the weather. The arrays run from noon to sunset. */
export type DaySteps = {
  solarDay: SolarDay;
  /** The duration of an afternoon step together with the symmetric step in the morning. */
  stepDurationH: number;
  sunDirections: SunDirection[];
  globalRatios: number[];
  diffuseRatios: number[];
};

/** The position of the sun and the irradiance on a level surface at one instant. */
export type SkyState = {
  sunDirection: SunDirection;
  extraterrestrialKwM2: number;
  beamKwM2: number;
  diffuseKwM2: number;
};

/** Hourly ÷ daily diffuse irradiation, by Liu and Jordan (1960). Duffie and Beckman, equation 2.13.4. */
export function computeHourlyDiffuseRatio({ hourAngleRad, sunsetHourAngleRad }: HourAngles): number {
  const cosSunset = Math.cos(sunsetHourAngleRad);
  return (
    ((Math.PI / 24) * (Math.cos(hourAngleRad) - cosSunset)) /
    (Math.sin(sunsetHourAngleRad) - sunsetHourAngleRad * cosSunset)
  );
}

/** Hourly ÷ daily global irradiation, by Collares-Pereira and Rabl (1979). Duffie and Beckman, equation 2.13.2. */
export function computeHourlyGlobalRatio(angles: HourAngles): number {
  const dayLengthTerm = Math.sin(angles.sunsetHourAngleRad - Math.PI / 3);
  const intercept = 0.409 + 0.5016 * dayLengthTerm;
  const slope = 0.6609 - 0.4767 * dayLengthTerm;
  return (intercept + slope * Math.cos(angles.hourAngleRad)) * computeHourlyDiffuseRatio(angles);
}

/** Evaluates each step at its midpoint, so the sun is above the horizon in all of them. */
export function computeDaySteps(solarDay: SolarDay): DaySteps {
  const { sunsetHourAngleRad } = solarDay;
  const stepRad = sunsetHourAngleRad / HALF_DAY_STEP_COUNT;
  const midpoints = Array.from({ length: HALF_DAY_STEP_COUNT }, (_, index) => ({
    hourAngleRad: (index + 0.5) * stepRad,
    sunsetHourAngleRad,
  }));
  return {
    solarDay,
    stepDurationH: 2 * convertToHours(stepRad),
    sunDirections: midpoints.map(({ hourAngleRad }) => computeSunDirection(solarDay, hourAngleRad)),
    globalRatios: midpoints.map(computeHourlyGlobalRatio),
    diffuseRatios: midpoints.map(computeHourlyDiffuseRatio),
  };
}

/** Distributes `irradiationKwhM2` over the steps, which add up to the day's beam and diffuse totals. */
export function computeDailyProfile(steps: DaySteps, irradiationKwhM2: number): SkyState[] {
  const { extraterrestrialKwhM2, eccentricityFactor } = steps.solarDay;
  const globalSumKwM2 = irradiationKwhM2 / steps.stepDurationH;
  const diffuseSumKwM2 = globalSumKwM2 * computeDiffuseFraction(irradiationKwhM2 / extraterrestrialKwhM2);
  const globalCurveKwM2 = scaleToTotal(steps.globalRatios, globalSumKwM2);
  const diffuseCurveKwM2 = scaleToTotal(steps.diffuseRatios, diffuseSumKwM2);
  // Late on an overcast day the diffuse curve exceeds the global one. Clipping the beam at 0 without rescaling
  // would add beam irradiation, which a tilted plane multiplies several times at high latitudes.
  const beamCurveKwM2 = scaleToTotal(
    globalCurveKwM2.map((globalKwM2, index) => Math.max(0, globalKwM2 - diffuseCurveKwM2[index])),
    globalSumKwM2 - diffuseSumKwM2,
  );

  return steps.sunDirections.map((sunDirection, index) => ({
    sunDirection,
    extraterrestrialKwM2: SOLAR_CONSTANT_KW_M2 * eccentricityFactor * sunDirection.cosZenith,
    beamKwM2: beamCurveKwM2[index],
    diffuseKwM2: globalCurveKwM2[index] - beamCurveKwM2[index],
  }));
}
