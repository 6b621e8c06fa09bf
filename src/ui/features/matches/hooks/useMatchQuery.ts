import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { MatchDetail } from '@stickside/contract';
import { useRouteQuery } from '@ui/shared/api';

interface MatchQuery {
  query: UseQueryResult<MatchDetail>;
  selectSide: (teamId: string) => void;
}

/** The request names no side until the user selects one, so that it shares its cache with prefetches. */
export function useMatchQuery(id: string): MatchQuery {
  const [teamId, selectSide] = useState<string>();
  const query = useRouteQuery(
    'getMatch',
    teamId ? { params: { id }, query: { teamId } } : { params: { id } },
    { placeholderData: keepPreviousData },
  );
  return { query, selectSide };
}
