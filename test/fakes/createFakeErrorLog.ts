import type { ErrorLog } from '@/services/ErrorLog';

export type FakeErrorLog = ErrorLog & {
  /** Every logged error, newest first. */
  entries: { operation: string; error: unknown }[];
};

export function createFakeErrorLog(): FakeErrorLog {
  const entries: FakeErrorLog['entries'] = [];

  return {
    entries,
    logError(operation, error) {
      entries.unshift({ operation, error });
    },
    readErrorLog: async () => entries.map(({ operation, error }) => `${operation}\n${error}`).join('\n\n'),
  };
}
