import type { Club } from '@stickside/contract';

import type { MemberContext } from '../../../http/legacyContext';
import { enqueueNotifications } from '../../notifications/enqueueNotifications';
import type { ActivityRecord } from '../activityRecord';
import {
  getActivityAudience,
  groupRecipients,
  type ActivityNotification,
  type RecipientGroup,
} from './audiences';
import { buildActivityNotification } from './buildNotification';
import { formatActivityName, formatStart, joinLines, truncateLines } from './describeActivity';
import { mapLanguages } from './translations';

function buildGroupNotification(
  club: Club,
  { items: activities, memberIds }: RecipientGroup<ActivityRecord>,
): ActivityNotification {
  const audience = { memberIds };
  const [firstActivity] = activities;
  if (firstActivity && activities.length === 1) {
    return buildActivityNotification(club, firstActivity, 'cancelled', { audience });
  }
  return {
    kind: 'activityChange',
    audience,
    target: { type: 'agenda', id: club.id },
    texts: mapLanguages(translation => ({
      title: translation.formatCancelledCount(activities.length),
      body: joinLines([
        ...new Set(activities.map(activity => activity.cancelReason)),
        ...truncateLines(
          activities.map(
            activity =>
              `${formatActivityName(club, activity)} · ${formatStart(club, activity, translation)}`,
          ),
        ),
      ]),
    })),
  };
}

/** Sends each person one notification, about those of the cancelled `activities` that concern them. */
export async function notifyCancellations(
  context: MemberContext,
  activities: ActivityRecord[],
): Promise<void> {
  const groups = await groupRecipients(context.db, activities, getActivityAudience);
  await enqueueNotifications(
    context,
    groups.map(group => buildGroupNotification(context.caller.club, group)),
    ([first]) => first,
  );
}
