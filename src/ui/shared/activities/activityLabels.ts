import type { TFunction } from 'i18next';
import moment from 'moment';

import { spansSeveralDays, type TimeRange } from '@domain/activities/activityTimes';
import {
  formatMeetingMoment,
  getFirstName,
  listFamilyMeetings,
  type ActivitySummary,
} from '@stickside/contract';

import { joinDetails, type Formatters } from '../i18n';

/** Returns an activity's name as one line: "Training MO14-1". */
export function getActivityName(
  t: TFunction,
  {
    itemType,
    fixture,
    team,
    title,
  }: Pick<ActivitySummary, 'itemType' | 'fixture' | 'team' | 'title'>,
): string {
  if (fixture) return `${fixture.home.name} – ${fixture.away.name}`;
  if (title) return joinDetails(title, team?.name);
  return [t(`activities.types.${itemType}`), team?.name].filter(Boolean).join(' ');
}

/** Returns "Sat 13 March · 18:00–20:30", or both dates for several days. */
export function formatTimeRange(
  { formatWeekdayAndDate, formatInlineWeekdayAndDate, formatTime }: Formatters,
  range: TimeRange,
): string {
  const startDate = formatWeekdayAndDate(range.startsAt);
  const startTime = formatTime(range.startsAt);
  const endTime = formatTime(range.endsAt);
  return spansSeveralDays(range)
    ? `${startDate} ${startTime} – ${formatInlineWeekdayAndDate(range.endsAt)} ${endTime}`
    : joinDetails(startDate, `${startTime}–${endTime}`);
}

/** Like `formatMeetingMoment`, in the device's time zone. */
export function formatMeetingTime(meetAt: string, startsAt: string, language: string): string {
  return formatMeetingMoment(moment(meetAt).locale(language), startsAt);
}

/** Returns a line for each of the family's meeting times, with names when they differ. */
export function listMeetingLabels(
  t: TFunction,
  activity: ActivitySummary,
  { isPersonalTeam, language }: { isPersonalTeam: boolean; language: string },
): string[] {
  return listFamilyMeetings(activity, isPersonalTeam).map(({ meetAt, names }) => {
    const time = formatMeetingTime(meetAt, activity.startsAt, language);
    return names.length > 0
      ? t('activities.namedMeetTime', { time, names: names.map(getFirstName).join(', ') })
      : t('activities.meetTime', { time });
  });
}
