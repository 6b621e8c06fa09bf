import { useMemo } from 'react';

import { createDetailFilter, detailRouteNames } from '@data/query/activityCache';
import { activityRouteNames } from '@data/query/routeGroups';
import { getRouteQueryOptions, prefetchRoute } from '@data/query/routeQueries';
import { getDayStart } from '@domain/dates';
import {
  hasEnded,
  type ActivityDetail,
  type ActivitySummary,
  type ActivityType,
  type MatchFilter,
  type RouteOutput,
} from '@stickside/contract';

import {
  usePagedRouteQuery,
  useRouteMutation,
  type PagedRouteQuery,
  type RouteMutation,
} from '../api';
import { useRuntime, useToday } from '../runtime';

const routeNames = {
  match: { cancel: 'cancelMatch', restore: 'restoreMatch', delete: 'deleteMatch' },
  training: { cancel: 'cancelTraining', restore: 'restoreTraining', delete: 'deleteTraining' },
  event: { cancel: 'cancelEvent', restore: 'restoreEvent', delete: 'deleteEvent' },
} as const;

type ActivityRouteNames = (typeof routeNames)[ActivityType];

export interface UpcomingMatches {
  query: PagedRouteQuery<'listMatches'>;
  matches: RouteOutput<'listMatches'>['items'];
}

/**
 * Reads the club's matches from the start of `firstDay`, and for `all` also its events. Without
 * `firstDay` it starts today, and the cached list stays readable after midnight.
 */
export function useUpcomingMatchesQuery(
  filter: MatchFilter | 'events',
  firstDay?: string,
): UpcomingMatches {
  const today = useToday();
  const from = getDayStart(firstDay ?? today);
  const selection = filter === 'events' ? ({ clubEvents: 'only' } as const) : { filter };
  const clubEvents = filter === 'all' ? 'include' : undefined;
  const query = usePagedRouteQuery(
    'listMatches',
    { query: { clubEvents, ...selection, from } },
    { keyInput: { query: firstDay ? { ...selection, from } : selection } },
  );
  const { data } = query;
  const matches = useMemo(
    () => data?.items.filter(match => !hasEnded(match, new Date(from))) ?? [],
    [data, from],
  );
  return { query, matches };
}

/** Returns a function that writes a mutation's response to the cached detail of the same side. */
export function useCacheDetail(): (detail: ActivityDetail) => void {
  const { queryClient } = useRuntime();
  return detail => {
    queryClient.setQueriesData<ActivityDetail>(createDetailFilter(detail), cachedDetail =>
      cachedDetail && cachedDetail.team?.id === detail.team?.id ? detail : undefined,
    );
  };
}

export function usePrefetchDetail(): (summary: ActivitySummary) => void {
  const { api, queryClient } = useRuntime();
  return ({ id, itemType }) => {
    const options = getRouteQueryOptions(api, detailRouteNames[itemType], { params: { id } });
    void prefetchRoute(queryClient, options);
  };
}

export function useCancelActivityMutation(
  itemType: ActivityType,
): RouteMutation<ActivityRouteNames['cancel']> {
  return useRouteMutation(routeNames[itemType].cancel, {
    invalidates: activityRouteNames,
    onSuccess: useCacheDetail(),
  });
}

export function useRestoreActivityMutation(
  itemType: ActivityType,
): RouteMutation<ActivityRouteNames['restore']> {
  return useRouteMutation(routeNames[itemType].restore, {
    invalidates: activityRouteNames,
    onSuccess: useCacheDetail(),
  });
}

/** Removes the cached detail, whose refetch would fail with `notFound`. */
export function useDeleteActivityMutation(
  activity: ActivitySummary,
  onDeleted: () => void,
): RouteMutation<ActivityRouteNames['delete']> {
  const { queryClient } = useRuntime();
  return useRouteMutation(routeNames[activity.itemType].delete, {
    invalidates: activityRouteNames,
    onSuccess() {
      onDeleted();
      queryClient.removeQueries(createDetailFilter(activity));
    },
  });
}

/** A reminder changes only the detail's `canRemind` and `remindedAt`. */
export function useSendReminderMutation(
  itemType: ActivityType,
  onSent: (remindedCount: number) => void,
): RouteMutation<'sendReminder'> {
  return useRouteMutation('sendReminder', {
    invalidates: [detailRouteNames[itemType]],
    onSuccess: ({ remindedCount }) => onSent(remindedCount),
  });
}
