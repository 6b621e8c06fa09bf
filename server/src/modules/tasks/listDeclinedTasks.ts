import { sql } from 'kysely';

import { isTeamManager, type DeclinedTask } from '@stickside/contract';

import { getPersonalTeamIds } from '../../access/caller';
import type { CallerContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { selectSide } from '../activities/selectSide';
import { buildTask } from './buildTask';
import { selectTaskActivities } from './taskActivityQueries';

/**
 * Usually returns no rows, so that Home skips building the larger `selectTaskActivities`.
 * A decline for an earlier date of the activity counts too, because its task is still open.
 */
function listDeclinedTaskKeys({ db, now }: CallerContext, teamIds: string[]) {
  return (
    db
      .selectFrom('tasks')
      .innerJoin('dutyDeclines', 'dutyDeclines.taskId', 'tasks.id')
      .innerJoin('activities', 'activities.id', 'tasks.activityId')
      .select(['tasks.id', 'tasks.activityId'])
      .where('tasks.teamId', '=', matchAnyId(teamIds))
      // A generic plan uses the partial index only for a literal.
      .where('tasks.state', '=', sql.lit('open' as const))
      .where('activities.status', '=', 'scheduled')
      .where('activities.endsAt', '>', now)
      .execute()
  );
}

/** Lists the declined tasks of upcoming activities that the caller has to fill, or undefined for none. */
export async function listDeclinedTasks(
  context: CallerContext,
): Promise<DeclinedTask[] | undefined> {
  const { caller } = context;
  const teamIds = getPersonalTeamIds(caller).filter(teamId => isTeamManager(caller, teamId));
  const taskKeys = teamIds.length > 0 ? await listDeclinedTaskKeys(context, teamIds) : [];
  if (taskKeys.length === 0) return undefined;
  const activities = await selectTaskActivities(context)
    .where('id', '=', matchAnyId(taskKeys.map(({ activityId }) => activityId)))
    .execute();
  return activities.flatMap(activity =>
    activity.tasks
      .filter(task => taskKeys.some(({ id }) => id === task.id))
      .map(task => ({
        task: buildTask(context, activity, task),
        activity: buildActivitySummary(
          context,
          activity,
          selectSide(caller, activity, task.teamId),
        ),
      })),
  );
}
