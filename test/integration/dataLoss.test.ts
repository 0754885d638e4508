import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLivestockInput, buildProject } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle, listLabels } from './support/queries';
import { renderDraft, renderResults } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { flushUpdates, pressControl, pressControls, typeText } from './support/user';

const DOUBLE_TAP_DELAY_MS = 150;

/** The first tap moves `secondName` to the position of `firstName`. */
async function tapTwice(firstName: string, secondName: string) {
  fireEvent.press(getControl(firstName));
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_DELAY_MS));
  fireEvent.press(getControl(secondName));
  await flushUpdates();
}

async function renderResultsWithUnfinishedEdit() {
  const services = await renderResults(buildProject({ panelWp: 400 }));
  await pressControl('Edit');
  await typeText('Project name', 'Renamed');
  await pressControls('Close', 'Finish later');
  return services;
}

describe('a double tap', () => {
  it('removes one livestock row', async () => {
    await renderDraft('demand', buildLivestockInput());

    await tapTwice('Remove: Dairy cattle', 'Remove: Sheep and goats');

    expect(listLabels(/^Remove/)).toEqual(['Remove: Sheep and goats']);
  });

  it('does not press Calculate after Next', async () => {
    await renderDraft('demand');

    await tapTwice('Next', 'Calculate');

    expect(getScreenTitle()).toBe('Hydraulics');
  });
});

describe('an unfinished edit', () => {
  it('is merged with a change that was saved from Results in the meantime', async () => {
    const services = await renderResultsWithUnfinishedEdit();
    await pressControl(/^Install/);
    await typeText('Power of one panel', '550');
    await pressControl('Recalculate');

    await pressControls('Back', 'Continue', 'Next', 'Next', 'Calculate');

    expect((await getSingleProject(services)).input).toMatchObject({ name: 'Renamed', panelWp: 550 });
  });

  it('can be continued from Edit', async () => {
    await renderResultsWithUnfinishedEdit();

    await pressControls('Edit', 'Finish it first');

    expect(getField('Project name')).toHaveDisplayValue('Renamed');
  });

  it('is discarded with its project', async () => {
    await renderResultsWithUnfinishedEdit();

    await pressControls('Delete project', 'Delete');

    expect(screen.queryByText('Unfinished project')).not.toBeOnTheScreen();
  });
});
