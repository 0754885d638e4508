import { z } from 'zod';
import { MAX_DEMAND_COUNT, MAX_NAME_LENGTH } from '@/constants/limits';
import { HYDRAULICS_FIELDS } from '@/constants/numberFields';
import type { Demand } from '@/types/demand';
import type { DraftValues } from '@/types/draft';
import { DESIGN_MONTH_MODES, type HydraulicsInput, type ProjectInput } from '@/types/project';
import { COUNTRY_CODES, type RegionSnapshot } from '@/types/region';
import type { InputFormat } from '@/types/settings';
import { equipmentSchema, hydraulicsChoicesSchema } from '@/utils/inputSchemas';
import { cleanName, isTextTooLong } from '@/utils/names';
import { buildFormShape, buildOptionalNumberSchema } from '@/utils/numberSchemas';
import { buildDemandSchema } from './demandSchema';

/** A null `pipeDiameterMm` selects the recommended size. */
type WithOptionalDiameter<Input> = Omit<Input, 'pipeDiameterMm'> & { pipeDiameterMm: number | null };

export type DraftInput = WithOptionalDiameter<ProjectInput>;

export type ValidDraft = { input: DraftInput; region: RegionSnapshot };

export type DraftSchemas = {
  demand: z.ZodType<Demand>;
  demands: z.ZodType<Demand[]>;
  hydraulics: z.ZodType<WithOptionalDiameter<HydraulicsInput>>;
  /** The fields of `hydraulics` on which the pipe advice depends. */
  pipeDuty: z.ZodType<
    Omit<HydraulicsInput, 'pipeDiameterMm' | 'efficiency' | 'derate' | 'panelWp' | 'storageDays'>
  >;
  draft: z.ZodType<ValidDraft, DraftValues>;
};

export const projectNameSchema = z
  .string()
  .refine((text) => !isTextTooLong(text, MAX_NAME_LENGTH), 'tooLong')
  .transform(cleanName)
  .refine((name) => name !== '', 'empty');

const siteSchema = z.object({
  name: projectNameSchema,
  countryCode: z.enum(COUNTRY_CODES),
  region: z.custom<RegionSnapshot>((region) => region !== null),
  designMonthMode: z.enum(DESIGN_MONTH_MODES),
  designMonth: z.number().nullable(),
});

/** The schemas that convert form text in `format` to metric input. */
export function buildDraftSchemas(format: InputFormat): DraftSchemas {
  const demand = buildDemandSchema(format);
  const demands = z.array(demand).min(1).max(MAX_DEMAND_COUNT);
  const hydraulics = hydraulicsChoicesSchema.extend({
    ...buildFormShape(HYDRAULICS_FIELDS, format),
    pipeDiameterMm: buildOptionalNumberSchema('pipeDiameterMm', format),
  });
  const pipeDuty = hydraulics.omit({
    pipeDiameterMm: true,
    efficiency: true,
    derate: true,
    panelWp: true,
    storageDays: true,
  });
  const draft: z.ZodType<ValidDraft> = z
    .object({ site: siteSchema, demands, hydraulics, equipment: equipmentSchema })
    .transform((values) => {
      const { region, ...site } = values.site;
      const input = {
        ...site,
        regionId: region.id,
        demands: values.demands,
        ...values.hydraulics,
        equipment: values.equipment,
      };
      return { input, region };
    });
  // The resolver takes the form's type from the schema's input, which must include the values that fail.
  return { demand, demands, hydraulics, pipeDuty, draft: draft as DraftSchemas['draft'] };
}
