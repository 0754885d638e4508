import { METRIC_PIPE_COUNTRIES, PIPE_SERIES } from '../../constants/pipes';
import type { PipeSeries, PipeSize } from '../../types/pipe';
import type { ProjectInput } from '../../types/project';

/** The rating assumed for a plastic pipe that is known only by its bore. */
const ASSUMED_PLASTIC_RATING_BAR = 10;

const PIPE_SIZES = PIPE_SERIES.flatMap((series) => series.sizes);

export type PipeSelection = Pick<ProjectInput, 'pipeMaterial' | 'pipeSizeId' | 'countryCode'>;

export function findPipeSize(pipeSizeId: string | null): PipeSize | null {
  return PIPE_SIZES.find((size) => size.id === pipeSizeId) ?? null;
}

/** Null for steel, which passes every pressure check. */
export function getPipeRatingBar({
  pipeMaterial,
  pipeSizeId,
}: Omit<PipeSelection, 'countryCode'>): number | null {
  if (pipeMaterial === 'steel') return null;
  return findPipeSize(pipeSizeId)?.ratingBar ?? ASSUMED_PLASTIC_RATING_BAR;
}

/** The material's series, led by that of the chosen size or, without one, by the country's usual series. */
export function listPipeSeries({ pipeMaterial, pipeSizeId, countryCode }: PipeSelection): PipeSeries[] {
  const materialSeries = PIPE_SERIES.filter((series) => series.material === pipeMaterial);
  const chosenSeriesId = findPipeSize(pipeSizeId)?.seriesId;
  const countryUnit = METRIC_PIPE_COUNTRIES.includes(countryCode) ? 'mm' : 'in';
  const preferredSeries =
    materialSeries.find((series) => series.id === chosenSeriesId) ??
    materialSeries.find((series) => series.nominalUnit === countryUnit) ??
    materialSeries[0];
  return [preferredSeries, ...materialSeries.filter((series) => series !== preferredSeries)];
}
