import { computeSum } from '@/domain/math/statistics';
import {
  computeDailyProfile,
  computeDaySteps,
  computeHourlyDiffuseRatio,
  computeHourlyGlobalRatio,
} from '@/domain/solar/dailyProfile';
import { computeMeanSolarDay, convertToRadians } from '@/domain/solar/solarGeometry';

// Duffie and Beckman's equations 2.13.2 and 2.13.4, evaluated separately and rounded to four decimals.
describe.each([
  { sunsetDeg: 90, hourAngleDeg: 0, diffuseRatio: 0.1309, globalRatio: 0.1417 },
  { sunsetDeg: 90, hourAngleDeg: 60, diffuseRatio: 0.0654, globalRatio: 0.057 },
  { sunsetDeg: 60, hourAngleDeg: 0, diffuseRatio: 0.1911, globalRatio: 0.2045 },
  { sunsetDeg: 120, hourAngleDeg: 45, diffuseRatio: 0.0826, globalRatio: 0.0841 },
])('at hour angle $hourAngleDeg with sunset at $sunsetDeg', (example) => {
  const angles = {
    hourAngleRad: convertToRadians(example.hourAngleDeg),
    sunsetHourAngleRad: convertToRadians(example.sunsetDeg),
  };

  it('computeHourlyDiffuseRatio follows Liu and Jordan', () => {
    expect(computeHourlyDiffuseRatio(angles)).toBeCloseTo(example.diffuseRatio, 4);
  });

  it('computeHourlyGlobalRatio follows Collares-Pereira and Rabl', () => {
    expect(computeHourlyGlobalRatio(angles)).toBeCloseTo(example.globalRatio, 4);
  });
});

describe('computeDaySteps', () => {
  it('divides the 12 hours of an equatorial day into six mirrored steps of 2 hours', () => {
    const steps = computeDaySteps(computeMeanSolarDay({ latitudeDeg: 0, month: 3 }));

    expect(steps.sunDirections).toHaveLength(6);
    expect(steps.stepDurationH).toBeCloseTo(2, 9);
  });

  it('keeps the sun above the horizon in every step of December at 60° N', () => {
    const steps = computeDaySteps(computeMeanSolarDay({ latitudeDeg: 60, month: 12 }));

    expect(Math.min(...steps.sunDirections.map(({ cosZenith }) => cosZenith))).toBeGreaterThan(0);
  });
});

describe.each([
  { latitudeDeg: -12, clearness: 0.8, diffuseFraction: 0.2 },
  { latitudeDeg: 60, clearness: 0.1, diffuseFraction: 0.99 },
  { latitudeDeg: -60, clearness: 0.1, diffuseFraction: 0.99 },
  { latitudeDeg: 30, clearness: 0, diffuseFraction: 0.99 },
])('computeDailyProfile at latitude $latitudeDeg and clearness $clearness', (example) => {
  const steps = computeDaySteps(computeMeanSolarDay({ latitudeDeg: example.latitudeDeg, month: 12 }));
  const irradiationKwhM2 = example.clearness * steps.solarDay.extraterrestrialKwhM2;
  const profile = computeDailyProfile(steps, irradiationKwhM2);

  it('conserves the daily global irradiation', () => {
    const globalKwhM2 =
      computeSum(profile.map((sky) => sky.beamKwM2 + sky.diffuseKwM2)) * steps.stepDurationH;

    expect(globalKwhM2).toBeCloseTo(irradiationKwhM2, 9);
  });

  it('conserves the daily diffuse irradiation', () => {
    const diffuseKwhM2 = computeSum(profile.map((sky) => sky.diffuseKwM2)) * steps.stepDurationH;

    expect(diffuseKwhM2).toBeCloseTo(example.diffuseFraction * irradiationKwhM2, 9);
  });

  it('has no negative component', () => {
    expect(Math.min(...profile.flatMap((sky) => [sky.beamKwM2, sky.diffuseKwM2]))).toBeGreaterThanOrEqual(0);
  });
});
