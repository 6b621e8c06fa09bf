import type { AcceptanceBody, Club, Task } from '@stickside/contract';

import { isInFamily } from '../../access/caller';
import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError, assertAllowed } from '../../errors';
import { getLocalDate } from '../../localDates';
import { openTaskValues } from '../activities/changes/activityWrites';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { assertNotCancelled } from '../activities/permissions';
import type { TaskRecord } from '../activities/records/activityQueries';
import { buildTask } from './permissions';
import { getTask, lockTask, type MatchTask } from './taskQueries';

/** Locks task `id`. Throws `forbidden` unless the caller is its assignee or their parent. */
async function lockOwnTask(context: MemberContext<Transaction>, id: string): Promise<MatchTask> {
  const { task, match } = await lockTask(context, id);
  assertAllowed(isInFamily(context.caller, task.assigneeId), `respond to task ${id}`);
  return { task, match };
}

function assertNotDone({ id, state }: TaskRecord): void {
  if (state === 'done') throw new ApplicationError('taskAlreadyDone', `task ${id} is already done`);
}

function assertUnchanged(
  club: Club,
  { task, match }: MatchTask,
  { expectedStartsAt, expectedTitle = task.title }: AcceptanceBody,
): void {
  const expectedDate = getLocalDate(new Date(expectedStartsAt ?? match.startsAt), club.timeZone);
  if (expectedDate !== match.localDate || expectedTitle !== task.title) {
    throw new ApplicationError(
      'taskChanged',
      `task ${task.id} is "${task.title}" on ${match.localDate}, expected "${expectedTitle}" on ${expectedDate}`,
    );
  }
}

/** Sets the `state` of the caller's task. Setting it again changes nothing. */
export async function advanceTask(
  context: MemberContext<Transaction>,
  id: string,
  { state, ...expectedValues }: AcceptanceBody & { state: 'accepted' | 'done' },
): Promise<Task> {
  const { task, match } = await lockOwnTask(context, id);
  if (task.state !== state) {
    assertNotDone(task);
    assertNotCancelled(match);
    assertUnchanged(context.club, { task, match }, expectedValues);
    await context.db.updateTable('tasks').set({ state }).where('id', '=', id).execute();
  }
  return buildTask(context.caller, match, { ...task, state });
}

export async function declineTask(context: MemberContext<Transaction>, id: string): Promise<Task> {
  const { task, match } = await lockOwnTask(context, id);
  assertNotDone(task);
  await context.db.updateTable('tasks').set(openTaskValues).where('id', '=', id).execute();
  await applySavedChanges(context, [match], 'declined');
  return getTask(context, id);
}
