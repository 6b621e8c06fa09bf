import type { Club } from '@stickside/contract';

import type { ActivityRecord } from '../activityRecord';
import { getActivityAudience, type ActivityNotification, type Audience } from './audiences';
import { formatActivityName, formatLocations, formatStart, joinLines } from './describeActivity';
import { mapLanguages, type Messages } from './messages';

export type ScheduleChange = 'moved' | 'newTime' | 'newLocation' | 'newTimeAndLocation';

type Headline = ScheduleChange | 'created' | 'cancelled' | 'restored' | 'deleted' | 'reminder';

interface NotificationOptions {
  /** Defaults to everyone whom the activity concerns. */
  audience?: Audience;
  /** Whether the activity also stands for the following trainings of its series. */
  isSeries?: boolean;
}

/** Builds a notification such as "Cancelled: Training MO14-1", with the start and location or reason. */
export function buildActivityNotification(
  club: Club,
  activity: ActivityRecord,
  headline: Headline,
  { audience = getActivityAudience(activity), isSeries = false }: NotificationOptions = {},
): ActivityNotification {
  const showsLocations = headline !== 'cancelled' && headline !== 'deleted';
  return {
    kind: headline === 'reminder' ? 'reminder' : 'activityChange',
    audience,
    target:
      headline === 'deleted'
        ? { type: 'agenda', id: club.id }
        : { type: activity.itemType, id: activity.id },
    texts: mapLanguages(messages => {
      const start = formatStart(club, activity, messages);
      return {
        title: `${messages[headline]}: ${formatActivityName(club, activity)}`,
        body: joinLines([
          isSeries ? messages.formatSeriesStart(start) : start,
          headline === 'moved' && messages.answerAgain,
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
  formatTitle: (messages: Messages) => string,
): ActivityNotification {
  return {
    kind: 'duty',
    audience,
    target: { type: 'match', id: match.id },
    texts: mapLanguages(messages => ({
      title: formatTitle(messages),
      body: joinLines([formatActivityName(club, match), formatStart(club, match, messages)]),
    })),
  };
}
