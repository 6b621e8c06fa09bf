import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { playerRoles } from '@stickside/contract';

import type { BaseContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import type { DB } from '../../db/tables';

/**
 * Makes the open `playerPeriods` of `memberIds` match their player roles. A second player role in
 * the same team, such as captain, continues the open period.
 */
export async function syncPlayerPeriods(
  { db, now }: BaseContext<Transaction>,
  memberIds: string[],
): Promise<void> {
  const roles = db.selectFrom('teamRoles').where('role', 'in', playerRoles);
  await db
    .updateTable('playerPeriods')
    .set({ leftAt: now })
    .where('memberId', '=', matchAnyId(memberIds))
    .where('leftAt', 'is', null)
    .where(eb =>
      eb.not(
        eb.exists(
          roles
            .select('role')
            .where('teamRoles.teamId', '=', eb.ref('playerPeriods.teamId'))
            .where('teamRoles.memberId', '=', eb.ref('playerPeriods.memberId')),
        ),
      ),
    )
    .execute();
  await db
    .insertInto('playerPeriods')
    .columns(['clubId', 'teamId', 'memberId', 'joinedAt'])
    .expression(
      roles
        .select(['clubId', 'teamId', 'memberId'])
        .select(eb => eb.cast(eb.val(now), 'timestamptz').as('joinedAt'))
        .where('memberId', '=', matchAnyId(memberIds)),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/**
 * Whether `memberId` was not a player of `teamId` at `instant` and became one later. That includes
 * the time between two of their periods.
 */
export function isBeforeJoining(
  memberId: Expression<string>,
  teamId: Expression<string | null>,
  instant: Expression<Date>,
): Expression<SqlBool> {
  const eb = expressionBuilder<DB>();
  const isBeforeNextPeriod = eb
    .selectFrom('playerPeriods as period')
    .select(period => period('period.joinedAt', '>=', instant).as('isBefore'))
    .where('period.memberId', '=', memberId)
    .where('period.teamId', '=', teamId)
    .where(period => period('period.leftAt', 'is', null).or('period.leftAt', '>=', instant))
    .orderBy('period.leftAt')
    .limit(1)
    .$asScalar();
  return eb(isBeforeNextPeriod, 'is', true);
}
