import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listDeficitMonths } from '@/domain/plan/supplyStatus';
import { sizeSystem } from '@/domain/sizeSystem';
import type { ProjectInput } from '@/types/project';
import { COUNTRY_CODES, type CountryCode, type Region } from '@/types/region';
import { CROP_SCENARIO, HERD_SCENARIO } from './sizingScenarios';

const REGION_DIRECTORY = path.join(__dirname, '../assets/regions');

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
export function listSweepFailures(scenario: ProjectInput, region: Region): string[] {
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
