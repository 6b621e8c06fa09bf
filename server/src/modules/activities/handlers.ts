import type { activityRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { requireFound } from '../../errors';
import type { RouteContext, RouteHandlers, RouteResult } from '../../http/legacyContext';
import { defineActivityListQuery } from './activityQueries';
import { hasOnlyArchivedTeamsSql } from './archivedTeams';
import { buildActivitySummary } from './buildActivitySummary';
import { cancelScheduledActivities } from './cancellation';
import { lockActivities } from './lockActivities';
import { sendReminder } from './sendReminder';

const selectDayActivities = defineActivityListQuery<[from: Date, to: Date, now: Date]>(
  'selectDayActivities',
  `where club_id = $1 and type in ('match', 'training') and starts_at >= $2 and starts_at < $3
    and (ends_at <= $4 or not ${hasOnlyArchivedTeamsSql})
  order by starts_at, id`,
);

async function cancelActivities(
  context: RouteContext<'cancelActivities'>,
): Promise<RouteResult<'cancelActivities'>> {
  const { ids, reason } = context.body;
  const activities = await lockActivities(context, ids);
  for (const id of ids) {
    const activity = activities.find(
      candidate => candidate.id === id && candidate.itemType !== 'event',
    );
    requireFound(activity, `match or training ${id}`);
  }
  const cancelledActivities = await cancelScheduledActivities(context, activities, reason);
  return { cancelledCount: cancelledActivities.length };
}

export const activityHandlers: RouteHandlers<typeof activityRoutes> = {
  sendReminder: context => runInTransaction(context, sendReminder),
  cancelActivities: context => runInTransaction(context, cancelActivities),

  async listDayActivities(context) {
    const { caller, now, query } = context;
    const activities = await selectDayActivities(
      context,
      new Date(query.from),
      new Date(query.to),
      now,
    );
    return { items: activities.map(activity => buildActivitySummary(caller, activity)) };
  },
};
