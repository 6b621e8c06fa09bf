import moment from 'moment';
import type {
  CalendarEventReadable,
  default as CalendarEvents,
} from 'react-native-calendar-events';

import {
  NoCalendarSourceError,
  type CalendarKey,
  type CalendarService,
} from '@domain/services/CalendarService';
import { overlapsRange, type CalendarRange, type DevicePlatform } from '@stickside/contract';

import type { CalendarAccess } from './calendarAccess';
import { buildCalendarOptions, findCalendar } from './calendarIdentity';
import { parseEvent, serializeEntry } from './eventSerialization';

type CalendarLibrary = Omit<
  typeof CalendarEvents,
  'prototype' | 'checkPermissions' | 'requestPermissions'
>;

interface CalendarDependencies {
  platform: DevicePlatform;
  access: CalendarAccess;
  loadLibrary: () => Promise<CalendarLibrary>;
}

/** The patched iOS `saveCalendar` rejects with this `code` after it has tried every source. */
const noSourceErrorCode = 'no_calendar_source';

function throwCreationError(error: unknown): never {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  if (code !== noSourceErrorCode) throw error;
  throw new NoCalendarSourceError(`saveCalendar rejected with code "${noSourceErrorCode}"`);
}

async function fetchEvents(
  library: CalendarLibrary,
  calendarId: string,
  range: CalendarRange,
): Promise<CalendarEventReadable[]> {
  // One day wider, because Android compares all-day events in UTC.
  const events = await library.fetchAllEvents(
    moment(range.from).subtract(1, 'day').toISOString(),
    moment(range.to).add(1, 'day').toISOString(),
    [calendarId],
  );
  // iOS lists every calendar when `calendarId` is deleted.
  return events.filter(event => event.calendar?.id === calendarId);
}

async function findEvent(
  library: CalendarLibrary,
  calendarId: string,
  eventId: string,
): Promise<CalendarEventReadable | null> {
  const event = await library.findEventById(eventId);
  return event?.calendar?.id === calendarId ? event : null;
}

/** Android resolves `false` instead of rejecting. */
async function removeExistingEvent(library: CalendarLibrary, eventId: string): Promise<void> {
  if (!(await library.removeEvent(eventId))) {
    throw new Error(`removeEvent resolved false for eventId "${eventId}"`);
  }
}

export function createCalendarService({
  platform,
  access,
  loadLibrary,
}: CalendarDependencies): CalendarService {
  /** The import creates the iOS event store, which is stale when it predates the grant. */
  async function getLibrary(): Promise<CalendarLibrary> {
    if (!(await access.hasAccess()))
      throw new Error(`Calendar access is not granted on platform "${platform}"`);
    return loadLibrary();
  }

  async function findCalendarId(key: CalendarKey): Promise<string | undefined> {
    const library = await getLibrary();
    return findCalendar(platform, await library.findCalendars(), key)?.id;
  }

  return {
    ...access,
    findCalendarId,

    async ensureCalendar(member, knownCalendarId) {
      const calendarId = await findCalendarId({ memberId: member.id, calendarId: knownCalendarId });
      if (calendarId !== undefined) return calendarId;
      const library = await getLibrary();
      return library.saveCalendar(buildCalendarOptions(platform, member)).catch(throwCreationError);
    },

    async removeCalendar(key) {
      const library = await getLibrary();
      const calendarId = await findCalendarId(key);
      if (calendarId !== undefined && !(await library.removeCalendar(calendarId))) {
        throw new Error(`removeCalendar resolved false for calendarId "${calendarId}"`);
      }
    },

    async hasEvents(calendarId, range) {
      const events = await fetchEvents(await getLibrary(), calendarId, range);
      return events.length > 0;
    },

    async listEvents(calendarId, range, knownEventIds) {
      const library = await getLibrary();
      const listedEvents = await fetchEvents(library, calendarId, range);
      const eventsById = new Map(listedEvents.map(event => [event.id, event]));
      for (const eventId of knownEventIds.filter(id => !eventsById.has(id))) {
        const event = await findEvent(library, calendarId, eventId);
        if (event) eventsById.set(eventId, event);
      }
      return [...eventsById.values()]
        .flatMap(event => parseEvent(platform, event) ?? [])
        .filter(event => overlapsRange(event, range));
    },

    async saveEvent(calendarId, entry, eventId) {
      const library = await getLibrary();
      const details = { ...serializeEntry(platform, entry), calendarId };
      const event = eventId === undefined ? null : await findEvent(library, calendarId, eventId);
      if (event?.allDay === entry.isAllDay) {
        return library.saveEvent(entry.title, { ...details, id: event.id });
      }
      // iOS applies the dates before `allDay`, so an event that changes `allDay` is replaced.
      if (event) await removeExistingEvent(library, event.id);
      // With a deleted `calendarId`, the library writes to the user's default calendar.
      const calendars = await library.findCalendars();
      if (!calendars.some(calendar => calendar.id === calendarId)) {
        throw new Error(`calendarId "${calendarId}" does not exist`);
      }
      return library.saveEvent(entry.title, details);
    },

    async removeEvent(calendarId, eventId) {
      const library = await getLibrary();
      const event = await findEvent(library, calendarId, eventId);
      if (event) await removeExistingEvent(library, eventId);
    },
  };
}
