import { computeMean } from '@/domain/math/statistics';
import { planReferenceSystem } from './referenceSystem';
import { SHORTAGE_REFERENCE } from './shortageReference';
import { SUPPLY_REFERENCE } from './supplyReference';

export type ErrorSummary = { meanAbsolute: number; bias: number; min: number; max: number };

export function summarizeErrors(errors: number[]): ErrorSummary {
  return {
    meanAbsolute: computeMean(errors.map(Math.abs)),
    bias: computeMean(errors),
    min: Math.min(...errors),
    max: Math.max(...errors),
  };
}

function listRelativeErrorsPct(values: number[], expectedValues: number[]): number[] {
  return values.map((value, index) => (value / expectedValues[index] - 1) * 100);
}

/** One error per system and month. It is positive where the simulation overstates the supply. */
export function listSupplyErrorsPct(sites = SUPPLY_REFERENCE): number[] {
  return sites.flatMap((site) =>
    site.systems.flatMap((system) =>
      listRelativeErrorsPct(planReferenceSystem(site, system).monthlySupplyM3Day, system.expectedSupplyM3Day),
    ),
  );
}

/** The errors of estimating the supply as flow × PSH. */
export function listBaselineErrorsPct(): number[] {
  return SUPPLY_REFERENCE.flatMap(({ monthlyPsh, systems }) =>
    systems.flatMap((system) =>
      listRelativeErrorsPct(
        monthlyPsh.map((psh) => psh * system.flowM3h),
        system.expectedSupplyM3Day,
      ),
    ),
  );
}

/** One error per system, in days per year. */
export function listShortageErrorsDays(): number[] {
  return SHORTAGE_REFERENCE.flatMap((site) =>
    site.systems.map(
      (system) =>
        (planReferenceSystem(site, system).shortageDaysPerYear ?? NaN) - system.expectedShortageDaysPerYear,
    ),
  );
}
