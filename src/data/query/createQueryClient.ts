import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '@domain/errorLog';

import { ApiError, isRetryableError } from '../api/ApiError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (!(error instanceof ApiError)) logError('A query failed', error);
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _onMutateResult, { meta }) {
        if (!(error instanceof ApiError) && !meta?.isFailureExpected)
          logError('A mutation failed', error);
      },
    }),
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
