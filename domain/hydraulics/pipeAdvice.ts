import { MAX_VELOCITY_MS, MIN_VELOCITY_MS } from '../../constants/limits';
import type { PipeSize, PipeStatus } from '../../types/pipe';
import { computePipeHydraulics, type PipeDuty, type PipeHydraulics } from './pipeHydraulics';
import { getPipeRatingBar, listPipeSeries, type PipeSelection } from './pipeCatalog';

const MAX_LOSS_FRACTION = 0.1;
const ALWAYS_ACCEPTABLE_LOSS_M = 1;
const SURGE_FACTOR = 1.2;
const FAILING_STATUSES: PipeStatus[] = ['overpressure', 'highVelocity', 'highFriction'];

export type PipeAssessment = { velocityMs: number; pipeStatus: PipeStatus };

export function exceedsRating(pressureBar: number, ratingBar: number | null): boolean {
  return ratingBar !== null && pressureBar > ratingBar;
}

function selectPipeStatus(hydraulics: PipeHydraulics, ratingBar: number | null): PipeStatus {
  const { velocityMs, pressureBar, frictionM, minorLossM, nonFrictionHeadM } = hydraulics;
  const maxLossM = Math.max(MAX_LOSS_FRACTION * nonFrictionHeadM, ALWAYS_ACCEPTABLE_LOSS_M);

  if (exceedsRating(pressureBar, ratingBar)) return 'overpressure';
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
  return { velocityMs: hydraulics.velocityMs, pipeStatus: selectPipeStatus(hydraulics, pipe.ratingBar) };
}

/** A typed plastic bore has no known rating, so it is not called suitable where the weakest standard pipe would not be. */
export function assessChosenPipe(duty: PipeDuty & PipeSelection, innerDiameterMm: number): PipeAssessment {
  const assessment = assessPipe(duty, { innerDiameterMm, ratingBar: getPipeRatingBar(duty) });
  if (duty.pipeSizeId !== null || FAILING_STATUSES.includes(assessment.pipeStatus)) return assessment;

  const { pressureBar } = computePipeHydraulics(duty, innerDiameterMm);
  const sizes = listPipeSeries(duty).flatMap((series) => series.sizes);
  const mayExceedRating = sizes.some((size) => exceedsRating(pressureBar * SURGE_FACTOR, size.ratingBar));
  return mayExceedRating ? { ...assessment, pipeStatus: 'unknownRating' } : assessment;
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
