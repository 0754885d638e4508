const DAYS_PER_YEAR = 365;
const HOURS_PER_DAY = 24;
/** 0.0820 MJ/m²/min in FAO-56. */
export const SOLAR_CONSTANT_KW_M2 = 1.367;

export type SolarDay = {
  latitudeRad: number;
  declinationRad: number;
  /** Extraterrestrial irradiance ÷ the solar constant; FAO-56 calls it the inverse relative distance. */
  eccentricityFactor: number;
  sunsetHourAngleRad: number;
  /** Daily irradiation on a level surface above the atmosphere. */
  extraterrestrialKwhM2: number;
};

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** FAO-56 equations 21 and 23 to 25. Valid between the polar circles, where the sun rises and sets every day. */
export function computeSolarDay({
  latitudeDeg,
  dayOfYear,
}: {
  latitudeDeg: number;
  dayOfYear: number;
}): SolarDay {
  const latitudeRad = convertToRadians(latitudeDeg);
  const dayAngleRad = (2 * Math.PI * dayOfYear) / DAYS_PER_YEAR;
  const eccentricityFactor = 1 + 0.033 * Math.cos(dayAngleRad);
  const declinationRad = 0.409 * Math.sin(dayAngleRad - 1.39);
  const sunsetHourAngleRad = Math.acos(-Math.tan(latitudeRad) * Math.tan(declinationRad));
  const cosZenithIntegral =
    sunsetHourAngleRad * Math.sin(latitudeRad) * Math.sin(declinationRad) +
    Math.cos(latitudeRad) * Math.cos(declinationRad) * Math.sin(sunsetHourAngleRad);
  const extraterrestrialKwhM2 =
    (HOURS_PER_DAY / Math.PI) * SOLAR_CONSTANT_KW_M2 * eccentricityFactor * cosZenithIntegral;
  return { latitudeRad, declinationRad, eccentricityFactor, sunsetHourAngleRad, extraterrestrialKwhM2 };
}
