import { tz } from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import { parseEvent, serializeEntry } from './eventSerialization';

it.each([
  ['Pacific/Auckland', '2027-04-02T11:00:00.000Z', '2027-04-03T11:00:00.000Z'],
  ['Europe/Amsterdam', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
])(
  'reads back an all-day Android event at a daylight saving change in %s',
  (timeZone, startsAt, endsAt) => {
    tz.setDefault(timeZone);
    const entry = {
      itemId: 'item',
      title: 'Match',
      isAllDay: true,
      location: '',
      notes: '',
      startsAt,
      endsAt,
    };
    const { startDate, endDate, description } = serializeEntry('android', entry);

    const event = parseEvent('android', {
      id: '1',
      title: 'Match',
      allDay: true,
      startDate,
      endDate,
      description,
    });

    expect(event).toMatchObject(entry);
  },
);
