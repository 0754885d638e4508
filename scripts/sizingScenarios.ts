import { CROP_KC } from '@/constants/crops';
import { DEFAULT_HYDRAULICS, DEFAULT_STORAGE_DAYS, EMPTY_DEMAND } from '@/constants/defaults';
import { MONTHS } from '@/constants/months';
import type { ProjectInput } from '@/types/project';

/** An input that the sweep and the benchmark size in many regions. */
export type Scenario = Omit<ProjectInput, 'countryCode' | 'regionId'>;

export const HERD_SCENARIO: Scenario = {
  ...DEFAULT_HYDRAULICS,
  ...EMPTY_DEMAND,
  name: 'herd',
  designMonthMode: 'critical',
  designMonth: null,
  demandMethod: 'livestock',
  livestockLines: [
    { id: 'dairy', animalType: 'dairy', headCount: 50, litresPerHead: 100 },
    { id: 'sheep', animalType: 'sheepGoat', headCount: 200, litresPerHead: 8 },
  ],
  staticHeadM: 45,
  pipeLengthM: 120,
  pipeDiameterMm: 75,
  storageDays: DEFAULT_STORAGE_DAYS.livestock,
};

export const CROP_SCENARIO: Scenario = {
  ...HERD_SCENARIO,
  name: 'crop',
  demandMethod: 'crop',
  livestockLines: [],
  cropType: 'maize',
  cropKc: CROP_KC.maize,
  cropAreaHa: 1,
  irrigationMethod: 'drip',
  irrigationMonths: [...MONTHS],
  storageDays: DEFAULT_STORAGE_DAYS.crop,
};
