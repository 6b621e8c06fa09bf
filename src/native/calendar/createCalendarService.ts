import moment from 'moment';
import type {
  CalendarEventReadable,
  CalendarOptions,
  default as CalendarEvents,
} from 'react-native-calendar-events';

import { overlapsRange } from '@domain/calendar/calendarEntries';
import type { CalendarService } from '@domain/services/CalendarService';
import type { DevicePlatform } from '@stickside/contract';

import type { CalendarAccess } from './calendarAccess';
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

const calendarName = 'Stickside';

const calendarOptions: CalendarOptions = {
  title: calendarName,
  name: calendarName,
  color: '#047857',
  entityType: 'event',
  accessLevel: 'owner',
  ownerAccount: calendarName,
  source: { name: calendarName, isLocalAccount: true },
};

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

  /** Searches by name, because the calendar persists after an uninstall. */
  async function findAppCalendarId(library: CalendarLibrary): Promise<string | undefined> {
    const calendars = await library.findCalendars();
    return calendars.find(
      ({ title, source, allowsModifications }) =>
        allowsModifications && (platform === 'ios' ? title : source) === calendarName,
    )?.id;
  }

  return {
    ...access,

    async ensureCalendar() {
      const library = await getLibrary();
      return (await findAppCalendarId(library)) ?? library.saveCalendar(calendarOptions);
    },

    async removeCalendar() {
      const library = await getLibrary();
      const calendarId = await findAppCalendarId(library);
      if (calendarId !== undefined && !(await library.removeCalendar(calendarId))) {
        throw new Error(`removeCalendar resolved false for calendarId "${calendarId}"`);
      }
    },

    async listEvents(calendarId, range, knownEventIds) {
      const library = await getLibrary();
      // One day wider, because Android compares all-day events in UTC.
      const listedEvents = await library.fetchAllEvents(
        moment(range.from).subtract(1, 'day').toISOString(),
        moment(range.to).add(1, 'day').toISOString(),
        [calendarId],
      );
      // iOS lists every calendar when `calendarId` is deleted.
      const ownEvents = listedEvents.filter(event => event.calendar?.id === calendarId);
      const eventsById = new Map(ownEvents.map(event => [event.id, event]));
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
