import { I18n } from 'i18n-js';
import type { DecimalSeparator, Language } from '@/types/settings';

export const NO_BREAK_SPACE = '\u00A0';

const numberFormatter = new I18n();

export type Separators = { decimalSeparator: DecimalSeparator; groupSeparator: string };

type NumberFormat = Separators & { decimals: number; trimsZeros?: boolean; roundsUp?: boolean };

/** Spanish-speaking countries use both decimal marks, so Spanish follows the device. */
export function selectSeparators(language: Language, deviceDecimalSeparator: string | null): Separators {
  switch (language) {
    case 'en':
      return { decimalSeparator: '.', groupSeparator: ',' };
    case 'pt':
      return { decimalSeparator: ',', groupSeparator: '.' };
    case 'es':
      return { decimalSeparator: deviceDecimalSeparator === ',' ? ',' : '.', groupSeparator: NO_BREAK_SPACE };
  }
}

export function formatNumber(value: number | string, format: NumberFormat): string {
  return numberFormatter.formatNumber(value, {
    precision: format.decimals,
    separator: format.decimalSeparator,
    delimiter: format.groupSeparator,
    stripInsignificantZeros: format.trimsZeros ?? false,
    roundMode: format.roundsUp ? 'ceil' : 'halfUp',
  });
}

/** The decimals that show `significantDigits` of `value`. Zero or negative when the integer part has enough. */
export function countDecimals(value: number, significantDigits: number): number {
  return value === 0 ? 0 : significantDigits - 1 - Math.floor(Math.log10(Math.abs(value)));
}

/** Enough decimals to show a value as it was typed: two, or more to reach four significant digits. */
export function countInputDecimals(value: number): number {
  return Math.max(2, countDecimals(value, 4));
}
