import { z } from 'zod';
import { EQUIPMENT_SCREEN_FIELDS, HYDRAULICS_FIELDS } from '@/constants/numberFields';
import { isWithinRange } from '@/domain/math/ranges';
import { sizePump } from '@/domain/sizeSystem';
import type { NumberEntries, Range } from '@/types/numberField';
import type { ProjectInput, SizedSystem } from '@/types/project';
import type { InputFormat } from '@/types/settings';
import type { StandardPumpClass } from '@/types/sizingResult';
import { createNumberEntries } from '@/utils/numberEntry';
import { buildFormShape } from '@/utils/numberSchemas';

export type EquipmentField = keyof typeof EQUIPMENT_SCREEN_FIELDS;

/** An empty entry and a null class are automatic. */
export type EquipmentValues = NumberEntries<typeof EQUIPMENT_SCREEN_FIELDS> & {
  pumpClass: StandardPumpClass | null;
};

export type EquipmentChanges = Pick<ProjectInput, 'equipment' | 'efficiency' | 'panelWp'>;

export type PowerError =
  { code: 'flowRequired' } | { code: 'implausiblePower' | 'excessivePower'; rangeKw: Range };

export type ParsedEquipment = {
  changes?: EquipmentChanges;
  invalidField?: EquipmentField;
  powerError?: PowerError;
};

export function createEquipmentValues({ input, result }: SizedSystem, format: InputFormat): EquipmentValues {
  const { equipment, panelWp } = input;
  const pumpPowerKw = equipment.replacedEfficiency === undefined ? null : result.pumpKw;
  const entries = createNumberEntries(
    EQUIPMENT_SCREEN_FIELDS,
    { values: { ...equipment, pumpPowerKw, panelWp } },
    format,
  );
  return { ...entries, pumpClass: equipment.pumpClass };
}

/** Returns either the changes to `input` or the first invalid field. A pump power becomes the efficiency that it implies. */
export function parseEquipment(
  values: EquipmentValues,
  { input, region }: SizedSystem,
  format: InputFormat,
): ParsedEquipment {
  const parsed = z.object(buildFormShape(EQUIPMENT_SCREEN_FIELDS, format)).safeParse(values);
  if (!parsed.success) return { invalidField: parsed.error.issues[0].path[0] as EquipmentField };

  const { pumpPowerKw, panelWp, ...overrides } = parsed.data;
  const equipment = { ...overrides, pumpClass: values.pumpClass };
  const baseEfficiency = input.equipment.replacedEfficiency ?? input.efficiency;
  if (pumpPowerKw === null) return { changes: { equipment, panelWp, efficiency: baseEfficiency } };
  if (equipment.pumpFlowM3h === null)
    return { invalidField: 'pumpFlowM3h', powerError: { code: 'flowRequired' } };

  const { hydraulicKw } = sizePump({ ...input, equipment }, region);
  const { range } = HYDRAULICS_FIELDS.efficiency;
  const efficiency = hydraulicKw / pumpPowerKw;
  if (isWithinRange(efficiency, range)) {
    return {
      changes: { equipment: { ...equipment, replacedEfficiency: baseEfficiency }, panelWp, efficiency },
    };
  }
  const rangeKw = { min: hydraulicKw / range.max, max: hydraulicKw / range.min };
  return {
    invalidField: 'pumpPowerKw',
    powerError: { code: efficiency > range.max ? 'implausiblePower' : 'excessivePower', rangeKw },
  };
}
