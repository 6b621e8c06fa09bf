import moment from 'moment-timezone';

import type { MatchChanges } from '@stickside/contract';

import { addLocalDays, countDaysBetween, getLocalDate } from '../../localDates';
import {
  createTimeRange,
  getDurationMs,
  mergeTimeRange,
  type TimeRange,
} from '../activities/records/timeRange';

const defaultDurationMs = 90 * 60 * 1000;

export interface MatchSchedule extends TimeRange {
  isTimeKnown: boolean;
}

/**
 * Returns the stored times of a match without an end time: 90 minutes from `startsAt`. A date-only
 * match runs from 12:00 in `timeZone` to midnight, so that devices in other zones show the same day.
 */
export function createMatchSchedule(
  startsAt: Date,
  isTimeKnown: boolean,
  timeZone: string,
): MatchSchedule {
  if (isTimeKnown) return { ...createTimeRange(startsAt, defaultDurationMs), isTimeKnown };
  const noon = moment.tz(startsAt, timeZone).startOf('day').hour(12);
  return {
    startsAt: noon.toDate(),
    endsAt: noon.clone().add(1, 'day').startOf('day').toDate(),
    isTimeKnown,
  };
}

/** Applies the defined fields of `changes`. A match that had a time keeps its duration. */
export function mergeMatchSchedule(
  current: MatchSchedule,
  changes: MatchChanges,
  timeZone: string,
): MatchSchedule {
  const { isTimeKnown = current.isTimeKnown } = changes;
  const startsAt = new Date(changes.startsAt ?? current.startsAt);
  if (!isTimeKnown) return createMatchSchedule(startsAt, isTimeKnown, timeZone);
  const durationMs = current.isTimeKnown ? getDurationMs(current) : defaultDurationMs;
  return { ...mergeTimeRange(createTimeRange(startsAt, durationMs), changes), isTimeKnown };
}

/** A team meets no later than the start, or the end of the day while the start is unknown. */
export function isValidMeetingTime(
  meetAt: Date,
  { startsAt, endsAt, isTimeKnown }: MatchSchedule,
): boolean {
  return isTimeKnown ? meetAt <= startsAt : meetAt < endsAt;
}

/**
 * Returns the meeting time of a moved match: as long before the start as it was. When either start
 * is unknown it keeps its wall-clock time instead, and is dropped if that is after the new start.
 */
export function moveMeetingTime(
  meetAt: Date,
  before: MatchSchedule,
  after: MatchSchedule,
  timeZone: string,
): Date | null {
  if (before.isTimeKnown && after.isTimeKnown) {
    return new Date(meetAt.getTime() + after.startsAt.getTime() - before.startsAt.getTime());
  }
  const dayCount = countDaysBetween(
    getLocalDate(before.startsAt, timeZone),
    getLocalDate(after.startsAt, timeZone),
  );
  const movedMeetAt = addLocalDays(meetAt, dayCount, timeZone);
  return isValidMeetingTime(movedMeetAt, after) ? movedMeetAt : null;
}
