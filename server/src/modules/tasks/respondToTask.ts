import type { DeclineBody, Task, TaskAcceptance } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { getTaskDuty } from '../activities/duties/dutyRecords';
import { acceptDuty, authorizeHolder, declineDuty } from '../activities/duties/respondToDuty';
import { assertNotCancelled } from '../activities/permissions';
import { buildTask } from './buildTask';
import { getTask, lockTask } from './taskQueries';

export async function acceptTask(
  context: MemberContext<Transaction>,
  id: string,
  body: TaskAcceptance,
): Promise<Task> {
  const { task, activity } = await lockTask(context, id);
  const { expectedTitle = task.title } = body;
  // Accepting authorizes the caller, so it precedes the check. An error rolls it back.
  await acceptDuty(context, getTaskDuty(activity, task), body);
  if (expectedTitle !== task.title) {
    throw new ApplicationError(
      'dutyChanged',
      `task ${id} has title "${task.title}", expected "${expectedTitle}"`,
    );
  }
  return buildTask(context, activity, { ...task, state: 'accepted' });
}

export async function declineTask(
  context: MemberContext<Transaction>,
  id: string,
  body: DeclineBody,
): Promise<Task> {
  const { task, activity } = await lockTask(context, id);
  await declineDuty(context, getTaskDuty(activity, task), body);
  return getTask(context, id);
}

/** Marks the caller's task as done. Marking it again changes nothing. */
export async function completeTask(context: MemberContext<Transaction>, id: string): Promise<Task> {
  const { task, activity } = await lockTask(context, id);
  authorizeHolder(context, getTaskDuty(activity, task));
  if (task.state !== 'done') {
    assertNotCancelled(activity);
    await context.db.updateTable('tasks').set({ state: 'done' }).where('id', '=', id).execute();
  }
  return buildTask(context, activity, { ...task, state: 'done' });
}
