import type { Unit } from '@/constants/units';
import type { Localizer } from '@/i18n/localizer';
import { en } from '@/i18n/messages';

function hasName(symbol: Unit['symbol']): symbol is keyof typeof en.unitNames {
  return symbol !== null && symbol in en.unitNames;
}

/** The unit in words, for the units that a field offers. */
export function formatUnitName({ symbol }: Unit, { t }: Localizer): string {
  return hasName(symbol) ? t(`unitNames.${symbol}`) : '';
}
