// Builds inputs for the dev entry's samples, the scripts and the tests.
import { CROP_KC } from '@/constants/crops';
import { AUTOMATIC_EQUIPMENT, DEFAULT_HYDRAULICS_CHOICES } from '@/constants/defaults';
import { DEFAULT_LITRES_PER_HEAD } from '@/constants/livestock';
import { MONTHS } from '@/constants/months';
import { HYDRAULICS_FIELDS, NUMBER_FIELDS, PEOPLE_FIELDS } from '@/constants/numberFields';
import { getDefaultStorageDays } from '@/domain/demand/cropDemand';
import { findPipeSize } from '@/domain/hydraulics/pipeCatalog';
import type { AnimalType, CropDemand, DirectDemand, LivestockDemand, PeopleDemand } from '@/types/demand';
import type { Equipment, HydraulicsInput, PipeMaterial, ProjectInput } from '@/types/project';
import { mapFields } from '@/utils/numberEntry';

export function buildDirectDemand(
  directVolumeM3: number,
  overrides: Partial<DirectDemand> = {},
): DirectDemand {
  return { id: 'direct', demandMethod: 'direct', activeMonths: [...MONTHS], directVolumeM3, ...overrides };
}

/** One line per animal type, at its default intake. */
export function buildLivestockDemand(
  headCounts: Partial<Record<AnimalType, number>>,
  overrides: Partial<LivestockDemand> = {},
): LivestockDemand {
  const livestockLines = (Object.entries(headCounts) as [AnimalType, number][]).map(
    ([animalType, headCount]) => ({
      id: animalType,
      animalType,
      headCount,
      litresPerHead: DEFAULT_LITRES_PER_HEAD[animalType] ?? 1,
    }),
  );
  return {
    id: 'livestock',
    demandMethod: 'livestock',
    activeMonths: [...MONTHS],
    livestockLines,
    hasHeatAllowance: true,
    ...overrides,
  };
}

/** By default, 1 ha at Kc 1 under drip all year. */
export function buildCropDemand({ cropType = 'other', ...overrides }: Partial<CropDemand> = {}): CropDemand {
  return {
    id: 'crop',
    demandMethod: 'crop',
    activeMonths: [...MONTHS],
    cropType,
    cropKc: CROP_KC[cropType] ?? 1,
    cropAreaHa: 1,
    irrigationMethod: 'drip',
    ...overrides,
  };
}

export function buildPeopleDemand(personCount: number, overrides: Partial<PeopleDemand> = {}): PeopleDemand {
  const litresPerPerson = PEOPLE_FIELDS.litresPerPerson.defaultValue;
  return {
    id: 'people',
    demandMethod: 'people',
    activeMonths: [...MONTHS],
    personCount,
    litresPerPerson,
    ...overrides,
  };
}

export function buildEquipment(overrides: Partial<Equipment>): Equipment {
  return { ...AUTOMATIC_EQUIPMENT, ...overrides };
}

export function buildStandardPipe(
  pipeMaterial: PipeMaterial,
  pipeSizeId: string,
): Pick<HydraulicsInput, 'pipeMaterial' | 'pipeSizeId' | 'pipeDiameterMm'> {
  const size = findPipeSize(pipeSizeId);
  if (!size) throw new Error(`PIPE_SERIES has no size with id "${pipeSizeId}"`);
  return { pipeMaterial, pipeSizeId, pipeDiameterMm: size.innerDiameterMm };
}

/** By default, 10 m³/day at 30 m through 50 m of 50 mm PVC, which needs 580 Wp at 4 PSH. */
export function buildProjectInput(overrides: Partial<ProjectInput> = {}): ProjectInput {
  const demands = overrides.demands ?? [buildDirectDemand(10)];
  return {
    name: 'Well A',
    countryCode: 'BR',
    regionId: 'br-1',
    designMonthMode: 'lowest',
    designMonth: null,
    demands,
    ...DEFAULT_HYDRAULICS_CHOICES,
    ...mapFields(HYDRAULICS_FIELDS, (field) => NUMBER_FIELDS[field].defaultValue ?? 0),
    staticHeadM: 30,
    pipeLengthM: 50,
    pipeDiameterMm: 50,
    wellYieldM3h: null,
    storageDays: getDefaultStorageDays(demands),
    equipment: AUTOMATIC_EQUIPMENT,
    ...overrides,
  };
}
