import { INPUT_RANGES, type Range } from '@/constants/limits';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { UNITS } from '@/constants/units';
import type { DesignDemand } from '@/domain/demand/designDemand';
import { isWithinRange } from '@/domain/math/ranges';
import { removeFloatingPointError } from '@/domain/math/rounding';
import type { Localizer } from '@/i18n/localizer';
import { formatNumber } from '@/utils/formatNumber';
import { parseQuantity } from '@/utils/quantities';

/** States the range as the user would type it, rounded inward so that both stated limits are accepted. */
function describeRange(field: NumberFieldName, { t, inputFormat, appendUnit }: Localizer): string {
  const { kind } = NUMBER_FIELDS[field];
  const range: Range = NUMBER_FIELDS[field].range;
  const { factor, decimals } = UNITS[kind][inputFormat.unitSystem];

  function formatLimit(limit: number, roundInward: (value: number) => number): string {
    const scale = 10 ** decimals;
    const shownLimit = roundInward(removeFloatingPointError(limit * factor * scale)) / scale;
    return formatNumber(shownLimit, {
      ...inputFormat,
      groupSeparator: '',
      decimals,
      trimsZeros: kind !== 'ratio',
    });
  }

  const limits = {
    min: formatLimit(range.min, Math.ceil),
    max: appendUnit(formatLimit(range.max, Math.floor), kind),
  };
  if (kind === 'count') return t('validation.integerRange', limits);
  return t(range.isMinExclusive ? 'validation.exclusiveRange' : 'validation.range', limits);
}

function describeAmbiguity(text: string, { t, inputFormat }: Localizer): string {
  const [integerDigits, fractionDigits] = text.trim().split(/[.,]/);
  const decimalFormat = { ...inputFormat, groupSeparator: '', decimals: 3, trimsZeros: true };
  return t('validation.ambiguous', {
    integer: Number(integerDigits + fractionDigits),
    decimal: formatNumber(Number(`${integerDigits}.${fractionDigits}`), decimalFormat),
  });
}

/** The message for `text` that failed the validation of `field`. */
export function describeNumberError(text: string, field: NumberFieldName, localizer: Localizer): string {
  const result = parseQuantity(text, NUMBER_FIELDS[field].kind, localizer.inputFormat);
  const error = 'error' in result ? result.error : null;
  if (error === 'ambiguous') return describeAmbiguity(text, localizer);

  const rangeMessage = describeRange(field, localizer);
  const isNotNumeric = error === 'invalid' && /[^\d\s.,-]/.test(text);
  return isNotNumeric ? `${localizer.t('validation.numberOnly')} ${rangeMessage}` : rangeMessage;
}

/** The message for a livestock or crop total outside the range of a daily volume, or null within it. */
export function describeVolumeError(
  { dailyVolumeM3, usedMonth }: DesignDemand,
  { t, formatMonth, formatQuantity }: Localizer,
): string | null {
  const range = INPUT_RANGES.dailyVolumeM3;
  if (isWithinRange(dailyVolumeM3, range)) return null;
  return dailyVolumeM3 > range.max
    ? t('validation.totalTooLarge', { max: formatQuantity(range.max, 'volume') })
    : t('validation.totalZero', { month: formatMonth(usedMonth) });
}
