import { z } from 'zod';
import { HYDRAULICS_FIELDS, WELL_GEOMETRY_FIELDS } from '@/constants/numberFields';
import { computePipeLengthM, computeStaticHeadM, type Well } from '@/domain/hydraulics/wellGeometry';
import { isWithinRange } from '@/domain/math/ranges';
import { removeFloatingPointError } from '@/domain/math/rounding';
import type { HydraulicsValues } from '@/types/draft';
import type { InputFormat } from '@/types/settings';
import { getValidValue, isEntryEmpty } from '@/utils/numberEntry';
import { buildFormShape } from '@/utils/numberSchemas';

/** The Hydraulics fields that the well sheet fills. */
export const DERIVED_FIELDS = ['staticHeadM', 'drawdownM', 'pipeLengthM'] as const;
export type DerivedField = (typeof DERIVED_FIELDS)[number];

function parseDrawdownM(values: HydraulicsValues, waterDepthM: number, format: InputFormat): number | null {
  const currentDrawdownM = getValidValue(values.drawdownM, 'drawdownM', format) ?? 0;
  if (values.sourceType === 'surface') return currentDrawdownM;

  if (isEntryEmpty(values.well.pumpingDepthM)) {
    // With `wellGeometry`, the level mirrors the drawdown, so an empty level was cleared by the user.
    const wasTypedDirectly = values.wellGeometry === null && !values.drawdownM.isAutomatic;
    return wasTypedDirectly ? currentDrawdownM : 0;
  }
  const pumpingDepthM = getValidValue(values.well.pumpingDepthM, 'pumpingDepthM', format);
  return pumpingDepthM === null ? null : removeFloatingPointError(pumpingDepthM - waterDepthM);
}

/** The well that the sheet's entries describe, or null while one of them is missing or invalid. */
export function parseWell(values: HydraulicsValues, format: InputFormat): Well | null {
  const { data: geometry } = z.object(buildFormShape(WELL_GEOMETRY_FIELDS, format)).safeParse(values.well);
  if (!geometry) return null;

  const drawdownM = parseDrawdownM(values, geometry.waterDepthM, format);
  return drawdownM === null ? null : { ...geometry, sourceType: values.sourceType, drawdownM };
}

function computeDerivedValues(well: Well): Record<DerivedField, number | null> {
  return {
    staticHeadM: computeStaticHeadM(well),
    drawdownM: well.drawdownM,
    pipeLengthM: computePipeLengthM(well),
  };
}

export function findOutOfRangeField(well: Well): DerivedField | undefined {
  const values = computeDerivedValues(well);
  return DERIVED_FIELDS.find(
    (field) => values[field] !== null && !isWithinRange(values[field], HYDRAULICS_FIELDS[field].range),
  );
}

/** Like `parseWell`, but also null when a derived value is out of range. */
export function parseValidWell(values: HydraulicsValues, format: InputFormat): Well | null {
  const well = parseWell(values, format);
  return well && !findOutOfRangeField(well) ? well : null;
}
