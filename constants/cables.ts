import type { CountryCode } from '../types/region';
import type { CableSize, CableSizeStandard } from '../types/wiring';
import { METRIC_PIPE_COUNTRIES } from './pipes';

/** Countries whose cable sizes are in mm². The others use AWG. */
export const METRIC_CABLE_COUNTRIES: readonly CountryCode[] = [...METRIC_PIPE_COUNTRIES, 'BO', 'PE'];

type SizeRow = [size: number, resistanceOhmPerKm: number, ampacityA: number];

/** Copper at 20 °C. Resistance: IEC 60228 class 5. Ampacity: IEC 60364-5-52 table B.52.4, method B2. */
// prettier-ignore
const METRIC_ROWS: SizeRow[] = [
  [1.5, 13.3, 15], [2.5, 7.98, 20], [4, 4.95, 27], [6, 3.3, 34], [10, 1.91, 46], [16, 1.21, 62], [25, 0.78, 80],
  [35, 0.554, 99], [50, 0.386, 118], [70, 0.272, 149], [95, 0.206, 179], [120, 0.161, 206],
];

/**
 * Copper at 20 °C. Resistance: NEC chapter 9 table 8, corrected from 75 °C. Ampacity: NEC table 310.16 at 60 °C.
 * Gauges 0 to −3 are 1/0 to 4/0.
 */
// prettier-ignore
const AWG_ROWS: SizeRow[] = [
  [14, 8.47, 15], [12, 5.34, 20], [10, 3.35, 30], [8, 2.1, 40], [6, 1.32, 55], [4, 0.831, 70], [3, 0.661, 85],
  [2, 0.523, 95], [1, 0.415, 110], [0, 0.329, 125], [-1, 0.261, 145], [-2, 0.207, 165], [-3, 0.164, 195],
];

function buildMetricSize([areaMm2, resistanceOhmPerKm, ampacityA]: SizeRow): CableSize {
  return { name: `${areaMm2} mm²`, areaMm2, resistanceOhmPerKm, ampacityA };
}

function buildAwgSize([gauge, resistanceOhmPerKm, ampacityA]: SizeRow): CableSize {
  // ASTM B258.
  const diameterMm = 0.127 * 92 ** ((36 - gauge) / 39);
  const name = gauge > 0 ? `${gauge} AWG` : `${1 - gauge}/0 AWG`;
  return { name, areaMm2: (Math.PI * diameterMm ** 2) / 4, resistanceOhmPerKm, ampacityA };
}

/** In ascending order of area. */
export const CABLE_SIZES: Record<CableSizeStandard, CableSize[]> = {
  metric: METRIC_ROWS.map(buildMetricSize),
  awg: AWG_ROWS.map(buildAwgSize),
};
