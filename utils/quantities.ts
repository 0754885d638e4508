import { ALTERNATIVE_UNITS, UNITS, type QuantityKind, type Unit } from '@/constants/units';
import { removeFloatingPointError } from '@/domain/math/rounding';
import type { DecimalSeparator, UnitSystem } from '@/types/settings';
import { countInputDecimals, formatNumber } from './formatNumber';
import { parseDecimal, type ParseResult } from './parseDecimal';
import { parseInteger } from './parseInteger';

/** The units in which a quantity can be typed. The first is the one in which it is displayed. */
export function listInputUnits(kind: QuantityKind, unitSystem: UnitSystem): Unit[] {
  return [UNITS[kind][unitSystem], ...(ALTERNATIVE_UNITS[kind]?.[unitSystem] ?? [])];
}

/** Parses `text` in `unit` and returns the stored metric value. */
export function parseQuantity(text: string, unit: Unit, decimalSeparator: DecimalSeparator): ParseResult {
  const result = unit.isInteger ? parseInteger(text) : parseDecimal(text, decimalSeparator);
  if ('error' in result) return result;
  return { value: removeFloatingPointError(result.value / unit.factor) };
}

/** The text that prefills a field with a metric `value`: in `unit`, without grouping or trailing zeros. */
export function formatInputValue(value: number, unit: Unit, decimalSeparator: DecimalSeparator): string {
  const displayValue = value * unit.factor;
  return formatNumber(displayValue, {
    decimals: countInputDecimals(displayValue),
    decimalSeparator,
    groupSeparator: '',
    trimsZeros: true,
  });
}
