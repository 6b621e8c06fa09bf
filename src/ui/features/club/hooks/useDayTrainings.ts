import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { addDays, getDayStart } from '@domain/dates';
import { compareNames, type RouteOutput, type TrainingSummary } from '@stickside/contract';
import { usePagedRouteQuery } from '@ui/shared/api';
import { useTimeZone } from '@ui/shared/runtime';

interface DayTrainings {
  query: UseInfiniteQueryResult<RouteOutput<'listTrainings'>>;
  trainings: TrainingSummary[];
}

function compareTrainings(first: TrainingSummary, second: TrainingSummary): number {
  return (
    Date.parse(first.startsAt) - Date.parse(second.startsAt) ||
    compareNames(first.team?.name ?? '', second.team?.name ?? '')
  );
}

/** Returns the trainings that start on the local `day`. */
export function useDayTrainings(day: string): DayTrainings {
  // A new time zone moves the boundaries of the day.
  useTimeZone();
  const query = usePagedRouteQuery('listTrainings', {
    query: { from: getDayStart(day), to: getDayStart(addDays(day, 1)) },
  });
  return { query, trainings: [...(query.data?.items ?? [])].sort(compareTrainings) };
}
