import { hasEnded, type Task, type TaskAcceptance } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError, assertAllowed } from '../../errors';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { getAudienceTeam } from '../directory/teamQueries';
import { assignTask } from './manageTasks';
import { acceptTask } from './respondToTask';
import { lockTask } from './taskQueries';

/** Gives the caller a task that is open to volunteers, as accepted. A retry changes nothing. */
export async function volunteerForTask(
  context: MemberContext<Transaction>,
  id: string,
  body: TaskAcceptance,
): Promise<Task> {
  const { memberId } = context.caller;
  const { task, activity } = await lockTask(context, id);
  await getAudienceTeam(context, task.teamId);
  if (task.assigneeId === memberId) return acceptTask(context, id, body);
  if (task.assigneeId !== null) {
    throw new ApplicationError('taskTaken', `task ${id} has assigneeId=${task.assigneeId}`);
  }
  assertAllowed(
    task.isOpenToVolunteers && !hasEnded(activity, context.now),
    `volunteer for task ${id}`,
  );
  await assignTask(context, { ...task, assigneeId: memberId });
  const acceptedTask = await acceptTask(context, id, body);
  await applySavedChanges(context, [activity], 'volunteered');
  return acceptedTask;
}
