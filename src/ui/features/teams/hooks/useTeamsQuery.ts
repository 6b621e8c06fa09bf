import type { UseQueryResult } from '@tanstack/react-query';

import { hasRoleMismatch } from '@domain/teams/teamMarkers';
import type { RouteOutput } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';
import { useOptionalSession } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

import { useMarkerRefresh } from './useMarkerRefresh';

/** Reads the club's teams, and refreshes the markers after a role change or a deleted favourite. */
export function useTeamsQuery(): UseQueryResult<RouteOutput<'listTeams'>> {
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
