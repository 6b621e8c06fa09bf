import { keepPreviousData } from '@tanstack/react-query';

import { activityRouteNames } from '@data/query/routeGroups';
import type { MatchFormBody } from '@domain/matches/matchForm';
import type { MatchChanges, MatchDetail } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/activityQueries';
import { useLocationChanges } from '@ui/shared/activities/form/idListHooks';
import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

/** `teamId` selects a side. Without it the query has the same key as a prefetched detail. */
export function useMatchQuery(id: string, teamId?: string): RouteQuery<'getMatch'> {
  return useRouteQuery(
    'getMatch',
    teamId ? { params: { id }, query: { teamId } } : { params: { id } },
    { placeholderData: keepPreviousData },
  );
}

export function useMatchCandidatesQuery(
  id: string,
  search: string | undefined,
): RouteQuery<'listMatchCandidates'> {
  return useRouteQuery(
    'listMatchCandidates',
    { params: { id }, query: { search } },
    { placeholderData: keepPreviousData },
  );
}

/** Updates `original`, or creates a match when it is undefined. */
export function useSaveMatchMutation(
  original: MatchDetail | undefined,
): SaveMutation<MatchFormBody, MatchDetail> {
  const { api } = useRuntime();
  const itemizeLocations = useLocationChanges(original);
  return useSaveMutation({
    id: original?.id,
    initialValues: original,
    create: body => api.request('createMatch', { body }),
    update: (id, changes) =>
      api.request('updateMatch', {
        params: { id },
        body: itemizeLocations(changes),
      }),
    invalidates: activityRouteNames,
    onSuccess: useCacheDetail(),
  });
}

/** Returns a function that saves changes to the match `id`, for the side of `team`. */
export function useUpdateMatch({
  id,
  team,
}: MatchDetail): (changes: MatchChanges) => Promise<MatchDetail> {
  const { mutateAsync } = useRouteMutation('updateMatch', {
    invalidates: activityRouteNames,
    onSuccess: useCacheDetail(),
  });
  return changes => mutateAsync({ params: { id }, query: { teamId: team?.id }, body: changes });
}
