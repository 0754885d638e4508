import { MAX_PUMP_KW, MAX_VELOCITY_MS, MIN_VELOCITY_MS } from '../constants/limits';
import type { HydraulicsInput } from '../types/project';
import { WARNING_CODES, type SizingResult, type WarningCode } from '../types/sizingResult';
import type { PipeHydraulics } from './hydraulics/pipeHydraulics';
import { exceedsRating } from './hydraulics/pipeAdvice';
import { getPipeRatingBar } from './hydraulics/pipeCatalog';
import { removeFloatingPointError } from './math/rounding';

const HIGH_LOSS_FRACTION = 0.2;
const HIGH_LOSS_MIN_M = 2;

type OperatingPoint = PipeHydraulics & Pick<SizingResult, 'flowM3h' | 'pumpKw' | 'pumpClass'>;

export function listWarnings(input: HydraulicsInput, point: OperatingPoint): WarningCode[] {
  const lossM = point.frictionM + point.minorLossM;
  const flowM3h = removeFloatingPointError(point.flowM3h);
  const isRaised: Record<WarningCode, boolean> = {
    outsidePreliminaryRange: point.pumpClass === 'outOfRange' || point.pumpKw > MAX_PUMP_KW,
    pipeOverpressure: exceedsRating(point.pressureBar, getPipeRatingBar(input)),
    exceedsWellYield:
      input.sourceType === 'borehole' && input.wellYieldM3h !== null && flowM3h > input.wellYieldM3h,
    highVelocity: point.velocityMs > MAX_VELOCITY_MS,
    highFriction: lossM > HIGH_LOSS_FRACTION * point.nonFrictionHeadM && lossM > HIGH_LOSS_MIN_M,
    lowVelocity: point.velocityMs < MIN_VELOCITY_MS,
  };
  return WARNING_CODES.filter((code) => isRaised[code]);
}

/** True when `result` is no basis for buying equipment. */
export function isOutsideRange(result: SizingResult): boolean {
  return result.warnings.includes('outsidePreliminaryRange');
}
