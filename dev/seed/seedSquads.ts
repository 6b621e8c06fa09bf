import { playerRoles } from '@stickside/contract';

import type { DemoClub } from './DemoClub';
import { demoTeams } from './demoTeams';
import { getMatchId } from './seedMatches';
import { listTeamMemberIds } from './seedMembers';

/** Gives each team shirt numbers, a keeper and a required size. MO14-1's keeper misses its next match. */
export async function seedSquads(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  for (const { name } of demoTeams) {
    const teamId = getId(name);
    const playerIds = await listTeamMemberIds(demo, name, playerRoles);
    const players = playerIds.map((memberId, index) => ({
      clubId,
      teamId,
      memberId,
      // 7 and 19 are coprime, so up to 19 players get distinct numbers.
      shirtNumber: ((index * 7) % 19) + 1,
      isKeeper: index === 0,
    }));
    await db.insertInto('playerDetails').values(players).execute();
    await db
      .updateTable('teams')
      .set({ requiredPlayerCount: name.includes('O10') ? 6 : 11 })
      .where('id', '=', teamId)
      .execute();
  }
  const keeperIds = db.selectFrom('playerDetails').select('memberId').where('isKeeper', '=', true);
  await db
    .updateTable('attendance')
    .set({ state: 'absent', reason: 'Ankle' })
    .where('activityId', '=', getMatchId(demo, 'MO14-1', 0))
    .where('memberId', 'in', keeperIds)
    .execute();
}
