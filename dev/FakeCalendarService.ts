import { overlapsRange } from '@domain/calendar/calendarEntries';
import type {
  CalendarEntry,
  CalendarEvent,
  CalendarRange,
  CalendarService,
} from '@domain/services/CalendarService';

export class FakeCalendarService implements CalendarService {
  /** Whether the user grants access. Setting it to false also revokes access. */
  isAccessAllowed = true;
  /** The events of the app's calendar by event id, or null while that calendar does not exist. */
  events: Map<string, CalendarEvent> | null = null;
  private nextEventNumber = 1;

  getAllEvents(): CalendarEvent[] {
    return [...(this.events?.values() ?? [])];
  }

  hasAccess(): Promise<boolean> {
    return Promise.resolve(this.isAccessAllowed);
  }

  requestAccess(): Promise<boolean> {
    return this.hasAccess();
  }

  async ensureCalendar(): Promise<string> {
    await this.assertAccess();
    this.events ??= new Map();
    return 'fake-calendar';
  }

  async removeCalendar(): Promise<void> {
    await this.assertAccess();
    this.events = null;
  }

  async listEvents(_calendarId: string, range: CalendarRange): Promise<CalendarEvent[]> {
    await this.assertAccess();
    return this.getAllEvents().filter(event => overlapsRange(event, range));
  }

  async saveEvent(calendarId: string, entry: CalendarEntry, knownEventId = ''): Promise<string> {
    await this.assertAccess();
    if (!this.events) throw new Error(`calendarId "${calendarId}" does not exist`);
    // As in the native adapter, an event whose `isAllDay` changes gets a new id.
    if (this.events.get(knownEventId)?.isAllDay !== entry.isAllDay)
      this.events.delete(knownEventId);
    const eventId = this.events.has(knownEventId)
      ? knownEventId
      : `event-${this.nextEventNumber++}`;
    this.events.set(eventId, {
      ...entry,
      eventId,
      startsAt: new Date(entry.startsAt).toISOString(),
      endsAt: new Date(entry.endsAt).toISOString(),
    });
    return eventId;
  }

  async removeEvent(_calendarId: string, eventId: string): Promise<void> {
    await this.assertAccess();
    this.events?.delete(eventId);
  }

  private async assertAccess(): Promise<void> {
    if (!(await this.hasAccess()))
      throw new Error('Calendar access is not granted: isAccessAllowed=false');
  }
}
