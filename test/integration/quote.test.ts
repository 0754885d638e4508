import { screen } from '@testing-library/react-native';

import { EMPTY_QUOTE } from '@/domain/quote/quoteUpdates';
import { buildQuote, buildRegion, buildWiring } from '@/test/fixtures/builders';
import { MATERIAL_IDS } from '@/types/quote';

import { getControl, getField, getLatestReportText, getScreenTitle } from './support/queries';
import { PRICED_PROJECT, PROJECT, QUOTE_LINK, renderQuote } from './support/quote';
import { renderResults } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption, typeText } from './support/user';

it('states the payback once every line has a price', async () => {
  const zeroPrices = Object.fromEntries(MATERIAL_IDS.map((id) => [id, 0]));
  await renderQuote({ ...PROJECT, quote: buildQuote(PROJECT, { ...zeroPrices, pump: 12_450 }) });

  await typeText('Monthly cost of pumping now', '400');

  expect(screen.getByText('Pays for itself in 2.6 years')).toBeOnTheScreen();
});

it('uses a typed currency symbol', async () => {
  await renderQuote(PRICED_PROJECT);

  await typeText('Currency symbol', 'US$');

  expect(screen.getByText('US$ 3,260.00')).toBeOnTheScreen();
});

it('keeps the currency symbol when an edit changes the country', async () => {
  const services = await renderQuote(PROJECT, {
    regions: [buildRegion(), buildRegion({ id: 'pe-2', countryCode: 'PE' })],
  });
  await pressControl(/^Solar panel/);
  await typeText('Unit price', '180');
  await pressControls('Close', 'Done', 'Edit');

  await selectOption('Country', 'Peru');
  await pressControls('Region (nearest town)', /^Vila Teste,/, 'Next', 'Next', 'Calculate');

  expect((await getSingleProject(services)).input.countryCode).toBe('PE');
  expect(getControl(QUOTE_LINK)).toHaveTextContent(/R\$ 360\.00/);
});

it('keeps the last valid notes when the text exceeds 500 characters', async () => {
  const services = await renderQuote();
  await typeText('Notes', 'Valid for 30 days.');

  await typeText('Notes', 'x'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent(/Use 500 characters or fewer/);
  expect((await getSingleProject(services)).quote?.notes).toBe('Valid for 30 days.');
});

it('prints a change in the next PDF', async () => {
  const services = await renderQuote(PRICED_PROJECT);

  await typeText('Client (optional)', 'Glen Station');
  await pressControls('Back', 'Export PDF');

  expect(getLatestReportText(services)).toContain('Materials and quote Well A · For Glen Station');
});

it.each([
  { control: 'Done', expectedQuote: { ...EMPTY_QUOTE, currencySymbol: 'R$' } },
  { control: 'Back', expectedQuote: null },
])('stores an untouched quote on Done only: $control', async ({ control, expectedQuote }) => {
  const services = await renderQuote();

  await pressControl(control);

  expect((await getSingleProject(services)).quote).toEqual(expectedQuote);
});

it('deletes the quote after a confirmation', async () => {
  const services = await renderQuote(PRICED_PROJECT);

  await pressControls('Delete the quote', 'Delete');

  expect((await getSingleProject(services)).quote).toBeNull();
});

it('closes without a discard dialog when the quote is deleted while a field is invalid', async () => {
  await renderQuote(PRICED_PROJECT);
  await typeText('Notes', 'x'.repeat(501));

  await pressControls('Delete the quote', 'Delete');

  expect(getScreenTitle()).toBe('Well A');
});

it('reopens with a change whose save is still pending', async () => {
  const { projectStore } = await renderQuote();
  // The store runs its calls in order, so a read waits for a pending save.
  jest.spyOn(projectStore, 'saveProject').mockReturnValue(new Promise(() => {}));
  jest.spyOn(projectStore, 'getProject').mockReturnValue(new Promise(() => {}));
  await typeText('Notes', 'Valid for 30 days.');

  await pressControls('Back', QUOTE_LINK);

  expect(getField('Notes')).toHaveDisplayValue('Valid for 30 days.');
});

it('copies the quote and the wiring with Duplicate', async () => {
  const project = { ...PRICED_PROJECT, wiring: buildWiring(PROJECT) };
  const services = await renderResults(project);

  await pressControl('Duplicate');
  await services.projectStore.deleteProject(project.id);

  expect(await getSingleProject(services)).toMatchObject({ quote: project.quote, wiring: project.wiring });
});
