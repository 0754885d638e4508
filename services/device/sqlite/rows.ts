// Column names equal the field names of the data model, so these schemas also list the columns to write.
import { z } from 'zod';

import { CROP_TYPES } from '@/constants/crops';
import {
  CROP_FIELDS,
  DIRECT_FIELDS,
  HYDRAULICS_FIELDS,
  LIVESTOCK_LINE_FIELDS,
  PEOPLE_FIELDS,
} from '@/constants/numberFields';
import { ANIMAL_TYPES, DEMAND_METHODS, IRRIGATION_METHODS } from '@/types/demand';
import { DESIGN_MONTH_MODES, type ProjectSummary } from '@/types/project';
import { COUNTRY_CODES } from '@/types/region';
import { equipmentSchema, hydraulicsChoicesSchema, wellGeometrySchema } from '@/utils/inputSchemas';
import { buildStoredShape } from '@/utils/numberSchemas';

import { jsonTextSchema } from '../schemas/jsonText';
import { monthSchema } from '../schemas/months';
import { quoteSchema } from '../schemas/quote';
import { regionLocationSchema, regionSnapshotSchema } from '../schemas/region';
import { sizingResultSchema } from '../schemas/sizingResult';
import { wiringSchema } from '../schemas/wiring';

const resultColumnSchema = jsonTextSchema.pipe(sizingResultSchema);

const projectRowSchema = hydraulicsChoicesSchema.extend({
  id: z.string(),
  name: z.string(),
  countryCode: z.enum(COUNTRY_CODES),
  regionId: z.string(),
  region: jsonTextSchema.pipe(regionSnapshotSchema),
  designMonthMode: z.enum(DESIGN_MONTH_MODES),
  designMonth: monthSchema.nullable(),
  ...buildStoredShape(HYDRAULICS_FIELDS),
  wellGeometry: jsonTextSchema.pipe(wellGeometrySchema).nullable(),
  equipment: jsonTextSchema.pipe(equipmentSchema),
  isPipeRecommended: z.literal([1, null]).transform((flag) => flag === 1 || undefined),
  wiring: jsonTextSchema.pipe(wiringSchema).nullable(),
  quote: jsonTextSchema.pipe(quoteSchema).nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const projectWithResultRowSchema = projectRowSchema.extend({ result: resultColumnSchema });

const demandBaseSchema = z.object({
  id: z.string(),
  activeMonths: jsonTextSchema.pipe(z.array(monthSchema)),
});

/** The columns of the other methods are null, and parsing drops them. */
export const demandRowSchema = z.discriminatedUnion('demandMethod', [
  demandBaseSchema.extend({ demandMethod: z.literal('direct'), ...buildStoredShape(DIRECT_FIELDS) }),
  demandBaseSchema.extend({
    demandMethod: z.literal('livestock'),
    hasHeatAllowance: z.literal([0, 1]).transform(Boolean),
  }),
  demandBaseSchema.extend({
    demandMethod: z.literal('crop'),
    cropType: z.enum(CROP_TYPES),
    irrigationMethod: z.enum(IRRIGATION_METHODS),
    ...buildStoredShape(CROP_FIELDS),
  }),
  demandBaseSchema.extend({ demandMethod: z.literal('people'), ...buildStoredShape(PEOPLE_FIELDS) }),
]);

export const livestockLineRowSchema = z.object({
  demandIndex: z.number(),
  id: z.string(),
  animalType: z.enum(ANIMAL_TYPES),
  ...buildStoredShape(LIVESTOCK_LINE_FIELDS),
});

export const summaryRowSchema: z.ZodType<ProjectSummary> = projectRowSchema
  .pick({ id: true, name: true, countryCode: true, panelWp: true, updatedAt: true })
  .extend({
    location: jsonTextSchema.pipe(regionLocationSchema),
    demandMethod: z.enum(DEMAND_METHODS),
    firstAnimalType: z.enum(ANIMAL_TYPES).nullable(),
    result: resultColumnSchema,
  })
  .transform(({ result: { arrayWp, warnings, installationPlan }, ...columns }) => ({
    ...columns,
    arrayWp,
    warnings,
    installationPlan,
  }));

export const PROJECT_COLUMNS = Object.keys(projectRowSchema.shape);

export const DEMAND_COLUMNS = [
  'projectId',
  'demandIndex',
  ...new Set(demandRowSchema.options.flatMap((schema) => Object.keys(schema.shape))),
];

export const LIVESTOCK_LINE_COLUMNS = [
  'projectId',
  'lineIndex',
  ...Object.keys(livestockLineRowSchema.shape),
];
