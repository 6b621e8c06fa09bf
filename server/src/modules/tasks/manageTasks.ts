import {
  isTeamManager,
  maxTaskCount,
  type Task,
  type TaskChanges,
  type TaskInput,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { assertAllowed, createFieldError } from '../../errors';
import { openTaskValues } from '../activities/changes/activityWrites';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { assertNotCancelled } from '../activities/permissions';
import {
  lockActivity,
  type ActivityKey,
  type TaskRecord,
} from '../activities/records/activityQueries';
import { assertActiveMembers } from '../directory/memberQueries';
import { getManagedTeamId } from './permissions';
import { getTask, lockTask } from './taskQueries';

async function assertAssignable(
  context: ClubContext<Transaction>,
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

/** Gives a task to `assigneeId`, or reopens it for null. */
export async function assignTask(
  context: ClubContext<Transaction>,
  { id, teamId, assigneeId }: Pick<TaskRecord, 'id' | 'teamId' | 'assigneeId'>,
): Promise<void> {
  if (assigneeId) await assertAssignable(context, teamId, assigneeId);
  await context.db
    .updateTable('tasks')
    .set(assigneeId ? { assigneeId, state: 'assigned', isOpenToVolunteers: false } : openTaskValues)
    .where('id', '=', id)
    .execute();
}

function assertCompatibleFields({ assigneeId, isOpenToVolunteers }: TaskChanges): void {
  if (assigneeId && isOpenToVolunteers) throw createFieldError('isOpenToVolunteers', 'invalid');
}

/** Adds a task to a match or a team event. A retry changes nothing. */
export async function createTask(
  context: MemberContext<Transaction>,
  activityKey: ActivityKey,
  input: TaskInput,
): Promise<Task> {
  const { db, club, caller } = context;
  const { title, assigneeId, isOpenToVolunteers } = input;
  const activity = await lockActivity(context, activityKey);
  const teamId = getManagedTeamId(caller, activity, input.teamId);
  assertCompatibleFields(input);
  const identity = { activityId: activity.id, teamId, createdBy: caller.memberId };
  const { id, isInserted } = await insertIdempotently(
    db,
    'tasks',
    { ...identity, id: input.id, clubId: club.id, title, state: 'open', isOpenToVolunteers },
    ['activityId', 'teamId', 'createdBy'],
  );
  if (isInserted) {
    assertNotCancelled(activity);
    if (activity.tasks.filter(task => task.teamId === teamId).length >= maxTaskCount) {
      throw createFieldError('title', `tooMany:${maxTaskCount}`);
    }
    if (assigneeId) await assignTask(context, { id, teamId, assigneeId });
    await applySavedChanges(context, [activity]);
  }
  return getTask(context, id);
}

export async function updateTask(
  context: MemberContext<Transaction>,
  id: string,
  changes: TaskChanges,
): Promise<Task> {
  const { task, activity } = await lockTask(context, id);
  assertAllowed(isTeamManager(context.caller, task.teamId), `change task ${id}`);
  assertCompatibleFields(changes);
  const { title = task.title, isOpenToVolunteers } = changes;
  const { assigneeId = isOpenToVolunteers ? null : task.assigneeId } = changes;
  if (assigneeId !== task.assigneeId) await assignTask(context, { ...task, assigneeId });
  await context.db
    .updateTable('tasks')
    .set({ title, isOpenToVolunteers })
    .where('id', '=', id)
    .execute();
  await applySavedChanges(context, [activity]);
  return getTask(context, id);
}

export async function deleteTask(context: MemberContext<Transaction>, id: string): Promise<void> {
  const { task, activity } = await lockTask(context, id);
  assertAllowed(isTeamManager(context.caller, task.teamId), `delete task ${id}`);
  await context.db.deleteFrom('tasks').where('id', '=', id).execute();
  await applySavedChanges(context, [activity]);
}
