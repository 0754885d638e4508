import { CURRENCIES, MINOR_UNITS_PER_UNIT } from '@/constants/currencies';
import { MONTHS } from '@/constants/months';
import { UNITS } from '@/constants/units';
import { listMaterials } from '@/domain/quote/materials';
import {
  computeQuoteTotal,
  hasStalePrice,
  listQuoteLines,
  type QuoteLine,
  type QuoteTotal,
} from '@/domain/quote/quoteLines';
import type { Localizer } from '@/i18n/localizer';
import type { Project } from '@/types/project';
import type { Quote } from '@/types/quote';
import type { InstallationPlan } from '@/types/sizingResult';
import { joinPhrases } from './detail';
import { describeMaterial, type MaterialTexts } from './materials';
import { formatMoney, type MoneyFormat } from './price';
import { describeCableProblem } from './wiring';

/** A longer payback is stated in years. */
const MAX_PAYBACK_MONTHS = 24;

export type QuoteSubject = { project: Project; plan: InstallationPlan; quote: Quote };

/** `unitPrice` and `amount` are null for a line without a price. */
export type LineTexts = MaterialTexts & {
  quantity: string;
  unitPrice: string | null;
  amount: string | null;
  warning: string | null;
};

export type LineDescription = LineTexts & { line: QuoteLine };

export type QuoteDescription = {
  moneyFormat: MoneyFormat;
  lines: LineDescription[];
  /** Null while no line has a price. `caveat` counts the missing and stale prices, and is empty without any. */
  total: { label: string; amount: string; caveat: string } | null;
  payback: { duration: string; description: string } | null;
};

function selectMoneyFormat({ project, quote }: QuoteSubject, lines: QuoteLine[]): MoneyFormat {
  const { symbol, omitsCents } = CURRENCIES[project.input.countryCode];
  const amountsMinor = [
    quote.monthlyCostMinor,
    ...lines.flatMap((line) => [line.unitPriceMinor, line.amountMinor]),
  ];
  const hasCents = amountsMinor.some(
    (amountMinor) => BigInt(amountMinor ?? 0) % BigInt(MINOR_UNITS_PER_UNIT) > 0n,
  );
  return { symbol: quote.currencySymbol ?? symbol, decimals: omitsCents && !hasCents ? 0 : 2 };
}

function formatLineQuantity(line: QuoteLine, { appendUnit, formatMagnitude }: Localizer): string {
  const magnitude = formatMagnitude(line.quantity, 'quantity');
  const isLength = line.lineType === 'material' && line.material.isLength;
  return isLength ? appendUnit(magnitude, UNITS.length[line.unitSystem]) : magnitude;
}

function describeLineWarning(line: QuoteLine, project: Project, localizer: Localizer): string | null {
  const { t } = localizer;
  const { input, result } = project;
  const cableProblem = line.id === 'cable' && describeCableProblem(project, localizer);
  if (cableProblem) return cableProblem;
  if (line.id === 'pipe' && input.pipeSizeId !== null && result.warnings.includes('pipeOverpressure')) {
    return t('warnings.pipeOverpressure.title');
  }
  return hasStalePrice(line) ? t('quoteLine.stale.title') : null;
}

function describeTotal(
  total: QuoteTotal,
  moneyFormat: MoneyFormat,
  localizer: Localizer,
): QuoteDescription['total'] {
  const { t } = localizer;
  const { totalMinor, pricedCount, unpricedCount, stalePriceCount } = total;
  if (pricedCount === 0) return null;
  return {
    label: t(unpricedCount > 0 ? 'quote.partialTotal' : 'quote.total'),
    amount: formatMoney(totalMinor, moneyFormat, localizer),
    caveat: joinPhrases([
      unpricedCount > 0 ? t('quote.unpriced', { count: unpricedCount }) : null,
      stalePriceCount > 0 ? t('quote.stalePrices', { count: stalePriceCount }) : null,
    ]),
  };
}

function formatPaybackDuration(monthCount: number, { t, formatDecimal }: Localizer): string {
  return monthCount <= MAX_PAYBACK_MONTHS
    ? t('quote.payback.months', { count: Math.ceil(monthCount) })
    : t('quote.payback.years', { years: formatDecimal(monthCount / MONTHS.length, 1) });
}

export function describeQuote(subject: QuoteSubject, localizer: Localizer): QuoteDescription {
  const { t, inputFormat } = localizer;
  const { project, quote } = subject;
  const lines = listQuoteLines(listMaterials(project), quote, inputFormat.unitSystem);
  const total = computeQuoteTotal(lines, quote);
  const moneyFormat = selectMoneyFormat(subject, lines);

  function formatAmount(amountMinor: bigint | number | null): string | null {
    return amountMinor === null ? null : formatMoney(amountMinor, moneyFormat, localizer);
  }

  function describeLine(line: QuoteLine): LineDescription {
    return {
      line,
      ...(line.lineType === 'material'
        ? describeMaterial(line.material, subject, localizer)
        : { title: line.description || t('quoteLine.unnamed') }),
      quantity: formatLineQuantity(line, localizer),
      unitPrice: formatAmount(line.unitPriceMinor),
      amount: formatAmount(line.amountMinor),
      warning: describeLineWarning(line, project, localizer),
    };
  }

  return {
    moneyFormat,
    lines: lines.map(describeLine),
    total: describeTotal(total, moneyFormat, localizer),
    payback:
      total.paybackMonths === null
        ? null
        : {
            duration: formatPaybackDuration(total.paybackMonths, localizer),
            description: t('quote.payback.description', { cost: formatAmount(quote.monthlyCostMinor) ?? '' }),
          },
  };
}

/** One line for Results. Empty while no line has a price. */
export function summarizeQuote(project: Project, plan: InstallationPlan, localizer: Localizer): string {
  const total = project.quote && describeQuote({ project, plan, quote: project.quote }, localizer).total;
  return total ? joinPhrases([total.amount, total.caveat]) : '';
}
