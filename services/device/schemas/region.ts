import { z } from 'zod';

import { COUNTRY_CODES, type LocalizedName, type RegionLocation, type RegionSnapshot } from '@/types/region';
import { LANGUAGES } from '@/types/settings';

import { monthlyValuesSchema } from './months';

const localizedNameSchema: z.ZodType<LocalizedName> = z.record(z.enum(LANGUAGES), z.string());

const referenceTownSchema = z.object({
  name: localizedNameSchema,
  divisionName: localizedNameSchema,
  distanceKm: z.number(),
});

export const regionLocationSchema = z.object({
  id: z.string(),
  countryCode: z.enum(COUNTRY_CODES),
  divisionId: z.string().nullable(),
  divisionName: localizedNameSchema.nullable(),
  name: localizedNameSchema,
  lat: z.number(),
  lon: z.number(),
  nearestTown: referenceTownSchema.optional(),
}) satisfies z.ZodType<RegionLocation>;

export const regionSnapshotSchema: z.ZodType<RegionSnapshot> = regionLocationSchema.extend({
  psh: monthlyValuesSchema,
  et0: z.array(z.number()).optional(),
  monthlyTemperatureC: monthlyValuesSchema.optional(),
});
