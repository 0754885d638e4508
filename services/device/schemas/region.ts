import { z } from 'zod';

import { COUNTRY_CODES, type LocalizedName, type RegionSnapshot } from '@/types/region';
import { LANGUAGES } from '@/types/settings';

import { monthlyValuesSchema } from './months';

export const localizedNameSchema: z.ZodType<LocalizedName> = z.record(z.enum(LANGUAGES), z.string());

export const regionSnapshotSchema: z.ZodType<RegionSnapshot> = z.object({
  id: z.string(),
  countryCode: z.enum(COUNTRY_CODES),
  divisionId: z.string(),
  divisionName: localizedNameSchema,
  name: localizedNameSchema,
  lat: z.number(),
  lon: z.number(),
  psh: monthlyValuesSchema,
  et0: z.array(z.number()).optional(),
});
