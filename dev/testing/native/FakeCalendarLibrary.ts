import moment from 'moment';
import type {
  CalendarEventReadable,
  CalendarEventWritable,
  CalendarOptions,
} from 'react-native-calendar-events';

import type { DevicePlatform } from '@stickside/contract';

type Calendar = NonNullable<CalendarEventReadable['calendar']>;

const androidDatePattern = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

/** react-native-calendar-events in memory, with each platform's failure modes. */
export class FakeCalendarLibrary {
  readonly calendars = new Map<string, Calendar>();
  readonly events = new Map<string, CalendarEventReadable>();
  readonly hiddenCalendarIds = new Set<string>();
  readonly defaultCalendarId: string;
  /** Whether any of an iPhone's sources accepts a new calendar. Android needs no source. */
  hasWritableSource = true;
  private readonly isAndroid: boolean;
  private lastId = 0;

  constructor(platform: DevicePlatform) {
    this.isAndroid = platform === 'android';
    this.defaultCalendarId = this.addCalendar({ title: 'Personal' });
  }

  addCalendar(fields: Partial<Calendar> & { title: string }): string {
    const id = String(++this.lastId);
    this.calendars.set(id, {
      id,
      source: 'user@example.com',
      type: 'LOCAL',
      color: '#000000',
      isPrimary: false,
      allowsModifications: true,
      allowedAvailabilities: [],
      ...fields,
    });
    return id;
  }

  findCalendars(): Promise<Calendar[]> {
    return Promise.resolve([...this.calendars.values()]);
  }

  saveCalendar({ title, source }: CalendarOptions): Promise<string> {
    if (!this.isAndroid && !this.hasWritableSource) {
      const error = new Error('No source accepts a new calendar');
      return Promise.reject(Object.assign(error, { code: 'no_calendar_source' }));
    }
    const sourceName = this.isAndroid ? source.name : 'iCloud';
    return Promise.resolve(this.addCalendar({ title, source: sourceName }));
  }

  removeCalendar(id: string): Promise<boolean> {
    for (const event of this.events.values()) {
      if (event.calendar?.id === id) this.events.delete(event.id);
    }
    return Promise.resolve(this.calendars.delete(id));
  }

  findEventById(id: string): Promise<CalendarEventReadable | null> {
    return Promise.resolve(this.events.get(id) ?? null);
  }

  /** Android omits hidden calendars. iOS lists every calendar when none of `calendarIds` exists. */
  fetchAllEvents(
    from: string,
    to: string,
    calendarIds: string[] = [],
  ): Promise<CalendarEventReadable[]> {
    const isUnfiltered = !this.isAndroid && !calendarIds.some(id => this.calendars.has(id));
    const visibleIds = calendarIds.filter(id => !this.isAndroid || !this.hiddenCalendarIds.has(id));
    return Promise.resolve(
      [...this.events.values()]
        .filter(event => isUnfiltered || visibleIds.some(id => id === event.calendar?.id))
        .filter(({ startDate, endDate = startDate }) => startDate < to && endDate >= from),
    );
  }

  /** Writes to the default calendar when `calendarId` does not exist. */
  saveEvent(title: string, details: CalendarEventWritable): Promise<string> {
    const { startDate, endDate = '', calendarId = '', allDay, location } = details;
    if (this.isAndroid && ![startDate, endDate].every(date => androidDatePattern.test(date))) {
      return Promise.reject(new Error('Unparseable date'));
    }
    if (this.isAndroid && 'id' in details && !details.id) {
      return Promise.reject(new Error('NumberFormatException'));
    }
    const id = details.id ?? String(++this.lastId);
    const previousEvent = this.events.get(id);
    if (details.id && !previousEvent) {
      return this.isAndroid ? Promise.resolve(id) : Promise.reject(new Error('No event'));
    }
    // iOS applies the dates while the event still has its previous `allDay`.
    const isTruncated = allDay || (!this.isAndroid && previousEvent?.allDay);
    this.events.set(id, {
      id,
      title,
      allDay,
      location,
      calendar:
        previousEvent?.calendar ??
        this.calendars.get(calendarId) ??
        this.calendars.get(this.defaultCalendarId),
      ...(isTruncated ? this.truncateToDays(startDate, endDate) : { startDate, endDate }),
      ...(this.isAndroid ? { description: details.description } : { notes: details.notes }),
    });
    return Promise.resolve(id);
  }

  removeEvent(id: string): Promise<boolean> {
    if (!this.isAndroid && !this.events.has(id)) return Promise.reject(new Error('No event'));
    return Promise.resolve(this.events.delete(id));
  }

  private truncateToDays(start: string, end: string): { startDate: string; endDate: string } {
    return this.isAndroid
      ? {
          startDate: moment.utc(start).startOf('day').toISOString(),
          endDate: moment.utc(end).startOf('day').toISOString(),
        }
      : {
          startDate: moment(start).startOf('day').toISOString(),
          endDate: moment(end).endOf('day').startOf('second').toISOString(),
        };
  }
}
