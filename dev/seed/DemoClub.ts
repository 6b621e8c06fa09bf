import moment from 'moment-timezone';

import type { Database } from '@server/db/database';

import type { Random } from './createRandom';

export const demoTimeZone = 'Europe/Amsterdam';

/** The demo club while it is being seeded. */
export interface DemoClub<Db extends Database = Database> {
  db: Db;
  now: Date;
  random: Random;
  clubId: string;
  /** Returns the memoized id of the team, member or location called `name`. */
  getId: (name: string) => string;
}

/** Returns the date in the club's zone, `dayOffset` days from today. */
export function getDemoDate({ now }: DemoClub, dayOffset: number): string {
  return moment.tz(now, demoTimeZone).add(dayOffset, 'days').format('YYYY-MM-DD');
}

/** Returns the instant of `time` (HH:mm) in the club's zone, `dayOffset` days from today. */
export function getDemoInstant(demo: DemoClub, dayOffset: number, time: string): Date {
  return moment.tz(`${getDemoDate(demo, dayOffset)}T${time}`, demoTimeZone).toDate();
}

/** Returns the days from today, 1 to 7, until the next `isoWeekday` (Monday is 1). */
export function getDaysUntilWeekday({ now }: DemoClub, isoWeekday: number): number {
  return ((isoWeekday - moment.tz(now, demoTimeZone).isoWeekday() + 6) % 7) + 1;
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * 60_000);
}
