import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildLivestockInput, buildProject } from '@/test/fixtures/builders';

import {
  getControl,
  getScreenTitle,
  listLabels,
  listOverlays,
  listVisibleElements,
  type Element,
} from './support/queries';
import { renderApp, renderDraft, renderResults } from './support/renderApp';
import { createServices } from './support/storedData';
import { flushUpdates, swipeRow } from './support/user';

const TAP_INTERVAL_MS = 300;
const SHORT_TAP_INTERVAL_MS = 150;

/** `getSecondTarget` returns the element that the first tap renders at the touch position. */
async function doubleTapControl(
  name: string | RegExp,
  getSecondTarget: () => Element,
  intervalMs = TAP_INTERVAL_MS,
): Promise<void> {
  fireEvent.press(getControl(name));
  await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  fireEvent.press(getSecondTarget());
  await flushUpdates();
}

function getBackdrop(): Element {
  return screen.getByTestId('modal-backdrop', { includeHiddenElements: true });
}

describe('the second tap of a double tap', () => {
  it('does not confirm the deletion of a swiped row', async () => {
    const { projectStore } = await renderApp({
      services: createServices({ projects: [buildProject({ name: 'Well A' })] }),
    });
    await swipeRow(/^Well A,/);

    await doubleTapControl('Delete', () => getControl('Delete'));

    expect((await projectStore.listProjects()).summaries).toHaveLength(1);
  });

  it('does not remove a second livestock row', async () => {
    await renderDraft('demand', buildLivestockInput());

    await doubleTapControl(
      'Remove: Dairy cattle',
      () => getControl('Remove: Sheep and goats'),
      SHORT_TAP_INTERVAL_MS,
    );

    expect(listLabels(/^Remove/)).toEqual(['Remove: Sheep and goats']);
  });

  it('does not press Calculate after Next', async () => {
    await renderDraft('demand');

    await doubleTapControl('Next', () => getControl('Calculate'), SHORT_TAP_INTERVAL_MS);

    expect(getScreenTitle()).toBe('Hydraulics');
  });

  it.each([
    { target: 'content', getTarget: () => getControl('Close') },
    { target: 'backdrop', getTarget: getBackdrop },
  ])('does not reach the $target of a sheet', async ({ getTarget }) => {
    await renderApp({ url: '/settings' });

    await doubleTapControl(/^Error log/, getTarget);

    expect(listOverlays()).toHaveLength(1);
  });
});

it('closes a sheet on a later tap of its backdrop', async () => {
  await renderApp({ url: '/settings' });
  await doubleTapControl(/^Error log/, getBackdrop);

  fireEvent.press(getBackdrop());
  await flushUpdates();

  expect(listOverlays()).toHaveLength(0);
});

it('blocks touches with a view that is never flattened', async () => {
  await renderResults();

  fireEvent.press(getControl('Delete project'));

  const guards = listVisibleElements(
    ({ props }) => StyleSheet.flatten(props.style)?.pointerEvents === 'box-only',
  );
  expect(guards.map(({ props }) => props.collapsable)).toEqual([false]);
});
