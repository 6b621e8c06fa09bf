import ICAL from 'ical.js';

export interface FeedEvent {
  uid: string;
  title: string;
  /** An ISO 8601 instant, or a date for an all-day event. */
  start: string;
  end: string;
  location: string | null;
  notes: string | null;
  status: unknown;
}

function formatTime(time: ICAL.Time): string {
  return time.isDate ? time.toString() : new Date(time.toUnixTime() * 1000).toISOString();
}

/** Requests `url` without a session, as a calendar service does, and parses it with ical.js. */
export async function readCalendarFeed(url: string): Promise<FeedEvent[]> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The calendar feed returned status ${response.status}`);
  const calendar = ICAL.Component.fromString(await response.text());
  return calendar.getAllSubcomponents('vevent').map(component => {
    const event = new ICAL.Event(component);
    return {
      uid: event.uid,
      title: event.summary,
      start: formatTime(event.startDate),
      end: formatTime(event.endDate),
      location: event.location,
      notes: event.description,
      status: component.getFirstPropertyValue('status'),
    };
  });
}
