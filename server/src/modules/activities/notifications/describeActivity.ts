import type { Club } from '@stickside/contract';

import type { ActivityRecord } from '../records/activityQueries';
import { buildFixture } from '../responses/buildFixture';
import { groupLocations } from '../responses/groupLocations';
import type { Translation } from './translations';

type StartFormats = Record<'day' | 'time', Intl.DateTimeFormat>;

const maxListedLineCount = 4;

const startFormatsByKey = new Map<string, StartFormats>();

/** Creating a format is far slower than using one, and an import describes thousands of matches. */
function getStartFormats(locale: string, timeZone: string): StartFormats {
  const key = `${locale} ${timeZone}`;
  const formats = startFormatsByKey.get(key) ?? {
    day: new Intl.DateTimeFormat(locale, {
      timeZone,
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    time: new Intl.DateTimeFormat(locale, { timeZone, timeStyle: 'short' }),
  };
  startFormatsByKey.set(key, formats);
  return formats;
}

/** Returns a name such as "Training MO14-1", which reads the same in Dutch and English. */
export function formatActivityName(club: Club, activity: ActivityRecord): string {
  if (activity.itemType === 'match') {
    const { home, away } = buildFixture(club, activity);
    return `${home.name} – ${away.name}`;
  }
  const teamName = activity.sides.map(side => side.teamName).join();
  if (activity.title === null) return `Training ${teamName}`;
  return teamName ? `${activity.title} (${teamName})` : activity.title;
}

/** Returns a time of day in the club's time zone, such as "09:30". */
export function formatTime(
  { timeZone }: Club,
  instant: Date | string,
  { locale }: Translation,
): string {
  return getStartFormats(locale, timeZone).time.format(new Date(instant));
}

/** Returns `date`, a `YYYY-MM-DD`, as in "Friday 30 April". */
export function formatDate(date: string, { locale }: Translation): string {
  return getStartFormats(locale, 'UTC').day.format(new Date(date));
}

/** Returns the start in the club's time zone, such as "Saturday 13 March, 10:15". */
export function formatStart(
  club: Club,
  { startsAt, endsAt, isTimeKnown }: ActivityRecord,
  translation: Translation,
  { showsDate = true, showsEnd = false } = {},
): string {
  const instants = showsEnd ? [startsAt, endsAt] : [startsAt];
  const time = isTimeKnown
    ? instants.map(instant => formatTime(club, instant, translation)).join('–')
    : translation.timeUnknown;
  const { day } = getStartFormats(translation.locale, club.timeZone);
  return showsDate ? `${day.format(startsAt)}, ${time}` : time;
}

export function formatLocations({ locations }: ActivityRecord): string {
  return groupLocations(locations)
    .map(location => [location, ...location.subLocations].map(({ name }) => name).join(', '))
    .join(' · ');
}

/** For a date that starts a line: a Dutch weekday is formatted in lower case. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the lines that have text. */
export function joinLines(lines: (string | null | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Replaces the lines after `maxListedLineCount` with "…". */
export function truncateLines(lines: string[]): string[] {
  return lines.length > maxListedLineCount ? [...lines.slice(0, maxListedLineCount), '…'] : lines;
}
