import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { Unsubscribe, KeyValueStorage } from '@domain/services/deviceServices';

import { isNonRetryableError } from '../api/ApiError';
import { deserializeCache, serializeCache } from './cacheSerialization';
import { persistedRouteNames } from './persistedRoutes';
import { isRouteQuery } from './routeQueries';

export const queryCacheKey = 'stickside-query-cache';

export interface CacheStorage {
  restoreCache: () => Promise<void>;
  startPersisting: () => Unsubscribe;
  clearCache: () => void;
}

/** Keeps the query cache in `storage`, for offline use and an instant launch. */
export function createCacheStorage(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): CacheStorage {
  const persister = createAsyncStoragePersister({
    storage,
    key: queryCacheKey,
    serialize: serializeCache,
    deserialize: deserializeCache,
  });
  return {
    // An unreadable cache rejects after it has been removed; the app then starts without one.
    restoreCache: () =>
      persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
        () => undefined,
      ),
    startPersisting: () =>
      persistQueryClientSubscribe({
        queryClient,
        persister,
        dehydrateOptions: {
          shouldDehydrateQuery: query =>
            query.state.data !== undefined &&
            !isNonRetryableError(query.state.error) &&
            isRouteQuery(query, persistedRouteNames),
        },
      }),
    clearCache() {
      queryClient.clear();
      void persister.removeClient();
    },
  };
}
