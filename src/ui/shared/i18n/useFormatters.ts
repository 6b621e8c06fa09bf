import type { TFunction } from 'i18next';
import moment from 'moment';
import 'moment/locale/nl';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, getLocalDate } from '@domain/dates';

import { useTimeZone, useToday } from '../runtime';

/** An instant, or a day as `YYYY-MM-DD`. */
type DateInput = Date | string;

export interface Formatters {
  /** The zone that the results are in. A new zone gives a new `Formatters` object. */
  timeZone: string;
  /** Applies a moment pattern, and capitalises the result. */
  formatPattern: (date: DateInput, pattern: string) => string;
  /** "10:15" */
  formatTime: (instant: DateInput) => string;
  /** "13 March", with the year when it is not this year. */
  formatDate: (date: DateInput) => string;
  /** "Sat", or "za" in Dutch. For use inside a phrase. */
  formatInlineWeekday: (date: DateInput) => string;
  /** "Sat 13 March", or "za 13 maart" in Dutch. For use inside a phrase. */
  formatInlineWeekdayAndDate: (date: DateInput) => string;
  /** "Sat 13 March", capitalised in every language. */
  formatWeekdayAndDate: (date: DateInput) => string;
  /** "Today", "Tomorrow" or "Yesterday"; undefined on other days. */
  formatRelativeDay: (date: DateInput) => string | undefined;
  /** The relative day, or else "Sat 13 March". */
  formatDayHeading: (date: DateInput) => string;
  /** "5th" */
  formatOrdinal: (position: number) => string;
}

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createFormatters(
  t: TFunction,
  language: string,
  today: string,
  timeZone: string,
): Formatters {
  // Dutch abbreviations end in a full stop ("za."), which labels omit.
  const formatInLanguage = (date: DateInput, pattern: string): string =>
    moment(date).locale(language).format(pattern).replaceAll('.', '');
  const formatDate = (date: DateInput): string =>
    formatInLanguage(date, moment(date).isSame(today, 'year') ? 'D MMMM' : 'D MMMM YYYY');
  const formatPattern = (date: DateInput, pattern: string): string =>
    capitalizeFirstLetter(formatInLanguage(date, pattern));
  const formatInlineWeekday = (date: DateInput): string => formatInLanguage(date, 'ddd');
  const formatInlineWeekdayAndDate = (date: DateInput): string =>
    `${formatInlineWeekday(date)} ${formatDate(date)}`;
  const formatWeekdayAndDate = (date: DateInput): string =>
    capitalizeFirstLetter(formatInlineWeekdayAndDate(date));
  function formatRelativeDay(date: DateInput): string | undefined {
    const day = getLocalDate(date);
    if (day === today) return t('common.today');
    if (day === addDays(today, 1)) return t('common.tomorrow');
    return day === addDays(today, -1) ? t('common.yesterday') : undefined;
  }

  return {
    timeZone,
    formatPattern,
    formatDate,
    formatTime: instant => formatInLanguage(instant, 'HH:mm'),
    formatRelativeDay,
    formatInlineWeekday,
    formatInlineWeekdayAndDate,
    formatWeekdayAndDate,
    formatDayHeading: date => formatRelativeDay(date) ?? formatWeekdayAndDate(date),
    formatOrdinal: position => moment.localeData(language).ordinal(position),
  };
}

/** Formats dates in the user's language and the device's time zone. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const today = useToday();
  const timeZone = useTimeZone();
  return useMemo(
    () => createFormatters(t, i18n.language, today, timeZone),
    [t, i18n.language, today, timeZone],
  );
}

/** Joins the parts that have text into one line: "Pitch 3 · until 18:30". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
