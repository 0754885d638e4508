import { z } from 'zod';

import { AUTOMATIC_EQUIPMENT } from '@/constants/defaults';
import { DEFAULT_LITRES_PER_HEAD } from '@/constants/livestock';
import { MONTHS } from '@/constants/months';
import {
  NUMBER_FIELDS,
  PEOPLE_FIELDS,
  SWAPPED_FIELDS,
  WELL_SHEET_FIELDS,
  type NumberFieldName,
} from '@/constants/numberFields';
import { UNITS } from '@/constants/units';
import { ANIMAL_TYPES } from '@/types/demand';
import type { NumberEntry } from '@/types/numberField';
import type { InputFormat } from '@/types/settings';
import { createNumberEntries, createNumberEntry, getValidValue } from '@/utils/numberEntry';

import { inputFormatSchema } from '../schemas/draft';

/** Stored in each draft as `version`. A draft of version 1 has no such key. */
export const DRAFT_VERSION = 2;

// prettier-ignore
const V1_HYDRAULICS_FIELDS = [
  'staticHeadM', 'pipeLengthM', 'pipeDiameterMm', 'minorLossPct', 'efficiency', 'derate', 'drawdownM',
  'wellYieldM3h', 'outletHeadM', 'panelWp',
] as const;

const v1EntrySchema = z.object({ text: z.string(), originalValue: z.number().nullable() });

/** Declares the keys that the migration reads. The rest pass through, and `storedDraftSchema` checks them. */
const v1DraftSchema = z.looseObject({
  projectId: z.string(),
  inputFormat: inputFormatSchema,
  values: z.object({
    site: z.looseObject({ designMonth: z.number().nullable() }),
    demand: z.looseObject({
      livestockLines: z.array(z.looseObject({ animalType: z.enum(ANIMAL_TYPES) })),
      irrigationMonths: z.array(z.number()),
    }),
    hydraulics: z.looseObject({}),
  }),
});

type V1Draft = z.infer<typeof v1DraftSchema>;

function migrateEntry(
  v1Entry: unknown,
  field: NumberFieldName,
  format: InputFormat,
  defaultValue: number | null = NUMBER_FIELDS[field].defaultValue ?? null,
): NumberEntry {
  const { text, originalValue } = v1EntrySchema.parse(v1Entry);
  if (text === '') return createNumberEntry(null, field, format);

  const unitSymbol = UNITS[NUMBER_FIELDS[field].kind][format.unitSystem].symbol;
  const entry = { text, originalValue, unitSymbol, isAutomatic: false };
  return {
    ...entry,
    isAutomatic: defaultValue !== null && getValidValue(entry, field, format) === defaultValue,
  };
}

function migrateDemand({ projectId, inputFormat: format, values: { site, demand } }: V1Draft): object {
  const livestockLines = demand.livestockLines.map((line) => ({
    ...line,
    headCount: migrateEntry(line.headCount, 'headCount', format),
    litresPerHead: migrateEntry(
      line.litresPerHead,
      'litresPerHead',
      format,
      DEFAULT_LITRES_PER_HEAD[line.animalType],
    ),
  }));
  return {
    id: projectId,
    demandMethod: demand.demandMethod,
    direct: {
      activeMonths: MONTHS,
      directVolumeM3: migrateEntry(demand.directVolumeM3, 'directVolumeM3', format),
    },
    // Version 1 advised raising `litresPerHead` for heat, so an existing line may already include it.
    livestock: { activeMonths: MONTHS, livestockLines, hasHeatAllowance: livestockLines.length === 0 },
    crop: {
      activeMonths: MONTHS.filter(
        (month) => demand.irrigationMonths.includes(month) || month === site.designMonth,
      ),
      cropType: demand.cropType,
      irrigationMethod: demand.irrigationMethod,
      cropKc: migrateEntry(demand.cropKc, 'cropKc', format),
      cropAreaHa: migrateEntry(demand.cropAreaHa, 'cropAreaHa', format),
    },
    people: { activeMonths: MONTHS, ...createNumberEntries(PEOPLE_FIELDS, {}, format) },
  };
}

function migrateHydraulics({ inputFormat: format, values: { demand, hydraulics } }: V1Draft): object {
  const entries = V1_HYDRAULICS_FIELDS.map((field) => [
    field,
    migrateEntry(hydraulics[field], field, format),
  ]);
  const defaultStorageDays = demand.demandMethod === 'crop' ? 1 : 3;
  return {
    ...hydraulics,
    ...Object.fromEntries(entries),
    // Version 1 hid and ignored the yield of a surface source.
    ...(hydraulics.sourceType === 'surface' && {
      wellYieldM3h: createNumberEntry(null, 'wellYieldM3h', format),
    }),
    storageDays: migrateEntry(hydraulics.storageDays, 'storageDays', format, defaultStorageDays),
    outletType: 'tank',
    wellGeometry: null,
    well: createNumberEntries(WELL_SHEET_FIELDS, {}, format),
    inactiveEntries: createNumberEntries(SWAPPED_FIELDS, {}, format),
    emitterMethod: null,
  };
}

/** Converts a stored draft of any released version to the structure of `DRAFT_VERSION`. */
export function migrateDraft(storedDraft: { version?: number }): unknown {
  if (storedDraft.version !== undefined) return storedDraft;

  const draft = v1DraftSchema.parse(storedDraft);
  const values = {
    site: draft.values.site,
    demands: [migrateDemand(draft)],
    openDemandIndex: 0,
    criticalMonthAnswer: null,
    hydraulics: migrateHydraulics(draft),
    equipment: AUTOMATIC_EQUIPMENT,
  };
  return { ...draft, step: 'site', values };
}
