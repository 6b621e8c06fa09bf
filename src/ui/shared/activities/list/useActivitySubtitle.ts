import { useTranslation } from 'react-i18next';

import { getFamilyMeetingTime } from '@domain/activities/agenda';
import { getLocalDate } from '@domain/dates';
import { getLocationLabel } from '@domain/locations/locationTrees';
import type { ActivitySummary } from '@stickside/contract';

import { joinDetails, useFormatters } from '../../i18n';
import { useTeamMarker } from '../../teams/useTeamMarker';

/** Returns the line under an activity's title in a list. */
export function useActivitySubtitle(activity: ActivitySummary): string {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayAndDate } = useFormatters();
  const isPersonalTeam = useTeamMarker(activity.team?.id ?? null) === 'personal';
  const meetAt = getFamilyMeetingTime(activity, isPersonalTeam);
  const { startsAt, endsAt, scoreHome, scoreAway } = activity;
  const location = getLocationLabel(activity);
  if (activity.status === 'cancelled') return activity.cancelReason ?? location ?? '';
  if (activity.status === 'played') return t('activities.finalScore', { scoreHome, scoreAway });
  if (!activity.isTimeKnown) return joinDetails(t('activities.timeUnknown'), location);
  if (meetAt) return t('activities.meetTime', { time: formatTime(meetAt) });
  if (activity.itemType === 'training')
    return joinDetails(location, t('activities.until', { end: formatTime(endsAt) }));
  const spansDays = activity.itemType === 'event' && getLocalDate(endsAt) > getLocalDate(startsAt);
  return joinDetails(
    location,
    spansDays && t('activities.until', { end: formatWeekdayAndDate(endsAt) }),
  );
}
