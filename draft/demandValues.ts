import { DEFAULT_LITRES_PER_HEAD } from '@/constants/livestock';
import { MONTHS } from '@/constants/months';
import { CROP_FIELDS, DIRECT_FIELDS, LIVESTOCK_LINE_FIELDS, PEOPLE_FIELDS } from '@/constants/numberFields';
import type { Demand, LivestockLine } from '@/types/demand';
import type { DemandValues, LivestockLineValues } from '@/types/draft';
import type { InputFormat } from '@/types/settings';
import { createNumberEntries, isEntryReplaceable } from '@/utils/numberEntry';

export function createLivestockLineValues(
  line: Pick<LivestockLine, 'id' | 'animalType'> & Partial<LivestockLine>,
  format: InputFormat,
): LivestockLineValues {
  const defaults = { litresPerHead: DEFAULT_LITRES_PER_HEAD[line.animalType] };
  return { ...line, ...createNumberEntries(LIVESTOCK_LINE_FIELDS, { values: line, defaults }, format) };
}

export function createEmptyDemandValues(id: string, format: InputFormat): DemandValues {
  return {
    id,
    demandMethod: 'direct',
    direct: { activeMonths: [...MONTHS], ...createNumberEntries(DIRECT_FIELDS, {}, format) },
    livestock: { activeMonths: [...MONTHS], livestockLines: [], hasHeatAllowance: true },
    crop: {
      activeMonths: [...MONTHS],
      cropType: null,
      irrigationMethod: 'drip',
      ...createNumberEntries(CROP_FIELDS, {}, format),
    },
    people: { activeMonths: [...MONTHS], ...createNumberEntries(PEOPLE_FIELDS, {}, format) },
  };
}

function createMethodValues(demand: Demand, format: InputFormat): Partial<DemandValues> {
  const { activeMonths } = demand;
  switch (demand.demandMethod) {
    case 'direct':
      return { direct: { activeMonths, ...createNumberEntries(DIRECT_FIELDS, { values: demand }, format) } };
    case 'livestock': {
      const livestockLines = demand.livestockLines.map((line) => createLivestockLineValues(line, format));
      return { livestock: { activeMonths, livestockLines, hasHeatAllowance: demand.hasHeatAllowance } };
    }
    case 'crop': {
      const { cropType, irrigationMethod } = demand;
      const entries = createNumberEntries(CROP_FIELDS, { values: demand }, format);
      return { crop: { activeMonths, cropType, irrigationMethod, ...entries } };
    }
    case 'people':
      return { people: { activeMonths, ...createNumberEntries(PEOPLE_FIELDS, { values: demand }, format) } };
  }
}

export function createDemandValues(demand: Demand, format: InputFormat): DemandValues {
  return {
    ...createEmptyDemandValues(demand.id, format),
    demandMethod: demand.demandMethod,
    ...createMethodValues(demand, format),
  };
}

/** True when no tab of the demand holds user input, so that it can be removed without a confirmation. */
export function isDemandEmpty({ direct, livestock, crop, people }: DemandValues): boolean {
  const entries = [
    direct.directVolumeM3,
    ...livestock.livestockLines.flatMap((line) => [line.headCount, line.litresPerHead]),
    crop.cropAreaHa,
    crop.cropKc,
    people.personCount,
    people.litresPerPerson,
  ];
  return entries.every(isEntryReplaceable);
}
