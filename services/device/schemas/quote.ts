import { z } from 'zod';

import { MATERIAL_IDS, type Quote } from '@/types/quote';
import { UNIT_SYSTEMS } from '@/types/settings';

const materialPriceSchema = z.object({
  unitPriceMinor: z.int(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  fingerprint: z.string(),
});

const customLineSchema = z.object({
  id: z.string(),
  description: z.string(),
  quantity: z.number(),
  unitPriceMinor: z.int().nullable(),
});

export const quoteSchema: z.ZodType<Quote> = z.object({
  clientName: z.string(),
  notes: z.string(),
  currencySymbol: z.string().nullable(),
  monthlyCostMinor: z.int().nullable(),
  prices: z.partialRecord(z.enum(MATERIAL_IDS), materialPriceSchema),
  excludedIds: z.array(z.enum(MATERIAL_IDS)),
  customLines: z.array(customLineSchema),
});
