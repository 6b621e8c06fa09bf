import { expressionBuilder, type Expression } from 'kysely';

import { playerRoles } from '@stickside/contract';

import type { DB } from '../../db/tables';

const eb = expressionBuilder<DB>();

/** Selects each current player role, with its row of `playerDetails` where one exists. */
export function selectPlayerRoles() {
  return eb
    .selectFrom('teamRoles as playerRole')
    .leftJoin('playerDetails', join =>
      join
        .onRef('playerDetails.teamId', '=', 'playerRole.teamId')
        .onRef('playerDetails.memberId', '=', 'playerRole.memberId'),
    )
    .where('playerRole.role', 'in', playerRoles);
}

/**
 * Whether `memberId` keeps goal in team `teamId`. A member who does not play in that team, such as
 * a substitute, does so when they keep goal in any team of their own.
 */
export function isKeeperFor(memberId: Expression<string>, teamId: Expression<string> | string) {
  const keeperFlag = selectPlayerRoles()
    .select('playerDetails.isKeeper')
    .where('playerRole.memberId', '=', memberId)
    .orderBy(role => role('playerRole.teamId', '=', teamId), 'desc')
    .orderBy('playerDetails.isKeeper', order => order.desc().nullsLast())
    .limit(1)
    .$asScalar();
  return eb.fn.coalesce(keeperFlag, eb.lit<boolean>(false));
}

export function hasKeeper(teamId: Expression<string>) {
  return eb.exists(
    selectPlayerRoles()
      .select('playerRole.memberId')
      .where('playerRole.teamId', '=', teamId)
      .where('playerDetails.isKeeper', '=', true),
  );
}
