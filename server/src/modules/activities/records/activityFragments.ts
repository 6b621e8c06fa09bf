import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';
import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';

import { matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import { selectPrimaryTeam } from '../../directory/memberFragments';
import type { GetCallerPlaceholder } from './callerValues';

// Each fragment is an expression on the current row of `activities`.
const activity = expressionBuilder<DB, 'activities'>();

export const sideTeamIds = [
  activity.ref('activities.teamId').$notNull(),
  activity.ref('activities.opponentTeamId').$notNull(),
];

/** The side of `teamId`, then that of `opponentTeamId`, where they are set. */
const sides = activity
  .selectFrom('teams')
  .leftJoin('activitySides as side', join =>
    join.onRef('side.activityId', '=', 'activities.id').onRef('side.teamId', '=', 'teams.id'),
  )
  .select('teams.id as teamId')
  .where('teams.id', 'in', sideTeamIds)
  .orderBy(eb => eb('teams.id', '<>', eb.ref('activities.teamId')));

export const withSides = jsonArrayFrom(
  sides.select(['teams.name as teamName', 'teams.shortName as teamShortName', 'side.meetAt']),
).as('sides');

/** The fields of each side that lists do not show. */
export const withSideDetails = jsonArrayFrom(
  sides.select(['teams.pouleId', 'side.note', 'side.codes', 'side.remindedAt']),
).as('sideDetails');

export const withLocations = jsonArrayFrom(
  activity
    .selectFrom('activityLocations as link')
    .innerJoin('locations', 'locations.id', 'link.locationId')
    .select(['locations.id', 'name', 'address', 'lat', 'lng', 'locations.teamId'])
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('locations as parent')
          .select(['id', 'name', 'address', 'lat', 'lng', 'parent.teamId'])
          .whereRef('parent.id', '=', 'locations.parentId'),
      ).as('parent'),
    )
    .whereRef('link.activityId', '=', 'activities.id')
    .orderBy('link.position'),
).as('locations');

const assignedRoles = activity
  .selectFrom('activityAssignments as assignment')
  .select(['assignment.memberId', 'assignment.role', 'assignment.isFormer'])
  .whereRef('assignment.activityId', '=', 'activities.id');

/** The fields of the assignments that decide who is a trainer. */
export const withAssignedRoles = jsonArrayFrom(assignedRoles).as('assignments');

const assignments = assignedRoles
  .innerJoin('members', 'members.id', 'assignment.memberId')
  .select(['members.name', 'assignment.teamId', 'assignment.state', 'assignment.assignedBy'])
  .orderBy('members.name');

export const withAssignments = jsonArrayFrom(assignments).as('assignments');

/** The assignments with each member's photo and primary team, and whether they coach their side. */
export const withAssignedMembers = jsonArrayFrom(
  assignments.select(eb => [
    'members.id',
    'members.photoFileId',
    eb
      .exists(
        eb
          .selectFrom('teamRoles')
          .select('teamRoles.role')
          .whereRef('teamRoles.teamId', '=', 'assignment.teamId')
          .whereRef('teamRoles.memberId', '=', 'members.id')
          .where('teamRoles.role', '=', 'coach'),
      )
      .as('isCoach'),
    jsonObjectFrom(selectPrimaryTeam(eb.ref('members.id'))).as('team'),
  ]),
).as('assignedMembers');

export const withTasks = jsonArrayFrom(
  activity
    .selectFrom('tasks')
    .leftJoin('members', 'members.id', 'tasks.assigneeId')
    .select([
      'tasks.id',
      'tasks.teamId',
      'tasks.title',
      'tasks.state',
      'tasks.isOpenToVolunteers',
      'tasks.assigneeId',
      'members.name as assigneeName',
    ])
    .select(eb =>
      eb
        .exists(
          eb
            .selectFrom('absenceDays as day')
            .select('day.memberId')
            .whereRef('day.memberId', '=', 'tasks.assigneeId')
            .whereRef('day.localDate', '=', 'activities.localDate'),
        )
        .$castTo<boolean>()
        .as('isAssigneeAway'),
    )
    .whereRef('tasks.activityId', '=', 'activities.id')
    .orderBy('tasks.position'),
).as('tasks');

/** Who declined a task, or for a null `taskId` to referee, for the activity's current date. */
export const withDeclines = jsonArrayFrom(
  activity
    .selectFrom('dutyDeclines as decline')
    .innerJoin('members', 'members.id', 'decline.memberId')
    .select(['decline.taskId', 'decline.memberId', 'members.name', 'decline.reason'])
    .whereRef('decline.activityId', '=', 'activities.id')
    .whereRef('decline.localDate', '=', 'activities.localDate')
    .orderBy('decline.position'),
).as('declines');

export function withFamilyTasks(getPlaceholder: GetCallerPlaceholder) {
  return jsonArrayFrom(
    activity
      .selectFrom('tasks')
      .select(['tasks.assigneeId', 'tasks.title', 'tasks.state'])
      .whereRef('tasks.activityId', '=', 'activities.id')
      .where('tasks.assigneeId', '=', matchAnyId(getPlaceholder('familyMemberIds')))
      .orderBy('tasks.position'),
  ).as('tasks');
}

const previousStart = jsonBuildObject({
  date: activity.ref('activities.previousDate').$notNull(),
  startsAt: activity.ref('activities.previousStartsAt'),
});

/** The start before the activity's last move, or null when that was before `recentMoveStart`. */
export function withMovedFrom(getPlaceholder: GetCallerPlaceholder) {
  return activity
    .case()
    .when('activities.movedAt', '>', getPlaceholder('recentMoveStart'))
    .then(previousStart)
    .end()
    .as('movedFrom');
}

/** Whether any member has answered for the activity's current date. */
export const withHasAnswers = activity
  .exists(
    activity
      .selectFrom('attendance')
      .select('attendance.memberId')
      .whereRef('attendance.activityId', '=', 'activities.id')
      .whereRef('attendance.localDate', '=', 'activities.localDate')
      .where('attendance.state', '<>', 'unknown'),
  )
  .as('hasAnswers');

/** An activity counts as archived when it has teams, and all of them are archived. */
export const isUnarchived = activity.or([
  activity('activities.teamId', 'is', null),
  activity.exists(
    activity
      .selectFrom('teams')
      .select('teams.id')
      .where('teams.id', 'in', sideTeamIds)
      .where(eb => eb.not(eb.ref('teams.isArchived'))),
  ),
]);

/** The club's schedule omits an archived activity until it has ended. */
export function isOnClubSchedule(now: Date): Expression<SqlBool> {
  return activity('activities.endsAt', '<=', now).or(isUnarchived);
}

/** The literal lets a prepared statement use the partial index of club events. */
export const isClubEventRow = activity.and([
  activity('activities.type', '=', sql.lit('event')),
  activity('activities.teamId', 'is', null),
]);

export function hasSide(teamId: string | Expression<string>): Expression<SqlBool> {
  return activity.or({ 'activities.teamId': teamId, 'activities.opponentTeamId': teamId });
}
