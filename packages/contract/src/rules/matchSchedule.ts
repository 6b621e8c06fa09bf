const defaultDurationMs = 90 * 60 * 1000;

export interface MatchSchedule {
  startsAt: Date;
  endsAt: Date;
  isTimeKnown: boolean;
}

interface MatchStart extends Omit<MatchSchedule, 'endsAt'> {
  /** The stored schedule; undefined for a new match. */
  current?: MatchSchedule;
  /** Returns the instant of `hour` (0 to 24) on the day of `startsAt` in the club's time zone. */
  getInstantAtHour: (hour: number) => Date;
}

/**
 * Returns the stored times of a match without an end time. It lasts 90 minutes, or keeps the
 * duration of `current`. A date-only match runs from 12:00 to midnight, so that devices in other
 * zones show the same day.
 */
export function resolveMatchSchedule({
  startsAt,
  isTimeKnown,
  current,
  getInstantAtHour,
}: MatchStart): MatchSchedule {
  if (!isTimeKnown) {
    return { startsAt: getInstantAtHour(12), endsAt: getInstantAtHour(24), isTimeKnown };
  }
  const durationMs = current?.isTimeKnown
    ? current.endsAt.getTime() - current.startsAt.getTime()
    : defaultDurationMs;
  return { startsAt, endsAt: new Date(startsAt.getTime() + durationMs), isTimeKnown };
}
