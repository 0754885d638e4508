import { findMaxBy } from '@/domain/math/statistics';
import { findLimitingPart, findSufficientTankVolumeM3 } from '@/domain/plan/supplyDiagnosis';
import {
  computeStorageVolumeM3,
  getInstallationPlan,
  getSupplyStatus,
  listDeficitMonths,
  listDemandMonths,
  MAX_SUFFICIENT_SHORTAGE_DAYS,
  MIN_STORAGE_DAYS,
  type PlannedResult,
} from '@/domain/plan/supplyStatus';
import { MONTHS } from '@/constants/months';
import type { Localizer } from '@/i18n/localizer';
import type { SizedSystem } from '@/types/project';
import type { InstallationPlan, WarningCode } from '@/types/sizingResult';
import { formatMonthRanges } from './months';
import { formatRequiredVolume } from './plan';
import { WARNING_SEVERITIES } from './warnings';

export type StatusLabel = { tone: 'success' | 'warning' | 'error'; label: string };

export function describeSupplyStatus(
  plan: InstallationPlan,
  warnings: WarningCode[],
  localizer: Localizer,
): StatusLabel {
  const { t } = localizer;
  switch (getSupplyStatus(plan, warnings)) {
    case 'deficit':
      return {
        tone: 'error',
        label: t('supplyStatus.deficit.title', {
          months: formatMonthRanges(listDeficitMonths(plan), localizer),
        }),
      };
    case 'tankTooSmall':
      return { tone: 'error', label: t('supplyStatus.tankTooSmall.title') };
    case 'frequentShortage':
      return {
        tone: 'warning',
        label: t('supplyStatus.frequentShortage.title', { days: Math.round(plan.shortageDaysPerYear ?? 0) }),
      };
    case 'exceedsWellYield':
      return { tone: 'warning', label: t('supplyStatus.exceedsWellYield.title') };
    case 'sufficient': {
      const period = listDemandMonths(plan).length === MONTHS.length ? 'year' : 'season';
      return { tone: 'success', label: t(`supplyStatus.sufficient.${period}`) };
    }
  }
}

/** The supply of the worst month, and the part that limits it. */
function explainDeficit(
  system: SizedSystem,
  plan: InstallationPlan,
  { t, formatMonth, formatComparedQuantities }: Localizer,
): string {
  const { monthlySupplyM3Day, monthlyDemandM3Day } = plan;
  const worstMonth = findMaxBy(
    listDeficitMonths(plan),
    (month) => 1 - monthlySupplyM3Day[month - 1] / monthlyDemandM3Day[month - 1],
  );
  const [supply, demand] = formatComparedQuantities(
    [monthlySupplyM3Day[worstMonth - 1], monthlyDemandM3Day[worstMonth - 1]],
    'dailyVolume',
  );
  const part = findLimitingPart(system, plan);
  const cause = part === 'well' && system.input.sourceType === 'surface' ? 'source' : part;
  return `${t('supplyStatus.deficit.detail', { month: formatMonth(worstMonth), supply, demand })} ${t(`supplyStatus.deficit.${cause}`)}`;
}

/** The figures behind the supply status and its remedy. Unlike `describeSupplyStatus`, it can run the simulation. */
export function explainSupplyStatus(
  system: SizedSystem,
  plan: InstallationPlan,
  localizer: Localizer,
): string | null {
  const { t } = localizer;
  switch (getSupplyStatus(plan, system.result.warnings)) {
    case 'deficit':
      return explainDeficit(system, plan, localizer);
    case 'tankTooSmall':
      return t('supplyStatus.tankTooSmall.detail', {
        volume: formatRequiredVolume(computeStorageVolumeM3(plan, MIN_STORAGE_DAYS), localizer),
      });
    case 'frequentShortage': {
      const volumeM3 = findSufficientTankVolumeM3(system, plan);
      if (volumeM3 === null) return t('supplyStatus.frequentShortage.noTank');
      return t('supplyStatus.frequentShortage.largerTank', {
        volume: formatRequiredVolume(volumeM3, localizer),
        panels: t('plan.panelCount', { count: plan.panelCount }),
        days: MAX_SUFFICIENT_SHORTAGE_DAYS,
      });
    }
    case 'exceedsWellYield':
      return t('supplyStatus.exceedsWellYield.detail');
    case 'sufficient': {
      if (plan.shortageDaysPerYear === null) return null;
      const count = Math.round(plan.shortageDaysPerYear);
      return count === 0
        ? t('supplyStatus.sufficient.noShortage')
        : t('supplyStatus.sufficient.shortage', { count });
    }
  }
}

/** The most severe of `warningCodes` and an insufficient supply status of `result`, or null when there is neither. */
export function describeMainProblem(
  result: PlannedResult,
  warningCodes: WarningCode[],
  localizer: Localizer,
): StatusLabel | null {
  const plan = getInstallationPlan(result);
  const labels = warningCodes.map((code): StatusLabel => ({
    tone: WARNING_SEVERITIES[code] === 'error' ? 'error' : 'warning',
    label: localizer.t(`warnings.${code}.title`),
  }));
  if (plan) labels.unshift(describeSupplyStatus(plan, result.warnings, localizer));
  return labels.find(({ tone }) => tone === 'error') ?? labels.find(({ tone }) => tone === 'warning') ?? null;
}
