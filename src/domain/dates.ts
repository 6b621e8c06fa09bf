import moment from 'moment';
import { tz } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

const dayFormat = 'YYYY-MM-DD';

/** Returns the date of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date | string): string {
  return moment(instant).format(dayFormat);
}

/** Like `getLocalDate`, in the IANA zone `timeZone`. */
export function getDateInZone(instant: string, timeZone: string): string {
  return tz(instant, timeZone).format(dayFormat);
}

export function addDays(day: string, dayCount: number): string {
  return moment(day).add(dayCount, 'days').format(dayFormat);
}

/** Returns the instant at which `day` starts in the device's time zone. */
export function getDayStart(day: string): string {
  return moment(day).toISOString();
}
