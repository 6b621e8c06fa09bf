import { isInTeamAudience, isTeamManager, isUpcoming, type Task } from '@stickside/contract';

import { isInFamily } from '../../access/caller';
import type { CallerContext } from '../../context';
import { getDutyPermissions, listDeclines } from '../activities/duties/dutyRecords';
import type { ActivitySide, TaskRecord } from '../activities/records/activityQueries';
import type { TaskActivityRecord } from './taskActivityQueries';

/** Returns `task` with its declines and the caller's permissions. */
export function buildTask(
  { caller, now }: CallerContext,
  activity: TaskActivityRecord,
  task: TaskRecord,
): Task {
  const canEdit = isTeamManager(caller, task.teamId);
  const canProgress = isInFamily(caller, task.assigneeId) && activity.status !== 'cancelled';
  const showsAway =
    (canEdit || isInFamily(caller, task.assigneeId)) &&
    task.state !== 'done' &&
    isUpcoming(activity, now);
  return {
    ...task,
    ...getDutyPermissions(caller, { activity, holderId: task.assigneeId, state: task.state }),
    ...(activity.itemType === 'event' ? { eventId: activity.id } : { matchId: activity.id }),
    declines: listDeclines(caller, activity.declines, { taskId: task.id, isAssigner: canEdit }),
    isAssigneeAway: showsAway && task.isAssigneeAway ? true : undefined,
    canEdit,
    canComplete: canProgress && task.state === 'accepted',
    canVolunteer: task.isOpenToVolunteers && isUpcoming(activity, now),
  };
}

/** Returns the tasks of one side. Outside the team, only an assignee's own tasks are readable. */
export function listReadableTasks(
  context: CallerContext,
  activity: TaskActivityRecord,
  teamId: string,
): Task[] | undefined {
  const { caller } = context;
  const canReadAll = isInTeamAudience(caller, teamId);
  const tasks = activity.tasks.filter(
    task => task.teamId === teamId && (canReadAll || isInFamily(caller, task.assigneeId)),
  );
  return canReadAll || tasks.length > 0
    ? tasks.map(task => buildTask(context, activity, task))
    : undefined;
}

/** Returns the task fields of the detail of a match or an event, seen from `side`. */
export function buildTaskFields(
  context: CallerContext,
  activity: TaskActivityRecord,
  side: ActivitySide | undefined,
): { tasks?: Task[]; canAddTask: boolean } {
  if (!side) return { canAddTask: false };
  return {
    tasks: listReadableTasks(context, activity, side.teamId),
    canAddTask: isTeamManager(context.caller, side.teamId) && activity.status !== 'cancelled',
  };
}
