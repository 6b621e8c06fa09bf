import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';

import {
  alignEndWithStart,
  countWeeklyOccurrences,
  getDefaultTimeRange,
  getShiftedEnd,
  getWeekStart,
  resolvePickedEnd,
  spansSeveralDays,
} from './activityTimes';

function buildRange(start: string, end: string) {
  return { startsAt: getLocalInstant(start), endsAt: getLocalInstant(end) };
}

it.each([
  ['12:00', undefined, '2027-03-12T19:00', '2027-03-12T20:30'],
  ['12:00', '2027-03-11', '2027-03-11T19:00', '2027-03-11T20:30'],
  ['20:10', '2027-03-11', '2027-03-11T21:00', '2027-03-11T22:30'],
  ['23:40', '2027-03-11', '2027-03-11T23:00', '2027-03-12T00:30'],
  ['20:10', '2027-03-28', '2027-03-28T19:00', '2027-03-28T20:30'],
])('at %s, for day %s, proposes a start at %s', (time, day, start, end) => {
  const range = getDefaultTimeRange(new Date(`2027-03-11T${time}`), 90, day);

  expect(range).toEqual(buildRange(start, end));
});

it('keeps the duration of several days when the start moves', () => {
  const range = buildRange('2027-05-07T17:00', '2027-05-09T10:00');

  const endsAt = getShiftedEnd(range, getLocalInstant('2027-05-14T18:00'));

  expect(endsAt).toBe(getLocalInstant('2027-05-16T11:00'));
});

it.each([
  ['keeps a later time on the same day', '19:00', '2027-03-11T20:00', '2027-03-11T20:00'],
  ['moves a time after midnight to the next day', '23:30', '2027-03-11T00:30', '2027-03-12T00:30'],
  ['moves the end of a long evening', '19:00', '2027-03-11T02:00', '2027-03-12T02:00'],
  ['moves a time before midnight back', '23:00', '2027-03-12T23:45', '2027-03-11T23:45'],
  ['leaves a mistaken earlier time invalid', '19:00', '2027-03-11T18:00', '2027-03-11T18:00'],
])('alignEndWithStart %s', (_name, startTime, end, expectedEnd) => {
  const endsAt = alignEndWithStart(buildRange(`2027-03-11T${startTime}`, end));

  expect(endsAt).toBe(getLocalInstant(expectedEnd));
});

it.each([
  ['2027-03-01', 0],
  ['2027-03-22', 0],
  ['2027-03-23', 1],
  ['2027-03-29', 1],
  ['2027-03-30', 2],
])('counts the weekly occurrences from 23 March to %s as %i', (lastDay, expectedCount) => {
  expect(countWeeklyOccurrences(getLocalInstant('2027-03-23T19:00'), lastDay)).toBe(expectedCount);
});

it.each(['2027-03-08', '2027-03-11', '2027-03-14'])('starts the week of %s on Monday', day => {
  expect(getWeekStart(day)).toBe('2027-03-08');
});

it.each([
  ['2027-03-13T08:00', '2027-03-13T23:00', false],
  ['2027-03-13T21:00', '2027-03-14T01:00', false],
  ['2027-03-13T17:00', '2027-03-14T10:00', true],
])('from %s to %s, spansSeveralDays is %s', (start, end, expected) => {
  expect(spansSeveralDays(buildRange(start, end))).toBe(expected);
});

it.each([
  ['moves a time after midnight to the next day', '11T23:00', '11T01:30', '12T01:30'],
  ['moves a time before midnight back', '12T01:30', '12T23:00', '11T23:00'],
  ['keeps a picked date', '11T23:00', '13T23:00', '13T23:00'],
  ['keeps the date of a range of several days', '13T23:00', '13T01:30', '13T01:30'],
])('resolvePickedEnd %s', (_name, previousEnd, pickedEnd, expectedEnd) => {
  const range = buildRange('2027-03-11T21:00', `2027-03-${previousEnd}`);

  const endsAt = resolvePickedEnd(range, getLocalInstant(`2027-03-${pickedEnd}`));

  expect(endsAt).toBe(getLocalInstant(`2027-03-${expectedEnd}`));
});
