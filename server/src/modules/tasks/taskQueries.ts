import { isInTeamAudience, type Task } from '@stickside/contract';

import { isInFamily } from '../../access/caller';
import { definePreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { ClubContext, MemberContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { lockActivity } from '../activities/lockActivities';
import { buildTask, type TaskRecord } from './buildTask';

const clubTasksSql = `
  select tasks.id, activity_id as "matchId", team_id as "teamId", title, state,
    assignee_id as "assigneeId", members.name as "assigneeName"
  from tasks left join members on members.id = assignee_id
  where tasks.club_id = $1`;

const selectTask = definePreparedQuery<[clubId: string, id: string], TaskRecord>(
  'selectTask',
  `${clubTasksSql} and tasks.id = $2`,
);

const selectSideTasks = definePreparedQuery<
  [clubId: string, matchId: string, teamId: string],
  TaskRecord
>('selectSideTasks', `${clubTasksSql} and activity_id = $2 and team_id = $3 order by position`);

/** Returns a task of the caller's club, or throws 404. */
export async function getTask({ db, caller }: MemberContext, id: string): Promise<TaskRecord> {
  const [task] = await selectTask(db, caller.club.id, id);
  return requireFound(task, `task ${id}`);
}

/** Locks the task's match, which serialises all changes to its tasks, and returns both. */
export async function lockTask(
  context: MemberContext,
  id: string,
): Promise<{ task: TaskRecord; match: ActivityRecord }> {
  const { matchId } = await getTask(context, id);
  const match = await lockActivity(context, 'match', matchId);
  return { match, task: await getTask(context, id) };
}

/** Returns the tasks of one side. Outside the team, only an assignee's own tasks are readable. */
export async function listReadableTasks(
  { db, caller }: ClubContext,
  match: ActivityRecord,
  teamId: string,
): Promise<Task[] | undefined> {
  const canReadAll = isInTeamAudience(caller, teamId);
  const hasOwnTask = match.assignedTasks.some(
    task => task.teamId === teamId && isInFamily(caller, task.assigneeId),
  );
  if (!canReadAll && !hasOwnTask) return undefined;
  const tasks = await selectSideTasks(db, caller.club.id, match.id, teamId);
  return tasks
    .filter(task => canReadAll || isInFamily(caller, task.assigneeId))
    .map(task => buildTask(caller, match, task));
}
