import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { routes, type RouteDefinition } from '@stickside/contract';

import { persistedRouteNames } from './persistedRoutes';
import { isPagedQuery } from './routeQueries';

type StoredQuery = DehydratedState['queries'][number];

/** The cache is one storage row, and Android cannot read a large row. */
const maxQueryBytes = 950_000;

function keepFirstPage(query: StoredQuery): StoredQuery {
  if (!isPagedQuery(query)) return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** Data is stored as stale, so that a launch refetches it, and without a failed refetch's error. */
function markStale(query: StoredQuery): StoredQuery {
  const state = {
    ...query.state,
    status: 'success' as const,
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

function getRoutePriority({ queryKey }: StoredQuery): number {
  return persistedRouteNames.findIndex(routeName => routeName === queryKey[0]);
}

/** An upper bound of the UTF-8 size: a UTF-16 code unit outside ASCII takes at most 3 bytes. */
function estimateByteCount(text: string): number {
  return text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);
}

/** Keeps first pages only, by route priority and then newest first, up to the size limit. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(query => markStale(keepFirstPage(query)))
    .sort(
      (first, second) =>
        getRoutePriority(first) - getRoutePriority(second) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  const queries: StoredQuery[] = [];
  let remainingBytes = maxQueryBytes;
  for (const query of candidates) {
    const byteCount = estimateByteCount(JSON.stringify(query));
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function matchesContract(query: StoredQuery): boolean {
  const routeName = persistedRouteNames[getRoutePriority(query)];
  if (!routeName) return false;
  const { response = z.never() }: RouteDefinition = routes[routeName];
  const schema = isPagedQuery(query)
    ? z.object({ pages: z.array(response), pageParams: z.array(z.unknown()) })
    : response;
  return schema.safeParse(query.state.data).success;
}

/** Drops the queries whose data fails the route's response schema. Throws when `text` is not a cache. */
export function deserializeCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  return {
    ...client,
    clientState: { mutations: [], queries: client.clientState.queries.filter(matchesContract) },
  };
}
