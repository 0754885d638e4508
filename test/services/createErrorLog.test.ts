import AsyncStorage from '@react-native-async-storage/async-storage';

import { createErrorLog } from '@/services/device/createErrorLog';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const FAILURE = new Error('disk full');

const errorLog = createErrorLog();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2026-05-20T10:00:00Z') });
  jest
    .mocked(console.error)
    .mockClear()
    .mockImplementation(() => {});
  await AsyncStorage.clear();
});

it('is empty before the first error', async () => {
  expect(await errorLog.readErrorLog()).toBe('');
});

it('records the time, the operation and the error', async () => {
  errorLog.logError('saveProject', FAILURE);

  expect(await errorLog.readErrorLog()).toBe('2026-05-20T10:00:00.000Z saveProject\nError: disk full');
});

it('records the cause of a wrapped error', async () => {
  errorLog.logError('saveProject', new Error('write failed', { cause: FAILURE }));

  expect(await errorLog.readErrorLog()).toContain('Error: write failed\nCaused by: Error: disk full');
});

it('keeps concurrent entries, newest first', async () => {
  errorLog.logError('first', FAILURE);
  errorLog.logError('second', FAILURE);

  expect(await errorLog.readErrorLog()).toMatch(/second.*first/s);
});

it('returns the entries that another instance stored', async () => {
  errorLog.logError('saveProject', FAILURE);
  await errorLog.readErrorLog();

  expect(await createErrorLog().readErrorLog()).toContain('disk full');
});

it('drops the oldest entry beyond 5,000 characters', async () => {
  errorLog.logError('oldest', FAILURE);
  for (let index = 0; index < 10; index += 1) errorLog.logError('newer', 'x'.repeat(500));

  expect(await errorLog.readErrorLog()).not.toContain('oldest');
});

it('keeps older entries after one oversized error', async () => {
  errorLog.logError('oldest', FAILURE);
  errorLog.logError('newer', 'x'.repeat(100_000));

  expect(await errorLog.readErrorLog()).toContain('oldest');
});

it('writes to the system log when the storage fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('write failed'));

  errorLog.logError('saveProject', FAILURE);
  await errorLog.readErrorLog();

  expect(console.error).toHaveBeenCalledWith('saveProject failed:', FAILURE);
});
