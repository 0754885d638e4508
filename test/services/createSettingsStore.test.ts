import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSettingsStore } from '@/services/device/createSettingsStore';
import { createFakeErrorLog } from '@/test/fakes/createFakeErrorLog';
import type { AppSettings } from '@/types/settings';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SETTINGS: AppSettings = {
  language: 'pt',
  unitSystem: 'us',
  reportAuthor: { businessName: 'Poços do Sertão', phone: '+55 87 5555-0100' },
};

const store = createSettingsStore(createFakeErrorLog());

beforeEach(() => AsyncStorage.clear());

it('returns null before the first save', async () => {
  expect(await store.loadSettings()).toBeNull();
});

it('returns the settings that another instance saved', async () => {
  await createSettingsStore(createFakeErrorLog()).saveSettings(SETTINGS);

  expect(await store.loadSettings()).toEqual(SETTINGS);
});

it.each([
  ['malformed JSON', '{'],
  ['an unsupported language', JSON.stringify({ ...SETTINGS, language: 'fr' })],
])('returns null for %s', async (_, storedText) => {
  await AsyncStorage.setItem('settings', storedText);

  expect(await store.loadSettings()).toBeNull();
});

it('logs the cause when the stored settings are invalid', async () => {
  const errorLog = createFakeErrorLog();
  await AsyncStorage.setItem('settings', '{');

  await createSettingsStore(errorLog).loadSettings();

  expect(await errorLog.readErrorLog()).toContain('Malformed JSON');
});

it('rejects when the read fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('read failed'));

  await expect(store.loadSettings()).rejects.toThrow('read failed');
});

it('rejects when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('write failed'));

  await expect(store.saveSettings(SETTINGS)).rejects.toThrow('write failed');
});
