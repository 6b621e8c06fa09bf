import moment from 'moment';
import type { CalendarEventReadable, CalendarEventWritable } from 'react-native-calendar-events';

import type { CalendarEvent } from '@domain/services/CalendarService';
import type { CalendarEntry, DevicePlatform } from '@stickside/contract';

const notesField = { ios: 'notes', android: 'description' } as const;

/** Captures the entry's notes and the item id of the last marker. */
const markedNotesPattern = /^([\s\S]*)\[Stickside (\S+)\]/;

/**
 * An all-day event runs from UTC midnight to UTC midnight on Android. On iOS it runs from local
 * midnight to the last second of its last day. Android parses only the `toISOString` format.
 */
function serializePeriod(platform: DevicePlatform, entry: CalendarEntry): CalendarEventWritable {
  const start = moment(entry.startsAt);
  const end = moment(entry.endsAt);
  // An invalid period throws on an Android thread, which crashes the process.
  if (!end.isSameOrAfter(start)) {
    throw new Error(`Invalid period: startsAt "${entry.startsAt}", endsAt "${entry.endsAt}"`);
  }
  if (!entry.isAllDay) return { startDate: start.toISOString(), endDate: end.toISOString() };
  if (platform === 'ios') {
    return { startDate: start.toISOString(), endDate: end.subtract(1, 'second').toISOString() };
  }
  return {
    startDate: start.utc(true).toISOString(),
    endDate: end.utc(true).toISOString(),
    timeZone: 'UTC',
  };
}

/** Returns local midnight of the same day. `local(true)` would use the offset of another instant. */
function convertUtcMidnight(utcMidnight: moment.Moment): moment.Moment {
  return moment(utcMidnight.utc().format('YYYY-MM-DD'));
}

function parsePeriod(
  platform: DevicePlatform,
  event: CalendarEventReadable,
): [start: moment.Moment, end: moment.Moment] {
  const start = moment(event.startDate);
  // Android has an empty end for an event that the user made recurring.
  const end = moment(event.endDate || event.startDate);
  if (!event.allDay) return [start, end];
  if (platform === 'ios') return [start, end.subtract(1, 'second').add(1, 'day').startOf('day')];
  return [convertUtcMidnight(start), convertUtcMidnight(end)];
}

export function serializeEntry(
  platform: DevicePlatform,
  entry: CalendarEntry,
): CalendarEventWritable {
  const marker = `[Stickside ${entry.itemId}]`;
  return {
    ...serializePeriod(platform, entry),
    allDay: entry.isAllDay,
    location: entry.location,
    [notesField[platform]]: entry.notes === '' ? marker : `${entry.notes}\n\n${marker}`,
  };
}

/** Returns `null` for an event that the app did not write. */
export function parseEvent(
  platform: DevicePlatform,
  event: CalendarEventReadable,
): CalendarEvent | null {
  const [, notes = '', itemId] = markedNotesPattern.exec(event[notesField[platform]] ?? '') ?? [];
  if (itemId === undefined) return null;
  const [start, end] = parsePeriod(platform, event);
  return {
    eventId: event.id,
    itemId,
    title: event.title,
    startsAt: start.toISOString(),
    endsAt: end.toISOString(),
    isAllDay: event.allDay ?? false,
    location: event.location ?? '',
    notes: notes.replace(/\n\n$/, ''),
  };
}
