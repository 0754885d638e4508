import { MAX_VELOCITY_MS, MIN_VELOCITY_MS } from '../../constants/limits';
import type { PipeSize, PipeStatus } from '../../types/pipe';
import { PIPE_MATERIALS, type PipeMaterial } from '../../types/project';
import { getPipeRatingBar, listPipeSeries, type PipeSelection } from './pipeCatalog';
import { computePipeHydraulics, type PipeDuty, type PipeHydraulics } from './pipeHydraulics';

const MAX_LOSS_FRACTION = 0.1;
const ALWAYS_ACCEPTABLE_LOSS_M = 1;
const SURGE_FACTOR = 1.2;
const PRESSURE_STATUSES: PipeStatus[] = ['overpressure', 'riserOverpressure', 'lowSurgeMargin'];

export type PipeAssessment = PipeHydraulics & { pipeStatus: PipeStatus };

export function exceedsRating(pressureBar: number, ratingBar: number | null): boolean {
  return ratingBar !== null && pressureBar > ratingBar;
}

function selectPipeStatus(hydraulics: PipeHydraulics, ratingBar: number | null): PipeStatus {
  const { velocityMs, pressureBar, wellheadPressureBar, frictionM, minorLossM, nonFrictionHeadM } =
    hydraulics;
  const maxLossM = Math.max(MAX_LOSS_FRACTION * nonFrictionHeadM, ALWAYS_ACCEPTABLE_LOSS_M);

  if (exceedsRating(wellheadPressureBar, ratingBar)) return 'overpressure';
  if (exceedsRating(pressureBar, ratingBar)) return 'riserOverpressure';
  if (velocityMs > MAX_VELOCITY_MS) return 'highVelocity';
  if (frictionM + minorLossM > maxLossM) return 'highFriction';
  if (exceedsRating(pressureBar * SURGE_FACTOR, ratingBar)) return 'lowSurgeMargin';
  if (velocityMs < MIN_VELOCITY_MS) return 'lowVelocity';
  return 'suitable';
}

export function assessPipe(
  duty: PipeDuty,
  pipe: Pick<PipeSize, 'innerDiameterMm' | 'ratingBar'>,
): PipeAssessment {
  const hydraulics = computePipeHydraulics(duty, pipe.innerDiameterMm);
  return { ...hydraulics, pipeStatus: selectPipeStatus(hydraulics, pipe.ratingBar) };
}

/** The rating of a typed bore is assumed, so each status that depends on it becomes `unknownRating`. */
export function assessSelectedPipe(duty: PipeDuty & PipeSelection, innerDiameterMm: number): PipeAssessment {
  const assessment = assessPipe(duty, { innerDiameterMm, ratingBar: getPipeRatingBar(duty) });
  const isRatingUnknown = duty.pipeSizeId === null && PRESSURE_STATUSES.includes(assessment.pipeStatus);
  return isRatingUnknown ? { ...assessment, pipeStatus: 'unknownRating' } : assessment;
}

/** The smallest size that passes the velocity, loss and surge limits, in the first series that has one. */
export function recommendPipeSize(duty: PipeDuty & PipeSelection): PipeSize | null {
  const sizes = listPipeSeries(duty).flatMap((series) => series.sizes);
  const recommendedSize = sizes.find((size) => {
    const { pipeStatus } = assessPipe(duty, size);
    return pipeStatus === 'suitable' || pipeStatus === 'lowVelocity';
  });
  return recommendedSize ?? null;
}

/** The first material that has a recommended size for `duty`. */
export function findSuitableMaterial(duty: PipeDuty & PipeSelection): PipeMaterial | null {
  return PIPE_MATERIALS.find((pipeMaterial) => recommendPipeSize({ ...duty, pipeMaterial }) !== null) ?? null;
}
