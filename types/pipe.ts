import type { PipeMaterial } from './project';
import type { CountryCode } from './region';

type PipeSeriesId =
  | 'pvcPn10'
  | 'pvcPn16'
  | 'pvcPn6'
  | 'pvcMetric'
  | 'pvcSchedule40'
  | 'pe100Sdr11'
  | 'pe100Sdr13'
  | 'pe100Sdr17'
  | 'pe100Sdr21'
  | 'pe100Sdr7'
  | 'polySidr'
  | 'polySidr15'
  | 'ruralPoly'
  | 'steelSchedule40';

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
  /** The country in which this series is the default of its material. */
  defaultCountry?: CountryCode;
  /** The only country in which this series is offered. */
  exclusiveCountry?: CountryCode;
  /** In ascending order. */
  sizes: PipeSize[];
};

export type PipeStatus =
  | 'overpressure'
  | 'riserOverpressure'
  | 'highVelocity'
  | 'highFriction'
  | 'lowSurgeMargin'
  | 'unknownRating'
  | 'lowVelocity'
  | 'suitable';
