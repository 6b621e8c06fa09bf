import { randomUUID } from 'node:crypto';

import { getFirstName, type Task } from '@stickside/contract';

import type { MemberContext, RouteContext } from '../../http/context';
import { assertAllowed, createFieldError, HttpError } from '../../http/HttpError';
import { assertActiveMembers } from '../activities/activityLinks';
import type { ActivityRecord } from '../activities/activityRecord';
import { assertNotCancelled, isUpcoming } from '../activities/activityStatus';
import { lockActivity } from '../activities/lockActivities';
import { buildDutyNotification } from '../activities/notifications/buildNotification';
import { isTeamManager } from '../auth/caller';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { buildTask, type TaskRecord } from './buildTask';
import { getManagedTeamId } from './permissions';
import { getTask, lockTask } from './taskQueries';

async function assertAssignable(
  context: MemberContext,
  teamId: string,
  memberId: string,
): Promise<void> {
  await assertActiveMembers(context, [memberId]);
  await context.db
    .selectFrom('teamAudience')
    .select('memberId')
    .where(eb => eb.and({ teamId, memberId }))
    .executeTakeFirstOrThrow(() => createFieldError('assigneeId', 'notInTeam'));
}

/** Gives `task` to `assigneeId`, or reopens it for null. The same assignee keeps the task's state. */
async function assignTask(
  context: MemberContext,
  match: ActivityRecord,
  task: TaskRecord,
  assigneeId = task.assigneeId,
): Promise<TaskRecord> {
  const { db, caller, now } = context;
  if (assigneeId === task.assigneeId) return task;
  if (assigneeId) await assertAssignable(context, task.teamId, assigneeId);
  const state = assigneeId ? 'assigned' : 'open';
  await db.updateTable('tasks').set({ assigneeId, state }).where('id', '=', task.id).execute();

  const savedTask = await getTask(context, task.id);
  const { assigneeName, title } = savedTask;
  if (assigneeId && assigneeName && isUpcoming(match, now)) {
    const audience = { memberIds: [assigneeId], includesParents: true };
    const notification = buildDutyNotification(caller.club, match, audience, messages =>
      messages.formatTaskDuty(getFirstName(assigneeName), title),
    );
    await enqueueNotification(context, notification);
  }
  return savedTask;
}

export async function createTask(context: RouteContext<'createTask'>): Promise<Task> {
  const { db, caller, params } = context;
  const { id = randomUUID(), title, assigneeId } = context.body;
  const match = await lockActivity(context, 'match', params.id);
  const teamId = getManagedTeamId(context, match);
  const identity = {
    id,
    clubId: caller.club.id,
    activityId: match.id,
    teamId,
    createdBy: caller.memberId,
  };

  const retriedRow = await db
    .selectFrom('tasks')
    .select('id')
    .where(eb => eb.and(identity))
    .executeTakeFirst();
  if (retriedRow) return buildTask(caller, match, await getTask(context, id));

  assertNotCancelled(match);
  await db
    .insertInto('tasks')
    .values({ ...identity, title, state: 'open' })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new HttpError('conflict', `id ${id} is already in use`));
  const task = await assignTask(context, match, await getTask(context, id), assigneeId);
  return buildTask(caller, match, task);
}

export async function updateTask(context: RouteContext<'updateTask'>): Promise<Task> {
  const { db, caller, params, body } = context;
  const { task, match } = await lockTask(context, params.id);
  assertAllowed(isTeamManager(caller, task.teamId), `change task ${task.id}`);
  const { title = task.title, assigneeId } = body;
  await db.updateTable('tasks').set({ title }).where('id', '=', task.id).execute();
  return buildTask(caller, match, await assignTask(context, match, { ...task, title }, assigneeId));
}

export async function deleteTask(context: RouteContext<'deleteTask'>): Promise<void> {
  const { id, teamId } = await getTask(context, context.params.id);
  assertAllowed(isTeamManager(context.caller, teamId), `delete task ${id}`);
  await context.db.deleteFrom('tasks').where('id', '=', id).execute();
}
