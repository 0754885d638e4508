import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse, type Options } from 'csv-parse/sync';
import { z } from 'zod';

import { validateInput } from './validateInput';

/** A numeric field. The pattern rejects an empty field, which `Number` would convert to 0. */
export const decimalFieldSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'expected a decimal number')
  .transform(Number);

export function readCsv<Row>(
  filePath: string,
  rowSchema: z.ZodType<Row>,
  options: Options = { columns: true },
): Row[] {
  const fileName = path.basename(filePath);
  const records: unknown[] = parse(readFileSync(filePath), options);
  return records.map((record, index) => validateInput(rowSchema, record, `${fileName} record ${index + 1}`));
}
