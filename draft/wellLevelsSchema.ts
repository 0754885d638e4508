import { z } from 'zod';
import { computeWellHeads, type WellHeads, type WellLevels } from '@/domain/hydraulics/wellLevels';
import type { NumberEntry } from '@/types/draft';
import type { InputFormat } from '@/types/settings';
import { buildNumberSchema, buildOptionalNumberSchema } from '@/utils/numberEntry';

export type WellLevelsValues = Record<keyof WellLevels, NumberEntry>;

export function buildWellLevelsSchema(format: InputFormat): z.ZodType<WellHeads, WellLevelsValues> {
  return z
    .object({
      waterDepthM: buildNumberSchema('waterDepthM', format),
      tankHeightM: buildNumberSchema('tankHeightM', format),
      pumpingDepthM: buildOptionalNumberSchema('pumpingDepthM', format),
    })
    .transform(computeWellHeads);
}
