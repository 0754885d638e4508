const DAYS_PER_YEAR = 365;
const HOURS_PER_DAY = 24;
/** 0.0820 MJ/m²/min in FAO-56. */
export const SOLAR_CONSTANT_KW_M2 = 1.367;
/** The day of the year whose extraterrestrial irradiation is closest to its month's mean (Klein 1977). */
const MEAN_DAYS_OF_YEAR = [17, 47, 75, 105, 135, 162, 198, 228, 258, 288, 318, 344];

export type SolarDay = {
  latitudeRad: number;
  declinationRad: number;
  /** Extraterrestrial irradiance ÷ the solar constant; FAO-56 calls it the inverse relative distance. */
  eccentricityFactor: number;
  sunsetHourAngleRad: number;
  /** Daily irradiation on a level surface above the atmosphere. */
  extraterrestrialKwhM2: number;
};

/** Two components of the unit vector toward the sun. The third, east-west, is parallel to the array. */
export type SunDirection = { cosZenith: number; equatorwardComponent: number };

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

/** The time in which the hour angle advances by `hourAngleRad`. */
export function convertToHours(hourAngleRad: number): number {
  return (hourAngleRad * HOURS_PER_DAY) / (2 * Math.PI);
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

export function computeMeanSolarDay({
  latitudeDeg,
  month,
}: {
  latitudeDeg: number;
  month: number;
}): SolarDay {
  return computeSolarDay({ latitudeDeg, dayOfYear: MEAN_DAYS_OF_YEAR[month - 1] });
}

/** The azimuth that faces the equator: 0 is north, and 180, also used at latitude 0, is south. */
export function selectAzimuthDeg(latitudeDeg: number): 0 | 180 {
  return latitudeDeg < 0 ? 0 : 180;
}

export function computeSunDirection(
  { latitudeRad, declinationRad }: Pick<SolarDay, 'latitudeRad' | 'declinationRad'>,
  hourAngleRad: number,
): SunDirection {
  const polarComponent = Math.sin(declinationRad);
  const meridianComponent = Math.cos(declinationRad) * Math.cos(hourAngleRad);
  const southwardComponent =
    Math.sin(latitudeRad) * meridianComponent - Math.cos(latitudeRad) * polarComponent;
  return {
    cosZenith: Math.sin(latitudeRad) * polarComponent + Math.cos(latitudeRad) * meridianComponent,
    equatorwardComponent: latitudeRad < 0 ? -southwardComponent : southwardComponent,
  };
}
