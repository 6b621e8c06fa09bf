import type { BaseContext } from '../../../context';
import { listAwayDutiesByActivity, type AwayDuty } from '../duties/awayDutyQueries';
import type { ActivityChange } from '../records/ActivityChange';
import type { ActivityRecord } from '../records/activityQueries';
import type { ActivityNotice } from './ActivityNotice';
import { getChangeType } from './listChangeNotices';
import { getAssignerAudience, getManagerAudience } from './listDutyNotices';

function buildAwayNotice(
  activity: ActivityRecord,
  { type, title, memberId, name, teamId }: AwayDuty,
): ActivityNotice {
  return {
    type: 'duty',
    activity,
    audience:
      type === 'task' && teamId !== null
        ? getManagerAudience({ teamId })
        : getAssignerAudience(activity, { teamId, memberId }),
    namedMemberIds: [memberId],
    topic: type === 'referee' ? 'refereeing' : undefined,
    formatTitle: translation =>
      translation.formatAwayHolder(name, title ?? translation.dutyTypes[type]),
  };
}

/** Returns a notice for the assigners of each of `duties`, in the order of `activities`. */
export function listAwayNotices(
  activities: ActivityRecord[],
  duties: AwayDuty[],
): ActivityNotice[] {
  return activities.flatMap(activity =>
    duties
      .filter(duty => duty.activityId === activity.id)
      .map(duty => buildAwayNotice(activity, duty)),
  );
}

/** Returns `listAwayNotices` for the matches and events that `changes` move to another date or restore. */
export async function listRescheduledAwayNotices(
  context: BaseContext,
  changes: ActivityChange[],
): Promise<ActivityNotice[]> {
  const activities = changes.flatMap(change => {
    if (!change.after || change.after.itemType === 'training') return [];
    const type = getChangeType(change, context.now);
    return type === 'moved' || type === 'restored' ? change.after : [];
  });
  if (activities.length === 0) return [];
  const activityIds = activities.map(({ id }) => id);
  return listAwayNotices(activities, await listAwayDutiesByActivity(context, activityIds));
}
