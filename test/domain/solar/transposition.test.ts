import type { SkyState } from '@/domain/solar/dailyProfile';
import { convertToRadians } from '@/domain/solar/solarGeometry';
import { buildPlane, computePlaneIrradianceKwM2 } from '@/domain/solar/transposition';

const EXTRATERRESTRIAL_NORMAL_KW_M2 = 1.321166;

type Observation = { zenithDeg: number; azimuthDeg: number; normalKwM2: number; diffuseKwM2: number };

/** For the northern hemisphere, with `azimuthDeg` clockwise from north. */
function buildSkyState({ zenithDeg, azimuthDeg, normalKwM2, diffuseKwM2 }: Observation): SkyState {
  const zenithRad = convertToRadians(zenithDeg);
  const cosZenith = Math.cos(zenithRad);
  const equatorwardComponent = -Math.sin(zenithRad) * Math.cos(convertToRadians(azimuthDeg));
  return {
    sunDirection: { cosZenith, equatorwardComponent },
    extraterrestrialKwM2: EXTRATERRESTRIAL_NORMAL_KW_M2 * cosZenith,
    beamKwM2: normalKwM2 * cosZenith,
    diffuseKwM2,
  };
}

describe('computePlaneIrradianceKwM2', () => {
  // The observations and the sky terms are those of pvlib's test_haydavies. The beam and ground terms are
  // plain geometry, calculated separately. The tolerance, 0.05 W/m², covers the rounding of the inputs.
  it.each([
    {
      observation: { zenithDeg: 10.5641, azimuthDeg: 144.7657, normalKwM2: 0.93995, diffuseKwM2: 0.11846 },
      expectedKwM2: { sky: 0.10299, beam: 0.79832, ground: 0.02439 },
    },
    {
      observation: { zenithDeg: 72.4169, azimuthDeg: 287.041, normalKwM2: 0.64623, diffuseKwM2: 0.06203 },
      expectedKwM2: { sky: 0.03319, beam: 0.0335, ground: 0.00602 },
    },
    {
      observation: { zenithDeg: 82.8546, azimuthDeg: 66.7141, normalKwM2: 0.31619, diffuseKwM2: 0.04046 },
      expectedKwM2: { sky: 0.02718, beam: 0, ground: 0.00187 },
    },
  ])('matches pvlib at zenith angle $observation.zenithDeg', ({ observation, expectedKwM2 }) => {
    const irradianceKwM2 = computePlaneIrradianceKwM2(buildSkyState(observation), buildPlane(40));

    expect(irradianceKwM2).toBeCloseTo(expectedKwM2.sky + expectedKwM2.beam + expectedKwM2.ground, 4);
  });

  it('returns the global irradiance for a level plane', () => {
    const sky = buildSkyState({ zenithDeg: 60, azimuthDeg: 200, normalKwM2: 0.8, diffuseKwM2: 0.1 });

    expect(computePlaneIrradianceKwM2(sky, buildPlane(0))).toBeCloseTo(0.5, 9);
  });

  it('limits the beam to the extraterrestrial irradiance', () => {
    const sky = buildSkyState({ zenithDeg: 89.9, azimuthDeg: 180, normalKwM2: 20, diffuseKwM2: 0 });

    expect(computePlaneIrradianceKwM2(sky, buildPlane(50))).toBeLessThan(EXTRATERRESTRIAL_NORMAL_KW_M2);
  });
});
