import moment from 'moment';

import { agendaDayCount, type AgendaItem } from '@stickside/contract';

import { addDays, getDayStart, getLocalDate } from '../dates';
import type { CalendarEntry, CalendarRange } from '../services/CalendarService';

export type EntryTexts = Pick<CalendarEntry, 'title' | 'location' | 'notes'>;

type EntryPeriod = Pick<CalendarEntry, 'startsAt' | 'endsAt' | 'isAllDay'>;

/** Returns the range from the start of the day of `now` to the end of the agenda's last day. */
export function getSyncRange(now: Date): CalendarRange {
  const today = getLocalDate(now);
  return { from: getDayStart(today), to: getDayStart(addDays(today, agendaDayCount + 1)) };
}

export function overlapsRange(period: EntryPeriod, { from, to }: CalendarRange): boolean {
  return moment(period.endsAt).isAfter(from) && moment(period.startsAt).isBefore(to);
}

/** A calendar that drops milliseconds would otherwise differ from the entry on every run. */
function truncateToSecond(instant: string): string {
  return moment.utc(instant).startOf('second').toISOString();
}

function getEntryPeriod({ startsAt, endsAt, isTimeKnown }: AgendaItem): EntryPeriod {
  if (isTimeKnown) {
    return {
      startsAt: truncateToSecond(startsAt),
      endsAt: truncateToSecond(endsAt),
      isAllDay: false,
    };
  }
  const day = getLocalDate(startsAt);
  return { startsAt: getDayStart(day), endsAt: getDayStart(addDays(day, 1)), isAllDay: true };
}

/** Returns an entry for each of the family's `items` in `range`. Favourites' matches get none. */
export function buildCalendarEntries(
  items: AgendaItem[],
  range: CalendarRange,
  describeItem: (item: AgendaItem) => EntryTexts,
): CalendarEntry[] {
  return items
    .filter(item => item.isPersonal)
    .map(item => ({ itemId: item.id, ...getEntryPeriod(item), ...describeItem(item) }))
    .filter(entry => overlapsRange(entry, range));
}
