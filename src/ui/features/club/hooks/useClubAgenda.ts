import { useMemo } from 'react';

import { getDayStart, getLocalDate } from '@domain/dates';
import { hasEnded } from '@stickside/contract';
import {
  useUpcomingMatchesQuery,
  type UpcomingMatches,
} from '@ui/shared/activities/activityQueries';
import type { ClubAgendaFilter } from '@ui/shared/navigation';

function hasLoadedDay({ query, matches }: UpcomingMatches, day: string): boolean {
  if (!query.data) return false;
  return !query.hasNextPage || matches.some(({ startsAt }) => getLocalDate(startsAt) >= day);
}

/** Returns the agenda from `firstDay`, or from today. A day within the loaded pages needs no request. */
export function useClubAgenda(
  filter: ClubAgendaFilter,
  firstDay: string | undefined,
): UpcomingMatches {
  const agendaFromToday = useUpcomingMatchesQuery(filter);
  const requestedDay = firstDay && hasLoadedDay(agendaFromToday, firstDay) ? undefined : firstDay;
  const { query, matches } = useUpcomingMatchesQuery(filter, requestedDay);
  const listedMatches = useMemo(() => {
    if (!firstDay) return matches;
    const dayStart = new Date(getDayStart(firstDay));
    return matches.filter(match => !hasEnded(match, dayStart));
  }, [matches, firstDay]);
  return { query, matches: listedMatches };
}
