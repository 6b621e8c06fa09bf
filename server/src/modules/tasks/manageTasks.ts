import { isTeamManager, maxTaskCount, type Task } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import { assertAllowed, createFieldError } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { assertNotCancelled } from '../activities/activityStatus';
import { lockActivity } from '../activities/lockActivities';
import { notifyOncePerMember } from '../activities/notifications/audiences';
import { assertActiveMembers } from '../directory/memberQueries';
import { buildTask, type TaskRecord } from './buildTask';
import { buildTaskNotifications } from './buildTaskNotifications';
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

async function assertTaskCount({ db }: MemberContext, task: TaskRecord): Promise<void> {
  const { taskCount } = await db
    .selectFrom('tasks')
    .select(({ fn }) => fn.countAll<number>().as('taskCount'))
    .where(eb => eb.and({ activityId: task.matchId, teamId: task.teamId }))
    .executeTakeFirstOrThrow();
  if (taskCount > maxTaskCount) throw createFieldError('title', `tooMany:${maxTaskCount}`);
}

/** Gives `task` to `assigneeId`, or reopens it for null. The same assignee keeps the task's state. */
async function assignTask(
  context: MemberContext,
  match: ActivityRecord,
  task: TaskRecord,
  assigneeId = task.assigneeId,
): Promise<TaskRecord> {
  const { db } = context;
  if (assigneeId === task.assigneeId) return task;
  if (assigneeId) await assertAssignable(context, task.teamId, assigneeId);
  const state = assigneeId ? 'assigned' : 'open';
  await db.updateTable('tasks').set({ assigneeId, state }).where('id', '=', task.id).execute();

  const savedTask = await getTask(context, task.id);
  await notifyOncePerMember(context, [
    ...buildTaskNotifications(context, match, savedTask, 'assigned'),
    ...buildTaskNotifications(context, match, task, 'released'),
  ]);
  return savedTask;
}

/** A refusal relies on the transaction's rollback. */
export async function createTask(context: RouteContext<'createTask'>): Promise<Task> {
  const { db, caller, params } = context;
  const { id, title, assigneeId } = context.body;
  const match = await lockActivity(context, 'match', params.id);
  const teamId = getManagedTeamId(context, match);
  const identity = { activityId: match.id, teamId, createdBy: caller.memberId };
  const row = await insertIdempotently(
    db,
    'tasks',
    { ...identity, id, clubId: caller.club.id, title, state: 'open' },
    ['activityId', 'teamId', 'createdBy'],
  );
  const task = await getTask(context, row.id);
  if (!row.isInserted) return buildTask(caller, match, task);

  assertNotCancelled(match);
  await assertTaskCount(context, task);
  return buildTask(caller, match, await assignTask(context, match, task, assigneeId));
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
  const { task, match } = await lockTask(context, context.params.id);
  assertAllowed(isTeamManager(context.caller, task.teamId), `delete task ${task.id}`);
  await context.db.deleteFrom('tasks').where('id', '=', task.id).execute();
  await notifyOncePerMember(context, buildTaskNotifications(context, match, task, 'released'));
}
