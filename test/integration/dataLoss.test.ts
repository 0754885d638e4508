import { screen } from '@testing-library/react-native';

import { createDraftStorage } from '@/services/device/createDraftStorage';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { buildLivestockInput, buildProject } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle, listLabels } from './support/queries';
import { renderApp, renderDraft, renderResults, restartApp } from './support/renderApp';
import { buildDraft, createServices, getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption, typeText } from './support/user';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

async function renderResultsWithUnfinishedEdit() {
  const services = await renderResults(buildProject({ panelWp: 400 }));
  await pressControl('Edit');
  await typeText('Project name', 'Renamed');
  await pressControls('Close', 'Finish later');
  return services;
}

describe('a typed value', () => {
  it('of litresPerHead survives a change of the animal type', async () => {
    await renderDraft('demand');
    await pressControls('Livestock', 'Add animal');
    await typeText('Each drinks', '65');

    await selectOption('Kind of animal', 'Beef cattle');

    expect(getField('Each drinks')).toHaveDisplayValue('65');
  });
});

describe('an unfinished edit', () => {
  it('is merged with a later change that was saved from Results', async () => {
    const services = await renderResultsWithUnfinishedEdit();
    await pressControl(/^Try other equipment/);
    await typeText('Power of one panel', '550');
    await pressControl('Use this equipment');

    await pressControls('Back', 'Continue', 'Next', 'Next', 'Calculate');

    expect((await getSingleProject(services)).input).toMatchObject({ name: 'Renamed', panelWp: 550 });
  });

  it('is listed on Projects as "Unfinished edit"', async () => {
    await renderResultsWithUnfinishedEdit();

    await pressControl('Back');

    expect(screen.getByText('Unfinished edit')).toBeOnTheScreen();
  });

  it('is named in its discard dialog', async () => {
    await renderResultsWithUnfinishedEdit();

    await pressControls('Back', 'Discard');

    expect(screen.getByText('Discard your changes to “Renamed”?')).toBeOnTheScreen();
  });

  it('can be continued from Edit', async () => {
    await renderResultsWithUnfinishedEdit();

    await pressControls('Edit', 'Finish it first');

    expect(getField('Project name')).toHaveDisplayValue('Renamed');
  });

  it('is discarded with its project', async () => {
    await renderResultsWithUnfinishedEdit();

    await pressControls('Delete project', 'Delete');

    expect(screen.queryByText('Unfinished edit')).not.toBeOnTheScreen();
  });
});

describe('closing the steps', () => {
  async function closeChangedDraft(): Promise<void> {
    await pressControl('New project');
    await typeText('Project name', 'North well');
    await pressControl('Close');
  }

  it('opens no dialog when no field was changed', async () => {
    await renderApp();

    await pressControls('New project', 'Close');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.queryByText('Unfinished project')).not.toBeOnTheScreen();
  });

  it('opens the discard dialog after a change', async () => {
    await renderApp();

    await closeChangedDraft();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the form on Cancel', async () => {
    await renderApp();
    await closeChangedDraft();

    await pressControl('Cancel');

    expect(getField('Project name')).toHaveDisplayValue('North well');
  });

  it('deletes the draft on Discard', async () => {
    const services = await renderApp();

    await closeChangedDraft();
    await pressControl('Discard');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(await services.draftStorage.loadDraft()).toBeNull();
  });
});

describe('an unfinished draft', () => {
  it('continues after a restart with its rows and text as typed, on the production storage', async () => {
    const services = createFakeServices({ draftStorage: createDraftStorage() });
    await services.draftStorage.saveDraft(buildDraft(buildLivestockInput()));
    await renderApp({ services, url: '/draft/demand' });
    await pressControl('Remove: Dairy cattle');
    await typeText('Each drinks', '12,');

    await restartApp(services);
    await pressControl('Continue');

    expect(listLabels(/^Remove/)).toEqual(['Remove: Sheep and goats']);
    expect(getField('Each drinks')).toHaveDisplayValue('12,');
  });

  it('continues at the step that last had focus', async () => {
    const services = await renderDraft('site');
    await pressControls('Next', 'Next');

    await restartApp(services);
    await pressControl('Continue');

    expect(getScreenTitle()).toBe('Hydraulics');
  });

  it('shows the error of an invalid field after a restart', async () => {
    const services = await renderDraft('hydraulics');
    await pressControl('Advanced');
    await typeText('Array derate', '1.2');

    await restartApp(services);
    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0.50 to 1.00.');
  });

  it('keeps ambiguous text when the unit system changes', async () => {
    const services = await renderDraft('hydraulics');
    await typeText('Pipe length', '1,500');

    await restartApp(services, '/settings');
    await pressControls('US', 'Projects', 'Continue');

    expect(getField('Pipe length')).toHaveDisplayValue('1,500');
  });

  it('is not offered after Discard on Projects and a restart', async () => {
    const services = await renderApp({ services: createServices({ draft: buildDraft() }) });

    await pressControls('Discard', 'Discard');
    await restartApp(services);

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.queryByText('Unfinished project')).not.toBeOnTheScreen();
  });

  it('is not offered after Calculate and a restart', async () => {
    const services = await renderDraft('hydraulics');

    await pressControl('Calculate');
    await restartApp(services);

    expect(getControl(/^Well A,/)).toBeOnTheScreen();
    expect(screen.queryByText('Unfinished project')).not.toBeOnTheScreen();
  });

  it('is replaced by New project only after a confirmation', async () => {
    await renderApp({ services: createServices({ draft: buildDraft() }) });

    await pressControl('New project');
    expect(screen.getByText('Discard the unfinished project “Well A”?')).toBeOnTheScreen();
    await pressControl('Discard');

    expect(getField('Project name')).toHaveDisplayValue('');
  });
});
