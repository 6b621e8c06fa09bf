import { groupBy, type Club } from '@stickside/contract';

import type { MemberContext } from '../../../http/context';
import { enqueueNotifications } from '../../notifications/enqueueNotification';
import type { ActivityRecord } from '../activityRecord';
import { getActivityAudience, loadAudienceResolver, type ActivityNotification } from './audiences';
import { buildActivityNotification } from './buildNotification';
import { formatActivityName, formatStart, joinLines } from './describeActivity';
import { mapLanguages } from './messages';

const maxListedActivityCount = 4;

/** Members who are concerned by exactly the same activities. */
interface RecipientGroup {
  activities: ActivityRecord[];
  memberIds: string[];
}

async function groupRecipients(
  { db }: MemberContext,
  activities: ActivityRecord[],
): Promise<RecipientGroup[]> {
  const listMemberIds = await loadAudienceResolver(db, [getActivityAudience(...activities)]);
  const pairs = activities.flatMap(activity =>
    listMemberIds(getActivityAudience(activity)).map(memberId => ({ memberId, activity })),
  );
  const groups = new Map<string, RecipientGroup>();
  for (const [memberId, memberPairs] of groupBy(pairs, pair => pair.memberId)) {
    const memberActivities = memberPairs.map(pair => pair.activity);
    const key = memberActivities.map(({ id }) => id).join();
    const group = groups.get(key) ?? { activities: memberActivities, memberIds: [] };
    group.memberIds.push(memberId);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function buildGroupNotification(
  club: Club,
  { activities, memberIds }: RecipientGroup,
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
    texts: mapLanguages(messages => ({
      title: messages.formatCancelledCount(activities.length),
      body: joinLines([
        ...new Set(activities.map(activity => activity.cancelReason)),
        ...activities
          .slice(0, maxListedActivityCount)
          .map(
            activity =>
              `${formatActivityName(club, activity)} · ${formatStart(club, activity, messages)}`,
          ),
        activities.length > maxListedActivityCount && '…',
      ]),
    })),
  };
}

/** Sends each person one notification, about those of the cancelled `activities` that concern them. */
export async function notifyCancellations(
  context: MemberContext,
  activities: ActivityRecord[],
): Promise<void> {
  const groups = await groupRecipients(context, activities);
  await enqueueNotifications(
    context,
    groups.map(group => buildGroupNotification(context.caller.club, group)),
  );
}
