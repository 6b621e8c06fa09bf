import type { Selectable } from 'kysely';

import type { ClubContext } from '../../../context';
import type { Database } from '../../../db/database';
import type { Attendance } from '../../../db/tables';
import { requireFound } from '../../../errors';
import type { ActivityKey } from '../records/activityQueries';
import { withAnswers } from './attendanceFragments';

type NewAnswer = Omit<Selectable<Attendance>, 'id'>;

const answerColumns = ['id', 'state', 'reason', 'answeredAt'] as const;

/** Returns what decides whether `memberId` can answer an activity of the club, or throws `notFound`. */
export async function getAnswerTarget(
  { db, club, now }: ClubContext,
  { itemType, id }: ActivityKey,
  memberId: string,
) {
  const activity = await db
    .selectFrom('activities')
    .select([
      'status',
      'endsAt',
      'localDate',
      'teamId',
      'opponentTeamId',
      withAnswers([memberId], now),
    ])
    .where(eb => eb.and({ id, clubId: club.id, type: itemType }))
    .executeTakeFirst();
  return requireFound(activity, `${itemType} ${id}`);
}

export type AnswerTarget = Awaited<ReturnType<typeof getAnswerTarget>>;

/**
 * Saves `answer`, or returns undefined when the stored answer is newer. Answers from one session
 * are ordered by `sequenceNumber`, and answers from different sessions by `answeredAt`.
 */
export function upsertAnswer(db: Database, answer: NewAnswer) {
  const { teamId, participantGroup, state, reason, answeredAt, sessionId, sequenceNumber } = answer;
  return db
    .insertInto('attendance')
    .values(answer)
    .onConflict(conflict =>
      conflict
        .columns(['activityId', 'localDate', 'memberId'])
        .doUpdateSet({
          teamId,
          participantGroup,
          state,
          reason,
          answeredAt,
          sessionId,
          sequenceNumber,
        })
        .where(eb =>
          eb
            .case()
            .when('attendance.sessionId', '=', sessionId)
            .then(
              eb.fn.coalesce(eb('attendance.sequenceNumber', '<=', sequenceNumber), eb.lit(true)),
            )
            .else(eb('attendance.answeredAt', '<=', answeredAt))
            .end(),
        ),
    )
    .returning(answerColumns)
    .executeTakeFirst();
}

export async function getStoredAnswer(
  db: Database,
  { activityId, localDate, memberId }: NewAnswer,
) {
  const answer = await db
    .selectFrom('attendance')
    .select(answerColumns)
    .where(eb => eb.and({ activityId, localDate, memberId }))
    .executeTakeFirst();
  return requireFound(answer, `The answer of member ${memberId} for activity ${activityId}`);
}
