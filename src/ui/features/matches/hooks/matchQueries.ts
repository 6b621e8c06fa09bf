import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@data/api/ApiError';
import { activityRouteNames } from '@data/query/routeGroups';
import type { MatchFormBody } from '@domain/matches/matchForm';
import type { AssignmentChanges, MatchChanges, MatchDetail, RouteInput } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/activityQueries';
import { useLocationChanges } from '@ui/shared/activities/form/idListHooks';
import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { translateValidationCode } from '@ui/shared/i18n';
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
  query: RouteInput<'listMatchCandidates'>['query'],
): RouteQuery<'listMatchCandidates'> {
  return useRouteQuery(
    'listMatchCandidates',
    { params: { id }, query },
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

/** Like `useUpdateMatch`, for single referees and substitutes. The toast shows a list's field error. */
export function useUpdateAssignments({
  id,
  team,
}: MatchDetail): (changes: AssignmentChanges) => Promise<MatchDetail> {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync } = useRouteMutation('updateAssignments', {
    invalidates: activityRouteNames,
    onSuccess: useCacheDetail(),
    onError(error) {
      const fieldErrors = error instanceof ApiError ? error.details.fieldErrors : undefined;
      const [code] = Object.values(fieldErrors ?? {});
      if (code) showToast({ kind: 'error', message: translateValidationCode(t, code) });
      else showErrorToast(error);
    },
  });
  return changes => mutateAsync({ params: { id }, query: { teamId: team?.id }, body: changes });
}
