import { sql } from 'kysely';

import type { ClubContext } from '../../../context';
import { isUnarchived, sideTeamIds } from '../records/activityFragments';

// Each query selects the rows of unfinished activities that their member no longer qualifies for.

/** Cancelled activities are included, because they can be restored. */
function selectUnfinishedActivities({ db, now }: ClubContext) {
  return db
    .selectFrom('activities')
    .where('activities.endsAt', '>', now)
    .where('activities.status', '<>', 'played');
}

/**
 * An assignment requires an active member, and an activity and side that are not archived. A
 * substitute must not be a player or staff of the other side, and a trainer must not be a former one.
 */
export function selectInvalidAssignments(context: ClubContext) {
  return selectUnfinishedActivities(context)
    .innerJoin('activityAssignments as assignment', 'assignment.activityId', 'activities.id')
    .innerJoin('members', 'members.id', 'assignment.memberId')
    .leftJoin('teams as side', 'side.id', 'assignment.teamId')
    .select(['assignment.activityId', 'assignment.memberId', 'assignment.role'])
    .where(eb => {
      const opposingRoles = eb
        .selectFrom('teamRoles')
        .select('teamRoles.role')
        .whereRef('teamRoles.memberId', '=', 'assignment.memberId')
        .whereRef('teamRoles.teamId', '<>', 'assignment.teamId')
        .where('teamRoles.teamId', 'in', sideTeamIds)
        .where('teamRoles.role', '<>', 'parent');
      return eb.or([
        eb('members.status', '<>', 'active'),
        eb('assignment.isFormer', '=', true),
        eb('side.isArchived', '=', true),
        eb.not(isUnarchived),
        eb.exists(opposingRoles),
      ]);
    });
}

/** An unfinished task requires an assignee in the audience of its team. */
export function selectInvalidTasks(context: ClubContext) {
  return selectUnfinishedActivities(context)
    .innerJoin('tasks', 'tasks.activityId', 'activities.id')
    .where('tasks.state', 'in', ['assigned', 'accepted'])
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('teamAudience')
            .select('role')
            .whereRef('teamAudience.teamId', '=', 'tasks.teamId')
            .whereRef('teamAudience.memberId', '=', 'tasks.assigneeId'),
        ),
      ),
    );
}

/** An answer, for any date, requires a member on the list of its side. Archiving only suspends that list. */
export function selectInvalidAnswers(context: ClubContext) {
  return selectUnfinishedActivities(context)
    .innerJoin('attendance as answer', 'answer.activityId', 'activities.id')
    .innerJoin('teams as side', 'side.id', 'answer.teamId')
    .select(['answer.activityId', 'answer.localDate', 'answer.memberId'])
    .where('side.isArchived', '=', false)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('participations')
            .select('participations.memberId')
            .whereRef('participations.activityId', '=', 'answer.activityId')
            .whereRef('participations.teamId', '=', 'answer.teamId')
            .whereRef('participations.memberId', '=', 'answer.memberId')
            .where('participations.isFormer', '=', false)
            // An offset keeps PostgreSQL from joining the whole view instead of looking up one row.
            .offset(sql.lit(0)),
        ),
      ),
    );
}
