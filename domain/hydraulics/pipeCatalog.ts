import { METRIC_PIPE_COUNTRIES, PIPE_SERIES } from '../../constants/pipes';
import type { PipeSeries, PipeSize } from '../../types/pipe';
import type { PipeMaterial, ProjectInput } from '../../types/project';

const PIPE_SIZES_BY_ID = new Map(
  PIPE_SERIES.flatMap((series) => series.sizes).map((size) => [size.id, size]),
);

export type PipeSelection = Pick<ProjectInput, 'pipeMaterial' | 'pipeSizeId' | 'countryCode'>;

function findLowestRatingBar(material: PipeMaterial): number {
  const sizes = PIPE_SERIES.flatMap((series) => (series.material === material ? series.sizes : []));
  return Math.min(...sizes.flatMap((size) => size.ratingBar ?? []));
}

/** The rating assumed for a pipe that is known only by its bore. */
const ASSUMED_RATING_BAR: Record<PipeMaterial, number | null> = {
  pvc: findLowestRatingBar('pvc'),
  hdpe: findLowestRatingBar('hdpe'),
  steel: null,
};

export function findPipeSize(pipeSizeId: string | null): PipeSize | null {
  return pipeSizeId === null ? null : (PIPE_SIZES_BY_ID.get(pipeSizeId) ?? null);
}

/** Null for steel, which passes every pressure check. */
export function getPipeRatingBar({
  pipeMaterial,
  pipeSizeId,
}: Omit<PipeSelection, 'countryCode'>): number | null {
  return findPipeSize(pipeSizeId)?.ratingBar ?? ASSUMED_RATING_BAR[pipeMaterial];
}

/** The material's series in order of preference: the selected size's, the country's default, its unit, the rest. */
export function listPipeSeries({ pipeMaterial, pipeSizeId, countryCode }: PipeSelection): PipeSeries[] {
  const materialSeries = PIPE_SERIES.filter((series) => series.material === pipeMaterial);
  const offeredSeries = materialSeries.filter(
    (series) => (series.exclusiveCountry ?? countryCode) === countryCode,
  );
  const selectedSeriesId = findPipeSize(pipeSizeId)?.seriesId;
  const countryUnit = METRIC_PIPE_COUNTRIES.includes(countryCode) ? 'mm' : 'in';
  return [
    ...new Set([
      ...materialSeries.filter((series) => series.id === selectedSeriesId),
      ...offeredSeries.filter((series) => series.defaultCountry === countryCode),
      ...offeredSeries.filter((series) => series.nominalUnit === countryUnit),
      ...offeredSeries,
    ]),
  ];
}
