import { MONTHS } from '../../constants/months';
import type { InstallationPlan, SizingResult } from '../../types/sizingResult';
import { removeFloatingPointError } from '../math/rounding';
import { isOutsideRange } from '../warnings';

export const MAX_SUFFICIENT_SHORTAGE_DAYS = 7;
/** The daily balance has no night, so it cannot assess a tank that stores less. */
export const MIN_STORAGE_DAYS = 0.5;

/** In order of precedence. */
export type SupplyStatus =
  'deficit' | 'tankTooSmall' | 'frequentShortage' | 'exceedsWellYield' | 'sufficient';

export type PlannedResult = Pick<SizingResult, 'warnings' | 'installationPlan'>;

/** The plan to show. A result outside the preliminary range has none, even if one is stored with it. */
export function getInstallationPlan(result: PlannedResult): InstallationPlan | null {
  return isOutsideRange(result) ? null : result.installationPlan;
}

export function listDemandMonths({ monthlyDemandM3Day }: InstallationPlan): number[] {
  return MONTHS.filter((month) => monthlyDemandM3Day[month - 1] > 0);
}

export function listDeficitMonths({ monthlySupplyM3Day, monthlyDemandM3Day }: InstallationPlan): number[] {
  return MONTHS.filter((month) => monthlySupplyM3Day[month - 1] < monthlyDemandM3Day[month - 1]);
}

/** True when `plan` has no more deficit months than `baseline`, and adds no shortage days above the sufficient count. */
export function isAsReliable(plan: InstallationPlan, baseline: InstallationPlan | null): boolean {
  const maxShortageDays = Math.max(baseline?.shortageDaysPerYear ?? 0, MAX_SUFFICIENT_SHORTAGE_DAYS);
  const addsDeficitMonth =
    baseline !== null && listDeficitMonths(plan).length > listDeficitMonths(baseline).length;
  return !addsDeficitMonth && (plan.shortageDaysPerYear ?? 0) <= maxShortageDays;
}

/** The volume that holds `storageDays` of the highest monthly demand. */
export function computeStorageVolumeM3(
  { monthlyDemandM3Day }: InstallationPlan,
  storageDays: number,
): number {
  return removeFloatingPointError(storageDays * Math.max(...monthlyDemandM3Day));
}

/** The one assessment of the supply that every screen and the report show. */
export function getSupplyStatus(plan: InstallationPlan, warnings: SizingResult['warnings']): SupplyStatus {
  if (listDeficitMonths(plan).length > 0) return 'deficit';
  if (plan.tankVolumeM3 !== null && plan.tankVolumeM3 < computeStorageVolumeM3(plan, MIN_STORAGE_DAYS))
    return 'tankTooSmall';
  // Rounded as it is displayed, so that "about 7 days" always has the same status.
  if (Math.round(plan.shortageDaysPerYear ?? 0) > MAX_SUFFICIENT_SHORTAGE_DAYS) return 'frequentShortage';
  return warnings.includes('exceedsWellYield') ? 'exceedsWellYield' : 'sufficient';
}
