import type { ChangeContext } from '../../../context';
import { matchAnyId } from '../../../db/expressions';
import type { ActivityNotice } from '../notifications/ActivityNotice';
import { listChangeNotices } from '../notifications/listChangeNotices';
import { sendActivityNotices } from '../notifications/sendActivityNotices';
import { pairActivities, subtractTeams, type ActivityChange } from '../records/ActivityChange';
import { getActivity, listActivitiesById, type ActivityRecord } from '../records/activityQueries';

/** Deletes the rows of the sides that `before` has and `after` has not, and returns `after` without them. */
async function deleteRemovedSides(
  context: ChangeContext,
  before: ActivityRecord,
  after: ActivityRecord,
): Promise<ActivityRecord> {
  const removedTeamIds = subtractTeams(before, after);
  if (removedTeamIds.length === 0) return after;
  for (const table of ['activitySides', 'activityAssignments', 'tasks'] as const) {
    await context.db
      .deleteFrom(table)
      .where('activityId', '=', after.id)
      .where('teamId', '=', matchAnyId(removedTeamIds))
      .execute();
  }
  return getActivity(context, after);
}

/**
 * Applies the consequences of saved changes: deletes the rows that no longer hold, and sends each
 * affected member one notification. Every path that changes an activity calls it once, with all of
 * its changes ordered by start.
 */
export async function applyActivityChanges(
  context: ChangeContext,
  changes: ActivityChange[],
): Promise<void> {
  const notices: ActivityNotice[] = [];
  for (const change of changes) {
    const { before } = change;
    const after =
      before && change.after
        ? await deleteRemovedSides(context, before, change.after)
        : change.after;
    notices.push(...listChangeNotices({ ...change, after }, context.now));
  }
  await sendActivityNotices(context, notices);
}

/** Reads each of `previousActivities` again, and applies the changes that were saved since. */
export async function applySavedChanges(
  context: ChangeContext,
  previousActivities: ActivityRecord[],
  cause?: ActivityChange['cause'],
): Promise<void> {
  const savedActivities = await listActivitiesById(
    context,
    previousActivities.map(({ id }) => id),
  );
  const changes = pairActivities(previousActivities, savedActivities);
  await applyActivityChanges(
    context,
    changes.map(change => ({ ...change, cause })),
  );
}
