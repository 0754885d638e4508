import { z } from 'zod';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { isWithinRange } from '@/domain/math/ranges';
import type { NumberEntry } from '@/types/draft';
import type { InputFormat } from '@/types/settings';
import type { ParseError, ParseResult } from './parseDecimal';
import { formatInputValue, parseQuantity } from './quantities';

/** The `message` of a numeric field's validation issue. The field translates it. */
type NumberErrorCode = ParseError | 'outOfRange';

const entrySchema = z.object({ text: z.string(), originalValue: z.number().nullable() });

export function createNumberEntry(
  value: number | null,
  field: NumberFieldName,
  format: InputFormat,
): NumberEntry {
  const text = value === null ? '' : formatInputValue(value, NUMBER_FIELDS[field].kind, format);
  return { text, originalValue: value };
}

/** Returns the metric value, without checking its range. */
export function parseNumberEntry(
  entry: NumberEntry,
  field: NumberFieldName,
  format: InputFormat,
): ParseResult {
  const { text, originalValue } = entry;
  const { kind } = NUMBER_FIELDS[field];
  const isUnchanged = originalValue !== null && text === formatInputValue(originalValue, kind, format);
  return isUnchanged ? { value: originalValue } : parseQuantity(text, kind, format);
}

function validateNumberEntry(
  entry: NumberEntry,
  field: NumberFieldName,
  format: InputFormat,
): { value: number } | { error: NumberErrorCode } {
  const result = parseNumberEntry(entry, field, format);
  if ('error' in result) return result;
  return isWithinRange(result.value, NUMBER_FIELDS[field].range) ? result : { error: 'outOfRange' };
}

/** The metric value, or null while the entry is empty or invalid. For live previews. */
export function getValidValue(
  entry: NumberEntry,
  field: NumberFieldName,
  format: InputFormat,
): number | null {
  const result = validateNumberEntry(entry, field, format);
  return 'value' in result ? result.value : null;
}

function createEntryTransform(field: NumberFieldName, format: InputFormat) {
  return (entry: NumberEntry, context: z.RefinementCtx): number => {
    const result = validateNumberEntry(entry, field, format);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', path: ['text'], message: result.error });
    return z.NEVER;
  };
}

export function buildNumberSchema(
  field: NumberFieldName,
  format: InputFormat,
): z.ZodType<number, NumberEntry> {
  return entrySchema.transform(createEntryTransform(field, format));
}

export function buildOptionalNumberSchema(
  field: NumberFieldName,
  format: InputFormat,
): z.ZodType<number | null, NumberEntry> {
  const transformEntry = createEntryTransform(field, format);
  return entrySchema.transform((entry, context) =>
    entry.text.trim() === '' ? null : transformEntry(entry, context),
  );
}
