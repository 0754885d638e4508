import { z } from 'zod';

import { CROP_TYPES } from '@/constants/crops';
import type { DemandValues, Draft, HydraulicsValues, NumberEntry, SiteValues } from '@/types/draft';
import {
  ANIMAL_TYPES,
  DEMAND_METHODS,
  DESIGN_MONTH_MODES,
  IRRIGATION_METHODS,
  PIPE_MATERIALS,
  SOURCE_TYPES,
} from '@/types/project';
import { COUNTRY_CODES } from '@/types/region';
import { DECIMAL_SEPARATORS, UNIT_SYSTEMS } from '@/types/settings';

import { monthSchema } from './months';
import { regionSnapshotSchema } from './region';

const numberEntrySchema: z.ZodType<NumberEntry> = z.object({
  text: z.string(),
  originalValue: z.number().nullable(),
});

const siteValuesSchema: z.ZodType<SiteValues> = z.object({
  name: z.string(),
  countryCode: z.enum(COUNTRY_CODES).nullable(),
  region: regionSnapshotSchema.nullable(),
  designMonthMode: z.enum(DESIGN_MONTH_MODES),
  designMonth: monthSchema.nullable(),
});

const demandValuesSchema: z.ZodType<DemandValues> = z.object({
  demandMethod: z.enum(DEMAND_METHODS),
  directVolumeM3: numberEntrySchema,
  livestockLines: z.array(
    z.object({
      id: z.string(),
      animalType: z.enum(ANIMAL_TYPES),
      headCount: numberEntrySchema,
      litresPerHead: numberEntrySchema,
    }),
  ),
  cropType: z.enum(CROP_TYPES).nullable(),
  cropKc: numberEntrySchema,
  cropAreaHa: numberEntrySchema,
  irrigationMethod: z.enum(IRRIGATION_METHODS),
  irrigationMonths: z.array(monthSchema),
});

const hydraulicsValuesSchema: z.ZodType<HydraulicsValues> = z.object({
  sourceType: z.enum(SOURCE_TYPES),
  staticHeadM: numberEntrySchema,
  pipeLengthM: numberEntrySchema,
  pipeMaterial: z.enum(PIPE_MATERIALS),
  pipeDiameterMm: numberEntrySchema,
  pipeSizeId: z.string().nullable(),
  minorLossPct: numberEntrySchema,
  efficiency: numberEntrySchema,
  derate: numberEntrySchema,
  drawdownM: numberEntrySchema,
  wellYieldM3h: numberEntrySchema,
  outletHeadM: numberEntrySchema,
  panelWp: numberEntrySchema,
  storageDays: numberEntrySchema,
});

/** Checks the structure only: a draft may hold text that the form rejects. */
export const storedDraftSchema: z.ZodType<Draft> = z.object({
  projectId: z.string(),
  createdAt: z.iso.datetime().nullable(),
  inputFormat: z.object({ unitSystem: z.enum(UNIT_SYSTEMS), decimalSeparator: z.enum(DECIMAL_SEPARATORS) }),
  values: z.object({
    site: siteValuesSchema,
    demand: demandValuesSchema,
    hydraulics: hydraulicsValuesSchema,
    hasAnsweredCriticalMonth: z.boolean(),
  }),
});
