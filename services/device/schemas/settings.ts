import { z } from 'zod';

import { LANGUAGES, UNIT_SYSTEMS, type AppSettings } from '@/types/settings';
import { cleanName } from '@/utils/names';

export const settingsSchema: z.ZodType<AppSettings> = z.object({
  language: z.enum(LANGUAGES),
  unitSystem: z.enum(UNIT_SYSTEMS),
  reportAuthor: z.object({
    businessName: z.string().transform(cleanName),
    phone: z.string().transform(cleanName),
  }),
});
