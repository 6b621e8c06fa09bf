import { expressionBuilder, type Expression, type Selectable } from 'kysely';

import { isClubEvent } from '@stickside/contract';

import { compileOnce, type GetPlaceholder } from '../../../db/compileOnce';
import type { Database } from '../../../db/database';
import type { Attendance, DB, EventReplies } from '../../../db/tables';
import { requireFound } from '../../../errors';
import { withAssignedRoles } from '../records/activityFragments';
import type { ActivityKey } from '../records/activityQueries';
import { withAnswers } from './attendanceFragments';
import { clubAnswerColumns } from './clubAttendanceFragments';

export type NewAnswer = Omit<Selectable<Attendance>, 'id' | 'wasPresentSince'>;

const answerColumns = ['id', 'state', 'reason', 'answeredAt', 'wasPresentSince'] as const;

interface AnswerTargetKey extends ActivityKey {
  clubId: string;
  memberId: string;
  now: Date;
}

const selectAnswerTarget = compileOnce((db, getPlaceholder: GetPlaceholder<AnswerTargetKey>) =>
  db
    .selectFrom('activities')
    .select(['status', 'endsAt', 'localDate', 'teamId', 'opponentTeamId'])
    .select(['type as itemType', 'question', 'startsAt', 'isTimeKnown'])
    .select(withAssignedRoles)
    .select(withAnswers(getPlaceholder('memberId'), getPlaceholder('now')))
    .where('id', '=', getPlaceholder('id'))
    .where('clubId', '=', getPlaceholder('clubId'))
    .where('type', '=', getPlaceholder('itemType')),
);

function listClubAnswers(db: Database, { id: activityId, memberId }: AnswerTargetKey) {
  return db
    .selectFrom('clubParticipations')
    .select([...clubAnswerColumns, 'awayDeclaredAt'])
    .where(eb => eb.and({ activityId, memberId }))
    .execute();
}

/** Returns what decides whether `memberId` can answer an activity, or throws `notFound`. */
export async function getAnswerTarget(db: Database, key: AnswerTargetKey) {
  const [row] = await selectAnswerTarget(db, key);
  const target = requireFound(row, `${key.itemType} ${key.id}`);
  const answers = isClubEvent(target) ? await listClubAnswers(db, key) : target.answers;
  return { ...target, answers };
}

export type AnswerTarget = Awaited<ReturnType<typeof getAnswerTarget>>;

type AnswerOrder = {
  [Name in 'answeredAt' | 'sessionId' | 'sequenceNumber']:
    Expression<NewAnswer[Name]> | NewAnswer[Name];
};

/**
 * Compares the stored row of `table` with a new one. Rows from one session are ordered by
 * `sequenceNumber`, and rows from different sessions by `answeredAt`.
 */
function isNotNewerThan(
  table: 'attendance' | 'eventReplies',
  { answeredAt, sessionId, sequenceNumber }: AnswerOrder,
) {
  const eb = expressionBuilder<DB, typeof table>();
  return eb
    .case()
    .when(`${table}.sessionId`, '=', sessionId)
    .then(eb.fn.coalesce(eb(`${table}.sequenceNumber`, '<=', sequenceNumber), eb.lit(true)))
    .else(eb(`${table}.answeredAt`, '<=', answeredAt))
    .end();
}

/** Saves an answer, and returns no row when the stored answer takes precedence. */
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
    isDefault: getPlaceholder('isDefault'),
  };
  return db
    .insertInto('attendance')
    .values({ ...key, ...values })
    .onConflict(conflict =>
      conflict
        .columns(['activityId', 'localDate', 'memberId'])
        .doUpdateSet(eb => ({
          ...values,
          wasPresentSince: eb
            .case()
            .when('attendance.state', '=', 'present')
            .then(eb.fn.coalesce('attendance.wasPresentSince', 'attendance.answeredAt'))
            .end(),
        }))
        .where(eb =>
          eb
            .case()
            .when(eb.ref('excluded.isDefault'))
            .then(eb('attendance.state', '=', 'unknown'))
            .when(eb('attendance.isDefault', '=', true).and('excluded.state', '<>', 'unknown'))
            .then(true)
            .else(isNotNewerThan('attendance', values))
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

/** Saves `reply`, unless it is undefined or the stored one is newer than `answer`. Returns the stored reply. */
export async function saveReply(
  db: Database,
  { activityId, memberId, answeredAt, sessionId, sequenceNumber }: NewAnswer,
  reply: EventReplies['reply'] | undefined,
): Promise<string | undefined> {
  const key = { activityId, memberId };
  if (reply !== undefined) {
    const values = { reply, answeredAt, sessionId, sequenceNumber };
    await db
      .insertInto('eventReplies')
      .values({ ...key, ...values })
      .onConflict(conflict =>
        conflict
          .columns(['activityId', 'memberId'])
          .doUpdateSet(values)
          .where(isNotNewerThan('eventReplies', values)),
      )
      .execute();
  }
  const row = await db
    .selectFrom('eventReplies')
    .select('reply')
    .where(eb => eb.and(key))
    .executeTakeFirst();
  return row?.reply ?? undefined;
}
