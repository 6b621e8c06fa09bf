import moment from 'moment-timezone';

const augustMonthIndex = 7;

/** Returns the latest 1 August, 00:00 in `timeZone`, that is not after `now`. */
export function getSeasonStart(now: Date, timeZone: string): Date {
  const start = moment.tz(now, timeZone).month(augustMonthIndex).startOf('month');
  return (start.isAfter(now) ? start.subtract(1, 'year') : start).toDate();
}
