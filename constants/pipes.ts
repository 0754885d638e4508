import type { PipeSeries } from '../types/pipe';
import type { PipeMaterial } from '../types/project';
import type { CountryCode } from '../types/region';

/** Hazen-Williams C factors. */
export const ROUGHNESS_COEFFICIENT: Record<PipeMaterial, number> = { pvc: 150, hdpe: 140, steel: 120 };

/** Countries whose nominal pipe sizes are in mm. The others use inches. */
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

/** Within a material and a nominal unit, the first series is the default, unless one has a `defaultCountry`. */
// prettier-ignore
export const PIPE_SERIES: readonly PipeSeries[] = [
  // ISO 1452
  buildSeries({ id: 'pvcPn10', material: 'pvc', nominalUnit: 'mm' }, [
    [32, 28.8, 10], [40, 36.2, 10], [50, 45.2, 10], [63, 57, 10], [75, 67.8, 10],
    [90, 81.4, 10], [110, 101.6, 10], [125, 115.4, 10], [140, 129.2, 10], [160, 147.6, 10],
    [180, 166.2, 10], [200, 184.6, 10], [225, 207.8, 10], [250, 230.8, 10], [280, 258.6, 10],
    [315, 290.8, 10],
  ]),
  // ISO 1452
  buildSeries({ id: 'pvcPn16', material: 'pvc', nominalUnit: 'mm' }, [
    [20, 17, 16], [25, 21.2, 16], [32, 27.2, 16], [40, 34, 16], [50, 42.6, 16],
    [63, 53.6, 16], [75, 63.8, 16], [90, 76.6, 16], [110, 96.8, 16], [125, 110.2, 16],
    [140, 123.4, 16], [160, 141, 16], [180, 158.6, 16], [200, 176.2, 16], [225, 198.2, 16],
    [250, 220.4, 16], [280, 246.8, 16], [315, 277.6, 16],
  ]),
  // ISO 1452
  buildSeries({ id: 'pvcPn6', material: 'pvc', nominalUnit: 'mm' }, [
    [40, 37, 6], [50, 46.8, 6], [63, 59, 6], [75, 70.4, 6], [90, 84.4, 6],
    [110, 104.6, 6], [125, 118.8, 6], [140, 133, 6], [160, 152, 6], [180, 171.2, 6],
    [200, 190.2, 6], [225, 214, 6], [250, 237.6, 6], [280, 266.2, 6], [315, 299.6, 6],
  ]),
  // NBR 5648, solvent-weld
  buildSeries({ id: 'pvcMetric', material: 'pvc', nominalUnit: 'mm', defaultCountry: 'BR' }, [
    [20, 17, 7.5], [25, 21.6, 7.5], [32, 27.8, 7.5], [40, 35.2, 7.5], [50, 44, 7.5],
    [60, 53.4, 7.5], [75, 66.6, 7.5], [85, 75.6, 7.5], [110, 97.8, 7.5],
  ]),
  // ASTM D1785
  buildSeries({ id: 'pvcSchedule40', material: 'pvc', nominalUnit: 'in' }, [
    [0.5, 15.8, 41.4], [0.75, 20.93, 33.1], [1, 26.64, 31], [1.25, 35.05, 25.5], [1.5, 40.89, 22.8],
    [2, 52.5, 19.3], [2.5, 62.71, 20.7], [3, 77.93, 17.9], [4, 102.26, 15.2], [6, 154.05, 12.4],
    [8, 202.72, 11], [10, 254.51, 9.7], [12, 303.23, 9],
  ]),
  // ISO 4427
  buildSeries({ id: 'pe100Sdr11', material: 'hdpe', nominalUnit: 'mm' }, [
    [20, 16, 16], [25, 20.4, 16], [32, 26, 16], [40, 32.6, 16], [50, 40.8, 16],
    [63, 51.4, 16], [75, 61.4, 16], [90, 73.6, 16], [110, 90, 16], [125, 102.2, 16],
    [140, 114.6, 16], [160, 130.8, 16], [180, 147.2, 16], [200, 163.6, 16], [225, 184, 16],
    [250, 204.6, 16], [280, 229.2, 16], [315, 257.8, 16],
  ]),
  // ISO 4427, SDR 13.6
  buildSeries({ id: 'pe100Sdr13', material: 'hdpe', nominalUnit: 'mm' }, [
    [25, 21, 12.5], [32, 27.2, 12.5], [40, 34, 12.5], [50, 42.6, 12.5], [63, 53.6, 12.5],
    [75, 63.8, 12.5], [90, 76.6, 12.5], [110, 93.8, 12.5], [125, 106.6, 12.5], [140, 119.4, 12.5],
    [160, 136.4, 12.5], [180, 153.4, 12.5], [200, 170.6, 12.5], [225, 191.8, 12.5], [250, 213.2, 12.5],
    [280, 238.8, 12.5], [315, 268.6, 12.5],
  ]),
  // ISO 4427
  buildSeries({ id: 'pe100Sdr17', material: 'hdpe', nominalUnit: 'mm' }, [
    [32, 28, 10], [40, 35.2, 10], [50, 44, 10], [63, 55.4, 10], [75, 66, 10],
    [90, 79.2, 10], [110, 96.8, 10], [125, 110.2, 10], [140, 123.4, 10], [160, 141, 10],
    [180, 158.6, 10], [200, 176.2, 10], [225, 198.2, 10], [250, 220.4, 10], [280, 246.8, 10],
    [315, 277.6, 10],
  ]),
  // ISO 4427
  buildSeries({ id: 'pe100Sdr21', material: 'hdpe', nominalUnit: 'mm' }, [
    [40, 36, 8], [50, 45.2, 8], [63, 57, 8], [75, 67.8, 8], [90, 81.4, 8],
    [110, 99.4, 8], [125, 113, 8], [140, 126.6, 8], [160, 144.6, 8], [180, 162.8, 8],
    [200, 180.8, 8], [225, 203.4, 8], [250, 226.2, 8], [280, 253.2, 8], [315, 285, 8],
  ]),
  // AS/NZS 4130, SDR 7.4
  buildSeries({ id: 'pe100Sdr7', material: 'hdpe', nominalUnit: 'mm' }, [
    [20, 14.4, 25], [25, 18, 25], [32, 23.2, 25], [40, 29, 25], [50, 36.2, 25],
    [63, 45.8, 25], [75, 54.4, 25], [90, 65.4, 25], [110, 79.8, 25], [125, 90.8, 25],
    [140, 101.6, 25], [160, 116.2, 25], [180, 130.8, 25], [200, 145.4, 25], [225, 163.4, 25],
    [250, 181.6, 25], [280, 203.4, 25], [315, 229, 25],
  ]),
  // ASTM D2239, SIDR 11.5
  buildSeries({ id: 'polySidr', material: 'hdpe', nominalUnit: 'in' }, [
    [0.5, 15.8, 11], [0.75, 20.93, 11], [1, 26.64, 11], [1.25, 35.05, 11], [1.5, 40.89, 11],
    [2, 52.5, 11],
  ]),
  // ASTM D2239
  buildSeries({ id: 'polySidr15', material: 'hdpe', nominalUnit: 'in' }, [
    [0.5, 15.8, 6.9], [0.75, 20.93, 6.9], [1, 26.64, 6.9], [1.25, 35.05, 6.9], [1.5, 40.89, 6.9],
    [2, 52.5, 6.9],
  ]),
  // Australian green line. The bores are the nominal sizes, because no maker's table was found.
  buildSeries({ id: 'ruralPoly', material: 'hdpe', nominalUnit: 'in', exclusiveCountry: 'AU' }, [
    [0.75, 19.05, 8], [1, 25.4, 8], [1.25, 31.75, 8], [1.5, 38.1, 8], [2, 50.8, 8],
  ]),
  // ASME B36.10M
  buildSeries({ id: 'steelSchedule40', material: 'steel', nominalUnit: 'in' }, [
    [0.5, 15.76, null], [0.75, 20.96, null], [1, 26.64, null], [1.25, 35.08, null], [1.5, 40.94, null],
    [2, 52.48, null], [2.5, 62.68, null], [3, 77.92, null], [4, 102.26, null], [6, 154.08, null],
    [8, 202.74, null], [10, 254.46, null], [12, 303.18, null],
  ]),
];
