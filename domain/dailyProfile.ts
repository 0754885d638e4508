import { computeDiffuseFraction } from './diffuseFraction';
import {
  computeCosZenith,
  convertToHours,
  SOLAR_CONSTANT_KW_M2,
  type SolarDay,
  type SunAngles,
} from './solarGeometry';
import { scaleToTotal } from './statistics';

const HALF_DAY_STEP_COUNT = 6;
/** The midpoint of each step, as a fraction of the time from noon to sunset. The sun is up at all of them. */
const STEP_MIDPOINTS = Array.from(
  { length: HALF_DAY_STEP_COUNT },
  (_, index) => (index + 0.5) / HALF_DAY_STEP_COUNT,
);

type HourAngles = { hourAngleRad: number; sunsetHourAngleRad: number };

/** The position of the sun and the irradiance on a level surface at one instant. */
export type SkyState = {
  sunAngles: SunAngles;
  cosZenith: number;
  extraterrestrialKwM2: number;
  beamKwM2: number;
  diffuseKwM2: number;
};

export type DailyProfile = {
  /** From noon to sunset. */
  steps: SkyState[];
  /** The duration of an afternoon step together with its mirror image in the morning. */
  stepDurationH: number;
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

/** Distributes `irradiationKwhM2` over the day. The steps add up to the day's beam and diffuse totals. */
export function computeDailyProfile(solarDay: SolarDay, irradiationKwhM2: number): DailyProfile {
  const { latitudeRad, declinationRad, sunsetHourAngleRad } = solarDay;
  const stepDurationH = (2 * convertToHours(sunsetHourAngleRad)) / HALF_DAY_STEP_COUNT;
  const stepAngles = STEP_MIDPOINTS.map((midpoint) => ({
    hourAngleRad: midpoint * sunsetHourAngleRad,
    sunsetHourAngleRad,
  }));

  const globalSumKwM2 = irradiationKwhM2 / stepDurationH;
  const diffuseSumKwM2 =
    globalSumKwM2 * computeDiffuseFraction(irradiationKwhM2 / solarDay.extraterrestrialKwhM2);
  const globalsKwM2 = scaleToTotal(stepAngles.map(computeHourlyGlobalRatio), globalSumKwM2);
  const diffusesKwM2 = scaleToTotal(stepAngles.map(computeHourlyDiffuseRatio), diffuseSumKwM2);
  // Late on an overcast day the diffuse curve exceeds the global one. Clipping the beam at 0 without rescaling
  // would add beam irradiation, which a tilted plane multiplies several times at high latitudes.
  const beamsKwM2 = scaleToTotal(
    globalsKwM2.map((globalKwM2, index) => Math.max(0, globalKwM2 - diffusesKwM2[index])),
    globalSumKwM2 - diffuseSumKwM2,
  );

  const steps = stepAngles.map(({ hourAngleRad }, index) => {
    const sunAngles = { latitudeRad, declinationRad, hourAngleRad };
    const cosZenith = computeCosZenith(sunAngles);
    return {
      sunAngles,
      cosZenith,
      extraterrestrialKwM2: SOLAR_CONSTANT_KW_M2 * solarDay.eccentricityFactor * cosZenith,
      beamKwM2: beamsKwM2[index],
      diffuseKwM2: globalsKwM2[index] - beamsKwM2[index],
    };
  });
  return { steps, stepDurationH };
}
