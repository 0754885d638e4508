// The changes to Hydraulics that affect more than one field.
import { getDefaultStorageDays } from '@/domain/demand/cropDemand';
import { buildDirectOutlet, findEmitterMethod } from '@/domain/hydraulics/outlet';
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
  isEntryEmpty,
  isEntryReplaceable,
} from '@/utils/numberEntry';
import { parseValidWell } from './parseWell';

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

function getAppliedWell(
  { wellGeometry, sourceType, drawdownM: entry }: HydraulicsValues,
  format: InputFormat,
): Well | null {
  const drawdownM = getValidValue(entry, 'drawdownM', format);
  return wellGeometry && drawdownM !== null ? { ...wellGeometry, sourceType, drawdownM } : null;
}

/** Updates the derived pipe length and the well sheet's pumping level to match the source type and the drawdown. */
export function syncWellGeometry(values: HydraulicsValues, format: InputFormat): HydraulicsValues {
  const well = getAppliedWell(values, format);
  if (!well) return values;

  const nextValues = setDefaultValue(values, 'pipeLengthM', computePipeLengthM(well), format);
  if (well.sourceType === 'surface') return nextValues;

  const pumpingDepthM = createNumberEntry(
    well.drawdownM > 0 ? computePumpingDepthM(well) : null,
    'pumpingDepthM',
    format,
  );
  return { ...nextValues, well: { ...values.well, pumpingDepthM } };
}

/** A typed pipe length stays unless `well` gives another length than the applied well did. */
export function applyWell(values: HydraulicsValues, well: Well, format: InputFormat): HydraulicsValues {
  const { sourceType, drawdownM, ...wellGeometry } = well;
  const pipeLengthM = computePipeLengthM(well);
  const appliedWell = getAppliedWell(values, format);
  const hasNewLength =
    pipeLengthM !== null && pipeLengthM !== (appliedWell && computePipeLengthM(appliedWell));
  const nextValues = {
    ...values,
    sourceType,
    wellGeometry,
    staticHeadM: createAutomaticEntry(computeStaticHeadM(well), 'staticHeadM', format),
    drawdownM: createAutomaticEntry(drawdownM, 'drawdownM', format),
    pipeLengthM: hasNewLength ? createAutomaticEntry(pipeLengthM, 'pipeLengthM', format) : values.pipeLengthM,
  };
  return syncWellGeometry(nextValues, format);
}

/** Each source type keeps its own drawdown and yield. */
export function changeSourceType(
  values: HydraulicsValues,
  sourceType: SourceType,
  format: InputFormat,
): HydraulicsValues {
  if (sourceType === values.sourceType) return values;
  const { drawdownM, wellYieldM3h } = values.inactiveEntries;
  const inactiveEntries = {
    ...values.inactiveEntries,
    drawdownM: values.drawdownM,
    wellYieldM3h: values.wellYieldM3h,
  };
  return syncWellGeometry({ ...values, sourceType, drawdownM, wellYieldM3h, inactiveEntries }, format);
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
  return setAutomaticValue({ ...values, outletType: 'tank', emitterMethod: null }, 'outletHeadM', 0, format);
}

/** Updates the defaults that depend on `demands`, and resets an outlet that cannot feed them. */
export function syncDemands(
  values: HydraulicsValues,
  demands: Demand[],
  format: InputFormat,
): HydraulicsValues {
  const nextValues = setDefaultValue(values, 'storageDays', getDefaultStorageDays(demands), format);
  if (values.outletType === 'tank') return nextValues;

  const emitterMethod = findEmitterMethod(demands);
  if (emitterMethod === null) return changeOutletType(nextValues, { outletType: 'tank', demands }, format);

  // A pressure that was typed for drippers does not apply to sprinklers.
  const setPressure = emitterMethod === values.emitterMethod ? setDefaultValue : setAutomaticValue;
  return setPressure(
    { ...nextValues, emitterMethod },
    'outletHeadM',
    buildDirectOutlet(demands).outletHeadM,
    format,
  );
}

function selectEmitterOutlet(
  values: HydraulicsValues,
  demands: Demand[],
  format: InputFormat,
): HydraulicsValues {
  const nextValues: HydraulicsValues = {
    ...values,
    outletType: 'emitters',
    emitterMethod: findEmitterMethod(demands),
  };
  // Emitters cannot run at a typed pressure of 0.
  const setPressure =
    getValidValue(values.outletHeadM, 'outletHeadM', format) === 0 ? setAutomaticValue : setDefaultValue;
  return setPressure(nextValues, 'outletHeadM', buildDirectOutlet(demands).outletHeadM, format);
}

/** Unless the static head was typed, it follows the other outlet's height, and is empty without one. */
function swapOutletHeight(values: HydraulicsValues, format: InputFormat): HydraulicsValues {
  const nextValues = {
    ...values,
    well: { ...values.well, tankHeightM: values.inactiveEntries.tankHeightM },
    inactiveEntries: { ...values.inactiveEntries, tankHeightM: values.well.tankHeightM },
  };
  if (values.wellGeometry === null && !isEntryEmpty(values.staticHeadM)) return nextValues;

  const well = parseValidWell(nextValues, format);
  if (well) return applyWell(nextValues, well, format);
  return setAutomaticValue({ ...nextValues, wellGeometry: null }, 'staticHeadM', null, format);
}

/** Each outlet type keeps its own height in the well sheet. */
export function changeOutletType(
  values: HydraulicsValues,
  { outletType, demands }: { outletType: OutletType; demands: Demand[] },
  format: InputFormat,
): HydraulicsValues {
  if (outletType === values.outletType) return values;
  const nextValues = swapOutletHeight(values, format);
  return outletType === 'tank'
    ? selectTankOutlet(nextValues, format)
    : selectEmitterOutlet(nextValues, demands, format);
}
