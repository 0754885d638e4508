import type { Locale, Month } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { ptBR } from 'date-fns/locale/pt-BR';
import { UNITS, type QuantityKind, type Unit } from '@/constants/units';
import type { InputFormat, Language, UnitSystem } from '@/types/settings';
import {
  countDecimals,
  countInputDecimals,
  formatNumber,
  NO_BREAK_SPACE,
  type Separators,
} from '@/utils/formatNumber';
import { convertToUnit } from '@/utils/quantities';
import { capitalizeFirstLetter } from '@/utils/text';
import { createTranslate, type Translate } from './translate';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, es, pt: ptBR };
const MAX_DECIMALS = 4;
const MAX_EXTRA_DECIMALS = 6;
const UNSPACED_SYMBOLS: Unit['symbol'][] = [null, 'percent', 'degrees'];

export type LocalizerOptions = Separators & { language: Language; unitSystem: UnitSystem };

/** Turns keys, metric values and dates into text, for the screens and the report alike. */
export type Localizer = {
  language: Language;
  inputFormat: InputFormat;
  t: Translate;
  /** A string `value` is a decimal literal, for a number beyond the precision of `number`. */
  formatDecimal: (value: number | string, decimals: number) => string;
  /** The number alone, in the display unit. */
  formatMagnitude: (value: number, kind: QuantityKind) => string;
  /** The display unit alone; empty for a quantity without one. */
  formatUnit: (kind: QuantityKind) => string;
  /** The number alone in `unit`, without grouping, so that a field accepts the same text. */
  formatPlaceholder: (value: number, unit: Unit) => string;
  formatUnitSymbol: (unit: Unit) => string;
  appendUnit: (magnitude: string, unit: Unit) => string;
  formatQuantity: (value: number, kind: QuantityKind) => string;
  /** Keeps the precision of a form field, for a value that the user entered. */
  formatEnteredQuantity: (value: number, kind: QuantityKind) => string;
  /** Adds decimals until the two texts differ, for a sentence that says that one value exceeds the other. */
  formatComparedQuantities: (values: [number, number], kind: QuantityKind) => string[];
  /** As written inside a sentence: lower case in Spanish and Portuguese. */
  formatMonth: (month: number) => string;
  formatMonthLabel: (month: number, width?: 'wide' | 'abbreviated' | 'narrow') => string;
  formatDate: (date: Date, length: 'medium' | 'long') => string;
  formatList: (items: string[]) => string;
};

export function createLocalizer({ language, unitSystem, ...separators }: LocalizerOptions): Localizer {
  const t = createTranslate(language, (count) => formatMagnitude(count, 'count'));
  const locale = DATE_LOCALES[language];

  function formatInUnit(value: number, unit: Unit, groupSeparator = separators.groupSeparator): string {
    const { decimals, minSignificantDigits, trimsZeros, roundsUp } = unit;
    const displayValue = convertToUnit(value, unit);
    const significantDecimals = minSignificantDigits ? countDecimals(displayValue, minSignificantDigits) : 0;
    const displayDecimals = Math.max(decimals, Math.min(significantDecimals, MAX_DECIMALS));
    return formatNumber(displayValue, {
      ...separators,
      groupSeparator,
      decimals: displayDecimals,
      trimsZeros,
      roundsUp,
    });
  }

  function formatMagnitude(value: number, kind: QuantityKind): string {
    return formatInUnit(value, UNITS[kind][unitSystem]);
  }

  function formatUnitSymbol({ symbol }: Unit): string {
    return symbol === null ? '' : t(`units.${symbol}`);
  }

  function appendUnit(magnitude: string, unit: Unit): string {
    return (
      magnitude + (UNSPACED_SYMBOLS.includes(unit.symbol) ? '' : NO_BREAK_SPACE) + formatUnitSymbol(unit)
    );
  }

  function formatEnteredQuantity(value: number, kind: QuantityKind): string {
    const unit = UNITS[kind][unitSystem];
    const decimals = countInputDecimals(convertToUnit(value, unit));
    return appendUnit(formatInUnit(value, { ...unit, decimals, trimsZeros: true }), unit);
  }

  function formatComparedQuantities(
    values: [number, number],
    kind: QuantityKind,
    extraDecimals = 0,
  ): string[] {
    const unit = UNITS[kind][unitSystem];
    const texts = values.map((value) =>
      appendUnit(formatInUnit(value, { ...unit, decimals: unit.decimals + extraDecimals }), unit),
    );
    const needsMoreDecimals = texts[0] === texts[1] && extraDecimals < MAX_EXTRA_DECIMALS;
    return needsMoreDecimals ? formatComparedQuantities(values, kind, extraDecimals + 1) : texts;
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
    formatUnit: (kind) => formatUnitSymbol(UNITS[kind][unitSystem]),
    formatPlaceholder: (value, unit) => formatInUnit(value, unit, ''),
    formatUnitSymbol,
    appendUnit,
    formatQuantity: (value, kind) => appendUnit(formatMagnitude(value, kind), UNITS[kind][unitSystem]),
    formatEnteredQuantity,
    formatComparedQuantities,
    formatMonth: (month) => locale.localize.month((month - 1) as Month),
    formatMonthLabel: (month, width) =>
      capitalizeFirstLetter(locale.localize.month((month - 1) as Month, { width })),
    formatDate: (date, length) => format(date, length === 'long' ? 'PPP' : 'PP', { locale }),
    formatList,
  };
}
