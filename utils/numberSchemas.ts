import { z } from 'zod';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { UNIT_SYMBOLS } from '@/constants/units';
import type { NumberEntry, NumberFieldSpec, NumberValues } from '@/types/numberField';
import type { InputFormat } from '@/types/settings';
import { isEntryEmpty, validateNumberEntry } from './numberEntry';

type FieldTable = Partial<Record<NumberFieldName, NumberFieldSpec>>;

/** The zod shape whose output is `NumberValues<Fields>`. */
type ValueShape<Fields> = { [Name in keyof Fields]: z.ZodType<NumberValues<Fields>[Name]> };

/** Checks the structure only. */
export const numberEntrySchema = z.object({
  text: z.string(),
  unitSymbol: z.enum(UNIT_SYMBOLS).nullable(),
  originalValue: z.number().nullable(),
  isAutomatic: z.boolean(),
});

/** The `message` of the issue that it adds is a `NumberErrorCode`. */
function createEntryTransform(field: NumberFieldName, format: InputFormat) {
  return (entry: NumberEntry, context: z.RefinementCtx): number => {
    const result = validateNumberEntry(entry, field, format);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  };
}

export function buildNumberSchema(field: NumberFieldName, format: InputFormat): z.ZodType<number> {
  return numberEntrySchema.transform(createEntryTransform(field, format));
}

export function buildOptionalNumberSchema(
  field: NumberFieldName,
  format: InputFormat,
): z.ZodType<number | null> {
  const transformEntry = createEntryTransform(field, format);
  return numberEntrySchema.transform((entry, context) =>
    isEntryEmpty(entry) ? null : transformEntry(entry, context),
  );
}

function buildShape<Fields extends FieldTable>(
  fields: Fields,
  buildSchema: (field: NumberFieldName) => z.ZodType,
): ValueShape<Fields> {
  const names = Object.keys(fields) as NumberFieldName[];
  return Object.fromEntries(names.map((name) => [name, buildSchema(name)])) as ValueShape<Fields>;
}

/** Validates the form entries of `fields`, and converts them to metric values. */
export function buildFormShape<Fields extends FieldTable>(
  fields: Fields,
  format: InputFormat,
): ValueShape<Fields> {
  return buildShape(fields, (field) =>
    NUMBER_FIELDS[field].isOptional
      ? buildOptionalNumberSchema(field, format)
      : buildNumberSchema(field, format),
  );
}

/** Checks the stored values of `fields`. It ignores their ranges, which a later release may narrow. */
export function buildStoredShape<Fields extends FieldTable>(fields: Fields): ValueShape<Fields> {
  return buildShape(fields, (field) =>
    NUMBER_FIELDS[field].isOptional ? z.number().nullable() : z.number(),
  );
}
