import { isInTeamAudience, isTeamManager, type Task } from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import { assertAllowed } from '../../errors';
import { getDutyPermissions, getTaskDuty, listDeclines } from '../activities/duties/dutyRecords';
import type { ActivityRecord, TaskRecord } from '../activities/records/activityQueries';
import { selectSide } from '../activities/selectSide';

/** Returns the team id of the requested side of `match`. Throws `forbidden` unless the caller manages it. */
export function getManagedTeamId(
  caller: Caller,
  match: ActivityRecord,
  requestedTeamId: string | undefined,
): string {
  const side = selectSide(caller, match, requestedTeamId);
  assertAllowed(
    side !== undefined && isTeamManager(caller, side.teamId),
    `assign tasks in match ${match.id}`,
  );
  return side.teamId;
}

/** Adds what the caller can do next with `task`. */
export function buildTask(caller: Caller, match: ActivityRecord, task: TaskRecord): Task {
  const canEdit = isTeamManager(caller, task.teamId);
  const canProgress = isInFamily(caller, task.assigneeId) && match.status !== 'cancelled';
  return {
    ...task,
    ...getDutyPermissions(caller, getTaskDuty(match, task)),
    matchId: match.id,
    declines: listDeclines(caller, match.declines, { taskId: task.id, isAssigner: canEdit }),
    canEdit,
    canComplete: canProgress && task.state === 'accepted',
  };
}

/** Returns the tasks of one side. Outside the team, only an assignee's own tasks are readable. */
export function listReadableTasks(
  caller: Caller,
  match: ActivityRecord,
  teamId: string,
): Task[] | undefined {
  const canReadAll = isInTeamAudience(caller, teamId);
  const tasks = match.tasks.filter(
    task => task.teamId === teamId && (canReadAll || isInFamily(caller, task.assigneeId)),
  );
  return canReadAll || tasks.length > 0
    ? tasks.map(task => buildTask(caller, match, task))
    : undefined;
}
