import type { PipeMaterial } from './project';

type PipeSeriesId =
  'pvcMetric' | 'pvcSchedule40' | 'pe100Sdr11' | 'pe100Sdr17' | 'polySidr' | 'steelSchedule40';

export type PipeSize = {
  /** Stored with projects as `pipeSizeId`, so it must never change. */
  id: string;
  seriesId: PipeSeriesId;
  /** The trade size, in the series' `nominalUnit`. It is a name, not a measurement. */
  nominalSize: number;
  nominalUnit: 'mm' | 'in';
  innerDiameterMm: number;
  /** Null for steel, which has no listed rating. */
  ratingBar: number | null;
};

export type PipeSeries = {
  id: PipeSeriesId;
  material: PipeMaterial;
  nominalUnit: PipeSize['nominalUnit'];
  /** In ascending order. */
  sizes: PipeSize[];
};

export type PipeStatus =
  | 'overpressure'
  | 'highVelocity'
  | 'highFriction'
  | 'lowSurgeMargin'
  | 'unknownRating'
  | 'lowVelocity'
  | 'suitable';
