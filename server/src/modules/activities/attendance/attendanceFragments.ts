import { expressionBuilder, sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';

import type { AttendanceState } from '@stickside/contract';

import type { QueryRow } from '../../../db/database';
import { collectArray, hideBoolean, matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import { isOnApp } from '../../directory/appStatusQueries';
import { withChildNames } from '../../directory/memberFragments';
import { isKeeperFor } from '../../directory/playerFragments';
import type { GetCallerPlaceholder } from '../records/callerValues';

/** Selects the attendance lists of the current row of `activities`. Once it has ended, they keep former members. */
function selectParticipations(now: Expression<Date>, { includesOptional = false } = {}) {
  return expressionBuilder<DB, 'activities'>()
    .selectFrom('participations')
    .whereRef('participations.activityId', '=', 'activities.id')
    .where(eb => eb.not(eb.ref('isFormer')).or('activities.endsAt', '<=', now))
    .$if(!includesOptional, query => query.where(eb => eb.not(eb.ref('isOptional'))));
}

function selectAnswers(...parameters: Parameters<typeof selectParticipations>) {
  return selectParticipations(...parameters).select([
    'participations.memberId',
    'participations.teamId',
    'participantGroup as group',
    'state',
    'reason',
    'awayUntil',
  ]);
}

/** A member's row on the attendance list of one side. */
export type Participation = QueryRow<typeof selectAnswers>;

/** The rows of `memberId` on the attendance lists of both sides. */
export function withAnswers(memberId: Expression<string>, now: Expression<Date>) {
  return jsonArrayFrom(
    selectAnswers(now, { includesOptional: true })
      .select('awayDeclaredAt')
      .where('participations.memberId', '=', memberId),
  ).as('answers');
}

const participation = expressionBuilder<DB, 'participations'>();

/** Staff are not counted. */
function countAnswers(state: AttendanceState) {
  return participation.fn
    .countAll<number>()
    .filterWhere('state', '=', sql.lit(state))
    .filterWhere('participantGroup', '<>', sql.lit('staff'));
}

export const answerCounts = [
  countAnswers('present').as('present'),
  countAnswers('absent').as('absent'),
  countAnswers('unknown').as('unknown'),
] as const;

const answerList = participation.fn.jsonAgg(
  jsonBuildObject({
    memberId: participation.ref('memberId'),
    group: participation.ref('participantGroup'),
    state: participation.ref('state'),
    reason: participation.ref('reason'),
    awayUntil: participation.ref('awayUntil'),
  }),
);

/** For each side with a list: the number of answers in each state, and the rows of the caller's family. */
export function withAttendanceSummaries(getPlaceholder: GetCallerPlaceholder) {
  return jsonArrayFrom(
    selectParticipations(getPlaceholder('now'))
      .select('participations.teamId')
      .select(answerCounts)
      .select(
        answerList
          .filterWhere('memberId', '=', matchAnyId(getPlaceholder('familyMemberIds')))
          // `json_agg` of no rows is null.
          .$castTo<Omit<Participation, 'teamId'>[] | null>()
          .as('familyAnswers'),
      )
      // A guest reads no answers.
      .where(hideBoolean(getPlaceholder('isMember')))
      .groupBy('participations.teamId'),
  ).as('attendanceSummaries');
}

/** The latest reminder of the current row of `participations`, while it has no answer. */
const withRemindedAt = expressionBuilder<DB, 'activities' | 'participations'>()
  .selectFrom('answerReminders as reminder')
  .select('reminder.remindedAt')
  .where('participations.state', '=', sql.lit('unknown'))
  .whereRef('reminder.activityId', '=', 'activities.id')
  .whereRef('reminder.localDate', '=', 'activities.localDate')
  .whereRef('reminder.memberId', '=', 'participations.memberId')
  .as('remindedAt');

/** The attendance lists of the caller's teams and trainings, with each member's name, photo and roles. */
export function withParticipants(getPlaceholder: GetCallerPlaceholder) {
  const ownTrainerAssignments = expressionBuilder<DB, 'activities'>()
    .selectFrom('activityAssignments as own')
    .select('own.role')
    .whereRef('own.activityId', '=', 'activities.id')
    .where('own.memberId', '=', getPlaceholder('memberId'))
    .where('own.role', '=', 'trainer')
    .where('own.isFormer', '=', false);
  return jsonArrayFrom(
    selectAnswers(getPlaceholder('now'))
      .innerJoin('members', 'members.id', 'participations.memberId')
      .select(eb => [
        'members.name',
        'members.photoFileId',
        withRemindedAt,
        eb('participations.state', '=', sql.lit('unknown'))
          // Skips the subquery when the member's own `hasSignedIn` is true.
          .and('members.hasSignedIn', 'is', false)
          .and(eb.not(isOnApp(eb.ref('members.id'))))
          .as('isNotOnApp'),
        withChildNames(eb.ref('members.id'), eb.ref('participations.teamId')),
        isKeeperFor(eb.ref('members.id'), eb.ref('participations.teamId')).as('isKeeper'),
        collectArray(
          eb
            .selectFrom('teamAudience')
            .select('teamAudience.role')
            .distinct()
            .whereRef('teamAudience.teamId', '=', 'participations.teamId')
            .whereRef('teamAudience.memberId', '=', 'members.id')
            .orderBy('teamAudience.role'),
        ).as('roles'),
        eb
          .selectFrom('eventReplies')
          .select('reply')
          .where('activities.question', 'is not', null)
          .whereRef('eventReplies.activityId', '=', 'activities.id')
          .whereRef('eventReplies.memberId', '=', 'members.id')
          .as('reply'),
      ])
      .where(eb =>
        eb('participations.teamId', '=', matchAnyId(getPlaceholder('personalTeamIds'))).or(
          eb.exists(ownTrainerAssignments),
        ),
      ),
  ).as('participants');
}
