import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import type { Draft, NumberEntry } from '@/types/draft';
import type { InputFormat } from '@/types/settings';
import { createNumberEntry, parseNumberEntry } from '@/utils/numberEntry';

const NUMBER_FIELD_NAMES = Object.keys(NUMBER_FIELDS) as NumberFieldName[];

type Conversion = { from: InputFormat; to: InputFormat };
type NumberEntries = Partial<Record<NumberFieldName, NumberEntry>>;

function convertEntry(entry: NumberEntry, field: NumberFieldName, { from, to }: Conversion): NumberEntry {
  const result = parseNumberEntry(entry, field, from);
  if ('value' in result) return createNumberEntry(result.value, field, to);
  // Under another separator, an ambiguous "1.500" would silently become 1.5.
  return result.error === 'ambiguous' ? createNumberEntry(null, field, to) : entry;
}

function convertEntries<Values extends NumberEntries>(values: Values, conversion: Conversion): Values {
  const convertedEntries: NumberEntries = {};
  for (const field of NUMBER_FIELD_NAMES) {
    const entry = values[field];
    if (entry) convertedEntries[field] = convertEntry(entry, field, conversion);
  }
  return { ...values, ...convertedEntries };
}

/** Rewrites the text of every numeric field in `inputFormat`, keeping its exact metric value. */
export function convertDraft(draft: Draft, inputFormat: InputFormat): Draft {
  const { unitSystem, decimalSeparator } = draft.inputFormat;
  if (unitSystem === inputFormat.unitSystem && decimalSeparator === inputFormat.decimalSeparator)
    return draft;

  const conversion = { from: draft.inputFormat, to: inputFormat };
  const { demand, hydraulics } = draft.values;
  const livestockLines = demand.livestockLines.map((line) => convertEntries(line, conversion));
  const values = {
    ...draft.values,
    demand: { ...convertEntries(demand, conversion), livestockLines },
    hydraulics: convertEntries(hydraulics, conversion),
  };
  return { ...draft, inputFormat, values };
}
