import type { StoreApi } from 'zustand';

import { planCalendarSync } from '@domain/calendar/planCalendarSync';
import type { CalendarService } from '@domain/services/CalendarService';
import type { CalendarEntry } from '@stickside/contract';

import { extendRange, prepareCalendar, type CalendarContent } from './prepareCalendar';
import type { SyncState } from './syncState';

/** Events this far outside the range are matched too: a postponed match moves its past event. */
const searchMarginDayCount = 180;

/**
 * Makes the member's calendar hold `content`. The plan is based on the calendar's actual
 * events, so a run also repairs what the user deleted and what an interrupted run left.
 */
export async function writeEntries(
  calendar: CalendarService,
  store: StoreApi<SyncState>,
  content: CalendarContent,
): Promise<void> {
  const { entries, range } = content;
  const calendarId = await prepareCalendar(calendar, store, content);
  const searchRange = extendRange(range, searchMarginDayCount);
  const knownEventIds = Object.values(store.getState().eventMap);
  const events = await calendar.listEvents(calendarId, searchRange, knownEventIds);
  const { creations, updates, removedEventIds } = planCalendarSync(entries, events, range.from);

  /** Stores each id at once: in a hidden Android calendar an event is found only by its id. */
  async function saveEntry(entry: CalendarEntry, eventId?: string): Promise<void> {
    const savedEventId = await calendar.saveEvent(calendarId, entry, eventId);
    store.setState(({ eventMap }) => ({ eventMap: { ...eventMap, [entry.itemId]: savedEventId } }));
  }

  for (const eventId of removedEventIds) await calendar.removeEvent(calendarId, eventId);
  const keptEvents = events.filter(({ eventId }) => !removedEventIds.includes(eventId));
  store.setState({
    eventMap: Object.fromEntries(keptEvents.map(({ itemId, eventId }) => [itemId, eventId])),
  });
  for (const { entry, eventId } of updates) await saveEntry(entry, eventId);
  for (const entry of creations) await saveEntry(entry);
}
