import { canEditTeamSettings, playerRoles, type PlayerChanges } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed } from '../../errors';
import { assertClubMember } from '../directory/memberQueries';
import { lockTeam } from '../directory/teamQueries';

/**
 * Saves the given fields of each of `players`. A member who no longer plays in team `teamId` is
 * skipped, so that a role that ended while the form was open does not reject the other changes.
 */
export async function updatePlayers(
  context: MemberContext<Transaction>,
  teamId: string,
  players: PlayerChanges[],
): Promise<void> {
  const { db, club, caller } = context;
  await lockTeam(context, teamId);
  assertAllowed(canEditTeamSettings(caller, teamId), `edit the players of team ${teamId}`);
  const roles = await db
    .selectFrom('teamRoles')
    .select('memberId')
    .where('teamId', '=', teamId)
    .where('role', 'in', playerRoles)
    .forKeyShare()
    .execute();
  for (const { memberId, shirtNumber, isKeeper } of players) {
    if (!roles.some(role => role.memberId === memberId)) {
      await assertClubMember(context, memberId);
      continue;
    }
    const values = { clubId: club.id, teamId, memberId, shirtNumber, isKeeper };
    await db
      .insertInto('playerDetails')
      .values(values)
      .onConflict(conflict => conflict.columns(['teamId', 'memberId']).doUpdateSet(values))
      .execute();
  }
}
