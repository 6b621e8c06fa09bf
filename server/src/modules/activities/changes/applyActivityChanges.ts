import type { ChangeContext } from '../../../context';
import { matchAnyId, matchAnyRow } from '../../../db/expressions';
import { listRescheduledAwayNotices } from '../notifications/awayNotices';
import { listFollowerNotices } from '../notifications/followerNotices';
import { listChangeNotices } from '../notifications/listChangeNotices';
import { sendActivityNotices } from '../notifications/sendActivityNotices';
import {
  pairActivities,
  subtractTeams,
  type ActivityChange,
  type ActivityEdit,
} from '../records/ActivityChange';
import { listActivitiesById, type ActivityRecord } from '../records/activityQueries';
import { openTaskValues } from './activityWrites';
import { claimNewResults } from './claimNewResults';
import { deleteSupersededDeclines, resetAcceptances } from './dutyValidity';
import { recordMoves } from './recordMoves';
import {
  selectInvalidAnswers,
  selectInvalidAssignments,
  selectInvalidTasks,
} from './validityQueries';

async function deleteRemovedSides({ db }: ChangeContext, edits: ActivityEdit[]): Promise<void> {
  for (const { before, after } of edits) {
    for (const teamId of subtractTeams(before, after)) {
      for (const table of ['activitySides', 'activityAssignments', 'tasks'] as const) {
        await db
          .deleteFrom(table)
          .where('activityId', '=', after.id)
          .where('teamId', '=', teamId)
          .execute();
      }
    }
  }
}

/** Removes the assignments, task assignees, replies and answers of members who no longer qualify for them. */
async function removeInvalidRows(context: ChangeContext, activityIds: string[]): Promise<void> {
  const { db } = context;
  const anyActivity = matchAnyId(activityIds);
  const tasks = selectInvalidTasks(context).where('activities.id', '=', anyActivity);
  const assignments = selectInvalidAssignments(context).where('activities.id', '=', anyActivity);
  const answers = selectInvalidAnswers(context).where('activities.id', '=', anyActivity);
  await db
    .updateTable('tasks')
    .set(openTaskValues)
    .where('id', '=', matchAnyRow(tasks.select('tasks.id')))
    .execute();
  await db
    .deleteFrom('activityAssignments')
    .where(eb =>
      eb(
        eb.refTuple('activityId', 'memberId', 'role'),
        'in',
        assignments.$asTuple('activityId', 'memberId', 'role'),
      ),
    )
    .execute();
  await db
    .deleteFrom('eventReplies')
    .where(eb =>
      eb(
        eb.refTuple('activityId', 'memberId'),
        'in',
        answers
          .clearSelect()
          .select(['answer.activityId', 'answer.memberId'])
          .$asTuple('activityId', 'memberId'),
      ),
    )
    .execute();
  await db
    .deleteFrom('attendance')
    .where(eb =>
      eb(
        eb.refTuple('activityId', 'localDate', 'memberId'),
        'in',
        answers.$asTuple('activityId', 'localDate', 'memberId'),
      ),
    )
    .execute();
}

/** Removes or resets the rows that no longer hold after `edits`, and returns the resulting activities by id. */
async function reconcileActivities(
  context: ChangeContext,
  edits: ActivityEdit[],
): Promise<Map<string, ActivityRecord>> {
  if (edits.length === 0) return new Map();
  const activityIds = edits.map(({ after }) => after.id);
  await deleteRemovedSides(context, edits);
  await resetAcceptances(context, edits);
  await deleteSupersededDeclines(context, edits);
  await removeInvalidRows(context, activityIds);
  const activities = await listActivitiesById(context, activityIds);
  return new Map(activities.map(activity => [activity.id, activity]));
}

/**
 * Applies the consequences of saved changes: records moves, decides which duties, acceptances and
 * answers still hold, and sends each affected member and follower one notification. Every path that
 * changes an activity calls it once, with all of its changes ordered by start. Returns them with
 * their final `after`.
 */
export async function applyActivityChanges(
  context: ChangeContext,
  changes: ActivityChange[],
): Promise<ActivityChange[]> {
  const edits = changes.flatMap(({ before, after }) => (before && after ? { before, after } : []));
  await recordMoves(context, edits);
  const activitiesById = await reconcileActivities(context, edits);
  const appliedChanges = changes.map(change => ({
    ...change,
    saved: change.after,
    after: change.after && (activitiesById.get(change.after.id) ?? change.after),
  }));
  const newResults = await claimNewResults(context, appliedChanges);
  await sendActivityNotices(context, [
    ...appliedChanges.flatMap(change => listChangeNotices(change, context.now)),
    ...(await listRescheduledAwayNotices(context, appliedChanges)),
    ...listFollowerNotices(appliedChanges, newResults, context.now),
  ]);
  for (const { before } of changes) if (before) context.changedActivityIds?.add(before.id);
  return appliedChanges;
}

/** Reads each of `previousActivities` again, and applies the changes that were saved since. */
export async function applySavedChanges(
  context: ChangeContext,
  previousActivities: ActivityRecord[],
  cause?: ActivityChange['cause'],
): Promise<ActivityChange[]> {
  const savedActivities = await listActivitiesById(
    context,
    previousActivities.map(({ id }) => id),
  );
  const changes = pairActivities(previousActivities, savedActivities);
  return applyActivityChanges(
    context,
    changes.map(change => ({ ...change, cause })),
  );
}
