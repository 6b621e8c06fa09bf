import { resolveMatchSchedule, type MatchChanges, type MatchSchedule } from '@stickside/contract';

import type { ClubContext } from '../../context';
import {
  addLocalDays,
  countDaysBetween,
  getDayStart,
  getLocalDate,
  setLocalHour,
} from '../../localDates';
import { mergeTimeRange } from '../activities/records/timeRange';

/** Applies `resolveMatchSchedule` in the IANA zone `timeZone`. */
export function createMatchSchedule(
  startsAt: Date,
  isTimeKnown: boolean,
  timeZone: string,
  current?: MatchSchedule,
): MatchSchedule {
  return resolveMatchSchedule({
    startsAt,
    isTimeKnown,
    current,
    getInstantAtHour: hour => setLocalHour(startsAt, hour, timeZone),
  });
}

/** Applies the defined fields of `changes`. A date-only match ignores `changes.endsAt`. */
export function mergeMatchSchedule(
  current: MatchSchedule,
  changes: MatchChanges,
  timeZone: string,
): MatchSchedule {
  const { isTimeKnown = current.isTimeKnown } = changes;
  const startsAt = new Date(changes.startsAt ?? current.startsAt);
  const schedule = createMatchSchedule(startsAt, isTimeKnown, timeZone, current);
  return isTimeKnown ? { ...mergeTimeRange(schedule, changes), isTimeKnown } : schedule;
}

/** Whether the start changed to one after `now`. A date-only match can start at any time of its day. */
export function isMovedToFuture(
  { club, now }: ClubContext,
  before: MatchSchedule,
  { startsAt, isTimeKnown }: MatchSchedule,
): boolean {
  if (startsAt.getTime() === before.startsAt.getTime()) return false;
  return (isTimeKnown ? startsAt : getDayStart(startsAt, club.timeZone)) > now;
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
