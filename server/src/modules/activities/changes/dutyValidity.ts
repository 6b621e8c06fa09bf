import { hasEnded } from '@stickside/contract';

import type { ChangeContext } from '../../../context';
import { matchAnyId } from '../../../db/expressions';
import { findReferee } from '../duties/dutyRecords';
import type { ActivityEdit } from '../records/ActivityChange';
import type { ActivityRecord, DeclineRecord, TaskRecord } from '../records/activityQueries';

function isMoved({ before, after }: ActivityEdit): boolean {
  return before.localDate !== after.localDate;
}

/** A task's acceptance also depends on its title. A done task stays done, unless it moves to the future. */
function hasOutdatedState(
  { id, title, state }: TaskRecord,
  edit: ActivityEdit,
  now: Date,
): boolean {
  const isRenamed = edit.before.tasks.some(task => task.id === id && task.title !== title);
  if (state === 'done') return isMoved(edit) && !hasEnded(edit.after, now);
  return state === 'accepted' && (isMoved(edit) || isRenamed);
}

/** An acceptance holds for one date, so after a move its duty is `assigned` again. */
export async function resetAcceptances(
  { db, now }: ChangeContext,
  edits: ActivityEdit[],
): Promise<void> {
  const movedIds = edits.filter(isMoved).map(({ after }) => after.id);
  const taskIds = edits.flatMap(edit =>
    edit.after.tasks.filter(task => hasOutdatedState(task, edit, now)).map(task => task.id),
  );
  if (movedIds.length > 0) {
    await db
      .updateTable('activityAssignments')
      .set({ state: 'assigned' })
      .where('activityId', '=', matchAnyId(movedIds))
      .where('state', '=', 'accepted')
      .execute();
  }
  if (taskIds.length > 0) {
    await db
      .updateTable('tasks')
      .set({ state: 'assigned' })
      .where('id', '=', matchAnyId(taskIds))
      .execute();
  }
}

function isHolder(activity: ActivityRecord, { taskId, memberId }: DeclineRecord): boolean {
  return taskId
    ? activity.tasks.some(task => task.id === taskId && task.assigneeId === memberId)
    : findReferee(activity, memberId) !== undefined;
}

/** Deletes the decline of each member who has been given the same duty again. */
export async function deleteSupersededDeclines(
  { db }: ChangeContext,
  edits: ActivityEdit[],
): Promise<void> {
  for (const { after } of edits) {
    for (const { memberId, taskId } of after.declines.filter(entry => isHolder(after, entry))) {
      await db
        .deleteFrom('dutyDeclines')
        .where(eb => eb.and({ activityId: after.id, memberId }))
        .where('taskId', 'is not distinct from', taskId)
        .execute();
    }
  }
}
