import moment from 'moment-timezone';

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
