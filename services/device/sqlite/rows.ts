import { z } from 'zod';

import { CROP_TYPES } from '@/constants/crops';
import {
  ANIMAL_TYPES,
  DEMAND_METHODS,
  DESIGN_MONTH_MODES,
  IRRIGATION_METHODS,
  PIPE_MATERIALS,
  SOURCE_TYPES,
  type LivestockLine,
  type ProjectSummary,
} from '@/types/project';
import { COUNTRY_CODES } from '@/types/region';

import { jsonTextSchema } from '../schemas/jsonText';
import { monthSchema } from '../schemas/months';
import { regionLocationSchema, regionSnapshotSchema } from '../schemas/region';
import { sizingResultSchema } from '../schemas/sizingResult';

const projectRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  countryCode: z.enum(COUNTRY_CODES),
  regionId: z.string(),
  region: jsonTextSchema.pipe(regionSnapshotSchema),
  designMonthMode: z.enum(DESIGN_MONTH_MODES),
  designMonth: monthSchema.nullable(),
  demandMethod: z.enum(DEMAND_METHODS),
  directVolumeM3: z.number().nullable(),
  cropType: z.enum(CROP_TYPES).nullable(),
  cropKc: z.number().nullable(),
  cropAreaHa: z.number().nullable(),
  irrigationMethod: z.enum(IRRIGATION_METHODS).nullable(),
  irrigationMonths: jsonTextSchema.pipe(z.array(monthSchema)),
  sourceType: z.enum(SOURCE_TYPES),
  staticHeadM: z.number(),
  pipeLengthM: z.number(),
  pipeDiameterMm: z.number(),
  pipeMaterial: z.enum(PIPE_MATERIALS),
  pipeSizeId: z.string().nullable(),
  minorLossPct: z.number(),
  efficiency: z.number(),
  derate: z.number(),
  drawdownM: z.number(),
  outletHeadM: z.number(),
  wellYieldM3h: z.number().nullable(),
  panelWp: z.number(),
  storageDays: z.number(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const PROJECT_COLUMNS = projectRowSchema.keyof().options;

export const projectWithResultRowSchema = projectRowSchema.extend({
  result: jsonTextSchema.pipe(sizingResultSchema),
});

export const livestockLineRowSchema: z.ZodType<LivestockLine> = z.object({
  id: z.string(),
  animalType: z.enum(ANIMAL_TYPES),
  headCount: z.number(),
  litresPerHead: z.number(),
});

export const summaryRowSchema: z.ZodType<ProjectSummary> = projectRowSchema
  .pick({ id: true, name: true, countryCode: true, demandMethod: true, panelWp: true, updatedAt: true })
  .extend({
    location: jsonTextSchema.pipe(regionLocationSchema),
    firstAnimalType: z.enum(ANIMAL_TYPES).nullable(),
    arrayWp: z.number(),
  });
