import { act, screen } from '@testing-library/react-native';

import { buildProject } from '@/test/fixtures/builders';

import { listLabels, listVisibleElements } from './support/queries';
import { renderApp } from './support/renderApp';
import { createServices } from './support/storedData';
import { pressControls, swipeRow, typeText } from './support/user';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

async function deleteRow(name: RegExp): Promise<void> {
  await swipeRow(name);
  await pressControls('Delete', 'Delete');
}

beforeEach(async () => {
  const projects = ['Well A', 'Ridge camp'].map((name, index) =>
    buildProject({ id: `project-${index}`, name }),
  );
  await renderApp({ services: createServices({ projects }) });
});

it.each([
  { cause: 'a search', removeRow: () => typeText('Search projects', 'ridge') },
  { cause: 'a deletion by swipe', removeRow: () => deleteRow(/^Well A,/) },
  { cause: 'a deletion on Results', removeRow: () => pressControls(/^Well A,/, 'Delete project', 'Delete') },
])('accepts a late layout event from the last cell after $cause', async ({ removeRow }) => {
  const [{ props: lastCellProps }] = listVisibleElements(
    ({ props }) => props.index === 1 && Boolean(props.onLayout),
  );

  await removeRow();

  expect(() => act(() => lastCellProps.onLayout(LAYOUT_EVENT))).not.toThrow();
});

it('shows the no-match message after the only match is deleted', async () => {
  await typeText('Search projects', 'ridge');

  await deleteRow(/^Ridge camp,/);

  expect(screen.getByText('No matching project')).toBeOnTheScreen();
});

it('omits a deleted project from a later search', async () => {
  await deleteRow(/^Ridge camp,/);

  await typeText('Search projects', 'ridge');

  expect(listLabels(/^Ridge camp,/)).toEqual([]);
});
