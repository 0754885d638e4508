import { screen } from '@testing-library/react-native';

import { buildProject } from '@/test/fixtures/builders';

import { renderApp } from './support/renderApp';
import { createServices } from './support/storedData';
import { pressControl, pressControls } from './support/user';

const FAILURE = new Error('disk I/O error');
const ERROR_LOG = /^Error log/;

it('logs a failed query under its key', async () => {
  const services = createServices();
  jest.spyOn(services.projectStore, 'listProjects').mockRejectedValue(FAILURE);

  await renderApp({ services });

  expect(services.errorLog.entries).toEqual([{ operation: 'projectList', error: FAILURE }]);
});

it('logs the error that the error boundary catches', async () => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  const projects = [buildProject({ updatedAt: 'not a date' })];

  const { errorLog } = await renderApp({ services: createServices({ projects }) });

  expect(await errorLog.readErrorLog()).toBe('render\nRangeError: Invalid time value');
});

describe('the error log sheet', () => {
  it('shows the empty state without entries', async () => {
    await renderApp({ url: '/settings' });

    await pressControl(ERROR_LOG);

    expect(screen.getByText('No errors have been recorded on this phone.')).toBeOnTheScreen();
  });

  it('shows the cause of a mutation that failed since it was last open', async () => {
    const { settingsStore } = await renderApp({ url: '/settings' });
    jest.spyOn(settingsStore, 'saveSettings').mockRejectedValue(FAILURE);

    await pressControls(ERROR_LOG, 'Close', 'US', ERROR_LOG);

    expect(screen.getByText('saveSettings Error: disk I/O error')).toBeOnTheScreen();
  });

  it('opens from a failed launch', async () => {
    const services = createServices();
    jest.spyOn(services.projectStore, 'open').mockRejectedValue(FAILURE);
    await renderApp({ services });

    await pressControl(ERROR_LOG);

    expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
  });

  it('shows an error when the log cannot be read', async () => {
    const { errorLog } = await renderApp({ url: '/settings' });
    jest.spyOn(errorLog, 'readErrorLog').mockRejectedValue(FAILURE);

    await pressControl(ERROR_LOG);

    expect(screen.getByRole('alert')).toHaveTextContent('Could not read the error log.');
  });
});
