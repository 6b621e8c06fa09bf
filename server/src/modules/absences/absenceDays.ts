import { sql } from 'kysely';

import type { BaseContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';

/** Selects one row for each date of each period of `memberIds`. */
function selectPeriodDays(db: Database, memberIds: string[]) {
  return db.selectFrom(
    db
      .selectFrom('absencePeriods')
      .select(['memberId', 'endDate', 'reason'])
      .select(eb =>
        sql<string>`${eb.ref('startDate')} + generate_series(0, ${eb.ref('endDate')} - ${eb.ref('startDate')})`.as(
          'localDate',
        ),
      )
      .where('memberId', '=', matchAnyId(memberIds))
      .as('day'),
  );
}

/** Makes `absenceDays` match the periods of `memberIds`. A day that remains keeps its `declaredAt`. */
export async function syncAbsenceDays(
  { db, now }: BaseContext<Transaction>,
  memberIds: string[],
): Promise<void> {
  const days = selectPeriodDays(db, memberIds).select(['memberId', 'localDate']);
  await db
    .deleteFrom('absenceDays')
    .where('memberId', '=', matchAnyId(memberIds))
    .where(eb =>
      eb(eb.refTuple('memberId', 'localDate'), 'not in', days.$asTuple('memberId', 'localDate')),
    )
    .execute();
  await db
    .insertInto('absenceDays')
    .columns(['memberId', 'localDate', 'endDate', 'reason', 'declaredAt'])
    .expression(
      days
        .select(eb => ['endDate', 'reason', eb.cast(eb.val(now), 'timestamptz').as('declaredAt')])
        .distinctOn(['memberId', 'localDate'])
        .orderBy('memberId')
        .orderBy('localDate')
        .orderBy('endDate', 'desc'),
    )
    .onConflict(conflict =>
      conflict.columns(['memberId', 'localDate']).doUpdateSet(eb => ({
        endDate: eb.ref('excluded.endDate'),
        reason: eb.ref('excluded.reason'),
      })),
    )
    .execute();
}
