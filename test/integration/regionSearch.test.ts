import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createSqlJsDatabase } from '@/scripts/createSqlJsDatabase';
import { createProjectStore } from '@/services/device/createProjectStore';
import type { FakeServices } from '@/test/fakes/createFakeServices';

import { getField, getLatestReportText, getScreenTitle, listLabels } from './support/queries';
import { renderApp, restartApp } from './support/renderApp';
import { buildDraft, createServices } from './support/storedData';
import { flushUpdates, pressControl, pressControls, selectOption, typeText } from './support/user';

const REGION_FIELD = 'Region (nearest town)';
const SEARCH_FIELD = 'Search for a town';
const UNITS_OFFER = 'Use feet and gallons';

async function selectCountry(
  country: string,
  services = createServices({ regions: 'bundled' }),
): Promise<FakeServices> {
  await renderApp({ services });
  await pressControl('New project');
  await selectOption('Country', country);
  return services;
}

async function searchCountry(country: string, query: string): Promise<void> {
  await selectCountry(country);
  await pressControl(REGION_FIELD);
  await typeText(SEARCH_FIELD, query);
}

describe('Region', () => {
  it('lists a point with its distance from the nearest town', async () => {
    await searchCountry('Australia', '24.9 S, 141.2 E');

    expect(listLabels(/, /)).toEqual(['24.90° S, 141.20° E, 337 km from Winton, Queensland']);
  });

  it('shows a message and no row for a point in another country', async () => {
    await searchCountry('Brazil', '25.9 139.35');

    expect(screen.getByText('This point is outside the country')).toBeOnTheScreen();
    expect(listLabels(/, /)).toEqual([]);
  });

  it('gives an example of a town and of coordinates when the query is neither', async () => {
    await searchCountry('Peru', 'zzz');

    expect(screen.getByText(/“Lima”.*“12.04 S, 77.03 W”/)).toBeOnTheScreen();
  });

  it('shows the Alaska note for Fairbanks', async () => {
    await searchCountry('United States', 'Fairbanks');

    expect(screen.getByText('Alaska north of 60° is not covered')).toBeOnTheScreen();
  });

  it('omits the Alaska note for another query without matches', async () => {
    await searchCountry('United States', 'zzz');

    expect(screen.queryByText(/Alaska north/)).not.toBeOnTheScreen();
  });

  it('appends rows when the list reaches its end', async () => {
    await searchCountry('Peru', '');
    const list = screen.UNSAFE_getByType(FlatList);
    const initialRowCount = list.props.data.length;

    fireEvent(list, 'endReached');
    await flushUpdates();

    expect(list.props.data.length).toBeGreaterThan(initialRowCount);
  });
});

describe('a project at a point, after a restart on the production SQL', () => {
  const LOCATION = '24.90° S, 141.20° E · 337 km from Winton, Queensland';
  let services: FakeServices;

  beforeEach(async () => {
    const database = await createSqlJsDatabase();
    services = {
      ...createServices({ regions: 'bundled', draft: buildDraft() }),
      projectStore: createProjectStore(async () => database),
    };
    await renderApp({ services, url: '/draft/site' });
    await selectOption('Country', 'Australia');
    await pressControl(REGION_FIELD);
    await typeText(SEARCH_FIELD, '24.9 141.2');
    await pressControls(/Winton/, 'Next', 'Next', 'Calculate');
    await restartApp(services);
  });

  it('is found on Projects by its nearest town', async () => {
    await typeText('Search projects', 'winton');

    expect(listLabels(/^Well A/)).toEqual([expect.stringContaining(LOCATION)]);
  });

  it('keeps its coordinates on Results after an edit', async () => {
    await pressControls(/^Well A/, 'Edit', 'Next', 'Next', 'Calculate');

    expect(screen.getByText(LOCATION, { exact: false })).toBeOnTheScreen();
  });

  it('prints its coordinates', async () => {
    await pressControls(/^Well A/, 'Export PDF');

    expect(getLatestReportText(services)).toContain(`${LOCATION}, Australia`);
  });
});

describe('Site', () => {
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

  it('stores US units and removes the offer when it is pressed', async () => {
    const { settingsStore } = await selectCountry('United States');

    await pressControl(UNITS_OFFER);

    expect(await settingsStore.loadSettings()).toMatchObject({ unitSystem: 'us' });
    expect(screen.queryByText(UNITS_OFFER)).not.toBeOnTheScreen();
  });

  it('stays open with its values after the switch to US units', async () => {
    await selectCountry('United States');
    await typeText('Project name', 'North well');

    await pressControl(UNITS_OFFER);

    expect(getScreenTitle()).toBe('Site');
    expect(getField('Project name')).toHaveDisplayValue('North well');
  });
});
