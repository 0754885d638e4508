import { z } from 'zod';

/** Decodes JSON text. Malformed text is a validation issue, so `safeParse` does not throw on it. */
export const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch (error) {
    context.addIssue({ code: 'custom', message: `Malformed JSON: ${String(error)}` });
    return z.NEVER;
  }
});
