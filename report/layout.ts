import type { Detail } from '@/presenters/detail';
import { markup, type Markup } from './markup';

export function buildSection(title: string, content: Markup): Markup {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

export function buildColumns(columns: (Markup | null)[]): Markup {
  return markup`<div class="columns">${columns}</div>`;
}

export function buildDetailTable(details: Detail[]): Markup {
  const rows = details.map(({ label, value, color }) => {
    const swatch = color ? markup`<span class="swatch" style="background:${color}"></span>` : null;
    return markup`<tr><th>${swatch}${label}</th><td>${value}</td></tr>`;
  });
  return markup`<div><table class="details">${rows}</table></div>`;
}

/** Splits a long list into two tables side by side. */
export function buildSplitDetailTable(details: Detail[]): Markup {
  const splitIndex = Math.ceil(details.length / 2);
  return buildColumns([
    buildDetailTable(details.slice(0, splitIndex)),
    buildDetailTable(details.slice(splitIndex)),
  ]);
}

export function buildAlert(
  tone: 'info' | 'success' | 'warning' | 'error',
  title: string,
  message: string,
): Markup {
  return markup`<p class="alert ${tone}"><b>${title}.</b> ${message}</p>`;
}

export function buildHeadline(headline: {
  label: string;
  figure: string;
  caption: string;
  isAccented?: boolean;
}): Markup {
  const { label, figure, caption, isAccented } = headline;
  return markup`<div class="headline ${isAccented ? 'accent' : ''}"><b>${label}</b><p class="figure">${figure}</p><p>${caption}</p></div>`;
}

export function buildInstruction({ title, description }: { title: string; description: string }): Markup {
  return markup`<p class="instruction"><b>${title}.</b> <span class="secondary">${description}</span></p>`;
}

/** The CSS classes that set a page with `itemCount` variable items tighter, so that it fits on Letter paper in WebKit. */
export function selectDensity(itemCount: number, maxCounts: { regular: number; compact: number }): string {
  if (itemCount <= maxCounts.regular) return '';
  return itemCount <= maxCounts.compact ? 'compact' : 'compact dense';
}
