import type { z } from 'zod';

import { activityRouteNames } from '@data/query/routeGroups';
import type { ClubListOptions, createEventBodySchema, EventDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/activityQueries';
import { useLocationChanges } from '@ui/shared/activities/form/idListHooks';
import {
  usePagedRouteQuery,
  useRouteQuery,
  useSaveMutation,
  type PagedRouteQuery,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

export type EventValues = z.output<typeof createEventBodySchema>;

export function useEventQuery(id: string): RouteQuery<'getEvent'> {
  return useRouteQuery('getEvent', { params: { id } });
}

export function useClubAnswersQuery(
  itemId: string,
  filter: Omit<ClubListOptions, 'cursor'>,
): PagedRouteQuery<'getAttendance'> {
  return usePagedRouteQuery(
    'getAttendance',
    { query: { itemType: 'event', itemId, ...filter } },
    { keepsPreviousData: true },
  );
}

/** Updates `original`, or creates an event when it is undefined. */
export function useSaveEventMutation(
  original: EventDetail | undefined,
  { keepsReplies }: { keepsReplies: boolean },
): SaveMutation<EventValues, EventDetail> {
  const { api } = useRuntime();
  const itemizeLocations = useLocationChanges(original);
  return useSaveMutation({
    id: original?.id,
    create: body => api.request('createEvent', { body }),
    update: (id, changes) =>
      api.request('updateEvent', {
        params: { id },
        body: { ...itemizeLocations(changes), ...(changes.question ? { keepsReplies } : {}) },
      }),
    invalidates: activityRouteNames,
    onSuccess: useCacheDetail(),
  });
}
