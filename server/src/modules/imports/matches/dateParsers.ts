import moment from 'moment-timezone';

import { dateSchema, instantSchema } from '@stickside/contract';

import { splitWords } from '../table/cellText';
import { CellError } from '../table/ImportRow';

/** A day as `YYYY-MM-DD` and a time as `HH:mm`, in the club's time zone. */
export interface LocalDateTime {
  date: string;
  time?: string;
}

const monthPatterns = 'jan feb mar|maa|mrt apr may|mei jun jul aug sep oct|okt nov dec'
  .split(' ')
  .map(prefixes => new RegExp(`^(${prefixes})`));
/** English and Dutch weekdays, and the suffix of an ordinal. */
const skippedWordPattern =
  /^(\w+da[gy]|mon|tue|wed|thu|fri|sat|sun|ma|di|wo|do|vr|zat?|zon?|st|nd|rd|th)$/;
const trailingTimePattern = /[ T](\d{1,2}:\d\d.*)$/;
const timePattern = /^(\d{1,2})(?:[:.uh]?(\d\d))?(?::\d\d(?:\.0+)?)? ?(am|pm|u|uur|h)?$/;
const unknownTimePattern = /^(tb[acd]|n\.?[nt]\.?b\.?|onbekend)$/;
const spreadsheetEpoch = '1899-12-30';

/** Returns `HH:mm`, or `undefined` for a time to be announced, which exports also write as 00:00. */
export function parseTime(text: string): string | undefined | CellError {
  if (unknownTimePattern.test(text.toLowerCase())) return undefined;
  const [, hourText, minutes = '00', suffix] = timePattern.exec(text.toLowerCase()) ?? [];
  const isValid = Number(hourText) < 24 && Number(minutes) < 60;
  if (!isValid) return new CellError('invalidTime');
  let hour = Number(hourText);
  if (suffix === 'am' && hour === 12) hour = 0;
  if (suffix === 'pm' && hour < 12) hour += 12;
  const time = `${String(hour).padStart(2, '0')}:${minutes}`;
  return time === '00:00' ? undefined : time;
}

function formatDate(year: string, month: string, day: string): string | undefined {
  const monthNumber = monthPatterns.findIndex(pattern => pattern.test(month)) + 1 || month;
  const parts = [year.length === 2 ? `20${year}` : year, String(monthNumber), day];
  return dateSchema.safeParse(parts.map(part => part.padStart(2, '0')).join('-')).data;
}

/** Reads numbers as day, month, year, unless the first has four digits. */
function parseDate(text: string): string | CellError {
  if (/^\d{5}$/.test(text)) {
    return parseDate(moment.utc(spreadsheetEpoch).add(Number(text), 'days').format('YYYY-MM-DD'));
  }
  const words = splitWords(text).filter(word => !skippedWordPattern.test(word));
  const [first = '', second = '', third = ''] = words.length === 3 ? words : [];
  if (/^\d{4}$/.test(first))
    return formatDate(first, second, third) ?? new CellError('invalidDate');
  const dayFirstDate = formatDate(third, second, first);
  if (dayFirstDate) return dayFirstDate;
  const monthFirstDate = formatDate(third, first, second);
  if (!monthFirstDate) return new CellError('invalidDate');
  return /^\d/.test(first) ? new CellError('monthFirstDate') : monthFirstDate;
}

/** Reads a date with an optional time. A time with a UTC offset is converted to `timeZone`. */
export function parseDateTime(text: string, timeZone: string): LocalDateTime | CellError {
  const localText =
    text.includes('T') && instantSchema.safeParse(text).success
      ? moment.tz(Date.parse(text), timeZone).format('YYYY-MM-DD HH:mm')
      : text;
  const [dateText = '', timeText] = localText.split(trailingTimePattern);
  const date = parseDate(dateText);
  if (date instanceof CellError) return date;
  const time = timeText ? parseTime(timeText) : undefined;
  return time instanceof CellError ? time : { date, time };
}
