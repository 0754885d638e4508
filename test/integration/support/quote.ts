import { buildProject, buildQuote } from '@/test/fixtures/builders';

import { renderResults } from './renderApp';
import type { StoredData } from './storedData';
import { pressControl } from './user';

export const QUOTE_LINK = /^Materials and quote/;

/** In Brazil, with 2 panels, 50 m of pipe and 10 materials. */
export const PROJECT = buildProject();
export const PRICED_PROJECT = { ...PROJECT, quote: buildQuote(PROJECT, { panel: 180, pump: 2900 }) };

export async function renderQuote(project = PROJECT, storedData?: StoredData) {
  const services = await renderResults(project, storedData);
  await pressControl(QUOTE_LINK);
  return services;
}
