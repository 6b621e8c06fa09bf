import type { ActivitySummary } from '@stickside/contract';

import type { CallerContext } from '../../../context';
import { isOnClubSchedule } from '../records/activityFragments';
import { selectActivitySummaries } from '../records/activityQueries';
import { buildActivitySummary } from './buildActivitySummary';

/** Lists the matches and trainings that start from `from` up to, not including, `to`. */
export async function listDayActivities(
  context: CallerContext,
  { from, to }: { from: string; to: string },
): Promise<ActivitySummary[]> {
  const activities = await selectActivitySummaries(context)
    .where('type', 'in', ['match', 'training'])
    .where('startsAt', '>=', new Date(from))
    .where('startsAt', '<', new Date(to))
    .where(isOnClubSchedule(context.now))
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return activities.map(activity => buildActivitySummary(context, activity));
}
