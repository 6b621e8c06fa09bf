import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getWeekStart } from '@domain/activities/activityTimes';
import { addDays, getDayStart, getLocalDay } from '@domain/dates';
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

/** Returns the trainings that start on the local `day`. One request serves its whole week. */
export function useDayTrainings(day: string): DayTrainings {
  // A new time zone moves the boundaries of the day.
  useTimeZone();
  const weekStart = getWeekStart(day);
  const query = usePagedRouteQuery('listTrainings', {
    query: { from: getDayStart(weekStart), to: getDayStart(addDays(weekStart, 7)) },
  });
  const { hasNextPage, isFetching, isError, fetchNextPage, data } = query;
  // `day` may be on any page of the week, so paging does not wait for a scroll.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage, data]);
  const trainings = (data?.items ?? [])
    .filter(training => getLocalDay(training.startsAt) === day)
    .sort(compareTrainings);
  return { query, trainings };
}
