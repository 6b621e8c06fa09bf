import { expect, it } from 'vitest';

import { CellError } from '../table/ImportRow';
import { parseDateTime, parseTime } from './dateParsers';

const timeZone = 'Europe/Amsterdam';

it.each([
  '2027-03-06',
  '2027/3/6',
  '06-03-2027',
  '6/3/27',
  '6.3.2027',
  'za 6 mrt. 2027',
  'zaterdag 6 maart 2027',
  'Saturday 6th March 2027',
  'March 6, 2027',
  '06-Mar-27',
  '46452',
  '2027-03-06 00:00:00',
])('reads "%s" as 6 March without a time', text => {
  expect(parseDateTime(text, timeZone)).toEqual({ date: '2027-03-06' });
});

it.each(['6-3-2027 14:30', '2027-03-06T14:30:00', '2027-03-06T13:30:00Z'])(
  'reads "%s" as 14:30 club time',
  text => {
    expect(parseDateTime(text, timeZone)).toEqual({ date: '2027-03-06', time: '14:30' });
  },
);

it.each([
  ['3/20/2027', 'monthFirstDate'],
  ['30-02-2027', 'invalidDate'],
  ['6 March', 'invalidDate'],
  ['06-03-1927', 'invalidDate'],
] as const)('rejects "%s" with %s', (text, code) => {
  expect(parseDateTime(text, timeZone)).toEqual(new CellError(code));
});

it.each([
  ['9:05', '09:05'],
  ['14.30', '14:30'],
  ['14u30', '14:30'],
  ['14:30 uur', '14:30'],
  ['14:30:00', '14:30'],
  ['2:30 PM', '14:30'],
  ['12:15 pm', '12:15'],
  ['00:00', undefined],
  ['n.t.b.', undefined],
])('reads the time "%s" as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

it.each(['24:30', '14:60', '14.3', 'morning'])('rejects the time "%s"', text => {
  expect(parseTime(text)).toEqual(new CellError('invalidTime'));
});
