import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { QueryRow } from '../../../db/database';
import { collectArray, matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import { withChildNames } from '../../directory/memberFragments';

/** Selects the attendance lists of the current row of `activities`. Once it has ended, they keep former members. */
function selectParticipations(now: Date) {
  return expressionBuilder<DB, 'activities'>()
    .selectFrom('participations')
    .whereRef('participations.activityId', '=', 'activities.id')
    .where(eb => eb.not(eb.ref('isFormer')).or('activities.endsAt', '<=', now));
}

function selectAnswers(now: Date) {
  return selectParticipations(now).select([
    'participations.memberId',
    'participations.teamId',
    'participantGroup as group',
    'state',
    'reason',
  ]);
}

/** A member's row on the attendance list of one side. */
export type Participation = QueryRow<typeof selectAnswers>;

/** The rows of `memberIds` on the attendance lists of all sides. */
export function withAnswers(memberIds: string[], now: Date) {
  return jsonArrayFrom(
    selectAnswers(now).where('participations.memberId', '=', matchAnyId(memberIds)),
  ).as('answers');
}

/** The number of answers in each state, for each side among `teamIds`. Staff are not counted. */
export function withAnswerCounts(teamIds: string[], now: Date) {
  return jsonArrayFrom(
    selectParticipations(now)
      .select(({ fn }) => [
        'participations.teamId',
        fn.countAll<number>().filterWhere('state', '=', 'present').as('present'),
        fn.countAll<number>().filterWhere('state', '=', 'absent').as('absent'),
        fn.countAll<number>().filterWhere('state', '=', 'unknown').as('unknown'),
      ])
      .where('participations.teamId', '=', matchAnyId(teamIds))
      .where('participantGroup', '<>', 'staff')
      .groupBy('participations.teamId'),
  ).as('answerCounts');
}

/** The attendance lists of the sides among `teamIds`, with each member's name, photo and roles. */
export function withParticipants(teamIds: string[], now: Date) {
  return jsonArrayFrom(
    selectAnswers(now)
      .innerJoin('members', 'members.id', 'participations.memberId')
      .select(eb => [
        'members.name',
        'members.photoFileId',
        withChildNames(eb.ref('members.id'), eb.ref('participations.teamId')),
        collectArray(
          eb
            .selectFrom('teamAudience')
            .select('teamAudience.role')
            .distinct()
            .whereRef('teamAudience.teamId', '=', 'participations.teamId')
            .whereRef('teamAudience.memberId', '=', 'members.id')
            .orderBy('teamAudience.role'),
        ).as('roles'),
      ])
      .where('participations.teamId', '=', matchAnyId(teamIds)),
  ).as('participants');
}
