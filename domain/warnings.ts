import { MAX_VELOCITY_MS, MIN_VELOCITY_MS } from '../constants/limits';
import type { HydraulicsInput } from '../types/project';
import { WARNING_CODES, type SizingResult, type WarningCode } from '../types/sizingResult';
import { exceedsRating } from './hydraulics/pipeAdvice';
import { getPipeRatingBar } from './hydraulics/pipeCatalog';
import type { PipeHydraulics } from './hydraulics/pipeHydraulics';
import { removeFloatingPointError } from './math/rounding';

const MAX_PUMP_KW = 100;
const MAX_BOREHOLE_FLOW_M3H = 250;
const HIGH_LOSS_FRACTION = 0.2;
const HIGH_LOSS_MIN_M = 2;
const MIN_LIFT_M = 1;
const MIN_PSH = 0.75;

type OperatingPoint = PipeHydraulics & Pick<SizingResult, 'flowM3h' | 'psh' | 'pumpKw' | 'pumpClass'>;
type ResultWarnings = Pick<SizingResult, 'warnings'>;

export function listWarnings(input: HydraulicsInput, point: OperatingPoint): WarningCode[] {
  const lossM = point.frictionM + point.minorLossM;
  const flowM3h = removeFloatingPointError(point.flowM3h);
  const ratingBar = getPipeRatingBar(input);
  const exceedsRatingAtWellhead = exceedsRating(point.wellheadPressureBar, ratingBar);
  const isRaised: Record<WarningCode, boolean> = {
    outsidePreliminaryRange:
      point.pumpClass === 'outOfRange' ||
      point.pumpKw > MAX_PUMP_KW ||
      (input.sourceType === 'borehole' && flowM3h > MAX_BOREHOLE_FLOW_M3H),
    pipeOverpressure: exceedsRatingAtWellhead,
    riserOverpressure: !exceedsRatingAtWellhead && exceedsRating(point.pressureBar, ratingBar),
    pipeTooShort: input.pipeLengthM < input.staticHeadM,
    lowHead: point.nonFrictionHeadM < MIN_LIFT_M,
    exceedsWellYield: input.wellYieldM3h !== null && flowM3h > removeFloatingPointError(input.wellYieldM3h),
    lowPsh: point.psh < MIN_PSH,
    highVelocity: point.velocityMs > MAX_VELOCITY_MS,
    highFriction: lossM > HIGH_LOSS_FRACTION * point.nonFrictionHeadM && lossM > HIGH_LOSS_MIN_M,
    lowVelocity: point.velocityMs < MIN_VELOCITY_MS,
  };
  return WARNING_CODES.filter((code) => isRaised[code]);
}

export function isOutsideRange({ warnings }: ResultWarnings): boolean {
  return warnings.includes('outsidePreliminaryRange');
}

/** Every warning except `lowVelocity`, which is maintenance advice. */
export function listSeriousWarnings({ warnings }: ResultWarnings): WarningCode[] {
  return warnings.filter((code) => code !== 'lowVelocity');
}

/** The serious warnings of `result` that `baseline` does not have. */
export function listAddedWarnings(result: ResultWarnings, baseline: ResultWarnings): WarningCode[] {
  return listSeriousWarnings(result).filter((code) => !baseline.warnings.includes(code));
}
