import { z } from 'zod';

import { WIRING_FIELDS } from '@/constants/numberFields';
import { CIRCUITS, type Wiring } from '@/types/wiring';
import { buildStoredShape } from '@/utils/numberSchemas';

export const wiringSchema: z.ZodType<Wiring> = z.object({
  ...buildStoredShape(WIRING_FIELDS),
  circuit: z.enum(CIRCUITS),
  fingerprint: z.string(),
});
