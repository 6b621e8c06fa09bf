import { expressionBuilder, sql } from 'kysely';

import type { BaseContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { matchAnyId, matchAnyRow } from '../../db/expressions';
import type { DB } from '../../db/tables';
import { isExpectedPlayer, type PlayerKey } from '../activities/attendance/dropouts';
import { isClubEventRow } from '../activities/records/activityFragments';
import { isBeforeJoining } from '../memberships/playerPeriods';

const participationColumns = [
  'entry.activityId',
  'entry.memberId',
  'entry.teamId',
  'entry.participantGroup',
  'entry.state',
  'entry.reason',
  'entry.awayUntil',
  'entry.awayDeclaredAt',
] as const;

function selectAssignedActivityIds(memberIds: string[]) {
  return expressionBuilder<DB>()
    .selectFrom('activityAssignments')
    .select('activityId as id')
    .where('memberId', '=', matchAnyId(memberIds));
}

/** Selects the rows of `memberIds` for the current row of `activities`, from either view. */
function selectEntries(memberIds: string[]) {
  const eb = expressionBuilder<DB, 'activities'>();
  const entries = eb
    .selectFrom('clubParticipations as entry')
    .select(participationColumns)
    .unionAll(
      eb
        .selectFrom('participations as entry')
        .select(participationColumns)
        .where('isOptional', '=', false),
    );
  return eb
    .selectFrom(entries.as('entry'))
    .select(participationColumns)
    .whereRef('entry.activityId', '=', 'activities.id')
    .where('entry.memberId', '=', matchAnyId(memberIds));
}

/** Selects the rows of `memberIds` on attendance lists, each with its activity. */
function selectParticipations(db: Database, memberIds: string[]) {
  const anyTeam = matchAnyRow(
    db.selectFrom('teamAudience').select('teamId').where('memberId', '=', matchAnyId(memberIds)),
  );
  const anyClub = matchAnyRow(
    db.selectFrom('members').select('clubId').where('id', '=', matchAnyId(memberIds)),
  );
  const activityIds = db
    .selectFrom('activities')
    .select('id')
    .where(eb => eb('teamId', '=', anyTeam).or('opponentTeamId', '=', anyTeam))
    .unionAll([
      selectAssignedActivityIds(memberIds),
      db.selectFrom('activities').select('id').where('clubId', '=', anyClub).where(isClubEventRow),
    ]);
  return db
    .selectFrom('activities')
    .crossJoinLateral(
      selectEntries(memberIds)
        // An offset keeps PostgreSQL from joining the whole view instead of looking up each activity.
        .offset(sql.lit(0))
        .as('participation'),
    )
    .where('activities.id', '=', matchAnyRow(activityIds));
}

/** Stores the absences that periods give `memberIds` on ended activities as answers, which no period overrides. */
export async function storeEndedAbsences(
  { db, now }: BaseContext<Transaction>,
  memberIds: string[],
): Promise<void> {
  const absentDates = db
    .selectFrom('absenceDays')
    .select('localDate')
    .where('memberId', '=', matchAnyId(memberIds));
  await db
    .insertInto('attendance')
    .columns([
      'activityId',
      'localDate',
      'memberId',
      'teamId',
      'participantGroup',
      'state',
      'reason',
      'answeredAt',
    ])
    .expression(
      selectParticipations(db, memberIds)
        .select([
          'activityId',
          'localDate',
          'memberId',
          'participation.teamId',
          'participantGroup',
          'state',
          'reason',
          'awayDeclaredAt',
        ])
        .distinctOn(['activityId', 'memberId'])
        .where('localDate', '=', matchAnyRow(absentDates))
        .where('endsAt', '<=', now)
        // The season attendance would count a stored answer from before the member joined.
        .where(eb =>
          eb.not(
            isBeforeJoining(
              eb.ref('participation.memberId'),
              eb.ref('participation.teamId'),
              eb.ref('endsAt'),
            ),
          ),
        )
        .where('awayUntil', 'is not', null),
    )
    .onConflict(conflict =>
      conflict.columns(['activityId', 'localDate', 'memberId']).doUpdateSet(eb => ({
        state: eb.ref('excluded.state'),
        reason: eb.ref('excluded.reason'),
        answeredAt: eb.ref('excluded.answeredAt'),
        isDefault: false,
      })),
    )
    .execute();
}

export function getAbsenceKey({ activityId, memberId }: Omit<PlayerKey, 'teamId'>): string {
  return activityId + memberId;
}

/** Returns a key for each absence of `memberIds` from an upcoming activity. */
export async function listUpcomingAbsenceKeys(
  { db, now }: BaseContext,
  memberIds: string[],
): Promise<string[]> {
  const rows = await selectParticipations(db, memberIds)
    .select(['activityId', 'memberId'])
    .distinct()
    .where('endsAt', '>', now)
    .where('status', '=', 'scheduled')
    .where('state', '=', 'absent')
    .execute();
  return rows.map(getAbsenceKey);
}

/** Lists the matches in which the absence of one of `memberIds` would be a dropout. */
export async function listExpectedPlayers(
  { db, now }: BaseContext,
  memberIds: string[],
): Promise<PlayerKey[]> {
  const rows = await selectParticipations(db, memberIds)
    .select(['type as itemType', 'status', 'startsAt', 'endsAt', 'isTimeKnown'])
    .select([
      'activityId',
      'memberId',
      'participation.teamId',
      'participantGroup as group',
      'state',
    ])
    .where('type', '=', 'match')
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .execute();
  return rows.filter(row => isExpectedPlayer(row, row, now));
}
