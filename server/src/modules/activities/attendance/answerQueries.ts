import type { Selectable } from 'kysely';

import { compileOnce, type GetPlaceholder } from '../../../db/compileOnce';
import type { Database } from '../../../db/database';
import type { Attendance } from '../../../db/tables';
import { requireFound } from '../../../errors';
import { withAssignments } from '../records/activityFragments';
import type { ActivityKey } from '../records/activityQueries';
import { withAnswers } from './attendanceFragments';

type NewAnswer = Omit<Selectable<Attendance>, 'id'>;

const answerColumns = ['id', 'state', 'reason', 'answeredAt'] as const;

interface AnswerTargetKey extends ActivityKey {
  clubId: string;
  memberId: string;
  now: Date;
}

/** Selects what decides whether `memberId` can answer an activity. */
export const selectAnswerTarget = compileOnce(
  (db, getPlaceholder: GetPlaceholder<AnswerTargetKey>) =>
    db
      .selectFrom('activities')
      .select(['status', 'endsAt', 'localDate', 'teamId', 'opponentTeamId'])
      .select(withAssignments)
      .select(withAnswers(getPlaceholder('memberId'), getPlaceholder('now')))
      .where('id', '=', getPlaceholder('id'))
      .where('clubId', '=', getPlaceholder('clubId'))
      .where('type', '=', getPlaceholder('itemType')),
);

export type AnswerTarget = Awaited<ReturnType<typeof selectAnswerTarget>>[number];

/**
 * Saves an answer, and returns no row when the stored answer is newer. Answers from one session
 * are ordered by `sequenceNumber`, and answers from different sessions by `answeredAt`.
 */
export const upsertAnswer = compileOnce((db, getPlaceholder: GetPlaceholder<NewAnswer>) => {
  const key = {
    activityId: getPlaceholder('activityId'),
    localDate: getPlaceholder('localDate'),
    memberId: getPlaceholder('memberId'),
  };
  const values = {
    teamId: getPlaceholder('teamId'),
    participantGroup: getPlaceholder('participantGroup'),
    state: getPlaceholder('state'),
    reason: getPlaceholder('reason'),
    answeredAt: getPlaceholder('answeredAt'),
    sessionId: getPlaceholder('sessionId'),
    sequenceNumber: getPlaceholder('sequenceNumber'),
  };
  return db
    .insertInto('attendance')
    .values({ ...key, ...values })
    .onConflict(conflict =>
      conflict
        .columns(['activityId', 'localDate', 'memberId'])
        .doUpdateSet(values)
        .where(eb =>
          eb
            .case()
            .when('attendance.sessionId', '=', values.sessionId)
            .then(
              eb.fn.coalesce(
                eb('attendance.sequenceNumber', '<=', values.sequenceNumber),
                eb.lit(true),
              ),
            )
            .else(eb('attendance.answeredAt', '<=', values.answeredAt))
            .end(),
        ),
    )
    .returning(answerColumns);
});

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
