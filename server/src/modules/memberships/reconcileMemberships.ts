import type { ChangeContext, ClubContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { openTaskValues } from '../activities/changes/activityWrites';
import { applySavedChanges } from '../activities/changes/applyActivityChanges';
import { isUnarchived } from '../activities/records/activityFragments';
import { lockActivities } from '../activities/records/activityQueries';

async function listParentIds(db: Database, childIds: string[]): Promise<string[]> {
  const links = await db
    .selectFrom('parentLinks')
    .select('parentId')
    .where('childId', '=', matchAnyId(childIds))
    .execute();
  return links.map(link => link.parentId);
}

/** Deletes the sessions and devices of those of `memberIds` who are no longer active. */
async function endSessions(db: Transaction, memberIds: string[]): Promise<void> {
  const sessionIds = db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.memberId')
    .select('sessions.id')
    .where('members.id', '=', matchAnyId(memberIds))
    .where('members.status', '<>', 'active');
  await db.deleteFrom('devices').where('sessionId', 'in', sessionIds).execute();
  await db.deleteFrom('sessions').where('id', 'in', sessionIds).execute();
}

/** Cancelled activities are included, because they can be restored. */
function selectUnfinishedActivities({ db, now }: ClubContext) {
  return db
    .selectFrom('activities')
    .where('activities.endsAt', '>', now)
    .where('activities.status', '<>', 'played');
}

/** An assignment requires an active member, and an activity and side that are not archived. */
function selectInvalidAssignments(context: ClubContext, memberIds: string[]) {
  return selectUnfinishedActivities(context)
    .innerJoin('activityAssignments as assignment', 'assignment.activityId', 'activities.id')
    .innerJoin('members', 'members.id', 'assignment.memberId')
    .leftJoin('teams as side', 'side.id', 'assignment.teamId')
    .select(['assignment.activityId', 'assignment.memberId', 'assignment.role'])
    .where('assignment.memberId', '=', matchAnyId(memberIds))
    .where(eb =>
      eb.or([
        eb('members.status', '<>', 'active'),
        eb('side.isArchived', '=', true),
        eb.not(isUnarchived),
      ]),
    );
}

/** An unfinished task requires an assignee in the audience of its team. */
function listInvalidTasks(context: ClubContext, memberIds: string[]) {
  return selectUnfinishedActivities(context)
    .innerJoin('tasks', 'tasks.activityId', 'activities.id')
    .select(['tasks.id', 'tasks.activityId'])
    .where('tasks.assigneeId', '=', matchAnyId(memberIds))
    .where('tasks.state', '<>', 'done')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('teamAudience')
            .select('role')
            .whereRef('teamAudience.teamId', '=', 'tasks.teamId')
            .whereRef('teamAudience.memberId', '=', 'tasks.assigneeId'),
        ),
      ),
    )
    .execute();
}

async function endDuties(context: ChangeContext, memberIds: string[]): Promise<void> {
  const { db } = context;
  const invalidAssignments = selectInvalidAssignments(context, memberIds);
  const duties = [
    ...(await invalidAssignments.execute()),
    ...(await listInvalidTasks(context, memberIds)),
  ];
  if (duties.length === 0) return;

  const activities = await lockActivities(
    context,
    duties.map(duty => duty.activityId),
  );
  // A task can have been reassigned during the wait for the locks, so the selection is repeated.
  const tasks = await listInvalidTasks(context, memberIds);
  await db
    .updateTable('tasks')
    .set(openTaskValues)
    .where('id', '=', matchAnyId(tasks.map(task => task.id)))
    .execute();
  await db
    .deleteFrom('activityAssignments')
    .where(({ eb, refTuple }) =>
      eb(
        refTuple('activityId', 'memberId', 'role'),
        'in',
        invalidAssignments.$asTuple('activityId', 'memberId', 'role'),
      ),
    )
    .execute();
  await applySavedChanges(context, activities, 'membershipEnded');
}

/**
 * Ends the sessions, assignments and tasks that `memberIds` and their parents no longer qualify
 * for, and notifies their holders and assigners. Every path that ends a role, a parent link, a team
 * or an account calls it once, after its own writes.
 */
export async function reconcileMemberships(
  context: ChangeContext,
  memberIds: string[],
): Promise<void> {
  await endSessions(context.db, memberIds);
  await endDuties(context, [...memberIds, ...(await listParentIds(context.db, memberIds))]);
}
