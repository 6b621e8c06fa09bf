import { createFieldError } from '../../../errors';
import { addLocalDays } from '../../../localDates';

export interface TimeRange {
  startsAt: Date;
  endsAt: Date;
}

export function parseTimeRange({ startsAt, endsAt }: Record<keyof TimeRange, string>): TimeRange {
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

export function getDurationMs({ startsAt, endsAt }: TimeRange): number {
  return endsAt.getTime() - startsAt.getTime();
}

function createTimeRange(startsAt: Date, durationMs: number): TimeRange {
  return { startsAt, endsAt: new Date(startsAt.getTime() + durationMs) };
}

/** Returns `range` at the same wall-clock time, `weekCount` weeks later. */
export function addWeeks(range: TimeRange, weekCount: number, timeZone: string): TimeRange {
  return createTimeRange(
    addLocalDays(range.startsAt, 7 * weekCount, timeZone),
    getDurationMs(range),
  );
}

/** Applies the defined instants of `changes`. Throws `invalidInput` unless the result ends after its start. */
export function mergeTimeRange(
  current: TimeRange,
  changes: { startsAt?: string; endsAt?: string },
): TimeRange {
  const range = {
    startsAt: new Date(changes.startsAt ?? current.startsAt),
    endsAt: new Date(changes.endsAt ?? current.endsAt),
  };
  if (getDurationMs(range) <= 0) throw createFieldError('endsAt', 'endBeforeStart');
  return range;
}
