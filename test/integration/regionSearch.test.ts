import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createSqlJsDatabase } from '@/scripts/createSqlJsDatabase';
import { createProjectStore } from '@/services/device/createProjectStore';
import type { FakeServices } from '@/test/fakes/createFakeServices';

import { getLatestReportText, listLabels } from './support/queries';
import { renderApp, renderDraft, restartApp } from './support/renderApp';
import { buildDraft, createServices } from './support/storedData';
import { flushUpdates, pressControl, pressControls, selectOption, typeText } from './support/user';

const REGION_FIELD = 'Region (nearest town)';
const SEARCH_FIELD = 'Search for a town';

async function searchCountry(country: string, query: string): Promise<void> {
  await renderApp({ services: createServices({ regions: 'bundled' }) });
  await pressControl('New project');
  await selectOption('Country', country);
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

  it('appends rows when the list reaches its end', async () => {
    await searchCountry('Peru', '');
    const list = screen.UNSAFE_getByType(FlatList);
    const initialRowCount = list.props.data.length;

    fireEvent(list, 'endReached');
    await flushUpdates();

    expect(list.props.data.length).toBeGreaterThan(initialRowCount);
  });
});

describe('Region in Brazil', () => {
  beforeEach(() => renderDraft('region', { countryCode: 'BR' }, { regions: 'bundled' }));

  function listTowns(): string[] {
    return listLabels(/, /);
  }

  it('lists the largest town first before a search', () => {
    expect(listTowns()[0]).toBe('São Paulo, São Paulo');
  });

  it('limits the search to the selected division', async () => {
    await typeText('Search for a town', 'Juazeiro');
    expect(listTowns()).toContain('Juazeiro do Norte, Ceará');

    await selectOption('State or province', 'Bahia');

    expect(listTowns()).toEqual(['Juazeiro, Bahia']);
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
