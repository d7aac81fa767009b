import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MILLISECONDS = 30_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The connection store decides what offline means, so queries fail instead of pausing.
        networkMode: 'always',
        staleTime: STALE_TIME_MILLISECONDS,
        // After a 401 the token is gone, and a public resource then loads as it does for a guest.
        retry: (failureCount, error) => error.status === 401 && failureCount === 0,
        retryDelay: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
