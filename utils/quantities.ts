import { UNITS, type QuantityKind } from '@/constants/units';
import { removeFloatingPointError } from '@/domain/math/rounding';
import type { InputFormat } from '@/types/settings';
import { countInputDecimals, formatNumber } from './formatNumber';
import { parseDecimal, type ParseResult } from './parseDecimal';
import { parseInteger } from './parseInteger';

/** Reads text in the shown unit and returns the metric value. */
export function parseQuantity(text: string, kind: QuantityKind, format: InputFormat): ParseResult {
  const result = kind === 'count' ? parseInteger(text) : parseDecimal(text, format.decimalSeparator);
  if ('error' in result) return result;
  return { value: removeFloatingPointError(result.value / UNITS[kind][format.unitSystem].factor) };
}

/** The text that prefills a field with a metric `value`: in the shown unit, without grouping or trailing zeros. */
export function formatInputValue(value: number, kind: QuantityKind, format: InputFormat): string {
  const shownValue = value * UNITS[kind][format.unitSystem].factor;
  return formatNumber(shownValue, {
    decimals: countInputDecimals(shownValue),
    decimalSeparator: format.decimalSeparator,
    groupSeparator: '',
    trimsZeros: true,
  });
}
