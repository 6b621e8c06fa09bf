import type { Club } from '@stickside/contract';

import type { ActivityRecord } from '../activityRecord';
import { getActivityAudience, type ActivityNotification, type Audience } from './audiences';
import {
  formatActivityName,
  formatLocations,
  formatMeeting,
  formatStart,
  joinLines,
} from './describeActivity';
import { mapLanguages, type Translation } from './translations';

export type ScheduleChange = 'moved' | 'newTime' | 'newLocation' | 'newTimeAndLocation';

export type Vacancy = 'refereeUnavailable' | 'substituteUnavailable' | 'taskReopened';

type Headline =
  | ScheduleChange
  | Vacancy
  | 'newMeetingTime'
  | 'created'
  | 'cancelled'
  | 'restored'
  | 'deleted'
  | 'reminder';

interface NotificationOptions {
  /** Defaults to everyone whom the activity concerns. */
  audience?: Audience;
  /** Whether the activity also stands for the following trainings of its series. */
  isSeries?: boolean;
  /** A meeting time, which becomes the body's first line. */
  meetAt?: string;
}

/** Builds a notification such as "Cancelled: Training MO14-1", with the start and location or reason. */
export function buildActivityNotification(
  club: Club,
  activity: ActivityRecord,
  headline: Headline,
  { audience = getActivityAudience(activity), isSeries = false, meetAt }: NotificationOptions = {},
): ActivityNotification {
  const showsLocations = headline !== 'cancelled' && headline !== 'deleted';
  return {
    kind: headline === 'reminder' ? 'reminder' : 'activityChange',
    audience,
    target:
      headline === 'deleted'
        ? { type: 'agenda', id: club.id }
        : { type: activity.itemType, id: activity.id },
    texts: mapLanguages(translation => {
      const start = formatStart(club, activity, translation);
      return {
        title: `${translation[headline]}: ${formatActivityName(club, activity)}`,
        body: joinLines([
          meetAt !== undefined && formatMeeting(club, meetAt, translation),
          isSeries ? translation.formatSeriesStart(start) : start,
          headline === 'moved' && translation.answerAgain,
          showsLocations ? formatLocations(activity) : activity.cancelReason,
        ]),
      };
    }),
  };
}

/** Builds a notification about a duty in `match`, whose body names the match. */
export function buildDutyNotification(
  club: Club,
  match: ActivityRecord,
  audience: Audience,
  formatTitle: (translation: Translation) => string,
): ActivityNotification {
  return {
    kind: 'duty',
    audience,
    target: { type: 'match', id: match.id },
    texts: mapLanguages(translation => ({
      title: formatTitle(translation),
      body: joinLines([formatActivityName(club, match), formatStart(club, match, translation)]),
    })),
  };
}
