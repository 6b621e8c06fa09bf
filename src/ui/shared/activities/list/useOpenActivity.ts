import { detailRouteNames } from '@data/query/activityQueries';
import { getRouteQueryOptions, prefetchRoute } from '@data/query/routeQueries';
import type { ActivitySummary } from '@stickside/contract';

import { detailScreenNames, useRootNavigation } from '../../navigation';
import { useRuntime } from '../../runtime';

/** Returns a function that opens an activity's detail, with its header filled from `summary`. */
export function useOpenActivity(): (summary: ActivitySummary) => void {
  const { api, queryClient } = useRuntime();
  const navigation = useRootNavigation();
  return summary => {
    const { id, itemType } = summary;
    // The request starts now rather than after the screen's first render.
    void prefetchRoute(
      queryClient,
      getRouteQueryOptions(api, detailRouteNames[itemType], { params: { id } }),
    );
    navigation.navigate(detailScreenNames[itemType], { id, summary });
  };
}
