import type { Task } from '@stickside/contract';

import type { CallerContext, ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { requireFound } from '../../errors';
import {
  getActivity,
  lockActivity,
  type ActivityKey,
  type ActivityRecord,
  type TaskRecord,
} from '../activities/records/activityQueries';
import { buildTask } from './permissions';

export interface MatchTask {
  match: ActivityRecord;
  task: TaskRecord;
}

async function getMatchKey({ db, club }: ClubContext, taskId: string): Promise<ActivityKey> {
  const task = await db
    .selectFrom('tasks')
    .select('activityId')
    .where(eb => eb.and({ id: taskId, clubId: club.id }))
    .executeTakeFirst();
  return { itemType: 'match', id: requireFound(task, `task ${taskId}`).activityId };
}

function findTask(match: ActivityRecord, id: string): TaskRecord {
  return requireFound(
    match.tasks.find(task => task.id === id),
    `task ${id}`,
  );
}

/** Returns a task of the club, or throws `notFound`. */
export async function getTask(context: CallerContext, id: string): Promise<Task> {
  const match = await getActivity(context, await getMatchKey(context, id));
  return buildTask(context.caller, match, findTask(match, id));
}

/** Locks the task's match, which serialises all changes to its tasks, and returns both. */
export async function lockTask(context: ClubContext<Transaction>, id: string): Promise<MatchTask> {
  const match = await lockActivity(context, await getMatchKey(context, id));
  return { match, task: findTask(match, id) };
}
