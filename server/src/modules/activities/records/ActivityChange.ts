import type {
  ActivityRecord,
  ActivitySummaryRecord,
  Assignment,
  TaskRecord,
} from './activityQueries';

/** `before` is undefined for a new activity, and `after` for a deleted one. */
export interface ActivityChange {
  before?: ActivityRecord;
  after?: ActivityRecord;
  /** Set when the holder of a duty, and not its assigner, ended or took it. */
  cause?: 'declined' | 'volunteered';
}

/** A change to an activity that exists both before and after it. */
export type ActivityEdit = Required<Pick<ActivityChange, 'before' | 'after'>>;

/** Pairs the two states of each activity by id: first those in `before`, then the new ones. */
export function pairActivities(
  before: ActivityRecord[],
  after: ActivityRecord[],
): ActivityChange[] {
  const changesById = new Map<string, ActivityChange>(
    before.map(activity => [activity.id, { before: activity }]),
  );
  for (const activity of after) {
    changesById.set(activity.id, { ...changesById.get(activity.id), after: activity });
  }
  return [...changesById.values()];
}

export function listTeamIds({ sides }: ActivitySummaryRecord): string[] {
  return sides.map(side => side.teamId);
}

/** Returns the ids of the teams that are in `activity` and not in `other`. */
export function subtractTeams(activity: ActivityRecord, other: ActivityRecord): string[] {
  return listTeamIds(activity).filter(teamId => !listTeamIds(other).includes(teamId));
}

/** Returns the assignments that `activity` has and `other` has not. */
export function subtractAssignments(
  activity: ActivityRecord | undefined,
  other: ActivityRecord | undefined,
): Assignment[] {
  return (activity?.assignments ?? []).filter(
    ({ memberId, role }) =>
      !other?.assignments.some(entry => entry.memberId === memberId && entry.role === role),
  );
}

/** Returns the unfinished tasks of `activity` whose assignee does not have them, with the same title, in `other`. */
export function subtractTasks(
  activity: ActivityRecord | undefined,
  other: ActivityRecord | undefined,
): TaskRecord[] {
  return (activity?.tasks ?? []).filter(
    ({ id, assigneeId, title, state }) =>
      (state === 'assigned' || state === 'accepted') &&
      !other?.tasks.some(
        task => task.id === id && task.assigneeId === assigneeId && task.title === title,
      ),
  );
}
