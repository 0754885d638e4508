import { MONTHS } from '@/constants/months';
import {
  compareDesignMonths,
  compareIrrigationMethods,
  sizeAlternative,
  type Alternative,
} from '@/domain/compare';
import { listDeficitMonths } from '@/domain/plan/coverage';
import { isOutsideRange } from '@/domain/warnings';
import type { Localizer } from '@/i18n/localizer';
import { IRRIGATION_METHODS, type Project, type ProjectInput } from '@/types/project';
import type { Region } from '@/types/region';
import type { InstallationPlan } from '@/types/sizingResult';
import { joinPhrases } from './detail';
import { describeVolumeError } from './numberError';

export type ComparisonRow = Alternative & {
  title: string;
  description: string;
  actionLabel: string;
  isCurrent: boolean;
};

export type Comparison = { introduction: string; rows: ComparisonRow[] };

/** Describes a row's panels with `describePlan`, or says why it has none. */
function describeAlternative(
  { result }: Alternative,
  describePlan: (plan: InstallationPlan) => string,
  localizer: Localizer,
): string {
  const { t } = localizer;
  const plan = result.installationPlan;
  const volumeError = describeVolumeError(result, localizer);
  if (volumeError) return volumeError;
  if (!plan || isOutsideRange(result)) return t('warnings.outsidePreliminaryRange.title');
  return joinPhrases([t('plan.panelCount', { count: plan.panelCount }), describePlan(plan)]);
}

/** An automatic mode sizes the panels for more months than the same month fixed, so it is a separate row. */
function sizeAutomaticMode(input: ProjectInput, region: Region): Alternative {
  const recommendedMode = input.demandMethod === 'crop' ? 'critical' : 'lowest';
  const designMonthMode = input.designMonthMode === 'fixed' ? recommendedMode : input.designMonthMode;
  return sizeAlternative(input, { designMonthMode, designMonth: null }, region);
}

export function describeMonthComparison({ input, region }: Project, localizer: Localizer): Comparison {
  const { t, formatMonth, formatMonthLabel } = localizer;

  function describeSuppliedMonths(plan: InstallationPlan): string {
    const months = input.demandMethod === 'crop' ? input.irrigationMonths : MONTHS;
    const deficitMonths = listDeficitMonths(plan);
    const suppliedMonths = months.filter((month) => !deficitMonths.includes(month));
    return t('compare.suppliedMonths', { supplied: suppliedMonths.length, count: months.length });
  }

  function describeRow(alternative: Alternative): ComparisonRow {
    const { usedMonth } = alternative.result;
    const { designMonthMode, designMonth } = alternative.input;
    return {
      ...alternative,
      title: t(`designMonth.${designMonthMode}.month`, { month: formatMonthLabel(usedMonth) }),
      description: describeAlternative(alternative, describeSuppliedMonths, localizer),
      actionLabel: t('compare.useMonth', { month: formatMonth(usedMonth) }),
      isCurrent: designMonth === input.designMonth,
    };
  }

  return {
    introduction: t('compare.monthIntroduction'),
    rows: [sizeAutomaticMode(input, region), ...compareDesignMonths(input, region)].map(describeRow),
  };
}

export function describeIrrigationComparison(
  { input, region, result }: Project,
  localizer: Localizer,
): Comparison {
  const { t, formatMonth, formatQuantity } = localizer;

  const rows = compareIrrigationMethods(input, region).map((alternative, index) => {
    const method = IRRIGATION_METHODS[index];
    const duty = joinPhrases([
      formatQuantity(alternative.result.dailyVolumeM3, 'dailyVolume'),
      t('compare.pump', { power: formatQuantity(alternative.result.pumpKw, 'power') }),
    ]);
    return {
      ...alternative,
      title: t(`irrigationMethods.${method}.name`),
      description: describeAlternative(alternative, () => duty, localizer),
      actionLabel: t(`irrigationMethods.${method}.use`),
      isCurrent: method === input.irrigationMethod,
    };
  });

  const introduction = t(
    input.outletHeadM === 0 ? 'compare.tankIntroduction' : 'compare.pressureIntroduction',
    {
      area: formatQuantity(input.cropAreaHa ?? 0, 'area'),
      month: formatMonth(result.usedMonth),
      pressure: formatQuantity(input.outletHeadM, 'pressureHead'),
    },
  );
  return { introduction, rows };
}

/** The change from `currentWp` as a signed whole percentage. */
export function formatArrayChange(
  { arrayWp, currentWp }: { arrayWp: number; currentWp: number },
  { formatQuantity }: Localizer,
): string {
  const changePct = Math.round((arrayWp / currentWp - 1) * 100);
  const magnitude = formatQuantity(Math.abs(changePct), 'percent');
  if (changePct === 0) return magnitude;
  return changePct > 0 ? `+${magnitude}` : `−${magnitude}`;
}
