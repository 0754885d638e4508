import { MONTHS } from '@/constants/months';
import {
  computeMeanSolarDay,
  computeSolarDay,
  computeSunDirection,
  convertToHours,
  convertToRadians,
  selectAzimuthDeg,
} from '@/domain/solar/solarGeometry';

const MJ_PER_KWH = 3.6;

// Published values are compared to their last printed digit.
describe('computeSolarDay', () => {
  it('matches the angles of FAO-56 example 8', () => {
    expect(computeSolarDay({ latitudeDeg: -20, dayOfYear: 246 })).toMatchObject({
      eccentricityFactor: expect.closeTo(0.985, 3),
      declinationRad: expect.closeTo(0.12, 3),
      sunsetHourAngleRad: expect.closeTo(1.527, 3),
    });
  });

  it.each([
    { example: 8, latitudeDeg: -20, dayOfYear: 246, expectedMjM2: 32.2 },
    { example: 10, latitudeDeg: -22.9, dayOfYear: 135, expectedMjM2: 25.1 },
    { example: 17, latitudeDeg: 13.73, dayOfYear: 105, expectedMjM2: 38.06 },
    { example: 18, latitudeDeg: 50.8, dayOfYear: 187, expectedMjM2: 41.09 },
  ])('matches the extraterrestrial radiation of FAO-56 example $example', ({ expectedMjM2, ...day }) => {
    // One decimal: FAO-56 rounds the solar constant to 1.3667 kW/m², which moves the second.
    expect(computeSolarDay(day).extraterrestrialKwhM2 * MJ_PER_KWH).toBeCloseTo(expectedMjM2, 1);
  });
});

describe('convertToHours', () => {
  it('matches the day length of FAO-56 example 9', () => {
    expect(convertToHours(2 * 1.527)).toBeCloseTo(11.7, 1);
  });
});

describe('computeMeanSolarDay', () => {
  const KLEIN_DECLINATIONS_DEG = [-20.9, -13, -2.4, 9.4, 18.8, 23.1, 21.2, 13.5, 2.2, -9.6, -18.9, -23];

  it.each(MONTHS)('matches the declination of the mean day of month %i', (month) => {
    const { declinationRad } = computeMeanSolarDay({ latitudeDeg: 0, month });

    // 0.005 rad covers the phase of FAO-56's formula, 0.1° off Cooper's, but not a day's change at an equinox.
    expect(declinationRad).toBeCloseTo(convertToRadians(KLEIN_DECLINATIONS_DEG[month - 1]), 2);
  });
});

describe('computeSunDirection', () => {
  it.each([30, -30])('puts the equinox noon sun 30° toward the equator at latitude %i', (latitudeDeg) => {
    const direction = computeSunDirection(
      { latitudeRad: convertToRadians(latitudeDeg), declinationRad: 0 },
      0,
    );

    expect(direction).toEqual({
      cosZenith: expect.closeTo(Math.sqrt(3) / 2, 9),
      equatorwardComponent: expect.closeTo(0.5, 9),
    });
  });

  it('puts the sun on the horizon at the sunset hour angle', () => {
    const solarDay = computeSolarDay({ latitudeDeg: 50, dayOfYear: 20 });

    expect(computeSunDirection(solarDay, solarDay.sunsetHourAngleRad).cosZenith).toBeCloseTo(0, 9);
  });

  it('treats south as equatorward at latitude 0', () => {
    const december = computeMeanSolarDay({ latitudeDeg: 0, month: 12 });

    expect(computeSunDirection(december, 0).equatorwardComponent).toBeGreaterThan(0);
  });
});

describe('selectAzimuthDeg', () => {
  it.each([
    [-12, 0],
    [0, 180],
    [33, 180],
  ])('maps latitude %i to azimuth %i', (latitudeDeg, expectedDeg) => {
    expect(selectAzimuthDeg(latitudeDeg)).toBe(expectedDeg);
  });
});
