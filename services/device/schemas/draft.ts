import { z } from 'zod';

import { CROP_TYPES } from '@/constants/crops';
import {
  CROP_FIELDS,
  DIRECT_FIELDS,
  HYDRAULICS_FIELDS,
  LIVESTOCK_LINE_FIELDS,
  PEOPLE_FIELDS,
  SWAPPED_FIELDS,
  WELL_SHEET_FIELDS,
  type NumberFieldName,
} from '@/constants/numberFields';
import { ANIMAL_TYPES, DEMAND_METHODS, IRRIGATION_METHODS } from '@/types/demand';
import {
  DRAFT_STEPS,
  type DemandValues,
  type Draft,
  type HydraulicsValues,
  type SiteValues,
} from '@/types/draft';
import { DESIGN_MONTH_MODES } from '@/types/project';
import { COUNTRY_CODES } from '@/types/region';
import { DECIMAL_SEPARATORS, UNIT_SYSTEMS } from '@/types/settings';
import { equipmentSchema, hydraulicsChoicesSchema } from '@/utils/inputSchemas';
import { mapFields } from '@/utils/numberEntry';
import { numberEntrySchema } from '@/utils/numberSchemas';

import { monthSchema } from './months';
import { regionSnapshotSchema } from './region';

function buildEntryShape<Name extends NumberFieldName>(
  fields: Record<Name, unknown>,
): Record<Name, typeof numberEntrySchema> {
  return mapFields(fields, () => numberEntrySchema);
}

export const inputFormatSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  decimalSeparator: z.enum(DECIMAL_SEPARATORS),
});

const siteValuesSchema: z.ZodType<SiteValues> = z.object({
  name: z.string(),
  countryCode: z.enum(COUNTRY_CODES).nullable(),
  region: regionSnapshotSchema.nullable(),
  designMonthMode: z.enum(DESIGN_MONTH_MODES),
  designMonth: monthSchema.nullable(),
});

const seasonSchema = z.object({ activeMonths: z.array(monthSchema) });

const demandValuesSchema: z.ZodType<DemandValues> = z.object({
  id: z.string(),
  demandMethod: z.enum(DEMAND_METHODS),
  direct: seasonSchema.extend(buildEntryShape(DIRECT_FIELDS)),
  livestock: seasonSchema.extend({
    livestockLines: z.array(
      z.object({
        id: z.string(),
        animalType: z.enum(ANIMAL_TYPES),
        ...buildEntryShape(LIVESTOCK_LINE_FIELDS),
      }),
    ),
    hasHeatAllowance: z.boolean(),
  }),
  crop: seasonSchema.extend({
    cropType: z.enum(CROP_TYPES).nullable(),
    irrigationMethod: z.enum(IRRIGATION_METHODS),
    ...buildEntryShape(CROP_FIELDS),
  }),
  people: seasonSchema.extend(buildEntryShape(PEOPLE_FIELDS)),
});

const hydraulicsValuesSchema: z.ZodType<HydraulicsValues> = hydraulicsChoicesSchema.extend({
  ...buildEntryShape(HYDRAULICS_FIELDS),
  well: z.object(buildEntryShape(WELL_SHEET_FIELDS)),
  inactiveEntries: z.object(buildEntryShape(SWAPPED_FIELDS)),
  emitterMethod: z.enum(IRRIGATION_METHODS).exclude(['furrow']).nullable(),
});

/** Checks the structure only: a draft may hold text that the form rejects. */
export const storedDraftSchema: z.ZodType<Draft> = z.object({
  projectId: z.string(),
  createdAt: z.iso.datetime().nullable(),
  inputFormat: inputFormatSchema,
  step: z.enum(DRAFT_STEPS),
  values: z.object({
    site: siteValuesSchema,
    demands: z.array(demandValuesSchema).min(1),
    openDemandIndex: z.number(),
    criticalMonthAnswer: z.object({ regionId: z.string(), criticalMonth: monthSchema }).nullable(),
    hydraulics: hydraulicsValuesSchema,
    equipment: equipmentSchema,
  }),
});
