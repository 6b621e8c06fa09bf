import moment from 'moment';

const dayFormat = 'YYYY-MM-DD';

/** Returns the calendar day of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(instant: Date | string): string {
  return moment(instant).format(dayFormat);
}

export function addDays(day: string, dayCount: number): string {
  return moment(day).add(dayCount, 'days').format(dayFormat);
}

/** Returns the instant at which `day` starts in the device's time zone. */
export function getDayStart(day: string): string {
  return moment(day).toISOString();
}
