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
import { buildTask } from './buildTask';

interface ActivityTask {
  activity: ActivityRecord;
  task: TaskRecord;
}

async function getActivityKey({ db, club }: ClubContext, taskId: string): Promise<ActivityKey> {
  const key = await db
    .selectFrom('tasks')
    .innerJoin('activities', 'activities.id', 'tasks.activityId')
    .select(['activities.id', 'activities.type as itemType'])
    .where(eb => eb.and({ 'tasks.id': taskId, 'tasks.clubId': club.id }))
    .executeTakeFirst();
  return requireFound(key, `task ${taskId}`);
}

function requireTask(activity: ActivityRecord, id: string): TaskRecord {
  return requireFound(
    activity.tasks.find(task => task.id === id),
    `task ${id}`,
  );
}

/** Returns a task of the club, or throws `notFound`. */
export async function getTask(context: CallerContext, id: string): Promise<Task> {
  const activity = await getActivity(context, await getActivityKey(context, id));
  return buildTask(context, activity, requireTask(activity, id));
}

/** Locks the task's activity, which serializes all changes to its tasks, and returns both. */
export async function lockTask(
  context: ClubContext<Transaction>,
  id: string,
): Promise<ActivityTask> {
  const activity = await lockActivity(context, await getActivityKey(context, id));
  return { activity, task: requireTask(activity, id) };
}
