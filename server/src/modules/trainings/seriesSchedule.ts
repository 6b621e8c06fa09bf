import { maxSeriesLength } from '@stickside/contract';

import { createFieldError } from '../../errors';
import { countDaysBetween, getLocalDate } from '../../localDates';
import type { ActivityRecord } from '../activities/records/activityQueries';
import { addWeeks, type TimeRange } from '../activities/records/timeRange';

/** What a training takes from its series, unless it is in the training's `seriesOverrides`. */
export const seriesFields = ['time', 'locations', 'trainers'] as const;
export type SeriesField = (typeof seriesFields)[number];

export interface TrainingSchedule
  extends TimeRange, Pick<ActivityRecord, 'id' | 'seriesIndex' | 'seriesOverrides'> {
  locationIds: string[];
  trainerIds: string[];
}

export function getSchedule(training: ActivityRecord): TrainingSchedule {
  return {
    ...training,
    locationIds: training.locations.map(({ id }) => id),
    trainerIds: training.assignments.map(({ memberId }) => memberId),
  };
}

export function countWeeksBetween(first: TrainingSchedule, second: TrainingSchedule): number {
  return (second.seriesIndex ?? 0) - (first.seriesIndex ?? 0);
}

/** Returns 1, 2, … for the weekly repetitions after `startsAt`, up to and including the date `repeatUntil`. */
export function listWeekCounts(startsAt: Date, repeatUntil: string, timeZone: string): number[] {
  const dayCount = countDaysBetween(getLocalDate(startsAt, timeZone), repeatUntil);
  const repetitionCount = Math.floor(dayCount / 7);
  if (dayCount < 0) throw createFieldError('repeatUntil', 'endBeforeStart');
  if (repetitionCount >= maxSeriesLength) {
    throw createFieldError('repeatUntil', `tooMany:${maxSeriesLength}`);
  }
  return Array.from({ length: repetitionCount }, (_item, index) => index + 1);
}

function serializeField(schedule: TrainingSchedule, field: SeriesField): string {
  if (field === 'time') return JSON.stringify([schedule.startsAt, schedule.endsAt]);
  return (field === 'locations' ? schedule.locationIds : schedule.trainerIds).toSorted().join();
}

export function listDifferentFields(
  first: TrainingSchedule,
  second: TrainingSchedule,
): SeriesField[] {
  return seriesFields.filter(
    field => serializeField(first, field) !== serializeField(second, field),
  );
}

/**
 * Returns the fields that `following` keeps in a series edit from `selected`: its overrides, except
 * those that equal the weekly repetition of `selected`.
 */
export function listKeptFields(
  selected: TrainingSchedule,
  following: TrainingSchedule,
  timeZone: string,
): SeriesField[] {
  const range = addWeeks(selected, countWeeksBetween(selected, following), timeZone);
  return listDifferentFields({ ...selected, ...range }, following).filter(field =>
    following.seriesOverrides.includes(field),
  );
}
