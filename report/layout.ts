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
