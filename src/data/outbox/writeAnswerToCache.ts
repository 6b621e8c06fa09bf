import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import { applyAnswer, type Answer } from '@domain/activities/attendance';
import type { ActivityDetail, RouteOutput } from '@stickside/contract';

import { createDetailFilter } from '../query/activityCache';
import { homeQueryKey } from '../query/homeQuery';
import { seasonRouteNames } from '../query/routeGroups';
import { invalidateRoutes } from '../query/routeQueries';
import type { PendingAnswer } from './storedOutbox';

/** A request in flight may have read the state before the answer. */
async function restartFetches(queryClient: QueryClient, filter: QueryFilters): Promise<void> {
  if (queryClient.isFetching(filter) === 0) return;
  await queryClient.cancelQueries(filter);
  await queryClient.refetchQueries(filter);
}

/** Like `setQueriesData`, which would also mark an invalidated query as fresh. */
function updateCachedData<Data>(
  queryClient: QueryClient,
  filter: QueryFilters,
  update: (data: Data | undefined) => Data | undefined,
): void {
  const invalidatedQueries = queryClient
    .getQueryCache()
    .findAll({ ...filter, predicate: query => query.state.isInvalidated });
  queryClient.setQueriesData<Data>(filter, update);
  for (const query of invalidatedQueries) query.invalidate();
}

/** Writes an answer that the server has confirmed to Home and to the activity's detail. */
export function writeAnswerToCache(
  queryClient: QueryClient,
  answer: Answer & Pick<PendingAnswer, 'itemType'>,
): void {
  const homeFilter = { queryKey: homeQueryKey };
  const detailFilter = createDetailFilter({ id: answer.itemId, itemType: answer.itemType });
  updateCachedData<RouteOutput<'getHome'>>(
    queryClient,
    homeFilter,
    home =>
      home && {
        ...home,
        items: home.items.map(item => applyAnswer(item, answer)),
        laterEvents: home.laterEvents?.map(event => applyAnswer(event, answer)),
      },
  );
  updateCachedData<ActivityDetail>(
    queryClient,
    detailFilter,
    detail => detail && applyAnswer(detail, answer),
  );
  void restartFetches(queryClient, homeFilter);
  void restartFetches(queryClient, detailFilter);
  invalidateRoutes(queryClient, seasonRouteNames);
}
