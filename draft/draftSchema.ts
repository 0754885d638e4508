import { z } from 'zod';
import { CROP_TYPES } from '@/constants/crops';
import { EMPTY_DEMAND } from '@/constants/defaults';
import { MAX_LIVESTOCK_LINE_COUNT, MAX_NAME_LENGTH } from '@/constants/limits';
import type { PipeDuty } from '@/domain/hydraulics/pipeHydraulics';
import type { DraftValues } from '@/types/draft';
import {
  ANIMAL_TYPES,
  DESIGN_MONTH_MODES,
  IRRIGATION_METHODS,
  PIPE_MATERIALS,
  type DemandInput,
  type HydraulicsInput,
  type Project,
} from '@/types/project';
import { COUNTRY_CODES, type RegionSnapshot } from '@/types/region';
import type { InputFormat } from '@/types/settings';
import { countCharacters } from '@/utils/text';
import { buildNumberSchema, buildOptionalNumberSchema } from '@/utils/numberEntry';

export type ValidDraft = Pick<Project, 'input' | 'region'>;

export type DraftSchemas = {
  demand: z.ZodType<DemandInput>;
  hydraulics: z.ZodType<HydraulicsInput>;
  /** The part of `hydraulics` that pipe advice needs, which is known before the diameter. */
  pipeDuty: z.ZodType<Omit<PipeDuty, 'flowM3h'>>;
  draft: z.ZodType<ValidDraft, DraftValues>;
};

const siteSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'empty')
    .refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, 'tooLong'),
  countryCode: z.enum(COUNTRY_CODES),
  region: z.custom<RegionSnapshot>((region) => region !== null),
  designMonthMode: z.enum(DESIGN_MONTH_MODES),
  designMonth: z.number().nullable(),
});

/** Validates only the selected method's fields, and empties the others. */
function buildDemandSchema(format: InputFormat): DraftSchemas['demand'] {
  const livestockLineSchema = z.object({
    id: z.string(),
    animalType: z.enum(ANIMAL_TYPES),
    headCount: buildNumberSchema('headCount', format),
    litresPerHead: buildNumberSchema('litresPerHead', format),
  });

  return z
    .discriminatedUnion('demandMethod', [
      z.object({
        demandMethod: z.literal('direct'),
        directVolumeM3: buildNumberSchema('directVolumeM3', format),
      }),
      z.object({
        demandMethod: z.literal('livestock'),
        livestockLines: z.array(livestockLineSchema).min(1).max(MAX_LIVESTOCK_LINE_COUNT),
      }),
      z.object({
        demandMethod: z.literal('crop'),
        cropType: z.enum(CROP_TYPES),
        cropKc: buildNumberSchema('cropKc', format),
        cropAreaHa: buildNumberSchema('cropAreaHa', format),
        irrigationMethod: z.enum(IRRIGATION_METHODS),
        irrigationMonths: z.array(z.number()).min(1),
      }),
    ])
    .transform((demand) => ({ ...EMPTY_DEMAND, ...demand }));
}

/** The keys are in screen order, so the first issue belongs to the first field to fix. */
function buildHydraulicsSchemas(format: InputFormat): Pick<DraftSchemas, 'hydraulics' | 'pipeDuty'> {
  const boreholeSchema = z.object({
    sourceType: z.literal('borehole'),
    staticHeadM: buildNumberSchema('staticHeadM', format),
    pipeLengthM: buildNumberSchema('pipeLengthM', format),
    pipeMaterial: z.enum(PIPE_MATERIALS),
    pipeDiameterMm: buildNumberSchema('pipeDiameterMm', format),
    pipeSizeId: z.string().nullable(),
    minorLossPct: buildNumberSchema('minorLossPct', format),
    efficiency: buildNumberSchema('efficiency', format),
    derate: buildNumberSchema('derate', format),
    drawdownM: buildNumberSchema('drawdownM', format),
    wellYieldM3h: buildOptionalNumberSchema('wellYieldM3h', format),
    outletHeadM: buildNumberSchema('outletHeadM', format),
    panelWp: buildNumberSchema('panelWp', format),
    storageDays: buildNumberSchema('storageDays', format),
  });
  const surfaceSchema = boreholeSchema.extend({
    sourceType: z.literal('surface'),
    wellYieldM3h: z.unknown().transform(() => null),
  });
  return {
    hydraulics: z.discriminatedUnion('sourceType', [boreholeSchema, surfaceSchema]),
    pipeDuty: boreholeSchema.pick({
      staticHeadM: true,
      drawdownM: true,
      outletHeadM: true,
      pipeLengthM: true,
      pipeMaterial: true,
      minorLossPct: true,
    }),
  };
}

/** The schemas that turn form text in `format` into metric input. */
export function buildDraftSchemas(format: InputFormat): DraftSchemas {
  const demand = buildDemandSchema(format);
  const { hydraulics, pipeDuty } = buildHydraulicsSchemas(format);
  const steps: z.ZodType<ValidDraft> = z
    .object({ site: siteSchema, demand, hydraulics })
    .transform((parsed) => {
      const { region, ...site } = parsed.site;
      return { input: { ...site, regionId: region.id, ...parsed.demand, ...parsed.hydraulics }, region };
    });
  // `preprocess` only declares the input type, which is wider than the values that pass.
  return { demand, hydraulics, pipeDuty, draft: z.preprocess((values: DraftValues) => values, steps) };
}
