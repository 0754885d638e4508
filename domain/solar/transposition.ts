import type { SkyState } from './dailyProfile';
import { convertToRadians } from './solarGeometry';

const GROUND_ALBEDO = 0.2;

/** A plane that faces the equator. */
export type Plane = { cosTilt: number; sinTilt: number };

export function buildPlane(tiltDeg: number): Plane {
  const tiltRad = convertToRadians(tiltDeg);
  return { cosTilt: Math.cos(tiltRad), sinTilt: Math.sin(tiltRad) };
}

/** The model of Hay and Davies (1980). Requires `cosZenith` above 0. */
export function computePlaneIrradianceKwM2(sky: SkyState, { cosTilt, sinTilt }: Plane): number {
  const { cosZenith, equatorwardComponent } = sky.sunDirection;
  const cosIncidence = cosZenith * cosTilt + equatorwardComponent * sinTilt;
  const beamRatio = Math.max(0, cosIncidence) / cosZenith;
  const skyViewFactor = (1 + cosTilt) / 2;

  // The limit keeps anisotropyIndex within 1, and bounds the result where beamRatio diverges near sunset.
  const beamKwM2 = Math.min(sky.beamKwM2, sky.extraterrestrialKwM2);
  const anisotropyIndex = beamKwM2 / sky.extraterrestrialKwM2;
  const circumsolarKwM2 = sky.diffuseKwM2 * anisotropyIndex;
  const isotropicKwM2 = sky.diffuseKwM2 - circumsolarKwM2;
  const reflectedKwM2 = (beamKwM2 + sky.diffuseKwM2) * GROUND_ALBEDO;
  return (
    (beamKwM2 + circumsolarKwM2) * beamRatio +
    isotropicKwM2 * skyViewFactor +
    reflectedKwM2 * (1 - skyViewFactor)
  );
}
