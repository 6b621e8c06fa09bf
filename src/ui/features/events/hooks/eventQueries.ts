import type { z } from 'zod';

import { activityRouteNames } from '@data/query/routeGroups';
import type { createEventBodySchema, EventDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/activityQueries';
import { useLocationChanges } from '@ui/shared/activities/form/idListHooks';
import { useRouteQuery, useSaveMutation, type RouteQuery, type SaveMutation } from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

export type EventValues = z.output<typeof createEventBodySchema>;

export function useEventQuery(id: string): RouteQuery<'getEvent'> {
  return useRouteQuery('getEvent', { params: { id } });
}

/** Updates `original`, or creates an event when it is undefined. */
export function useSaveEventMutation(
  original: EventDetail | undefined,
): SaveMutation<EventValues, EventDetail> {
  const { api } = useRuntime();
  const itemizeLocations = useLocationChanges(original);
  return useSaveMutation({
    id: original?.id,
    create: body => api.request('createEvent', { body }),
    update: (id, changes) =>
      api.request('updateEvent', {
        params: { id },
        body: itemizeLocations(changes),
      }),
    invalidates: activityRouteNames,
    onSuccess: useCacheDetail(),
  });
}
