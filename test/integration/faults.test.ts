import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { NewerSchemaError } from '@/services/ProjectStore';
import { buildProject } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderApp, renderDraft, renderResults } from './support/renderApp';
import { buildDraft, createServices, getSingleProject } from './support/storedData';
import { pressControl, pressControls, swipeRow, typeText } from './support/user';

const FAILURE = new Error('Injected failure');
const PROJECT = buildProject({ name: 'Well A' });
const PROJECT_ROW = /^Well A,/;

describe('a project store failure', () => {
  it.each([
    { method: 'open', message: 'Could not open your projects' },
    { method: 'listProjects', message: 'Could not load your projects' },
  ] as const)('in $method shows a message, and Retry lists the projects', async ({ method, message }) => {
    const services = createServices({ projects: [PROJECT] });
    jest.spyOn(services.projectStore, method).mockRejectedValueOnce(FAILURE);

    await renderApp({ services });
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressControl('Retry');

    expect(getControl(PROJECT_ROW)).toBeOnTheScreen();
  });

  it('from a newer database shows the update message', async () => {
    const services = createServices();
    jest.spyOn(services.projectStore, 'open').mockRejectedValue(new NewerSchemaError(2, 1));

    await renderApp({ services });

    expect(screen.getByText('Update Noria')).toBeOnTheScreen();
  });

  it('in one row is reported beside the readable projects', async () => {
    const services = createServices({ projects: [PROJECT] });
    await services.projectStore.open();
    const { summaries } = await services.projectStore.listProjects();
    jest.spyOn(services.projectStore, 'listProjects').mockResolvedValue({ summaries, unreadableCount: 1 });

    await renderApp({ services });

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 project could not be read/);
    expect(getControl(PROJECT_ROW)).toBeOnTheScreen();
  });

  it('in getProject shows a message, and Retry opens Results', async () => {
    const { projectStore } = await renderApp({ services: createServices({ projects: [PROJECT] }) });
    jest.spyOn(projectStore, 'getProject').mockRejectedValueOnce(FAILURE);

    await pressControl(PROJECT_ROW);
    expect(screen.getByText('Could not open this project')).toBeOnTheScreen();
    await pressControl('Retry');

    expect(getScreenTitle()).toBe('Well A');
  });

  it('on Calculate keeps the form, and a second Calculate saves it', async () => {
    const services = await renderDraft('hydraulics');
    jest.spyOn(services.projectStore, 'saveProject').mockRejectedValueOnce(FAILURE);
    await typeText('Static head', '42');

    await pressControl('Calculate');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save the project/);
    expect(getField('Static head')).toHaveDisplayValue('42');
    await pressControl('Calculate');

    expect((await getSingleProject(services)).input.staticHeadM).toBe(42);
  });

  it.each([
    { name: 'Duplicate', controls: [], saveControl: 'Duplicate' },
    { name: 'the pipe fix', controls: [], saveControl: /^Use .*32 mm/ },
    { name: 'Equipment', controls: [/^Try other equipment/], saveControl: 'Use this equipment' },
    { name: 'Compare', controls: [/^Compare/, /^March,/], saveControl: 'Use March' },
  ])('on saving from $name shows a message and allows another attempt', async ({ controls, saveControl }) => {
    const { projectStore } = await renderResults(buildProject({ pipeDiameterMm: 20 }));
    jest.spyOn(projectStore, 'saveProject').mockRejectedValueOnce(FAILURE);

    await pressControls(...controls, saveControl);

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getControl(saveControl)).toBeEnabled();
  });

  it('on deleting from Projects keeps the row and offers Retry', async () => {
    const { projectStore } = await renderApp({ services: createServices({ projects: [PROJECT] }) });
    jest.spyOn(projectStore, 'deleteProject').mockRejectedValueOnce(FAILURE);

    await swipeRow(PROJECT_ROW);
    await pressControls('Delete', 'Delete');

    expect(screen.getByText('Could not delete the project')).toBeOnTheScreen();
    expect(getControl(PROJECT_ROW)).toBeOnTheScreen();
    expect(getControl('Retry')).toBeEnabled();
  });

  it('on deleting from Results shows a message, and Retry deletes the project', async () => {
    const { projectStore } = await renderResults();
    jest.spyOn(projectStore, 'deleteProject').mockRejectedValueOnce(FAILURE);

    await pressControls('Delete project', 'Delete');
    expect(screen.getByText('Could not delete the project')).toBeOnTheScreen();
    await pressControl('Retry');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('a settings store failure', () => {
  it('in loadSettings shows a message, and Retry applies the stored language', async () => {
    const services = createServices({ settings: { language: 'pt' } });
    jest.spyOn(services.settingsStore, 'loadSettings').mockRejectedValueOnce(FAILURE);

    await renderApp({ services });
    expect(screen.getByText('Could not load your settings')).toBeOnTheScreen();
    await pressControl('Retry');

    expect(getControl('Novo projeto')).toBeOnTheScreen();
  });

  it('in saveSettings shows a message, and Retry stores the change', async () => {
    const { settingsStore } = await renderApp({ url: '/settings' });
    jest.spyOn(settingsStore, 'saveSettings').mockRejectedValueOnce(FAILURE);

    await pressControl('US');
    expect(screen.getByText('Could not save your settings')).toBeOnTheScreen();
    await pressControl('Retry');

    expect(await settingsStore.loadSettings()).toMatchObject({ unitSystem: 'us' });
  });
});

describe('a region repository failure', () => {
  it('in listCountries disables New project until Retry succeeds', async () => {
    const services = createServices();
    jest.spyOn(services.regionRepository, 'listCountries').mockRejectedValueOnce(FAILURE);

    await renderApp({ services });
    expect(screen.getByText('Could not load the sun data')).toBeOnTheScreen();
    expect(getControl('New project')).toBeDisabled();
    await pressControl('Retry');

    expect(getControl('New project')).toBeEnabled();
  });

  it('in listRegions shows a message, and Retry lists the towns', async () => {
    const services = createServices({ draft: buildDraft() });
    jest.spyOn(services.regionRepository, 'listRegions').mockRejectedValueOnce(FAILURE);

    await renderApp({ services, url: '/draft/region' });
    expect(screen.getByText('Could not load the sun data')).toBeOnTheScreen();
    await pressControl('Retry');

    expect(getControl(/^Vila Teste, Bahia/)).toBeOnTheScreen();
  });
});

describe('a draft storage failure', () => {
  it('in loadDraft is reported beside the saved projects', async () => {
    const services = createServices({ projects: [PROJECT] });
    jest.spyOn(services.draftStorage, 'loadDraft').mockRejectedValue(FAILURE);

    await renderApp({ services });

    expect(screen.getByRole('alert')).toHaveTextContent(/unfinished project could not be read/);
    expect(getControl(PROJECT_ROW)).toBeOnTheScreen();
  });

  it('in saveDraft shows a message, and Calculate still saves what was typed', async () => {
    const services = await renderDraft('hydraulics');
    jest.spyOn(services.draftStorage, 'saveDraft').mockRejectedValue(FAILURE);

    await typeText('Static head', '42');
    expect(screen.getByRole('alert')).toHaveTextContent(/cannot be kept for later/);
    await pressControl('Calculate');

    expect((await getSingleProject(services)).input.staticHeadM).toBe(42);
  });

  it('in saveDraft removes "Finish later" from the exit dialog', async () => {
    const { draftStorage } = await renderApp();
    jest.spyOn(draftStorage, 'saveDraft').mockRejectedValue(FAILURE);
    await pressControl('New project');
    await typeText('Project name', 'North well');

    await pressControl('Close');

    expect(screen.getByText(/it will be lost if you leave/)).toBeOnTheScreen();
    expect(screen.queryByText('Finish later')).not.toBeOnTheScreen();
  });

  it('in deleteDraft shows a message, and another Discard deletes the draft', async () => {
    const { draftStorage } = await renderApp({ services: createServices({ draft: buildDraft() }) });
    jest.spyOn(draftStorage, 'deleteDraft').mockRejectedValueOnce(FAILURE);

    await pressControls('Discard', 'Discard');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be removed/);
    await pressControl('Discard');

    expect(await draftStorage.loadDraft()).toBeNull();
  });
});

describe('a report exporter failure', () => {
  it.each(['listFileNames', 'exportReport'] as const)(
    'in %s shows a message, and Retry exports',
    async (method) => {
      const { reportExporter } = await renderResults();
      jest.spyOn(reportExporter, method).mockRejectedValueOnce(FAILURE);

      await pressControl('Export PDF');
      expect(screen.getByText('Could not export the PDF')).toBeOnTheScreen();
      await pressControl('Retry');

      expect(reportExporter.reports).toHaveLength(1);
      expect(screen.queryByText('Could not export the PDF')).not.toBeOnTheScreen();
    },
  );
});

describe('an exception in a component', () => {
  it('shows the error boundary, and Retry restores the app', async () => {
    await renderDraft('site');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockImplementationOnce(() => {
      throw FAILURE;
    });
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});

    await typeText('Project name', '');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(jest.mocked(console.error).mock.calls).toEqual([expect.arrayContaining([FAILURE])]);
    await pressControl('Retry');

    expect(screen.getByText('Unfinished project')).toBeOnTheScreen();
  });
});

describe('an invalid link', () => {
  it.each([
    { url: '/unknown/route', message: 'Page not found' },
    { url: '/projects/unknown-id', message: 'Project not found' },
  ])('to $url shows a message and leads to Projects', async ({ url, message }) => {
    await renderApp({ url });
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressControl('Go to Projects');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('to a step without a draft redirects to Projects', async () => {
    await renderApp({ url: '/draft/hydraulics' });

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});
