import type { QueryFilters } from '@tanstack/react-query';

import { detailRouteNames } from '@data/query/activityQueries';
import type { ActivityDetail } from '@stickside/contract';

import { useRuntime } from '../../runtime';

/** Matches the cached detail of an activity, for either side. */
export function createDetailFilter({
  id,
  itemType,
}: Pick<ActivityDetail, 'id' | 'itemType'>): QueryFilters {
  return { queryKey: [detailRouteNames[itemType], { params: { id } }] };
}

/** Returns a function that shows the response to a write without waiting for the refetch. */
export function useCacheDetail(): (detail: ActivityDetail) => void {
  const { queryClient } = useRuntime();
  return detail => {
    queryClient.setQueriesData<ActivityDetail>(createDetailFilter(detail), cachedDetail =>
      cachedDetail && cachedDetail.team?.id === detail.team?.id ? detail : undefined,
    );
  };
}
