import { ICalCalendar, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';

import { getLocalDate } from '../../localDates';
import type { FeedContent } from './getFeedContent';

const refreshIntervalSeconds = 60 * 60;

/**
 * Returns `content` as iCalendar text. Times are in UTC, which needs no VTIMEZONE. DTSTAMP is `now`,
 * so each event supersedes the subscriber's copy with the same UID.
 */
export function serializeFeed(content: FeedContent, now: Date): string {
  const calendar = new ICalCalendar({
    // ical-generator does not escape `name`.
    name: content.name.replace(/[\p{Cc}\\;,]/gu, ''),
    prodId: { company: 'Stickside', product: 'Agenda' },
    method: ICalCalendarMethod.PUBLISH,
    ttl: refreshIntervalSeconds,
  });
  for (const entry of content.entries) {
    // ical-generator writes the UTC date of an all-day event's start and end.
    const convertInstant = (instant: string): string =>
      entry.isAllDay ? getLocalDate(new Date(instant), content.timeZone) : instant;
    const isCancelled = content.cancelledItemIds.includes(entry.itemId);
    calendar.createEvent({
      id: `${entry.itemId}@stickside`,
      stamp: now,
      start: convertInstant(entry.startsAt),
      end: convertInstant(entry.endsAt),
      allDay: entry.isAllDay,
      summary: entry.title,
      location: entry.location || null,
      description: entry.notes || null,
      status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  // RFC 5545 ends every line with CRLF, and ical-generator omits the last one.
  return `${calendar.toString()}\r\n`;
}
