import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import type { ErrorLog } from '@/services/ErrorLog';

const STORAGE_KEY = 'errorLog';
const MAX_ENTRY_LENGTH = 1000;
const MAX_LOG_LENGTH = 5000;

function describeError(error: unknown): string {
  const hasCause = error instanceof Error && error.cause !== undefined;
  return hasCause ? `${String(error)}\nCaused by: ${String(error.cause)}` : String(error);
}

async function readEntries(): Promise<string> {
  return (await AsyncStorage.getItem(STORAGE_KEY)) ?? '';
}

async function prependEntry(entry: string): Promise<void> {
  const entries = `${entry.slice(0, MAX_ENTRY_LENGTH)}\n\n${await readEntries()}`;
  await AsyncStorage.setItem(STORAGE_KEY, entries.slice(0, MAX_LOG_LENGTH).trimEnd());
}

export function createErrorLog(): ErrorLog {
  // One fault often fails several calls at once, whose entries must not overwrite each other.
  const mutex = new Mutex();

  return {
    logError(operation, error) {
      // A release build forwards this to the system log, which still works when the storage is what failed.
      console.error(`${operation} failed:`, error);
      const entry = `${new Date().toISOString()} ${operation}\n${describeError(error)}`;
      mutex
        .runExclusive(() => prependEntry(entry))
        .catch((storageError: unknown) => console.error('logError failed:', storageError));
    },
    readErrorLog: () => mutex.runExclusive(readEntries),
  };
}
