import { expressionBuilder, sql, type Expression } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { hideBoolean, matchAnyId } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import { isClubEventRow } from '../records/activityFragments';
import type { GetCallerPlaceholder } from '../records/callerValues';
import { answerCounts } from './attendanceFragments';

// Each fragment is an expression on the current row of `activities`.
const activity = expressionBuilder<DB, 'activities'>();

export const clubAnswerColumns = [
  'clubParticipations.memberId',
  'clubParticipations.teamId',
  'participantGroup as group',
  'state',
  'reason',
  'awayUntil',
] as const;

const clubParticipations = activity
  .selectFrom('clubParticipations')
  .whereRef('clubParticipations.activityId', '=', 'activities.id');

/** Yields null, without running `subquery`, for a guest and for any activity but a club event. */
function restrictToClubEvents<Value>(
  getPlaceholder: GetCallerPlaceholder,
  subquery: Expression<Value>,
) {
  return activity
    .case()
    .when(isClubEventRow.and(hideBoolean(getPlaceholder('isMember'))))
    .then(subquery)
    .end();
}

/** The rows of the caller's family, whose cost does not depend on the size of the club. */
export function withClubAnswers(getPlaceholder: GetCallerPlaceholder) {
  const answers = activity
    .selectFrom('members as family')
    .crossJoinLateral(eb =>
      clubParticipations
        .select(clubAnswerColumns)
        .where('memberId', '=', eb.ref('family.id'))
        // An offset keeps PostgreSQL from hashing all of the event's answers instead of looking up one.
        .offset(sql.lit(0))
        .as('answer'),
    )
    .selectAll('answer')
    .where('family.id', '=', matchAnyId(getPlaceholder('familyMemberIds')));
  return restrictToClubEvents(getPlaceholder, jsonArrayFrom(answers)).as('clubAnswers');
}

/** Reads a row for each member of the club, so only a detail selects it. */
export function withClubCounts(getPlaceholder: GetCallerPlaceholder) {
  const counts = jsonObjectFrom(clubParticipations.select(answerCounts));
  return restrictToClubEvents(getPlaceholder, counts).as('clubCounts');
}
