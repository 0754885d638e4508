import type { z } from 'zod';

/** Parses `input`, or throws a one-line error that names `source` and the first invalid field. */
export function validateInput<Output>(schema: z.ZodType<Output>, input: unknown, source: string): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new Error(`${source}, field ${issue.path.join('.')}: ${issue.message}`);
  }
  return result.data;
}
