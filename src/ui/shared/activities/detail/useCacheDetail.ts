import { createDetailFilter } from '@data/query/activityQueries';
import type { ActivityDetail } from '@stickside/contract';

import { useRuntime } from '../../runtime';

/** Returns a function that shows the response to a write without waiting for the refetch. */
export function useCacheDetail(): (detail: ActivityDetail) => void {
  const { queryClient } = useRuntime();
  return detail => {
    queryClient.setQueriesData<ActivityDetail>(createDetailFilter(detail), cachedDetail =>
      cachedDetail && cachedDetail.team?.id === detail.team?.id ? detail : undefined,
    );
  };
}
