import { useTranslation } from 'react-i18next';

import { startsBeforeDay } from '@domain/activities/agenda';
import { getLocalDate } from '@domain/dates';
import { getLocationLabel } from '@domain/locations/locationTrees';
import type { ActivitySummary } from '@stickside/contract';

import { joinDetails, useFormatters } from '../../i18n';
import { useTeamMarker } from '../../teams/useTeamMarker';
import { listMeetingLabels } from '../activityLabels';

/** Returns the line under an activity's title in a list, where it is listed under `day`. */
export function useActivitySubtitle(
  activity: ActivitySummary,
  day = getLocalDate(activity.startsAt),
): string {
  const { t, i18n } = useTranslation();
  const { formatTime, formatWeekdayAndDate } = useFormatters();
  const isPersonalTeam = useTeamMarker(activity.team?.id ?? null) === 'personal';
  const meetingLabels = listMeetingLabels(t, activity, { isPersonalTeam, language: i18n.language });
  const { startsAt, endsAt, scoreHome, scoreAway } = activity;
  const location = getLocationLabel(activity);
  if (activity.status === 'cancelled') return activity.cancelReason ?? location ?? '';
  if (activity.status === 'played') return t('activities.finalScore', { scoreHome, scoreAway });
  if (!activity.isTimeKnown) return joinDetails(t('activities.timeUnknown'), location);
  const lastDayLabel =
    activity.itemType === 'event' &&
    getLocalDate(endsAt) > day &&
    t('activities.until', { end: formatWeekdayAndDate(endsAt) });
  if (startsBeforeDay(activity, day)) {
    const firstDayLabel = t('activities.since', { start: formatWeekdayAndDate(startsAt) });
    return joinDetails(location, firstDayLabel, lastDayLabel);
  }
  if (meetingLabels.length > 0) return meetingLabels.join('\n');
  if (activity.itemType === 'training')
    return joinDetails(location, t('activities.until', { end: formatTime(endsAt) }));
  return joinDetails(location, lastDayLabel);
}
