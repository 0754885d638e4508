import { buildProject, buildWiring } from '@/test/fixtures/builders';

import { renderResults } from './renderApp';
import type { StoredData } from './storedData';
import { pressControl } from './user';

export const WIRING_LINK = /^Wiring/;
export const STRING_TEXTS = { 'Panel Voc': '45.9', 'Controller min.': '60', 'Controller max.': '150' };

/** A 457 W pump at 30 m and 2 panels, in a climate of 20 °C. */
export const PROJECT = buildProject();
export const WIRED_PROJECT = { ...PROJECT, wiring: buildWiring(PROJECT) };

export async function renderWiring(project = PROJECT, storedData?: StoredData) {
  const services = await renderResults(project, storedData);
  await pressControl(WIRING_LINK);
  return services;
}
