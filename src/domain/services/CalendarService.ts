import type { CalendarEntry, CalendarRange, MemberReference } from '@stickside/contract';

export interface CalendarEvent extends CalendarEntry {
  eventId: string;
}

/** Identifies one of the app's calendars. */
export interface CalendarKey {
  /** The member whose agenda it holds. */
  memberId: string | null;
  /** Its id as last seen, which still finds it after the user has renamed it. */
  calendarId: string | null;
}

/** The one calendar that version 1.0.0 wrote for all members. */
export const legacyCalendarKey: CalendarKey = { memberId: null, calendarId: null };

/** None of the device's accounts accepts a new calendar. */
export class NoCalendarSourceError extends Error {}

/** Reads and writes the app's calendars, and no others. Without access, both reject. */
export interface CalendarService {
  hasAccess(): Promise<boolean>;
  /** Shows the system prompt when the platform still allows one, and resolves `hasAccess`. */
  requestAccess(): Promise<boolean>;
  findCalendarId(key: CalendarKey): Promise<string | undefined>;
  /**
   * Returns the id of the calendar of `member`, creating the calendar when it is missing. Can reject
   * with `NoCalendarSourceError`.
   */
  ensureCalendar(member: MemberReference, knownCalendarId: string | null): Promise<string>;
  /** Removes the calendar with its events. Does nothing when it is missing. */
  removeCalendar(key: CalendarKey): Promise<void>;
  /** Whether any event overlaps `range`, also one that the app did not write. */
  hasEvents(calendarId: string, range: CalendarRange): Promise<boolean>;
  /**
   * Returns the events written by the app that overlap the range, as they were saved.
   * `knownEventIds` are also looked up by id, because Android omits a hidden calendar's events.
   */
  listEvents(
    calendarId: string,
    range: CalendarRange,
    knownEventIds: string[],
  ): Promise<CalendarEvent[]>;
  /** Updates `eventId`, or creates an event when it is omitted or deleted. Returns the event's id. */
  saveEvent(calendarId: string, entry: CalendarEntry, eventId?: string): Promise<string>;
  /** Does nothing when the event is missing or belongs to another calendar. */
  removeEvent(calendarId: string, eventId: string): Promise<void>;
}
