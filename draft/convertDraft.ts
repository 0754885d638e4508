import {
  CROP_FIELDS,
  DIRECT_FIELDS,
  HYDRAULICS_FIELDS,
  LIVESTOCK_LINE_FIELDS,
  PEOPLE_FIELDS,
  SWAPPED_FIELDS,
  WELL_SHEET_FIELDS,
  type NumberFieldName,
} from '@/constants/numberFields';
import type { DemandValues, Draft, HydraulicsValues } from '@/types/draft';
import type { NumberEntry } from '@/types/numberField';
import type { InputFormat } from '@/types/settings';
import { createNumberEntry, isEntryEmpty, mapFields, parseNumberEntry } from '@/utils/numberEntry';

type Conversion = { from: InputFormat; to: InputFormat };

/** Exchanging both marks keeps valid text at its value, and ambiguous text ambiguous. */
function convertMarks(text: string, { from, to }: Conversion): string {
  if (from.decimalSeparator === to.decimalSeparator) return text;
  return text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
}

function convertEntry(entry: NumberEntry, field: NumberFieldName, { from, to }: Conversion): NumberEntry {
  if (from.unitSystem !== to.unitSystem) {
    if (isEntryEmpty(entry)) return createNumberEntry(null, field, to);
    const result = parseNumberEntry(entry, field, from);
    if ('value' in result)
      return { ...createNumberEntry(result.value, field, to), isAutomatic: entry.isAutomatic };
  }
  return { ...entry, text: convertMarks(entry.text, { from, to }) };
}

function convertEntries<Name extends NumberFieldName, Values extends Record<Name, NumberEntry>>(
  fields: Record<Name, unknown>,
  values: Values,
  conversion: Conversion,
): Values {
  return { ...values, ...mapFields(fields, (field) => convertEntry(values[field], field, conversion)) };
}

function convertDemand(demand: DemandValues, conversion: Conversion): DemandValues {
  const livestockLines = demand.livestock.livestockLines.map((line) =>
    convertEntries(LIVESTOCK_LINE_FIELDS, line, conversion),
  );
  return {
    ...demand,
    direct: convertEntries(DIRECT_FIELDS, demand.direct, conversion),
    livestock: { ...demand.livestock, livestockLines },
    crop: convertEntries(CROP_FIELDS, demand.crop, conversion),
    people: convertEntries(PEOPLE_FIELDS, demand.people, conversion),
  };
}

function convertHydraulics(hydraulics: HydraulicsValues, conversion: Conversion): HydraulicsValues {
  return {
    ...convertEntries(HYDRAULICS_FIELDS, hydraulics, conversion),
    well: convertEntries(WELL_SHEET_FIELDS, hydraulics.well, conversion),
    inactiveEntries: convertEntries(SWAPPED_FIELDS, hydraulics.inactiveEntries, conversion),
  };
}

/** Rewrites every numeric field in `inputFormat`. A number keeps its exact metric value, and other text its error. */
export function convertDraft(draft: Draft, inputFormat: InputFormat): Draft {
  const conversion = { from: draft.inputFormat, to: inputFormat };
  const values = {
    ...draft.values,
    demands: draft.values.demands.map((demand) => convertDemand(demand, conversion)),
    hydraulics: convertHydraulics(draft.values.hydraulics, conversion),
  };
  return { ...draft, inputFormat, values };
}
