import type { ClubContext } from '../../context';
import type { QueryRow } from '../../db/database';
import { withDeclines, withTasks } from '../activities/records/activityFragments';
import { selectActivitySummaries } from '../activities/records/activityQueries';

/** Selects the club's activities with what `buildTask` needs, ordered by start. */
export function selectTaskActivities(context: ClubContext) {
  return selectActivitySummaries(context)
    .select([withTasks, withDeclines])
    .orderBy('startsAt')
    .orderBy('id');
}

export type TaskActivityRecord = QueryRow<typeof selectTaskActivities>;

/** Returns `activity` without the tasks of the other side of an internal match. */
export function filterTasksByTeam(
  activity: TaskActivityRecord,
  teamId: string,
): TaskActivityRecord {
  return { ...activity, tasks: activity.tasks.filter(task => task.teamId === teamId) };
}
