import { z } from 'zod';

import { MONTHS } from '@/constants/months';

export const monthSchema = z.literal(MONTHS);

export const monthlyValuesSchema = z.array(z.number()).length(MONTHS.length);
