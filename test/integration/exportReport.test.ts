import { screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createReportExporter } from '@/services/device/createReportExporter';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { printToInaccessibleFile } from '@/test/fakes/printToInaccessibleFile';
import { buildProject } from '@/test/fixtures/builders';

import { getControl } from './support/queries';
import { renderApp, restartApp } from './support/renderApp';
import { createServices } from './support/storedData';
import { pressControl, pressControls } from './support/user';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RESULTS_URL = '/projects/first';

/** The device's exporter, over jest-expo's in-memory file system, among fake services. */
function createServicesWithDeviceExporter(): FakeServices {
  const services = createServices({
    projects: [
      buildProject({ id: 'first', name: 'Poço [norte] 1/2' }),
      buildProject({ id: 'second', name: 'Well B' }),
    ],
  });
  Object.assign(services.reportExporter, createReportExporter());
  return services;
}

function listSharedFileNames(): string[] {
  return jest.mocked(shareAsync).mock.calls.map(([uri]) => Paths.basename(uri));
}

beforeEach(async () => {
  Paths.cache.list().forEach((entry) => entry.delete());
  jest.mocked(printToFileAsync).mockImplementation(printToInaccessibleFile);
  // On both platforms a cancelled share resolves like a completed one.
  jest.mocked(shareAsync).mockResolvedValue();
  await renderApp({ services: createServicesWithDeviceExporter(), url: RESULTS_URL });
});

describe('the shared file name', () => {
  it('has the date, and the project name without accents, brackets or slashes', async () => {
    await pressControl('Export PDF');

    expect(listSharedFileNames()).toEqual(['SolarPump_Poco-norte-1-2_2026-05-20.pdf']);
  });

  it('gets the suffix -2 after a restart', async () => {
    await pressControl('Export PDF');

    await restartApp(createServicesWithDeviceExporter(), RESULTS_URL);
    await pressControl('Export PDF');

    expect(listSharedFileNames()[1]).toBe('SolarPump_Poco-norte-1-2_2026-05-20-2.pdf');
  });
});

it('shows no error and enables Export PDF after a cancelled share', async () => {
  await pressControl('Export PDF');

  expect(screen.queryByText('Could not export the PDF')).not.toBeOnTheScreen();
  expect(getControl('Export PDF')).toBeEnabled();
});

describe('while an export is pending', () => {
  beforeEach(async () => {
    jest.mocked(shareAsync).mockReturnValue(new Promise(() => {}));
    await pressControls('Export PDF', 'Back');
  });

  it('shows a notice instead of exporting another project', async () => {
    await pressControls(/^Well B,/, 'Export PDF');

    expect(screen.getByText(/^Another project’s PDF is still being exported/)).toBeOnTheScreen();
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it('shows progress when its project is opened again', async () => {
    await pressControl(/^Poço/);

    expect(getControl('Exporting…')).toBeBusy();
  });
});
