export type Coordinates = { latitudeDeg: number; longitudeDeg: number };

const METEOROLOGY_LATITUDE_STEP_DEG = 0.5;
const METEOROLOGY_LONGITUDE_STEP_DEG = 0.625;

function roundToMultiple(value: number, multiple: number): number {
  return Math.floor(value / multiple + 0.5) * multiple;
}

/** The centre of the 1° × 1° cell of POWER's solar grid that contains the point. */
export function getSolarCell({ latitudeDeg, longitudeDeg }: Coordinates): Coordinates {
  return { latitudeDeg: Math.floor(latitudeDeg) + 0.5, longitudeDeg: Math.floor(longitudeDeg) + 0.5 };
}

/** The centre of the 0.5° × 0.625° cell of POWER's meteorology grid that contains the point. */
export function getMeteorologyCell({ latitudeDeg, longitudeDeg }: Coordinates): Coordinates {
  return {
    latitudeDeg: roundToMultiple(latitudeDeg, METEOROLOGY_LATITUDE_STEP_DEG),
    longitudeDeg: roundToMultiple(longitudeDeg, METEOROLOGY_LONGITUDE_STEP_DEG),
  };
}

/** Cell centres are multiples of 1/8°, which floating point represents exactly, so keys need no rounding. */
export function formatCellKey({ latitudeDeg, longitudeDeg }: Coordinates): string {
  return `${latitudeDeg},${longitudeDeg}`;
}
