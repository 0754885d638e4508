import { z } from 'zod';
import { CROP_KC, NAMED_CROP_TYPES } from '@/constants/crops';
import { MAX_LIVESTOCK_LINE_COUNT } from '@/constants/limits';
import { DIRECT_FIELDS, LIVESTOCK_LINE_FIELDS, PEOPLE_FIELDS } from '@/constants/numberFields';
import { ANIMAL_TYPES, IRRIGATION_METHODS, type Demand } from '@/types/demand';
import type { InputFormat } from '@/types/settings';
import { buildFormShape, buildNumberSchema } from '@/utils/numberSchemas';

const seasonSchema = z.object({ activeMonths: z.array(z.number()).min(1) });

/** Converts `DemandValues` to a `Demand`. It reads only the fields of the selected method. */
export function buildDemandSchema(format: InputFormat): z.ZodType<Demand> {
  const direct = seasonSchema.extend(buildFormShape(DIRECT_FIELDS, format));
  const people = seasonSchema.extend(buildFormShape(PEOPLE_FIELDS, format));

  const livestockLine = z.object({
    id: z.string(),
    animalType: z.enum(ANIMAL_TYPES),
    ...buildFormShape(LIVESTOCK_LINE_FIELDS, format),
  });
  const livestock = seasonSchema.extend({
    livestockLines: z.array(livestockLine).min(1).max(MAX_LIVESTOCK_LINE_COUNT),
    hasHeatAllowance: z.boolean(),
  });

  const cropCoefficient = z.discriminatedUnion('cropType', [
    z.object({ cropType: z.literal('other'), cropKc: buildNumberSchema('cropKc', format) }),
    z
      .object({ cropType: z.enum(NAMED_CROP_TYPES) })
      .transform(({ cropType }) => ({ cropType, cropKc: CROP_KC[cropType] })),
  ]);
  const crop = seasonSchema
    .extend({
      cropAreaHa: buildNumberSchema('cropAreaHa', format),
      irrigationMethod: z.enum(IRRIGATION_METHODS),
    })
    .and(cropCoefficient);

  const id = z.string();
  return z.discriminatedUnion('demandMethod', [
    z
      .object({ id, demandMethod: z.literal('direct'), direct })
      .transform(({ direct, ...rest }) => ({ ...rest, ...direct })),
    z
      .object({ id, demandMethod: z.literal('livestock'), livestock })
      .transform(({ livestock, ...rest }) => ({ ...rest, ...livestock })),
    z
      .object({ id, demandMethod: z.literal('crop'), crop })
      .transform(({ crop, ...rest }) => ({ ...rest, ...crop })),
    z
      .object({ id, demandMethod: z.literal('people'), people })
      .transform(({ people, ...rest }) => ({ ...rest, ...people })),
  ]);
}
