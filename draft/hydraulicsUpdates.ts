// The changes to Hydraulics that affect more than one field.
import { getDefaultStorageDays } from '@/domain/demand/cropDemand';
import { buildDirectOutlet } from '@/domain/hydraulics/outlet';
import {
  computePipeLengthM,
  computePumpingDepthM,
  computeStaticHeadM,
  type Well,
} from '@/domain/hydraulics/wellGeometry';
import type { Demand } from '@/types/demand';
import type { HydraulicsField, HydraulicsValues } from '@/types/draft';
import type { PipeSize } from '@/types/pipe';
import type { OutletType, PipeMaterial, SourceType } from '@/types/project';
import type { InputFormat } from '@/types/settings';
import {
  createAutomaticEntry,
  createNumberEntry,
  getValidValue,
  isEntryReplaceable,
} from '@/utils/numberEntry';

function setAutomaticValue(
  values: HydraulicsValues,
  field: HydraulicsField,
  value: number | null,
  format: InputFormat,
): HydraulicsValues {
  return { ...values, [field]: createAutomaticEntry(value, field, format) };
}

/** Like `setAutomaticValue`, but keeps text that the user typed. */
function setDefaultValue(
  values: HydraulicsValues,
  field: HydraulicsField,
  value: number | null,
  format: InputFormat,
): HydraulicsValues {
  return isEntryReplaceable(values[field]) ? setAutomaticValue(values, field, value, format) : values;
}

/** Updates the derived pipe length and the well sheet's pumping level to match the source type and the drawdown. */
export function syncWellGeometry(values: HydraulicsValues, format: InputFormat): HydraulicsValues {
  const { wellGeometry, sourceType } = values;
  const drawdownM = getValidValue(values.drawdownM, 'drawdownM', format);
  if (wellGeometry === null || drawdownM === null) return values;

  const well = { ...wellGeometry, sourceType, drawdownM };
  const nextValues = setDefaultValue(values, 'pipeLengthM', computePipeLengthM(well), format);
  if (sourceType === 'surface') return nextValues;

  const pumpingDepthM = createNumberEntry(
    drawdownM > 0 ? computePumpingDepthM(well) : null,
    'pumpingDepthM',
    format,
  );
  return { ...nextValues, well: { ...values.well, pumpingDepthM } };
}

export function applyWell(values: HydraulicsValues, well: Well, format: InputFormat): HydraulicsValues {
  const { sourceType, drawdownM, ...wellGeometry } = well;
  const pipeLengthM = computePipeLengthM(well);
  const nextValues = {
    ...values,
    sourceType,
    wellGeometry,
    staticHeadM: createAutomaticEntry(computeStaticHeadM(well), 'staticHeadM', format),
    drawdownM: createAutomaticEntry(drawdownM, 'drawdownM', format),
    pipeLengthM:
      pipeLengthM === null ? values.pipeLengthM : createAutomaticEntry(pipeLengthM, 'pipeLengthM', format),
  };
  return syncWellGeometry(nextValues, format);
}

/** Each source type keeps its own drawdown, which is 0 until it is set. */
export function changeSourceType(
  values: HydraulicsValues,
  sourceType: SourceType,
  format: InputFormat,
): HydraulicsValues {
  if (sourceType === values.sourceType) return values;
  const { drawdownM, inactiveSource } = values;
  return syncWellGeometry(
    { ...values, sourceType, drawdownM: inactiveSource.drawdownM, inactiveSource: { drawdownM } },
    format,
  );
}

/** A null `size` empties the diameter, which selects the recommended size. */
export function selectPipeSize(
  values: HydraulicsValues,
  size: PipeSize | null,
  format: InputFormat,
): HydraulicsValues {
  const pipeDiameterMm = createNumberEntry(size?.innerDiameterMm ?? null, 'pipeDiameterMm', format);
  return { ...values, pipeSizeId: size?.id ?? null, pipeDiameterMm };
}

/** The bore of a standard size applies to its own material only. A typed bore stays. */
export function changePipeMaterial(
  values: HydraulicsValues,
  pipeMaterial: PipeMaterial,
  format: InputFormat,
): HydraulicsValues {
  const nextValues = { ...values, pipeMaterial };
  return values.pipeSizeId === null ? nextValues : selectPipeSize(nextValues, null, format);
}

function selectTankOutlet(values: HydraulicsValues, format: InputFormat): HydraulicsValues {
  return setAutomaticValue({ ...values, outletType: 'tank' }, 'outletHeadM', 0, format);
}

/** Updates the defaults that depend on `demands`, and resets an outlet that cannot feed them. */
export function syncDemands(
  values: HydraulicsValues,
  demands: Demand[],
  format: InputFormat,
): HydraulicsValues {
  const nextValues = setDefaultValue(values, 'storageDays', getDefaultStorageDays(demands), format);
  if (values.outletType === 'tank') return nextValues;

  const { outletType, outletHeadM } = buildDirectOutlet(demands);
  if (outletType === 'tank') return selectTankOutlet(nextValues, format);
  return setDefaultValue(nextValues, 'outletHeadM', outletHeadM, format);
}

export function changeOutletType(
  values: HydraulicsValues,
  { outletType, demands }: { outletType: OutletType; demands: Demand[] },
  format: InputFormat,
): HydraulicsValues {
  if (outletType === values.outletType) return values;
  if (outletType === 'tank') return selectTankOutlet(values, format);

  const nextValues = syncDemands({ ...values, outletType }, demands, format);
  // Emitters cannot run at a typed pressure of 0.
  const hasPressure = getValidValue(nextValues.outletHeadM, 'outletHeadM', format) !== 0;
  return hasPressure
    ? nextValues
    : setAutomaticValue(nextValues, 'outletHeadM', buildDirectOutlet(demands).outletHeadM, format);
}
