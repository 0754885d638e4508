import { MINOR_UNITS_PER_UNIT } from '@/constants/currencies';
import { MAX_PRICE } from '@/constants/limits';
import type { Localizer } from '@/i18n/localizer';
import { formatNumber, NO_BREAK_SPACE } from '@/utils/formatNumber';
import type { PriceError } from '@/utils/parsePrice';

const EXAMPLE_PRICE_MINOR = 125_050;

export type MoneyFormat = { symbol: string; decimals: 0 | 2 };

/** A single currency sign takes no space, as in "$720.00". Any other symbol is spaced, as in "R$ 720,00". */
export function formatMoney(
  amountMinor: bigint | number,
  { symbol, decimals }: MoneyFormat,
  localizer: Localizer,
): string {
  const space = /^\p{Sc}$/u.test(symbol) ? '' : NO_BREAK_SPACE;
  return symbol + space + localizer.formatDecimal(`${amountMinor}e-2`, decimals);
}

/** The text that prefills a price field. */
export function formatPriceInput(priceMinor: number | null, { inputFormat }: Localizer): string {
  if (priceMinor === null) return '';
  const decimals = priceMinor % MINOR_UNITS_PER_UNIT === 0 ? 0 : 2;
  return formatNumber(priceMinor / MINOR_UNITS_PER_UNIT, { ...inputFormat, groupSeparator: '', decimals });
}

/** The two unambiguous spellings of an ambiguous price: as thousands, and rounded to two decimals. */
export function listPriceReadings(text: string, localizer: Localizer): string[] {
  const thousandths = Number(text.replace(/\D/g, ''));
  const readingsMinor = [thousandths * MINOR_UNITS_PER_UNIT, Math.round(thousandths / 10)];
  return readingsMinor.map((priceMinor) => formatPriceInput(priceMinor, localizer));
}

export function describePriceError(error: PriceError, text: string, localizer: Localizer): string {
  const { t, formatDecimal } = localizer;
  switch (error) {
    case 'ambiguous': {
      const [integer, decimal] = listPriceReadings(text, localizer);
      return t('validation.ambiguous', { integer, decimal });
    }
    case 'outOfRange':
      return t('validation.range', { min: 0, max: formatDecimal(MAX_PRICE, 0) });
    default:
      return t(`priceErrors.${error}`, { example: formatPriceInput(EXAMPLE_PRICE_MINOR, localizer) });
  }
}
