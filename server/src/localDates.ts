import moment from 'moment-timezone';

const augustMonthIndex = 7;

/** Returns the calendar day of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format('YYYY-MM-DD');
}

/** Returns the number of days from `fromDate` to `toDate`, both `YYYY-MM-DD`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

/** Adds calendar days, keeping the wall-clock time over a daylight saving change. */
export function addLocalDays(instant: Date, dayCount: number, timeZone: string): Date {
  return moment.tz(instant, timeZone).add(dayCount, 'days').toDate();
}

/** Returns the club's date `dayCount` days from `now`, as `YYYY-MM-DD`. */
export function getRelativeDate(
  { club, now }: { club: { timeZone: string }; now: Date },
  dayCount: number,
): string {
  return getLocalDate(addLocalDays(now, dayCount, club.timeZone), club.timeZone);
}

export function getDayStart(instant: Date, timeZone: string): Date {
  return moment.tz(instant, timeZone).startOf('day').toDate();
}

/** Returns `hour`:00 on the day of `instant` in `timeZone`. */
export function setLocalHour(instant: Date, hour: number, timeZone: string): Date {
  return moment.tz(instant, timeZone).startOf('day').hour(hour).toDate();
}

/** Returns the Monday of the week of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function getWeekStartDate(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).isoWeekday(1).format('YYYY-MM-DD');
}

/** Returns the latest 1 August, 00:00 in `timeZone`, that is not after `now`. */
export function getSeasonStart(now: Date, timeZone: string): Date {
  const start = moment.tz(now, timeZone).month(augustMonthIndex).startOf('month');
  return (start.isAfter(now) ? start.subtract(1, 'year') : start).toDate();
}

/** Returns the bounds of the season of `date`, an instant or a `YYYY-MM-DD` in `timeZone`. */
export function getSeasonRange(
  date: Date | string,
  timeZone: string,
): { startsAt: Date; endsAt: Date } {
  const startsAt = getSeasonStart(moment.tz(date, timeZone).toDate(), timeZone);
  return { startsAt, endsAt: moment.tz(startsAt, timeZone).add(1, 'year').toDate() };
}

/** Returns the year in which the season of `date`, a `YYYY-MM-DD`, starts. */
export function getSeasonYear(date: string): number {
  const day = new Date(date);
  return day.getUTCFullYear() - (day.getUTCMonth() < augustMonthIndex ? 1 : 0);
}
