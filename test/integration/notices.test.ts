import { screen } from '@testing-library/react-native';

import { buildProject } from '@/test/fixtures/builders';

import { getScreenTitle } from './support/queries';
import { renderApp } from './support/renderApp';
import { createServices } from './support/storedData';
import { pressControls } from './support/user';

const PIPE_FIX = /^Use PVC/;
const PIPE_NOTICE = /^The pipe is now/;

beforeEach(async () => {
  const projects = [
    buildProject({ id: 'narrow-pipe', name: 'Village tank', pipeDiameterMm: 12 }),
    buildProject({ id: 'other', name: 'Well A' }),
  ];
  await renderApp({ services: createServices({ projects }), url: '/projects/narrow-pipe' });
});

it('shows a notice on the screen that sent it', async () => {
  await pressControls(PIPE_FIX);

  expect(screen.getByText(PIPE_NOTICE)).toBeOnTheScreen();
});

it.each([
  { destination: 'Projects', controls: ['Back'] },
  { destination: 'another project', controls: ['Back', /^Well A,/] },
  { destination: 'its own screen, opened again', controls: ['Back', /^Village tank,/] },
])('shows no earlier notice on $destination', async ({ controls }) => {
  await pressControls(PIPE_FIX, ...controls);

  expect(screen.queryByText(PIPE_NOTICE)).not.toBeOnTheScreen();
});

it('shows a notice on its target route', async () => {
  await pressControls('Duplicate');

  expect(getScreenTitle()).toBe('Village tank (copy)');
  expect(screen.getByText('Copy saved.')).toBeOnTheScreen();
});
