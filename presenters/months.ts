import { MONTHS } from '@/constants/months';
import type { Localizer } from '@/i18n/localizer';

const MIN_RANGE_LENGTH = 3;

function getNextMonth(month: number): number {
  return (month % MONTHS.length) + 1;
}

/** The runs of consecutive months. A run can continue from December into January. */
function listRuns(months: number[]): number[][] {
  const firstMonths = months.filter((month) => !months.some((other) => getNextMonth(other) === month));
  return firstMonths.map((firstMonth) => {
    const run: number[] = [];
    for (let month = firstMonth; months.includes(month); month = getNextMonth(month)) run.push(month);
    return run;
  });
}

/** For example "all year", "October to March" or "May, June and August". */
export function formatMonthRanges(months: number[], { t, formatList, formatMonth }: Localizer): string {
  if (months.length === MONTHS.length) return t('months.allYear');
  if (months.length === 0) return t('months.none');

  const phrases = listRuns(months).flatMap((run) =>
    run.length < MIN_RANGE_LENGTH
      ? run.map(formatMonth)
      : t('months.range', { first: formatMonth(run[0]), last: formatMonth(run[run.length - 1]) }),
  );
  return formatList(phrases);
}
