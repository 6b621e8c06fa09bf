import moment from 'moment';
import { expect, it } from 'vitest';

import { buildMatchItem, getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { memberFixture } from '@dev/fakeServer/fixtures/session';

import type { AgendaItem } from '../models/activity';
import { buildCalendarEntries, getCalendarRange } from './calendarEntries';

const range = getCalendarRange(moment('2027-03-11T12:00'));

function buildEntries(overrides: Partial<AgendaItem>) {
  return buildCalendarEntries([buildMatchItem(overrides)], range, {
    member: memberFixture,
    language: 'en',
    isShared: false,
    getLocalMoment: instant => moment(instant),
  });
}

it.each([
  ['yesterday', '2027-03-10T19:00', 0],
  ['last night, until after midnight', '2027-03-10T23:30', 1],
  ['this morning', '2027-03-11T08:00', 1],
  ['late on day 60', '2027-05-10T23:59', 1],
  ['the start of day 61', '2027-05-11T00:00', 0],
])('limits entries to the range: %s (%s) gives %i', (_name, startTime, expectedCount) => {
  expect(buildEntries({ startsAt: getLocalInstant(startTime) })).toHaveLength(expectedCount);
});

it('omits a match that is only a favourite', () => {
  expect(buildEntries({ isPersonal: false })).toEqual([]);
});

it('makes a date-only match an all-day entry, also on a daylight saving change', () => {
  const entries = buildEntries({
    isTimeKnown: false,
    startsAt: getLocalInstant('2027-03-28T12:00'),
  });

  expect(entries).toMatchObject([
    {
      isAllDay: true,
      startsAt: getLocalInstant('2027-03-28T00:00'),
      endsAt: getLocalInstant('2027-03-29T00:00'),
    },
  ]);
});

it('normalises instants to whole seconds in UTC', () => {
  const entries = buildEntries({ startsAt: '2027-03-20T13:00:00.123+01:00' });

  expect(entries).toMatchObject([
    { startsAt: '2027-03-20T12:00:00.000Z', endsAt: '2027-03-20T13:30:00.000Z' },
  ]);
});
