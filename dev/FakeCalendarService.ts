import type {
  CalendarEntry,
  CalendarEvent,
  CalendarService,
} from '@domain/services/CalendarService';

export class FakeCalendarService implements CalendarService {
  /** Whether the user grants access. Switching it off also withdraws access. */
  isAccessAllowed = true;
  /** The events of the app's calendar by event id, or null while that calendar does not exist. */
  events: Map<string, CalendarEvent> | null = null;
  private nextEventNumber = 1;

  hasAccess(): Promise<boolean> {
    return Promise.resolve(this.isAccessAllowed);
  }

  requestAccess(): Promise<boolean> {
    return this.hasAccess();
  }

  ensureCalendar(): Promise<string> {
    this.events ??= new Map();
    return Promise.resolve('fake-calendar');
  }

  removeCalendar(): Promise<void> {
    this.events = null;
    return Promise.resolve();
  }

  getAllEvents(): CalendarEvent[] {
    return [...(this.events?.values() ?? [])];
  }

  listEvents(
    _calendarId: string,
    { from, to }: { from: string; to: string },
  ): Promise<CalendarEvent[]> {
    return Promise.resolve(
      this.getAllEvents().filter(
        event =>
          Date.parse(event.endsAt) > Date.parse(from) &&
          Date.parse(event.startsAt) < Date.parse(to),
      ),
    );
  }

  saveEvent(_calendarId: string, entry: CalendarEntry, knownEventId = ''): Promise<string> {
    if (!this.events) return Promise.reject(new Error('The calendar does not exist'));
    const eventId = this.events.has(knownEventId)
      ? knownEventId
      : `event-${this.nextEventNumber++}`;
    this.events.set(eventId, { ...entry, eventId });
    return Promise.resolve(eventId);
  }

  removeEvent(_calendarId: string, eventId: string): Promise<void> {
    this.events?.delete(eventId);
    return Promise.resolve();
  }
}
