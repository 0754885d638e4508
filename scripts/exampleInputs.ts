// Builds inputs for the dev entry's samples, the scripts and the tests.
import { CROP_KC } from '@/constants/crops';
import { MINOR_UNITS_PER_UNIT } from '@/constants/currencies';
import { AUTOMATIC_EQUIPMENT, DEFAULT_HYDRAULICS_CHOICES } from '@/constants/defaults';
import { DEFAULT_LITRES_PER_HEAD } from '@/constants/livestock';
import { MONTHS } from '@/constants/months';
import { HYDRAULICS_FIELDS, NUMBER_FIELDS, PEOPLE_FIELDS } from '@/constants/numberFields';
import { getDefaultStorageDays } from '@/domain/demand/cropDemand';
import { findPipeSize } from '@/domain/hydraulics/pipeCatalog';
import { listMaterials } from '@/domain/quote/materials';
import { EMPTY_QUOTE, setMaterialPrice } from '@/domain/quote/quoteUpdates';
import { buildWiringFingerprint } from '@/domain/wiring/wiringDesign';
import type { AnimalType, CropDemand, DirectDemand, LivestockDemand, PeopleDemand } from '@/types/demand';
import type {
  Equipment,
  HydraulicsInput,
  PipeMaterial,
  Project,
  ProjectInput,
  SizedSystem,
} from '@/types/project';
import type { CustomLine, MaterialId, Quote } from '@/types/quote';
import type { Wiring } from '@/types/wiring';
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

/** By default, a 96 V DC motor, and panels of 45.9 V on a controller for 60 to 150 V. */
export function buildWiring(system: SizedSystem, overrides: Partial<Wiring> = {}): Wiring {
  return {
    circuit: 'dc',
    motorVoltageV: 96,
    motorPowerKw: null,
    cableLengthM: null,
    panelVocV: 45.9,
    minVoltageV: 60,
    maxVoltageV: 150,
    minDesignTemperatureC: null,
    fingerprint: buildWiringFingerprint(system),
    ...overrides,
  };
}

/** `unitPrices` are in whole currency units, and per metre for a length. */
export function buildQuote(project: Project, unitPrices: Partial<Record<MaterialId, number>>): Quote {
  let quote = EMPTY_QUOTE;
  for (const material of listMaterials(project)) {
    const unitPrice = unitPrices[material.id];
    if (unitPrice === undefined) continue;
    quote = setMaterialPrice(
      quote,
      { material, unitSystem: 'metric' },
      Math.round(unitPrice * MINOR_UNITS_PER_UNIT),
    );
  }
  return quote;
}

/** "Line 1", "Line 2" and so on, each priced at 10 currency units. */
export function buildCustomLines(lineCount: number): CustomLine[] {
  return Array.from({ length: lineCount }, (_, index) => ({
    id: `line-${index + 1}`,
    description: `Line ${index + 1}`,
    quantity: 1,
    unitPriceMinor: 1000,
  }));
}
