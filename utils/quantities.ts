import { ALTERNATIVE_UNITS, UNITS, type QuantityKind, type Unit } from '@/constants/units';
import { removeFloatingPointError } from '@/domain/math/rounding';
import type { DecimalSeparator, UnitSystem } from '@/types/settings';
import { countInputDecimals, formatNumber } from './formatNumber';
import { parseDecimal, type ParseResult } from './parseDecimal';
import { parseInteger } from './parseInteger';

const MINUS_SIGN_PATTERN = /^\s*[-−–](?=\s*\S)/;

/** The units in which a quantity can be typed. The first is the one in which it is displayed. */
export function listInputUnits(kind: QuantityKind, unitSystem: UnitSystem): Unit[] {
  return [UNITS[kind][unitSystem], ...(ALTERNATIVE_UNITS[kind]?.[unitSystem] ?? [])];
}

export function convertToUnit(value: number, { factor, offset = 0 }: Unit): number {
  return removeFloatingPointError(value * factor) + offset;
}

export function convertFromUnit(displayValue: number, { factor, offset = 0 }: Unit): number {
  return (displayValue - offset) / factor;
}

/** Parses `text` in `unit` and returns the stored metric value. */
export function parseQuantity(text: string, unit: Unit, decimalSeparator: DecimalSeparator): ParseResult {
  const magnitudeText = unit.isSigned ? text.replace(MINUS_SIGN_PATTERN, '') : text;
  const result = unit.isInteger ? parseInteger(magnitudeText) : parseDecimal(magnitudeText, decimalSeparator);
  if ('error' in result) return result;
  const displayValue = magnitudeText === text ? result.value : -result.value;
  return { value: removeFloatingPointError(convertFromUnit(displayValue, unit)) };
}

/** The text that prefills a field with a metric `value`: in `unit`, without grouping or trailing zeros. */
export function formatInputValue(value: number, unit: Unit, decimalSeparator: DecimalSeparator): string {
  const displayValue = convertToUnit(value, unit);
  return formatNumber(displayValue, {
    decimals: countInputDecimals(displayValue),
    decimalSeparator,
    groupSeparator: '',
    trimsZeros: true,
  });
}
