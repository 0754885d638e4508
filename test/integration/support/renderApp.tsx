import { screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/components/app/AppProviders';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { buildProject } from '@/test/fixtures/builders';

import { buildDraft, createServices, type DraftInput, type StoredData } from './storedData';
import { flushUpdates } from './user';

const APP_DIRECTORY = path.resolve(__dirname, '../../../app');
/** 20 May 2026, in local time. */
const LAUNCH_TIME = new Date(2026, 4, 20, 10);
/** Its region is not one of the app's countries. */
const DEFAULT_LOCALE = { languageCode: 'en', regionCode: 'GB', decimalSeparator: '.' };

type Device = { locale?: Partial<Locale>; fontScale?: number };
type Options = Device & { services?: FakeServices; url?: string };

function configureDevice({ locale, fontScale = 1 }: Device): void {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  jest.mocked(useLocales).mockReturnValue([{ ...DEFAULT_LOCALE, ...locale } as Locale]);
}

async function mountApp(services: FakeServices, url: string): Promise<void> {
  renderRouter(APP_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await flushUpdates();
}

/** Launches the whole app at `url`, by default as a fresh install. */
export async function renderApp({
  services = createServices(),
  url = '/',
  ...device
}: Options = {}): Promise<FakeServices> {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: LAUNCH_TIME });
  configureDevice(device);
  await mountApp(services, url);
  return services;
}

/** Drops all in-memory state and launches again. Only what `services` stored remains. */
export async function restartApp(services: FakeServices, url = '/'): Promise<void> {
  screen.unmount();
  await mountApp(services, url);
}

/** Launches on the Results of `project`, which is the only stored project. */
export function renderResults(project = buildProject(), storedData: StoredData = {}): Promise<FakeServices> {
  const services = createServices({ ...storedData, projects: [project] });
  return renderApp({ services, url: `/projects/${project.id}` });
}

/** Launches on one screen of a stored, unfinished draft. */
export function renderDraft(
  route: 'site' | 'region' | 'demand' | 'hydraulics',
  input: DraftInput = {},
  storedData: StoredData = {},
): Promise<FakeServices> {
  const services = createServices({ ...storedData, draft: buildDraft(input) });
  return renderApp({ services, url: `/draft/${route}` });
}
