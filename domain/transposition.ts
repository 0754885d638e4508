import type { SkyState } from './dailyProfile';
import { computeCosIncidence } from './solarGeometry';

const GROUND_ALBEDO = 0.2;

/** The irradiance on a plane that faces the equator, by Hay and Davies (1980). Requires `sky.cosZenith` > 0. */
export function computePlaneIrradianceKwM2(sky: SkyState, tiltRad: number): number {
  // The limit keeps anisotropyIndex within 1, and bounds the result where beamRatio diverges near sunset.
  const beamKwM2 = Math.min(sky.beamKwM2, sky.extraterrestrialKwM2);
  const anisotropyIndex = beamKwM2 / sky.extraterrestrialKwM2;
  const beamRatio = Math.max(0, computeCosIncidence(sky.sunAngles, tiltRad)) / sky.cosZenith;
  const skyViewFactor = (1 + Math.cos(tiltRad)) / 2;

  const circumsolarKwM2 = sky.diffuseKwM2 * anisotropyIndex;
  const isotropicKwM2 = sky.diffuseKwM2 - circumsolarKwM2;
  const reflectedKwM2 = (beamKwM2 + sky.diffuseKwM2) * GROUND_ALBEDO;
  return (
    (beamKwM2 + circumsolarKwM2) * beamRatio +
    isotropicKwM2 * skyViewFactor +
    reflectedKwM2 * (1 - skyViewFactor)
  );
}
