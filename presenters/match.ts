import type { QuantityKind } from '@/constants/units';
import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import type { Localizer } from '@/i18n/localizer';
import type { SizingResult } from '@/types/sizingResult';

export type MatchRow = { label: string; current: string; matched: string };

/** One row for each figure that the matched result has. */
export function describeMatchRows(
  { current, matched }: Record<'current' | 'matched', SizingResult>,
  { t, formatQuantity }: Localizer,
): MatchRow[] {
  function buildRow(
    label: string,
    kind: QuantityKind,
    getValue: (result: SizingResult) => number | null | undefined,
  ): MatchRow[] {
    const [currentText, matchedText] = [current, matched]
      .map(getValue)
      .map((value) => (typeof value === 'number' ? formatQuantity(value, kind) : null));
    return matchedText === null ? [] : [{ label, current: currentText ?? '–', matched: matchedText }];
  }

  return [
    ...buildRow(t('equipment.pump'), 'power', (result) => result.pumpKw),
    ...buildRow(t('match.flow'), 'flow', (result) => result.flowM3h),
    ...buildRow(t('equipment.panels'), 'count', (result) => getInstallationPlan(result)?.panelCount),
    ...buildRow(
      t('match.shortageDays'),
      'count',
      (result) => getInstallationPlan(result)?.shortageDaysPerYear,
    ),
  ];
}
