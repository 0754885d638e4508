import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/createFakeServices';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderApp, renderDraft } from './support/renderApp';
import { createServices } from './support/storedData';
import { pressControl, pressControls, selectOption, typeText } from './support/user';

const UNITS_OFFER = 'Use feet and gallons';

async function selectCountry(country: string, services = createServices()): Promise<FakeServices> {
  await renderApp({ services });
  await pressControl('New project');
  await selectOption('Country', country);
  return services;
}

it('blocks Next with a message at each empty field', async () => {
  await renderApp();

  await pressControls('New project', 'Next');

  expect(getScreenTitle()).toBe('Site');
  expect(screen.getByText('Enter a name for the project.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a country.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the nearest town.')).toBeOnTheScreen();
});

it('blocks Next for a name of 61 characters', async () => {
  await renderDraft('site');

  await typeText('Project name', 'a'.repeat(61));
  await pressControl('Next');

  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

it('names the lowest-sun month of the region', async () => {
  await renderDraft('site');

  expect(screen.getByText('Lowest: June')).toBeOnTheScreen();
});

it('clears the region when the country changes', async () => {
  await renderDraft('site');

  await selectOption('Country', 'Chile');

  expect(getControl('Region (nearest town)')).toHaveTextContent('Search for a town');
});

it('starts loading the towns when the country is selected', async () => {
  const services = createServices();
  const getGazetteer = jest.spyOn(services.regionRepository, 'getGazetteer');

  await selectCountry('Brazil', services);

  expect(getGazetteer.mock.calls).toEqual([['BR']]);
});

it('does not offer US units in another country', async () => {
  await selectCountry('Peru');

  expect(screen.queryByText(UNITS_OFFER)).not.toBeOnTheScreen();
});

it('stores US units when the offer is pressed', async () => {
  const { settingsStore } = await selectCountry('United States');

  await pressControl(UNITS_OFFER);

  expect(await settingsStore.loadSettings()).toMatchObject({ unitSystem: 'us' });
});

it('removes the offer after the switch to US units', async () => {
  await selectCountry('United States');

  await pressControl(UNITS_OFFER);

  expect(screen.queryByText(UNITS_OFFER)).not.toBeOnTheScreen();
});

it('stays open with its values after the switch to US units', async () => {
  await selectCountry('United States');
  await typeText('Project name', 'North well');

  await pressControl(UNITS_OFFER);

  expect(getScreenTitle()).toBe('Site');
  expect(getField('Project name')).toHaveDisplayValue('North well');
});
