import type { UseQueryResult } from '@tanstack/react-query';

import type { RouteOutput } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';

/** Reads the club's teams, the archived ones included. */
export function useAllTeams(): UseQueryResult<RouteOutput<'listTeams'>> {
  return useRouteQuery('listTeams', { query: { includeArchived: 'true' } });
}
