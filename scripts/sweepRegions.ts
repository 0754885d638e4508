import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CROP_KC } from '@/constants/crops';
import { DEFAULT_HYDRAULICS, DEFAULT_STORAGE_DAYS } from '@/constants/defaults';
import { MONTHS } from '@/constants/months';
import { listDeficitMonths } from '@/domain/coverage';
import { sizeSystem } from '@/domain/sizeSystem';
import type { ProjectInput } from '@/types/project';
import { COUNTRY_CODES, type CountryCode, type Region } from '@/types/region';

const REGION_DIRECTORY = path.join(__dirname, '../assets/regions');

export type Scenario = Omit<ProjectInput, 'countryCode' | 'regionId'>;

const HERD_SCENARIO: Scenario = {
  ...DEFAULT_HYDRAULICS,
  name: 'herd',
  designMonthMode: 'critical',
  designMonth: null,
  demandMethod: 'livestock',
  directVolumeM3: null,
  livestockLines: [
    { id: 'dairy', animalType: 'dairy', headCount: 50, litresPerHead: 100 },
    { id: 'sheep', animalType: 'sheepGoat', headCount: 200, litresPerHead: 8 },
  ],
  cropType: null,
  cropKc: null,
  cropAreaHa: null,
  irrigationMethod: null,
  irrigationMonths: [],
  staticHeadM: 45,
  pipeLengthM: 120,
  pipeDiameterMm: 75,
  storageDays: DEFAULT_STORAGE_DAYS.livestock,
};

const CROP_SCENARIO: Scenario = {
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

export const SCENARIOS = [HERD_SCENARIO, CROP_SCENARIO];

export function readRegions(countryCode: CountryCode): Region[] {
  return JSON.parse(readFileSync(path.join(REGION_DIRECTORY, `${countryCode.toLowerCase()}.json`), 'utf8'));
}

/** The property paths within `value` that hold NaN or an infinity. */
export function listNonFinitePaths(value: unknown, propertyPath = 'result'): string[] {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [propertyPath];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => listNonFinitePaths(child, `${propertyPath}.${key}`));
}

/** One message per non-finite figure, missing plan or target month whose demand the panels do not meet. */
export function listSweepFailures(scenario: Scenario, region: Region): string[] {
  const result = sizeSystem({ ...scenario, countryCode: region.countryCode, regionId: region.id }, region);
  const plan = result.installationPlan;
  const figureFailures = listNonFinitePaths(result).map((propertyPath) => `${propertyPath} is not finite`);
  const planFailures =
    plan === null
      ? ['installationPlan is null']
      : listDeficitMonths(plan)
          .filter((month) => plan.targetMonths.includes(month))
          .map((month) => `supply is below demand in target month ${month}`);
  return [...figureFailures, ...planFailures].map(
    (failure) => `${region.id} (${region.name.en}): ${failure}`,
  );
}

function sweepRegions(): void {
  const regions = COUNTRY_CODES.flatMap(readRegions);
  for (const scenario of SCENARIOS) {
    const failures = regions.flatMap((region) => listSweepFailures(scenario, region));
    console.log(`${scenario.name}: ${regions.length} regions, ${failures.length} failures`);
    for (const failure of failures) console.error(`  ${failure}`);
    if (failures.length > 0) process.exitCode = 1;
  }
}

if (require.main === module) sweepRegions();
