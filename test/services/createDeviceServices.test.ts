import { openDatabaseAsync } from 'expo-sqlite';

import { createDeviceServices } from '@/services/device/createDeviceServices';

// Any use of an empty mock throws.
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('accesses no storage while creating the services', () => {
  createDeviceServices();

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});

it('rejects projectStore.open when expo-sqlite fails', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('connection failed'));

  await expect(createDeviceServices().projectStore.open()).rejects.toThrow('connection failed');
});
