import { addDays, getLocalDate } from '@domain/dates';
import { useFormatters } from '@ui/shared/i18n';
import { useToday } from '@ui/shared/runtime';

/** Returns a function that gives "Today", "Yesterday", a weekday of the past week, or a date. */
export function useFormatPublicationDay(): (publishedAt: string) => string {
  const { formatRelativeDay, formatPattern, formatDate } = useFormatters();
  const today = useToday();
  return publishedAt => {
    const day = getLocalDate(publishedAt);
    const isInPastWeek = day > addDays(today, -7) && day < today;
    return formatRelativeDay(day) ?? (isInPastWeek ? formatPattern(day, 'dddd') : formatDate(day));
  };
}
