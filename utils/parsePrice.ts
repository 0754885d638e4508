import { CURRENCIES, MINOR_UNITS_PER_UNIT } from '@/constants/currencies';
import { MAX_NUMBER_LENGTH, MAX_PRICE } from '@/constants/limits';
import type { DecimalSeparator } from '@/types/settings';
import { parseDecimal, type ParseError } from './parseDecimal';
import { removeInvisibleCharacters } from './text';

export type PriceError = Exclude<ParseError, 'empty'> | 'tooManyDecimals' | 'outOfRange';

/** `priceMinor` is null for empty text. */
export type PriceResult = { priceMinor: number | null } | { error: PriceError };

/** Captures the text before the number, the number, and the text after it. A mark after a letter ends a symbol: "Gs.". */
const AFFIX_PATTERN = /^(\D*?)((?:(?<![a-z/])[.,])?\d(?:[\d\s.,'’´]*\d)?[.,]?)(\D*)$/i;
/** A currency sign with an optional country prefix, as in "US$" or "U$S". */
const CURRENCY_SIGN_PATTERN = /^[a-z]{0,3}\p{Sc}[su]?$/u;
/** The millions mark of "1'200.000". */
const MILLIONS_MARK_PATTERN = /['’´](?=\d{3}([.,])\d{3})/;
const NEGATIVE_PATTERN = /^\D*[-−]\s*\d/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function normalizeAffix(text: string): string {
  return text.toLowerCase().replace(/[\s.]/g, '');
}

const CURRENCY_NAMES = new Set(
  Object.values(CURRENCIES).flatMap(({ code, symbol }) => [code, symbol].map(normalizeAffix)),
);

/** False for a sign or a multiplier such as "k" or "mil", which would change the value. */
function isCurrencyAffix(text: string): boolean {
  const affix = normalizeAffix(text);
  return affix === '' || CURRENCY_NAMES.has(affix) || CURRENCY_SIGN_PATTERN.test(affix);
}

/** The digits and marks of a price, without its currency or a closing ".-". Null if it has any other text. */
function extractPriceNumber(text: string): string | null {
  if (text.length > MAX_NUMBER_LENGTH) return null;
  const match = AFFIX_PATTERN.exec(
    removeInvisibleCharacters(text)
      .trim()
      .replace(/[.,]-$/, ''),
  );
  if (!match || !isCurrencyAffix(match[1]) || !isCurrencyAffix(match[3])) return null;
  return match[2].replace(MILLIONS_MARK_PATTERN, '$1').replace(/['’´]/g, ' ');
}

/**
 * A price has at most two decimals, so one mark before three digits groups thousands. If that mark is
 * `decimalSeparator`, it could also start a third decimal, and the text is ambiguous.
 */
export function parsePrice(text: string, decimalSeparator: DecimalSeparator): PriceResult {
  if (text.trim() === '') return { priceMinor: null };
  const numberText = extractPriceNumber(text);
  if (numberText === null) return { error: NEGATIVE_PATTERN.test(text) ? 'outOfRange' : 'invalid' };
  // In "₡.500" the point may end the symbol.
  if (/^[.,]\d{3}/.test(numberText)) return { error: 'invalid' };

  const groupMark = SINGLE_GROUP_PATTERN.exec(numberText)?.[1];
  if (groupMark === decimalSeparator) return { error: 'ambiguous' };

  const result = parseDecimal(groupMark ? numberText.replace(groupMark, '') : numberText, decimalSeparator);
  if ('error' in result) return { error: 'invalid' };
  if (result.value > MAX_PRICE) return { error: 'outOfRange' };

  const priceMinor = Math.round(result.value * MINOR_UNITS_PER_UNIT);
  return priceMinor / MINOR_UNITS_PER_UNIT === result.value ? { priceMinor } : { error: 'tooManyDecimals' };
}
