import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { startsBeforeDay } from '@domain/activities/agenda';
import { getLocalDate } from '@domain/dates';
import { getLocationLabel } from '@domain/locations/locationTrees';
import { getMatchVenue } from '@domain/matches/matchVenue';
import type { ActivitySummary } from '@stickside/contract';

import { joinDetails, useFormatters } from '../../i18n';
import { useTeamMarker } from '../../teams/useTeamMarker';
import { listMeetingLabels } from '../activityLabels';

/** Makes the last space of `text` non-breaking, so that "Meet 10:15" wraps as a whole. */
function preventLastWordWrap(text: string): string {
  return text.replace(/ (?=\S+$)/, '\u00a0');
}

/** Returns "Pitch 2", and for a match "Home · Pitch 2" or "Away · Sportpark Zuid". */
function describeLocation(t: TFunction, activity: ActivitySummary): string {
  const venue = getMatchVenue(activity);
  const name = venue === 'away' ? activity.locations[0]?.name : getLocationLabel(activity);
  if (!venue) return name ?? '';
  return name ? joinDetails(t(`activities.venues.${venue}`), name) : t(`matches.${venue}Match`);
}

/** Returns the line under an activity's title in a list, where it is listed under `day`. */
export function useActivitySubtitle(
  activity: ActivitySummary,
  day = getLocalDate(activity.startsAt),
): string {
  const { t, i18n } = useTranslation();
  const { formatTime, formatInlineWeekdayAndDate } = useFormatters();
  const isPersonalTeam = useTeamMarker(activity.team?.id ?? null) === 'personal';
  const meetingLabels = listMeetingLabels(t, activity, { isPersonalTeam, language: i18n.language });
  const { startsAt, endsAt, scoreHome, scoreAway } = activity;
  const location = describeLocation(t, activity);
  if (activity.status === 'cancelled') return activity.cancelReason ?? location;
  if (activity.status === 'played') return t('activities.finalScore', { scoreHome, scoreAway });
  if (!activity.isTimeKnown) return joinDetails(t('activities.timeUnknown'), location);
  const lastDayLabel =
    activity.itemType === 'event' &&
    getLocalDate(endsAt) > day &&
    t('activities.until', { end: formatInlineWeekdayAndDate(endsAt) });
  if (startsBeforeDay(activity, day)) {
    const firstDayLabel = t('activities.since', { start: formatInlineWeekdayAndDate(startsAt) });
    return joinDetails(location, firstDayLabel, lastDayLabel);
  }
  if (meetingLabels.length > 1) return [location, ...meetingLabels].join('\n');
  if (meetingLabels[0]) return joinDetails(location, preventLastWordWrap(meetingLabels[0]));
  if (activity.itemType === 'training')
    return joinDetails(location, t('activities.until', { end: formatTime(endsAt) }));
  return joinDetails(location, lastDayLabel);
}
