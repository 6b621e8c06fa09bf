import { sql } from 'kysely';

import type { Task } from '@stickside/contract';

import { isInFamily } from '../../access/caller';
import { ApplicationError, assertAllowed } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { assertNotCancelled } from '../activities/activityStatus';
import { buildDutyNotification } from '../activities/notifications/buildNotification';
import { reopenTasks } from '../activities/releaseDuties';
import { enqueueNotification } from '../notifications/enqueueNotifications';
import { buildTask, type TaskRecord } from './buildTask';
import { getTask, lockTask } from './taskQueries';

type Context = RouteContext<'acceptTask'>;

/** Locks the task in the path. Throws 403 unless the caller is its assignee or their parent. */
async function lockOwnTask(context: Context): ReturnType<typeof lockTask> {
  const { task, match } = await lockTask(context, context.params.id);
  assertAllowed(isInFamily(context.caller, task.assigneeId), `respond to task ${task.id}`);
  return { task, match };
}

function assertNotDone({ id, state }: TaskRecord): void {
  if (state === 'done') throw new ApplicationError('taskAlreadyDone', `task ${id} is already done`);
}

async function advanceTask(context: Context, state: 'accepted' | 'done'): Promise<Task> {
  const { task, match } = await lockOwnTask(context);
  if (task.state !== state) {
    assertNotDone(task);
    assertNotCancelled(match);
    await context.db.updateTable('tasks').set({ state }).where('id', '=', task.id).execute();
  }
  return buildTask(context.caller, match, { ...task, state });
}

export function acceptTask(context: Context): Promise<Task> {
  return advanceTask(context, 'accepted');
}

export function completeTask(context: Context): Promise<Task> {
  return advanceTask(context, 'done');
}

export async function declineTask(context: Context): Promise<Task> {
  const { db, caller } = context;
  const { task, match } = await lockOwnTask(context);
  assertNotDone(task);
  await reopenTasks(db, sql`id = ${task.id}`);

  const managers = await db
    .selectFrom('teamRoles')
    .select('memberId')
    .where(eb => eb.and({ teamId: task.teamId, role: 'manager' }))
    .execute();
  const audience = { memberIds: managers.map(({ memberId }) => memberId) };
  const notification = buildDutyNotification(caller.club, match, audience, translation =>
    translation.formatDeclinedTask(task.assigneeName ?? '', task.title),
  );
  await enqueueNotification(context, notification);
  return buildTask(caller, match, await getTask(context, task.id));
}
