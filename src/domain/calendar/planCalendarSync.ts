import { groupBy, type CalendarEntry } from '@stickside/contract';

import type { CalendarEvent } from '../services/CalendarService';

interface CalendarPlan {
  creations: CalendarEntry[];
  updates: { eventId: string; entry: CalendarEntry }[];
  removedEventIds: string[];
}

const comparedFields = ['title', 'startsAt', 'endsAt', 'isAllDay', 'location', 'notes'] as const;

/**
 * Returns the writes after which `events` holds exactly one event for each of `entries`. An event
 * without an entry is removed, unless it ended by `rangeStart`: the agenda omits past items.
 */
export function planCalendarSync(
  entries: CalendarEntry[],
  events: CalendarEvent[],
  rangeStart: string,
): CalendarPlan {
  const plan: CalendarPlan = { creations: [], updates: [], removedEventIds: [] };
  const unmatchedEvents = groupBy(events, event => event.itemId);
  for (const entry of entries) {
    const [event, ...duplicates] = unmatchedEvents.get(entry.itemId) ?? [];
    unmatchedEvents.delete(entry.itemId);
    plan.removedEventIds.push(...duplicates.map(duplicate => duplicate.eventId));
    if (!event) {
      plan.creations.push(entry);
    } else if (comparedFields.some(field => event[field] !== entry[field])) {
      plan.updates.push({ eventId: event.eventId, entry });
    }
  }
  for (const { eventId, endsAt } of [...unmatchedEvents.values()].flat()) {
    if (Date.parse(endsAt) > Date.parse(rangeStart)) plan.removedEventIds.push(eventId);
  }
  return plan;
}
