import { isTeamManager, type Task } from '@stickside/contract';

import { isInFamily, type Caller } from '../../access/caller';
import type { ActivityRecord } from '../activities/activityRecord';

export type TaskRecord = Omit<Task, `can${string}`>;

/** Adds what the caller can do next with `task`. */
export function buildTask(caller: Caller, match: ActivityRecord, task: TaskRecord): Task {
  const isOwnTask = isInFamily(caller, task.assigneeId);
  const canProgress = isOwnTask && match.status !== 'cancelled';
  return {
    ...task,
    canEdit: isTeamManager(caller, task.teamId),
    canAccept: canProgress && task.state === 'assigned',
    canComplete: canProgress && task.state === 'accepted',
    canDecline: isOwnTask && task.state !== 'done',
  };
}
