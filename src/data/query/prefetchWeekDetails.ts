import type { QueryState } from '@tanstack/react-query';

import { hasConflict } from '@domain/activities/activityConflicts';
import type { ActivityDetail, AgendaItem } from '@stickside/contract';

import type { Runtime } from '../Runtime';
import { detailRouteNames } from './activityCache';
import { getRouteQueryOptions, prefetchRoute } from './routeQueries';

const hourMs = 60 * 60 * 1000;
const prefetchRangeMs = 8 * 24 * hourMs;
const maxDetailAgeMs = 12 * hourMs;

function isUpToDate(cached: QueryState<ActivityDetail> | undefined, item: AgendaItem): boolean {
  return (
    cached?.data !== undefined &&
    // TanStack Query sets `dataUpdatedAt` from `Date.now`, not from `services.clock`.
    Date.now() - cached.dataUpdatedAt < maxDetailAgeMs &&
    !hasConflict(cached.data, item)
  );
}

/** Caches the missing or outdated details within `prefetchRangeMs` for offline use, one request at a time. */
export async function prefetchWeekDetails(
  { api, queryClient, connectivity, services }: Runtime,
  items: AgendaItem[],
  signal: AbortSignal,
): Promise<void> {
  const rangeEndMs = services.clock.now().getTime() + prefetchRangeMs;
  for (const item of items.filter(({ startsAt }) => Date.parse(startsAt) < rangeEndMs)) {
    if (signal.aborted || !connectivity.isOnline()) return;
    const options = getRouteQueryOptions(api, detailRouteNames[item.itemType], {
      params: { id: item.id },
    });
    if (!isUpToDate(queryClient.getQueryState(options.queryKey), item)) {
      await prefetchRoute(queryClient, { ...options, staleTime: 0 });
    }
  }
}
