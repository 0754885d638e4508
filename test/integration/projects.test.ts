import { fireEvent, screen } from '@testing-library/react-native';

import { createSqlJsDatabase } from '@/scripts/createSqlJsDatabase';
import { createProjectStore } from '@/services/device/createProjectStore';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { buildLivestockInput, buildProject, buildRegion } from '@/test/fixtures/builders';

import { getControl, getField, listLabels } from './support/queries';
import { renderApp, restartApp } from './support/renderApp';
import { createServices } from './support/storedData';
import { flushUpdates, pressControl, pressControls, startProject, swipeRow, typeText } from './support/user';

function listProjectNames(): string[] {
  return listLabels(/kWp$/).map((label) => label.split(',')[0]);
}

describe('Projects', () => {
  const projects = [
    buildProject({
      ...buildLivestockInput({ name: 'Poço São João' }),
      id: 'older',
      createdAt: '2026-01-10T12:00:00.000Z',
    }),
    buildProject({
      id: 'latest',
      name: 'North well',
      region: buildRegion({ countryCode: 'PE' }),
      panelWp: 550,
      createdAt: '2026-02-10T12:00:00.000Z',
    }),
  ];

  it('shows "No projects yet" on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(getControl('New project')).toBeEnabled();
  });

  it('lists the projects without loading the regions of any country', async () => {
    const services = createServices({ projects });
    const listRegions = jest.spyOn(services.regionRepository, 'listRegions');

    await renderApp({ services });

    expect(listProjectNames()).toEqual(['North well', 'Poço São João']);
    expect(listRegions).not.toHaveBeenCalled();
  });

  it('searches names, ignoring case and accents', async () => {
    await renderApp({ services: createServices({ projects }) });

    await typeText('Search projects', 'POCO sao');

    expect(listProjectNames()).toEqual(['Poço São João']);
  });

  it('shows the no-match message for a query without matches', async () => {
    await renderApp({ services: createServices({ projects }) });

    await typeText('Search projects', 'windmill');

    expect(screen.getByText('No matching project')).toBeOnTheScreen();
  });

  it('keeps a swiped and confirmed deletion after a restart, on the production SQL', async () => {
    const database = await createSqlJsDatabase();
    const projectStore = createProjectStore(async () => database);
    await projectStore.open();
    for (const project of projects) await projectStore.saveProject(project);
    await renderApp({ services: createFakeServices({ projectStore }) });

    await swipeRow(/^Poço São João,/);
    await pressControls('Delete', 'Delete');
    const reopenedDatabase = await createSqlJsDatabase(database.exportBytes());
    await restartApp(createFakeServices({ projectStore: createProjectStore(async () => reopenedDatabase) }));

    expect(listProjectNames()).toEqual(['North well']);
  });

  it('keeps a swiped project when the confirmation is cancelled', async () => {
    await renderApp({ services: createServices({ projects }) });

    await swipeRow(/^North well,/);
    await pressControls('Delete', 'Cancel');

    expect(listProjectNames()).toEqual(['North well', 'Poço São João']);
  });

  it('deletes a project through the accessibility action of its row', async () => {
    await renderApp({ services: createServices({ projects }) });
    const row = getControl(/^North well,/);
    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await flushUpdates();
    await pressControl('Delete');

    expect(listProjectNames()).toEqual(['Poço São João']);
  });

  it('starts the first project in the country of the device', async () => {
    await renderApp({ locale: { regionCode: 'MX' } });

    await pressControl('New project');

    expect(getControl('Country')).toHaveTextContent('Mexico');
  });

  it('starts a new project in the country of the latest project', async () => {
    await renderApp({ services: createServices({ projects }), locale: { regionCode: 'MX' } });

    await pressControl('New project');

    expect(getControl('Country')).toHaveTextContent('Peru');
  });

  it('starts a new project with the panel of the latest project', async () => {
    await renderApp({ services: createServices({ projects }) });

    await startProject({ name: 'Well B', country: 'Brazil', town: 'Vila Teste', division: 'Bahia' });
    await typeText('Daily volume', '10');
    await pressControls('Next', 'Advanced');

    expect(getField('Power of one panel')).toHaveDisplayValue('550');
  });
});
