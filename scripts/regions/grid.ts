import type { Position } from '@/types/region';

const METEOROLOGY_LATITUDE_STEP_DEG = 0.5;
const METEOROLOGY_LONGITUDE_STEP_DEG = 0.625;

function roundToMultiple(value: number, multiple: number): number {
  return Math.floor(value / multiple + 0.5) * multiple;
}

/** The centre of the 1° × 1° cell of POWER's solar grid that contains the point. */
export function getSolarCell({ lat, lon }: Position): Position {
  return { lat: Math.floor(lat) + 0.5, lon: Math.floor(lon) + 0.5 };
}

/** The centre of the 0.5° × 0.625° cell of POWER's meteorology grid that contains the point. */
export function getMeteorologyCell({ lat, lon }: Position): Position {
  return {
    lat: roundToMultiple(lat, METEOROLOGY_LATITUDE_STEP_DEG),
    lon: roundToMultiple(lon, METEOROLOGY_LONGITUDE_STEP_DEG),
  };
}

/** Cell centres are multiples of 1/8°, which floating point represents exactly, so keys need no rounding. */
export function formatCellKey({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}
