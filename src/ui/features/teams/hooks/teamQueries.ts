import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getHomeQueryOptions } from '@data/query/homeQuery';
import { squadRouteNames } from '@data/query/routeGroups';
import { prefetchRoute } from '@data/query/routeQueries';
import { hasRoleMismatch } from '@domain/teams/teamMarkers';
import type { TeamDetail } from '@stickside/contract';
import {
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  type PagedRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';
import { useOptionalSession, useRuntime, useSession } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

/**
 * Refetches Home, which updates the session's roles and drops deleted favourites, once for each
 * response that contradicts the markers. That response may be an old cached one, so it is never
 * applied itself.
 */
function useMarkerRefresh(hasMismatch: boolean, responseUpdatedAt: number): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (!hasMismatch) return;
    void prefetchRoute(runtime.queryClient, { ...getHomeQueryOptions(runtime), staleTime: 0 });
  }, [hasMismatch, responseUpdatedAt, runtime]);
}

/** Reads the club's teams, and refreshes the markers after a role change or a deleted favourite. */
export function useTeamsQuery(): RouteQuery<'listTeams'> {
  const query = useRouteQuery('listTeams', {});
  const member = useOptionalSession()?.member ?? null;
  const favouriteTeamIds = useFavouriteTeamIds();
  const teams = query.data?.items;
  const hasMismatch =
    teams !== undefined &&
    (teams.some(team => hasRoleMismatch(member, team)) ||
      favouriteTeamIds.some(teamId => !teams.some(team => team.id === teamId)));
  useMarkerRefresh(hasMismatch, query.dataUpdatedAt);
  return query;
}

/** Sends no request while `search` is undefined. */
export function useMemberSearchQuery(search: string | undefined): PagedRouteQuery<'listMembers'> {
  return usePagedRouteQuery(
    'listMembers',
    { query: { search } },
    { enabled: search !== undefined, keepsPreviousData: true },
  );
}

type TeamTabRouteName =
  'getTeamSchedule' | 'getTeamResults' | 'getTeamStandings' | 'getTeamPlayers';

export function useTeamScheduleQuery(teamId: string): RouteQuery<'getTeamSchedule'> {
  return useRouteQuery('getTeamSchedule', { params: { id: teamId } });
}

export function useTeamResultsQuery(teamId: string): RouteQuery<'getTeamResults'> {
  return useRouteQuery('getTeamResults', { params: { id: teamId } });
}

export function useTeamStandingsQuery(teamId: string): RouteQuery<'getTeamStandings'> {
  return useRouteQuery('getTeamStandings', { params: { id: teamId } });
}

/** Each tab's response contains the team, so the header shares the request of `routeName`. */
export function useTeamDetail(routeName: TeamTabRouteName, teamId: string): TeamDetail | undefined {
  const { member } = useSession();
  const query = useRouteQuery(
    routeName,
    { params: { id: teamId } },
    { placeholderData: keepPreviousData },
  );
  const team = query.data?.team;
  useMarkerRefresh(team !== undefined && hasRoleMismatch(member, team), query.dataUpdatedAt);
  return team;
}

export function useTeamSettingsMutation(): RouteMutation<'updateTeamSettings'> {
  return useRouteMutation('updateTeamSettings', { invalidates: squadRouteNames });
}

export function useUpdatePlayersMutation(): RouteMutation<'updateTeamPlayers'> {
  return useRouteMutation('updateTeamPlayers', { invalidates: squadRouteNames });
}
