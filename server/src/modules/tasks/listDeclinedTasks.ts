import { sql } from 'kysely';

import { isDeclinedTask, isTeamManager, type DeclinedTask } from '@stickside/contract';

import { getPersonalTeamIds } from '../../access/caller';
import type { CallerContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import { buildActivitySummary } from '../activities/responses/buildActivitySummary';
import { selectSide } from '../activities/selectSide';
import { buildTask } from './permissions';
import { selectTaskActivities } from './taskActivityQueries';

/** A small query that usually finds nothing, which saves Home the building of the large one. */
async function listActivityIds({ db, now }: CallerContext, teamIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('tasks')
    .innerJoin('dutyDeclines', 'dutyDeclines.taskId', 'tasks.id')
    .innerJoin('activities', 'activities.id', 'tasks.activityId')
    .select('activities.id')
    .where('tasks.teamId', '=', matchAnyId(teamIds))
    // A generic plan uses the partial index only for a literal.
    .where('tasks.state', '=', sql.lit('open' as const))
    .where('activities.status', '=', 'scheduled')
    .where('activities.endsAt', '>', now)
    .execute();
  return rows.map(({ id }) => id);
}

/** Lists the declined tasks of upcoming activities that the caller has to fill, or undefined for none. */
export async function listDeclinedTasks(
  context: CallerContext,
): Promise<DeclinedTask[] | undefined> {
  const { caller } = context;
  const teamIds = getPersonalTeamIds(caller).filter(teamId => isTeamManager(caller, teamId));
  const activityIds = teamIds.length > 0 ? await listActivityIds(context, teamIds) : [];
  if (activityIds.length === 0) return undefined;
  const activities = await selectTaskActivities(context)
    .where('id', '=', matchAnyId(activityIds))
    .execute();
  return activities.flatMap(activity =>
    activity.tasks
      .map(task => buildTask(context, activity, task))
      .filter(task => task.canEdit && isDeclinedTask(task))
      .map(task => ({
        task,
        activity: buildActivitySummary(
          context,
          activity,
          selectSide(caller, activity, task.teamId),
        ),
      })),
  );
}
