import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { UNITS, type Unit } from '@/constants/units';
import { removeFloatingPointError } from '@/domain/math/rounding';
import type { Localizer } from '@/i18n/localizer';
import type { NumberEntry, Range } from '@/types/numberField';
import { countDecimals, formatNumber } from '@/utils/formatNumber';
import { getEntryUnit, validateNumberEntry } from '@/utils/numberEntry';
import { convertToUnit, listInputUnits } from '@/utils/quantities';

/** `changes` removes the error of a `NumberEntry`. */
export type Correction = { label: string; changes: Partial<NumberEntry> };

/** States `range` as it would be typed in `unit`, rounded inward so that both stated limits are accepted. */
export function describeRange(range: Range, unit: Unit, { t, inputFormat, appendUnit }: Localizer): string {
  function formatLimit(limit: number, roundInward: (value: number) => number): string {
    const displayLimit = convertToUnit(limit, unit);
    const decimals = Math.max(unit.decimals, countDecimals(displayLimit, 1));
    const scale = 10 ** decimals;
    return formatNumber(roundInward(removeFloatingPointError(displayLimit * scale)) / scale, {
      ...inputFormat,
      groupSeparator: '',
      decimals,
      trimsZeros: unit !== UNITS.ratio.metric,
    });
  }

  const limits = {
    min: formatLimit(range.min, Math.ceil),
    max: appendUnit(formatLimit(range.max, Math.floor), unit),
  };
  if (unit.isInteger) return t('validation.integerRange', limits);
  return t(range.isMinExclusive ? 'validation.exclusiveRange' : 'validation.range', limits);
}

/** The two unambiguous spellings of text such as "1,500". */
function listReadings(text: string, { inputFormat }: Localizer): [integer: string, decimal: string] {
  const [integerDigits, fractionDigits] = text.trim().split(/[.,]/);
  const decimalFormat = { ...inputFormat, groupSeparator: '', decimals: 3, trimsZeros: true };
  return [
    String(Number(integerDigits + fractionDigits)),
    formatNumber(Number(`${integerDigits}.${fractionDigits}`), decimalFormat),
  ];
}

/** The message for an `entry` that `field` rejects, or null for one that it accepts. */
export function describeNumberError(
  entry: NumberEntry,
  field: NumberFieldName,
  localizer: Localizer,
): string | null {
  const { t, inputFormat } = localizer;
  const { range, isOptional } = NUMBER_FIELDS[field];
  const result = validateNumberEntry(entry, field, inputFormat);
  if ('value' in result || (result.error === 'empty' && isOptional)) return null;

  const unit = getEntryUnit(entry, field, inputFormat);
  if (!unit) return t('validation.unitRequired');
  if (result.error === 'ambiguous') {
    const [integer, decimal] = listReadings(entry.text, localizer);
    return t('validation.ambiguous', { integer, decimal });
  }

  const sentences = [describeRange(range, unit, localizer)];
  if (result.error === 'invalid' && /[^\d\s.,-]/.test(entry.text))
    sentences.unshift(t('validation.numberOnly'));
  if (field === 'pipeDiameterMm') sentences.push(t('validation.standardSize'));
  return sentences.join(' ');
}

export function listCorrections(
  entry: NumberEntry,
  field: NumberFieldName,
  localizer: Localizer,
): Correction[] {
  const { inputFormat, appendUnit, formatUnitSymbol } = localizer;
  const result = validateNumberEntry(entry, field, inputFormat);
  const unit = getEntryUnit(entry, field, inputFormat);
  if ('value' in result) return [];

  if (result.error === 'unitRequired') {
    const units = listInputUnits(NUMBER_FIELDS[field].kind, inputFormat.unitSystem);
    return units.map((option) => ({
      label: formatUnitSymbol(option),
      changes: { unitSymbol: option.symbol },
    }));
  }
  if (result.error === 'ambiguous' && unit) {
    return listReadings(entry.text, localizer).map((text) => ({
      label: appendUnit(text, unit),
      changes: { text },
    }));
  }
  return [];
}
