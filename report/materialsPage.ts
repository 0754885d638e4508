import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import { isLineIncluded } from '@/domain/quote/quoteLines';
import { EMPTY_QUOTE } from '@/domain/quote/quoteUpdates';
import type { Localizer } from '@/i18n/localizer';
import { joinPhrases } from '@/presenters/detail';
import { describeQuote, type LineTexts, type QuoteDescription } from '@/presenters/quote';
import { buildPageHeader } from './buildPageHeader';
import { buildWiringSection } from './buildWiringSection';
import { buildHeadline, buildSection } from './layout';
import { markup, type Markup } from './markup';
import type { ReportSubject } from './summaryPage';

/** A block instead of a table row, so that the last line and the totals can share an unbreakable container. */
function buildLine(
  { title, specification = '', quantity, unitPrice, amount, warning }: LineTexts,
  hasPrices: boolean,
): Markup {
  const prices = markup`<span class="price">${unitPrice ?? '–'}</span><b class="price">${amount ?? '–'}</b>`;
  return markup`<div class="line">
    <span class="item">${title} <span class="secondary">${specification}</span> ${warning && markup`<b class="badge warning">${warning}</b>`}</span>
    <span class="quantity">${quantity}</span>${hasPrices && prices}
  </div>`;
}

function buildTotals({ total, payback }: QuoteDescription, { t }: Localizer): Markup | null {
  if (!total) return null;
  const paybackHeadline = payback
    ? buildHeadline({
        label: t('quote.payback.title'),
        figure: payback.duration,
        caption: payback.description,
      })
    : markup`<div></div>`;
  const totalHeadline = buildHeadline({
    label: total.label,
    figure: total.amount,
    caption: total.caveat,
    isAccented: true,
  });
  return markup`<div class="columns headlines totals">${paybackHeadline}${totalHeadline}</div>`;
}

/** Prevents a page break between the last line and the totals. */
function buildLineList(description: QuoteDescription, localizer: Localizer): Markup {
  const { t } = localizer;
  const hasPrices = description.total !== null;
  const headings = {
    title: t('quoteLine.item'),
    quantity: t('fields.quantity.label'),
    unitPrice: t('quoteLine.unitPrice'),
    amount: t('quoteLine.amount'),
    warning: null,
  };
  const lines = description.lines
    .filter(({ line }) => isLineIncluded(line))
    .map((texts) => buildLine(texts, hasPrices));
  return markup`<div class="line-headings">${buildLine(headings, hasPrices)}</div>
    ${lines.slice(0, -1)}
    <div class="unbroken">${lines.slice(-1)}${buildTotals(description, localizer)}</div>`;
}

/** The page after the summary. Null unless the project has a quote or wiring. */
export function buildMaterialsPage(
  { project, author, date }: ReportSubject,
  localizer: Localizer,
): Markup | null {
  const { t, formatDate } = localizer;
  const plan = getInstallationPlan(project.result);
  const wiringSection = buildWiringSection(project, localizer);
  if (!plan || (!project.quote && !wiringSection)) return null;

  const quote = project.quote ?? EMPTY_QUOTE;
  const description = describeQuote({ project, plan, quote }, localizer);
  const title = t(description.total ? 'quote.title' : 'quote.materials');
  const client = quote.clientName && t('quote.client', { name: quote.clientName });
  const subtitle = joinPhrases([project.input.name, client, formatDate(date, 'long')]);
  return markup`<div class="materials">
    ${buildPageHeader({ title, subtitle, author }, localizer)}
    ${buildLineList(description, localizer)}
    ${quote.notes && buildSection(t('quote.notes'), markup`<p class="notes">${quote.notes}</p>`)}
    ${wiringSection}
  </div>`;
}
