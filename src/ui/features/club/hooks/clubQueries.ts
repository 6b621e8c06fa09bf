import { addDays, getDayStart } from '@domain/dates';
import { compareNames, type TrainingSummary } from '@stickside/contract';
import {
  usePagedRouteQuery,
  useRouteQuery,
  type PagedRouteQuery,
  type RouteQuery,
} from '@ui/shared/api';
import { useTimeZone, useToday } from '@ui/shared/runtime';

export function useClubInfoQuery(): RouteQuery<'getClubInfo'> {
  return useRouteQuery('getClubInfo', {});
}

/** Reads the club's matches from the start of the device's day. */
export function useClubMatchesQuery(filter: 'all' | 'home'): PagedRouteQuery<'listMatches'> {
  const from = getDayStart(useToday());
  return usePagedRouteQuery('listMatches', { query: { filter, from } });
}

export function useClubResultsQuery(): PagedRouteQuery<'listResults'> {
  return usePagedRouteQuery('listResults', {});
}

interface DayTrainings {
  query: PagedRouteQuery<'listTrainings'>;
  trainings: TrainingSummary[];
}

function compareTrainings(first: TrainingSummary, second: TrainingSummary): number {
  return (
    Date.parse(first.startsAt) - Date.parse(second.startsAt) ||
    compareNames(first.team?.name ?? '', second.team?.name ?? '')
  );
}

/** Returns the trainings that start on the local `day`. */
export function useDayTrainingsQuery(day: string): DayTrainings {
  // A new time zone moves the boundaries of the day.
  useTimeZone();
  const query = usePagedRouteQuery('listTrainings', {
    query: { from: getDayStart(day), to: getDayStart(addDays(day, 1)) },
  });
  return { query, trainings: [...(query.data?.items ?? [])].sort(compareTrainings) };
}
