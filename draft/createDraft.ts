import { DEFAULT_HYDRAULICS, DEFAULT_STORAGE_DAYS } from '@/constants/defaults';
import { MONTHS } from '@/constants/months';
import type { NumberFieldName } from '@/constants/numberFields';
import type { Draft, DraftValues, NumberEntry } from '@/types/draft';
import type { Project, ProjectInput } from '@/types/project';
import type { RegionSnapshot } from '@/types/region';
import type { InputFormat } from '@/types/settings';
import { createNumberEntry } from '@/utils/numberEntry';

/** Fields missing from `partialInput` take their default, or stay empty when they have none. */
function createDraftValues(
  partialInput: Partial<ProjectInput>,
  region: RegionSnapshot | null,
  format: InputFormat,
): DraftValues {
  const input = { ...DEFAULT_HYDRAULICS, storageDays: DEFAULT_STORAGE_DAYS.direct, ...partialInput };

  function createEntry(field: NumberFieldName & keyof ProjectInput): NumberEntry {
    return createNumberEntry(input[field] ?? null, field, format);
  }

  return {
    site: {
      name: input.name ?? '',
      countryCode: input.countryCode ?? null,
      region,
      designMonthMode: input.designMonthMode ?? 'lowest',
      designMonth: input.designMonth ?? null,
    },
    demand: {
      demandMethod: input.demandMethod ?? 'direct',
      directVolumeM3: createEntry('directVolumeM3'),
      livestockLines: (input.livestockLines ?? []).map((line) => ({
        ...line,
        headCount: createNumberEntry(line.headCount, 'headCount', format),
        litresPerHead: createNumberEntry(line.litresPerHead, 'litresPerHead', format),
      })),
      cropType: input.cropType ?? null,
      cropKc: createEntry('cropKc'),
      cropAreaHa: createEntry('cropAreaHa'),
      irrigationMethod: input.irrigationMethod ?? 'drip',
      irrigationMonths: input.irrigationMonths?.length ? input.irrigationMonths : [...MONTHS],
    },
    hydraulics: {
      sourceType: input.sourceType,
      staticHeadM: createEntry('staticHeadM'),
      pipeLengthM: createEntry('pipeLengthM'),
      pipeMaterial: input.pipeMaterial,
      pipeDiameterMm: createEntry('pipeDiameterMm'),
      pipeSizeId: input.pipeSizeId,
      minorLossPct: createEntry('minorLossPct'),
      efficiency: createEntry('efficiency'),
      derate: createEntry('derate'),
      drawdownM: createEntry('drawdownM'),
      wellYieldM3h: createEntry('wellYieldM3h'),
      outletHeadM: createEntry('outletHeadM'),
      panelWp: createEntry('panelWp'),
      storageDays: createEntry('storageDays'),
    },
    hasAnsweredCriticalMonth: false,
  };
}

export function createNewDraft(
  projectId: string,
  initialInput: Partial<ProjectInput>,
  inputFormat: InputFormat,
): Draft {
  return {
    projectId,
    createdAt: null,
    inputFormat,
    values: createDraftValues(initialInput, null, inputFormat),
  };
}

export function createEditDraft({ id, createdAt, input, region }: Project, inputFormat: InputFormat): Draft {
  return { projectId: id, createdAt, inputFormat, values: createDraftValues(input, region, inputFormat) };
}
