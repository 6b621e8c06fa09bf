import moment from 'moment';
import type { StoreApi } from 'zustand';

import { legacyCalendarKey, type CalendarService } from '@domain/services/CalendarService';
import type { CalendarEntry, CalendarRange, MemberReference } from '@stickside/contract';

import type { SyncState } from './syncState';

/** What the calendar of `member` must hold in `range`. */
export interface CalendarContent {
  member: MemberReference;
  entries: CalendarEntry[];
  range: CalendarRange;
}

/** Gives a range just below four years, which is the longest that iOS searches. */
const legacyMarginDayCount = 690;

export function extendRange({ from, to }: CalendarRange, dayCount: number): CalendarRange {
  return {
    from: moment(from).subtract(dayCount, 'days').toISOString(),
    to: moment(to).add(dayCount, 'days').toISOString(),
  };
}

/**
 * Moves the member's events from the calendar of version 1.0.0 to `calendarId`, and removes that
 * calendar when it is then empty. An event is the member's when its item is in `eventMap` or
 * `entries`; any other can be another member's. A repeat after an interruption adds no duplicate.
 */
async function moveLegacyEvents(
  calendar: CalendarService,
  calendarId: string,
  eventMap: SyncState['eventMap'],
  { entries, range }: CalendarContent,
): Promise<void> {
  const legacyId = await calendar.findCalendarId(legacyCalendarKey);
  if (legacyId === undefined) return;
  const searchRange = extendRange(range, legacyMarginDayCount);
  const legacyEvents = await calendar.listEvents(legacyId, searchRange, Object.values(eventMap));
  // Android lists no events of a hidden calendar, which can hold events that the user added.
  const isHidden = legacyEvents.length > 0 && !(await calendar.hasEvents(legacyId, searchRange));
  const ownItemIds = new Set([...Object.keys(eventMap), ...entries.map(entry => entry.itemId)]);
  const copies = await calendar.listEvents(calendarId, searchRange, []);
  const copiedItemIds = new Set(copies.map(event => event.itemId));
  for (const { eventId, ...entry } of legacyEvents.filter(({ itemId }) => ownItemIds.has(itemId))) {
    if (!copiedItemIds.has(entry.itemId)) await calendar.saveEvent(calendarId, entry);
    copiedItemIds.add(entry.itemId);
    await calendar.removeEvent(legacyId, eventId);
  }
  if (!isHidden && !(await calendar.hasEvents(legacyId, searchRange))) {
    await calendar.removeCalendar(legacyCalendarKey);
  }
}

/** Returns the id of the member's calendar. Its first run also moves the events of version 1.0.0. */
export async function prepareCalendar(
  calendar: CalendarService,
  store: StoreApi<SyncState>,
  content: CalendarContent,
): Promise<string> {
  const { calendarId: knownCalendarId, eventMap } = store.getState();
  const calendarId = await calendar.ensureCalendar(content.member, knownCalendarId);
  if (knownCalendarId === null) await moveLegacyEvents(calendar, calendarId, eventMap, content);
  store.setState({ calendarId, ownsLegacyCalendar: false });
  return calendarId;
}
