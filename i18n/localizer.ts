import type { Locale, Month } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import { UNITS, type QuantityKind } from '@/constants/units';
import type { InputFormat, Language, UnitSystem } from '@/types/settings';
import {
  countDecimals,
  countInputDecimals,
  formatNumber,
  NO_BREAK_SPACE,
  type Separators,
} from '@/utils/formatNumber';
import { capitalizeFirstLetter } from '@/utils/text';
import { createTranslate, type Translate } from './translate';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, pt: ptBR };
const MAX_DECIMALS = 4;

export type LocalizerOptions = Separators & { language: Language; unitSystem: UnitSystem };

/** Turns keys, metric values and dates into text, for the screens and the report alike. */
export type Localizer = {
  language: Language;
  inputFormat: InputFormat;
  t: Translate;
  formatDecimal: (value: number, decimals: number) => string;
  /** The number alone, in the shown unit. */
  formatMagnitude: (value: number, kind: QuantityKind) => string;
  /** The shown unit alone; empty for a quantity without one. */
  formatUnit: (kind: QuantityKind) => string;
  appendUnit: (magnitude: string, kind: QuantityKind) => string;
  formatQuantity: (value: number, kind: QuantityKind) => string;
  /** Keeps the precision of a form field, for a value that the user entered. */
  formatEnteredQuantity: (value: number, kind: QuantityKind) => string;
  /** As written inside a sentence: lower case in Spanish and Portuguese. */
  formatMonth: (month: number) => string;
  formatMonthLabel: (month: number, width?: 'wide' | 'abbreviated' | 'narrow') => string;
  formatDate: (date: Date, length: 'medium' | 'long') => string;
  formatList: (items: string[]) => string;
};

export function createLocalizer({ language, unitSystem, ...separators }: LocalizerOptions): Localizer {
  const t = createTranslate(language);
  const locale = DATE_LOCALES[language];

  function formatMagnitude(value: number, kind: QuantityKind): string {
    const { factor, decimals, minSignificantDigits, trimsZeros, roundsUp } = UNITS[kind][unitSystem];
    const shownValue = value * factor;
    const significantDecimals = minSignificantDigits ? countDecimals(shownValue, minSignificantDigits) : 0;
    const shownDecimals = Math.min(Math.max(decimals, significantDecimals), MAX_DECIMALS);
    return formatNumber(shownValue, { ...separators, decimals: shownDecimals, trimsZeros, roundsUp });
  }

  function formatUnit(kind: QuantityKind): string {
    const { symbol } = UNITS[kind][unitSystem];
    return symbol === null ? '' : t(`units.${symbol}`);
  }

  function appendUnit(magnitude: string, kind: QuantityKind): string {
    const { symbol } = UNITS[kind][unitSystem];
    const separator = symbol === null || symbol === 'percent' ? '' : NO_BREAK_SPACE;
    return magnitude + separator + formatUnit(kind);
  }

  function formatEnteredQuantity(value: number, kind: QuantityKind): string {
    const shownValue = value * UNITS[kind][unitSystem].factor;
    const decimals = countInputDecimals(shownValue);
    return appendUnit(formatNumber(shownValue, { ...separators, decimals, trimsZeros: true }), kind);
  }

  function formatList(items: string[]): string {
    if (items.length < 2) return items.join('');
    return t('common.list', { firstItems: items.slice(0, -1).join(', '), lastItem: items[items.length - 1] });
  }

  return {
    language,
    inputFormat: { unitSystem, decimalSeparator: separators.decimalSeparator },
    t,
    formatDecimal: (value, decimals) => formatNumber(value, { ...separators, decimals }),
    formatMagnitude,
    formatUnit,
    appendUnit,
    formatQuantity: (value, kind) => appendUnit(formatMagnitude(value, kind), kind),
    formatEnteredQuantity,
    formatMonth: (month) => locale.localize.month((month - 1) as Month),
    formatMonthLabel: (month, width) =>
      capitalizeFirstLetter(locale.localize.month((month - 1) as Month, { width })),
    formatDate: (date, length) => format(date, length === 'long' ? 'PPP' : 'PP', { locale }),
    formatList,
  };
}
