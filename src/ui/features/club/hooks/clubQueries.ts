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

function useTrainingListQuery(day: string): PagedRouteQuery<'listTrainings'> {
  // A new time zone moves the boundaries of the day.
  useTimeZone();
  return usePagedRouteQuery('listTrainings', {
    query: { from: getDayStart(day), to: getDayStart(addDays(day, 1)) },
  });
}

/** Returns the trainings that start on the local `day`. Also caches tomorrow's, for offline use after midnight. */
export function useDayTrainingsQuery(day: string): DayTrainings {
  const query = useTrainingListQuery(day);
  useTrainingListQuery(addDays(useToday(), 1));
  return { query, trainings: [...(query.data?.items ?? [])].sort(compareTrainings) };
}
