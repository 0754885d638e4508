import type { HydraulicsInput, SourceType, WellGeometry } from '../../types/project';
import { removeFloatingPointError } from '../math/rounding';

/** The depth of a borehole pump below the pumping level. */
const PUMP_SUBMERGENCE_M = 5;

export type Well = WellGeometry & { sourceType: SourceType; drawdownM: number };

type SourceInput = Pick<HydraulicsInput, 'sourceType' | 'wellGeometry' | 'drawdownM'>;

export function computeStaticHeadM({ waterDepthM, tankHeightM }: WellGeometry): number {
  return removeFloatingPointError(waterDepthM + tankHeightM);
}

/** The depth of the water while pumping. */
export function computePumpingDepthM({ waterDepthM, drawdownM }: Well): number {
  return removeFloatingPointError(waterDepthM + drawdownM);
}

export function computePumpDepthM(well: Well): number {
  return well.sourceType === 'borehole' ? computePumpingDepthM(well) + PUMP_SUBMERGENCE_M : well.waterDepthM;
}

/** Null without `tankDistanceM`. */
export function computePipeLengthM(well: Well): number | null {
  if (well.tankDistanceM === null) return null;
  return removeFloatingPointError(computePumpDepthM(well) + well.tankDistanceM + well.tankHeightM);
}

/** Null for a surface source, or when the static head was typed. */
export function getBorehole({ wellGeometry, sourceType, drawdownM }: SourceInput): Well | null {
  return wellGeometry && sourceType === 'borehole' ? { ...wellGeometry, sourceType, drawdownM } : null;
}

/** Without `wellGeometry`, the whole lift is taken to be below the ground. */
export function estimatePumpDepthM({
  wellGeometry,
  sourceType,
  staticHeadM,
  drawdownM,
}: HydraulicsInput): number {
  return removeFloatingPointError(
    wellGeometry ? computePumpDepthM({ ...wellGeometry, sourceType, drawdownM }) : staticHeadM + drawdownM,
  );
}

/** The length of the pipe inside a borehole, or 0 when its depth is unknown. */
export function computeRiserLengthM(input: HydraulicsInput): number {
  const borehole = getBorehole(input);
  return borehole ? Math.min(computePumpDepthM(borehole), input.pipeLengthM) : 0;
}

/** The changes for an outlet at `tankHeightM`. The pipe length follows only if it was derived from the geometry. */
export function changeOutletHeight(
  { wellGeometry, sourceType, drawdownM, pipeLengthM }: HydraulicsInput & { wellGeometry: WellGeometry },
  tankHeightM: number,
): Pick<HydraulicsInput, 'wellGeometry' | 'staticHeadM' | 'pipeLengthM'> {
  const well = { ...wellGeometry, sourceType, drawdownM };
  const nextWell = { ...well, tankHeightM };
  const nextLengthM = computePipeLengthM(well) === pipeLengthM ? computePipeLengthM(nextWell) : null;
  return {
    wellGeometry: { ...wellGeometry, tankHeightM },
    staticHeadM: computeStaticHeadM(nextWell),
    pipeLengthM: nextLengthM ?? pipeLengthM,
  };
}
