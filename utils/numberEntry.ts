import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { UNITS, type Unit } from '@/constants/units';
import { isWithinRange } from '@/domain/math/ranges';
import type { NumberEntry } from '@/types/numberField';
import type { InputFormat } from '@/types/settings';
import type { ParseError } from './parseDecimal';
import { formatInputValue, listInputUnits, parseQuantity } from './quantities';

export type NumberErrorCode = ParseError | 'unitRequired' | 'outOfRange';

type EntryResult = { value: number } | { error: NumberErrorCode };
type PartialValues<Name extends string> = Partial<Record<NoInfer<Name>, number | null>>;

/** Maps a table of `constants/numberFields.ts` to an object with the same keys. */
export function mapFields<Name extends NumberFieldName, Value>(
  fields: Record<Name, unknown>,
  getValue: (field: NoInfer<Name>) => Value,
): Record<Name, Value> {
  const names = Object.keys(fields) as Name[];
  return Object.fromEntries(names.map((name) => [name, getValue(name)])) as Record<Name, Value>;
}

export function isEntryEmpty(entry: NumberEntry): boolean {
  return entry.text.trim() === '';
}

export function createNumberEntry(
  value: number | null,
  field: NumberFieldName,
  format: InputFormat,
): NumberEntry {
  const { kind, requiresUnitSelection } = NUMBER_FIELDS[field];
  const unit = UNITS[kind][format.unitSystem];
  const hasNoUnit = value === null && requiresUnitSelection && format.unitSystem === 'metric';
  return {
    text: value === null ? '' : formatInputValue(value, unit, format.decimalSeparator),
    unitSymbol: hasNoUnit ? null : unit.symbol,
    originalValue: value,
    isAutomatic: false,
  };
}

export function createAutomaticEntry(
  value: number | null,
  field: NumberFieldName,
  format: InputFormat,
): NumberEntry {
  return { ...createNumberEntry(value, field, format), isAutomatic: true };
}

/** False for text that the user typed, which a default or derived value must not overwrite. */
export function isEntryReplaceable(entry: NumberEntry): boolean {
  return entry.isAutomatic || isEntryEmpty(entry);
}

/**
 * One entry per field, from `values` or else from the field's default. `defaults` overrides the declared defaults.
 * An entry whose value equals its default is automatic.
 */
export function createNumberEntries<Name extends NumberFieldName>(
  fields: Record<Name, unknown>,
  { values, defaults }: { values?: PartialValues<Name>; defaults?: PartialValues<Name> },
  format: InputFormat,
): Record<Name, NumberEntry> {
  return mapFields(fields, (field) => {
    const defaultValue = defaults?.[field] ?? NUMBER_FIELDS[field].defaultValue ?? null;
    const value = values?.[field] ?? defaultValue;
    return { ...createNumberEntry(value, field, format), isAutomatic: value === defaultValue };
  });
}

/** Null while a field with several units has none of them selected. */
export function getEntryUnit(entry: NumberEntry, field: NumberFieldName, format: InputFormat): Unit | null {
  const units = listInputUnits(NUMBER_FIELDS[field].kind, format.unitSystem);
  if (units.length === 1) return units[0];
  return units.find((unit) => unit.symbol === entry.unitSymbol) ?? null;
}

/** Returns the metric value, without checking its range. */
export function parseNumberEntry(
  entry: NumberEntry,
  field: NumberFieldName,
  format: InputFormat,
): EntryResult {
  if (isEntryEmpty(entry)) return { error: 'empty' };
  const unit = getEntryUnit(entry, field, format);
  if (!unit) return { error: 'unitRequired' };

  const { text, originalValue } = entry;
  const isUnchanged =
    originalValue !== null && text === formatInputValue(originalValue, unit, format.decimalSeparator);
  return isUnchanged ? { value: originalValue } : parseQuantity(text, unit, format.decimalSeparator);
}

export function validateNumberEntry(
  entry: NumberEntry,
  field: NumberFieldName,
  format: InputFormat,
): EntryResult {
  const result = parseNumberEntry(entry, field, format);
  if ('error' in result) return result;
  return isWithinRange(result.value, NUMBER_FIELDS[field].range) ? result : { error: 'outOfRange' };
}

/** The metric value, or null while the entry is empty or invalid. */
export function getValidValue(
  entry: NumberEntry,
  field: NumberFieldName,
  format: InputFormat,
): number | null {
  const result = validateNumberEntry(entry, field, format);
  return 'value' in result ? result.value : null;
}
