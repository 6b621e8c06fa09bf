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
import { lockActivity, type TaskRecord } from '../activities/records/activityQueries';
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
async function assignTask(
  context: ClubContext<Transaction>,
  { id, teamId, assigneeId }: Pick<TaskRecord, 'id' | 'teamId' | 'assigneeId'>,
): Promise<void> {
  if (assigneeId) await assertAssignable(context, teamId, assigneeId);
  await context.db
    .updateTable('tasks')
    .set(assigneeId ? { assigneeId, state: 'assigned' } : openTaskValues)
    .where('id', '=', id)
    .execute();
}

/** Adds a task to match `matchId`. A retry changes nothing. */
export async function createTask(
  context: MemberContext<Transaction>,
  matchId: string,
  input: TaskInput,
): Promise<Task> {
  const { db, club, caller } = context;
  const { title, assigneeId } = input;
  const match = await lockActivity(context, { itemType: 'match', id: matchId });
  const teamId = getManagedTeamId(caller, match, input.teamId);
  const identity = { activityId: match.id, teamId, createdBy: caller.memberId };
  const { id, isInserted } = await insertIdempotently(
    db,
    'tasks',
    { ...identity, id: input.id, clubId: club.id, title, state: 'open' },
    ['activityId', 'teamId', 'createdBy'],
  );
  if (isInserted) {
    assertNotCancelled(match);
    if (match.tasks.filter(task => task.teamId === teamId).length >= maxTaskCount) {
      throw createFieldError('title', `tooMany:${maxTaskCount}`);
    }
    if (assigneeId) await assignTask(context, { id, teamId, assigneeId });
    await applySavedChanges(context, [match]);
  }
  return getTask(context, id);
}

export async function updateTask(
  context: MemberContext<Transaction>,
  id: string,
  changes: TaskChanges,
): Promise<Task> {
  const { task, match } = await lockTask(context, id);
  assertAllowed(isTeamManager(context.caller, task.teamId), `change task ${id}`);
  const { title = task.title, assigneeId = task.assigneeId } = changes;
  await context.db.updateTable('tasks').set({ title }).where('id', '=', id).execute();
  if (assigneeId !== task.assigneeId) await assignTask(context, { ...task, assigneeId });
  await applySavedChanges(context, [match]);
  return getTask(context, id);
}

export async function deleteTask(context: MemberContext<Transaction>, id: string): Promise<void> {
  const { task, match } = await lockTask(context, id);
  assertAllowed(isTeamManager(context.caller, task.teamId), `delete task ${id}`);
  await context.db.deleteFrom('tasks').where('id', '=', id).execute();
  await applySavedChanges(context, [match]);
}
