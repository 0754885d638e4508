import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { ErrorLog } from '@/services/ErrorLog';

/** Logs each failed query and mutation under its key. */
export function createQueryClient(errorLog: ErrorLog): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => errorLog.logError(queryKey.join('/'), error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _onMutateResult, { options }) =>
        errorLog.logError(options.mutationKey?.join('/') ?? 'mutation', error),
    }),
    // All data is local: it never waits for a network, and it changes only through the app's own mutations.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
