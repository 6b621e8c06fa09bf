import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { memberRouteNames, teamRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { teamBodySchema, TeamDetail, TeamRole } from '@stickside/contract';
import {
  useErrorFeedback,
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  useSetRouteData,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useRuntime } from '@ui/shared/runtime';

type TeamValues = z.output<typeof teamBodySchema>;

interface RoleChanges {
  teamId: string;
  memberIds: string[];
  addedRoles: TeamRole[];
  removedRoles?: TeamRole[];
}

/** Includes archived teams. */
export function useAllTeamsQuery(): RouteQuery<'listTeams'> {
  return useRouteQuery('listTeams', { query: { includeArchived: 'true' } });
}

export function useTeamPlayersQuery(id: string): RouteQuery<'getTeamPlayers'> {
  return useRouteQuery('getTeamPlayers', { params: { id } });
}

/** Updates team `teamId`, or creates one when it is undefined. */
export function useSaveTeamMutation(
  teamId: string | undefined,
): SaveMutation<TeamValues, TeamDetail> {
  const { api } = useRuntime();
  const setRouteData = useSetRouteData();
  return useSaveMutation({
    id: teamId,
    create: body => api.request('createTeam', { body }),
    update: (id, body) => api.request('updateTeam', { params: { id }, body }),
    invalidates: teamRouteNames,
    onSuccess: team =>
      setRouteData('getTeamPlayers', { params: { id: team.id } }, players => ({
        team,
        items: players?.items ?? [],
      })),
  });
}

export function useUpdateTeamMutation(): RouteMutation<'updateTeam'> {
  return useRouteMutation('updateTeam', { invalidates: teamRouteNames });
}

/** Changes the roles of `memberIds` in one team. Each request is idempotent, so a retry is safe. */
export function useChangeRolesMutation(): UseMutationResult<unknown, Error, RoleChanges> {
  const { api, queryClient } = useRuntime();

  async function changeMemberRoles(
    memberId: string,
    { teamId: id, addedRoles, removedRoles = [] }: RoleChanges,
  ): Promise<void> {
    // `addedRoles` are sent first, because removing a member's last role deletes their assignments.
    for (const role of addedRoles) {
      await api.request('addTeamRole', { params: { id }, body: { memberId, role } });
    }
    for (const role of removedRoles) {
      await api.request('removeTeamRole', { params: { id, memberId, role } });
    }
  }

  return useMutation<unknown, Error, RoleChanges>({
    mutationFn: changes =>
      Promise.all(changes.memberIds.map(memberId => changeMemberRoles(memberId, changes))),
    ...useErrorFeedback(),
    // Also after an error, because the other requests may have succeeded.
    onSettled: () => invalidateRoutes(queryClient, memberRouteNames),
  });
}
