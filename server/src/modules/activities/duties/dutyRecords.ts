import { hasEnded, type DutyDecline, type TaskState } from '@stickside/contract';

import { isInFamily, type Caller } from '../../../access/caller';
import type {
  ActivityRecord,
  Assignment,
  DeclineRecord,
  TaskRecord,
} from '../records/activityQueries';

/** A task or a refereeing assignment, in the form that accepting and declining share. */
export interface DutyRecord {
  activity: ActivityRecord;
  /** Null for refereeing. */
  taskId: string | null;
  holderId: string | null;
  state: TaskState;
}

export function findReferee(
  { assignments }: Pick<ActivityRecord, 'assignments'>,
  memberId: string,
): Assignment | undefined {
  return assignments.find(entry => entry.role === 'referee' && entry.memberId === memberId);
}

export function findDecline(
  { declines }: ActivityRecord,
  { memberId, taskId }: Pick<DeclineRecord, 'memberId' | 'taskId'>,
): DeclineRecord | undefined {
  return declines.find(entry => entry.memberId === memberId && entry.taskId === taskId);
}

export function getTaskDuty(activity: ActivityRecord, task: TaskRecord): DutyRecord {
  return { activity, taskId: task.id, holderId: task.assigneeId, state: task.state };
}

/** Refereeing is done once its match has ended or has a score. */
export function getRefereeDuty(
  match: ActivityRecord,
  { memberId, state }: Assignment,
  now: Date,
): DutyRecord {
  const isDone = match.status === 'played' || hasEnded(match, now);
  return { activity: match, taskId: null, holderId: memberId, state: isDone ? 'done' : state };
}

export function getDutyPermissions(
  caller: Caller,
  {
    activity,
    holderId,
    state,
  }: Pick<DutyRecord, 'holderId' | 'state'> & { activity: Pick<ActivityRecord, 'status'> },
): { canAccept: boolean; canDecline: boolean } {
  const isOwnDuty = isInFamily(caller, holderId);
  return {
    canAccept: isOwnDuty && state === 'assigned' && activity.status !== 'cancelled',
    canDecline: isOwnDuty && state !== 'done',
  };
}

/**
 * Returns the declines of task `taskId`, or for null those of referees. Only an assigner of the
 * duty reads the reasons of other families.
 */
export function listDeclines(
  caller: Caller,
  declines: DeclineRecord[],
  { taskId, isAssigner }: { taskId: string | null; isAssigner: boolean },
): DutyDecline[] {
  return declines
    .filter(decline => decline.taskId === taskId)
    .map(({ memberId, name, reason }) => ({
      memberId,
      name,
      reason: isAssigner || isInFamily(caller, memberId) ? (reason ?? undefined) : undefined,
    }));
}
