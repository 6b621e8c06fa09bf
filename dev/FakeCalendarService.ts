import type { CalendarEvent, CalendarKey, CalendarService } from '@domain/services/CalendarService';
import {
  overlapsRange,
  type CalendarEntry,
  type CalendarRange,
  type MemberReference,
} from '@stickside/contract';

export const fakeLegacyCalendarId = 'legacy';

export class FakeCalendarService implements CalendarService {
  /** Whether the user grants access. Setting it to false also revokes access. */
  isAccessAllowed = true;
  /** The events by event id, for each calendar id. A calendar's id is its member's id. */
  readonly calendars = new Map<string, Map<string, CalendarEvent>>();
  private nextEventNumber = 1;

  getAllEvents(): CalendarEvent[] {
    return [...this.calendars.values()].flatMap(events => [...events.values()]);
  }

  hasAccess(): Promise<boolean> {
    return Promise.resolve(this.isAccessAllowed);
  }

  requestAccess(): Promise<boolean> {
    return this.hasAccess();
  }

  async findCalendarId({ memberId }: CalendarKey): Promise<string | undefined> {
    await this.assertAccess();
    const calendarId = memberId ?? fakeLegacyCalendarId;
    return this.calendars.has(calendarId) ? calendarId : undefined;
  }

  async ensureCalendar({ id }: MemberReference): Promise<string> {
    await this.assertAccess();
    if (!this.calendars.has(id)) this.calendars.set(id, new Map());
    return id;
  }

  async removeCalendar(key: CalendarKey): Promise<void> {
    const calendarId = await this.findCalendarId(key);
    if (calendarId !== undefined) this.calendars.delete(calendarId);
  }

  async hasEvents(calendarId: string, range: CalendarRange): Promise<boolean> {
    return (await this.listEvents(calendarId, range)).length > 0;
  }

  async listEvents(calendarId: string, range: CalendarRange): Promise<CalendarEvent[]> {
    await this.assertAccess();
    const events = this.calendars.get(calendarId)?.values() ?? [];
    return [...events].filter(event => overlapsRange(event, range));
  }

  async saveEvent(calendarId: string, entry: CalendarEntry, knownEventId = ''): Promise<string> {
    await this.assertAccess();
    const events = this.calendars.get(calendarId);
    if (!events) throw new Error(`calendarId "${calendarId}" does not exist`);
    // As in the native adapter, an event whose `isAllDay` changes gets a new id.
    if (events.get(knownEventId)?.isAllDay !== entry.isAllDay) events.delete(knownEventId);
    const eventId = events.has(knownEventId) ? knownEventId : `event-${this.nextEventNumber++}`;
    events.set(eventId, {
      ...entry,
      eventId,
      startsAt: new Date(entry.startsAt).toISOString(),
      endsAt: new Date(entry.endsAt).toISOString(),
    });
    return eventId;
  }

  async removeEvent(calendarId: string, eventId: string): Promise<void> {
    await this.assertAccess();
    this.calendars.get(calendarId)?.delete(eventId);
  }

  private async assertAccess(): Promise<void> {
    if (!(await this.hasAccess()))
      throw new Error('Calendar access is not granted: isAccessAllowed=false');
  }
}
