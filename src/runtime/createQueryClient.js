import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const MUTATION_GC_TIME_MS = 1000;

/**
 * Requests run whatever the network state, so an offline query fails and can show a retry
 * instead of pausing. It keeps its cached data, and the runtime refetches it on reconnect.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove the persisted entry that an offline start needs.
        gcTime: Infinity,
        refetchOnWindowFocus: false,
        retry: (failureCount, error) => error.status >= 500 && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}
