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

/** Returns the wall-clock time of `instant` in `timeZone`, as `YYYY-MM-DDTHH:mm`. */
export function getWallClockTime(instant: string, timeZone: string): string {
  return tz(instant, timeZone).format(`${dayFormat}THH:mm`);
}

/** Whether the device's UTC offset equals that of `timeZone` at `instant`. */
export function hasDeviceOffset(instant: Date | string, timeZone: string): boolean {
  return moment(instant).utcOffset() === tz(instant, timeZone).utcOffset();
}

/** Returns the instant of `hour` (0 to 24) on the date of `instant` in the IANA zone `timeZone`. */
export function getHourInZone(instant: string, hour: number, timeZone: string): Date {
  return tz(instant, timeZone).startOf('day').hour(hour).toDate();
}

export function addDays(day: string, dayCount: number): string {
  return moment(day).add(dayCount, 'days').format(dayFormat);
}

/** Returns the instant at which `day` starts in the device's time zone. */
export function getDayStart(day: string): string {
  return moment(day).toISOString();
}
