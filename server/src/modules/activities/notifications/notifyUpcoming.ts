import type { MemberContext } from '../../../http/legacyContext';
import { enqueueNotification } from '../../notifications/enqueueNotifications';
import type { ActivityRecord } from '../activityRecord';
import { isUpcoming } from '../activityStatus';
import { getActivityAudience } from './audiences';
import { buildActivityNotification } from './buildNotification';

/** Sends one notification for one activity, or several of one series, if any is upcoming. */
export async function notifyUpcoming(
  context: MemberContext,
  activities: ActivityRecord[],
  headline: 'created' | 'deleted',
): Promise<void> {
  const upcomingActivities = activities.filter(activity => isUpcoming(activity, context.now));
  const [firstActivity] = upcomingActivities;
  if (!firstActivity) return;
  await enqueueNotification(
    context,
    buildActivityNotification(context.caller.club, firstActivity, headline, {
      audience: getActivityAudience(...upcomingActivities),
      isSeries: upcomingActivities.length > 1,
    }),
  );
}
