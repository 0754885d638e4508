import type { PipeSeries } from '../types/pipe';
import type { PipeMaterial } from '../types/project';
import type { CountryCode } from '../types/region';

/** Hazen-Williams C factors. */
export const ROUGHNESS_COEFFICIENT: Record<PipeMaterial, number> = { pvc: 150, hdpe: 140, steel: 120 };

/** Countries whose shops sell pipe by metric size. The others sell it by the inch. */
export const METRIC_PIPE_COUNTRIES: readonly CountryCode[] = ['AR', 'AU', 'BR', 'CL', 'PY', 'UY'];

type SizeRow = [nominalSize: number, innerDiameterMm: number, ratingBar: number | null];

function buildSeries(series: Omit<PipeSeries, 'sizes'>, rows: SizeRow[]): PipeSeries {
  const sizes = rows.map(([nominalSize, innerDiameterMm, ratingBar]) => ({
    id: `${series.id}-${nominalSize}`,
    seriesId: series.id,
    nominalSize,
    nominalUnit: series.nominalUnit,
    innerDiameterMm,
    ratingBar,
  }));
  return { ...series, sizes };
}

/** Within a material and a nominal unit, the first series is the default. */
export const PIPE_SERIES: readonly PipeSeries[] = [
  // NBR 5648, solvent-weld
  buildSeries({ id: 'pvcMetric', material: 'pvc', nominalUnit: 'mm' }, [
    [20, 17, 7.5],
    [25, 21.6, 7.5],
    [32, 27.8, 7.5],
    [40, 35.2, 7.5],
    [50, 44, 7.5],
    [60, 53.4, 7.5],
    [75, 66.6, 7.5],
    [85, 75.6, 7.5],
    [110, 97.8, 7.5],
  ]),
  // ASTM D1785
  buildSeries({ id: 'pvcSchedule40', material: 'pvc', nominalUnit: 'in' }, [
    [0.5, 15.8, 41.4],
    [0.75, 20.93, 33.1],
    [1, 26.64, 31],
    [1.25, 35.05, 25.5],
    [1.5, 40.89, 22.8],
    [2, 52.5, 19.3],
    [2.5, 62.71, 20.7],
    [3, 77.93, 17.9],
    [4, 102.26, 15.2],
    [6, 154.05, 12.4],
    [8, 202.72, 11],
    [10, 254.51, 9.7],
    [12, 303.23, 9],
  ]),
  // ISO 4427
  buildSeries({ id: 'pe100Sdr11', material: 'hdpe', nominalUnit: 'mm' }, [
    [20, 16, 16],
    [25, 20.4, 16],
    [32, 26, 16],
    [40, 32.6, 16],
    [50, 40.8, 16],
    [63, 51.4, 16],
    [75, 61.4, 16],
    [90, 73.6, 16],
    [110, 90, 16],
    [125, 102.2, 16],
    [140, 114.6, 16],
    [160, 130.8, 16],
    [180, 147.2, 16],
    [200, 163.6, 16],
    [225, 184, 16],
    [250, 204.6, 16],
    [280, 229.2, 16],
    [315, 257.8, 16],
  ]),
  // ISO 4427
  buildSeries({ id: 'pe100Sdr17', material: 'hdpe', nominalUnit: 'mm' }, [
    [32, 28, 10],
    [40, 35.2, 10],
    [50, 44, 10],
    [63, 55.4, 10],
    [75, 66, 10],
    [90, 79.2, 10],
    [110, 96.8, 10],
    [125, 110.2, 10],
    [140, 123.4, 10],
    [160, 141, 10],
    [180, 158.6, 10],
    [200, 176.2, 10],
    [225, 198.2, 10],
    [250, 220.4, 10],
    [280, 246.8, 10],
    [315, 277.6, 10],
  ]),
  // ASTM D2239, SIDR 11.5
  buildSeries({ id: 'polySidr', material: 'hdpe', nominalUnit: 'in' }, [
    [0.5, 15.8, 11],
    [0.75, 20.93, 11],
    [1, 26.64, 11],
    [1.25, 35.05, 11],
    [1.5, 40.89, 11],
    [2, 52.5, 11],
  ]),
  // ASME B36.10M
  buildSeries({ id: 'steelSchedule40', material: 'steel', nominalUnit: 'in' }, [
    [0.5, 15.76, null],
    [0.75, 20.96, null],
    [1, 26.64, null],
    [1.25, 35.08, null],
    [1.5, 40.94, null],
    [2, 52.48, null],
    [2.5, 62.68, null],
    [3, 77.92, null],
    [4, 102.26, null],
    [6, 154.08, null],
    [8, 202.74, null],
    [10, 254.46, null],
    [12, 303.18, null],
  ]),
];
