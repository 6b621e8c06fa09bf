import { QueryClient } from '@tanstack/react-query';

import { isRetryableError } from '../api/ApiError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Data stays available offline for as long as the session lasts.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
      },
      // By default a mutation pauses offline and is sent later; the API client rejects it instead.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
