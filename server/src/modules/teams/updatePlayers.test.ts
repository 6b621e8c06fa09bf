import { describe, expect, it } from 'vitest';

import { createClubTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createTeamMember,
  removeTeamRoles,
} from '@dev/testing/factories/members';
import { MemberImporter } from '@dev/testing/MemberImporter';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { PlayerChanges } from '@stickside/contract';

const server = setUpTestServer();
const keeperDetails = { shirtNumber: 1, isKeeper: true };

/** `player` has `keeperDetails`. */
async function setUpTeam() {
  const team = await createClubTeam(server);
  const admin = await createAdmin(team.club);
  const coach = await createTeamMember(team, 'coach');
  const player = await createTeamMember(team, 'player', { name: 'Roos Demir', memberNumber: '7' });
  const params = { id: team.id };
  const updatePlayers = (...players: PlayerChanges[]) =>
    server.request('updateTeamPlayers', { as: coach, params, body: { players } });
  async function readPlayer(memberId = player.id) {
    const { body } = await server.request('getTeamPlayers', { as: admin, params });
    return body.items.find(({ id }) => id === memberId);
  }
  await updatePlayers({ memberId: player.id, ...keeperDetails });
  return { team, admin, coach, player, params, updatePlayers, readPlayer };
}

describe('PATCH /teams/:id/players', () => {
  it('keeps a field that the request omits', async () => {
    const { player, updatePlayers, readPlayer } = await setUpTeam();

    await updatePlayers({ memberId: player.id, shirtNumber: 0 });

    expect(await readPlayer()).toMatchObject({ shirtNumber: 0, isKeeper: true });
  });

  it('removes a shirt number that is null', async () => {
    const { player, updatePlayers, readPlayer } = await setUpTeam();

    await updatePlayers({ memberId: player.id, shirtNumber: null });

    expect(await readPlayer()).not.toHaveProperty('shirtNumber');
  });

  it('skips a member without a player role, and saves the others', async () => {
    const { team, coach, player, updatePlayers, readPlayer } = await setUpTeam();

    await updatePlayers(
      { memberId: coach.id, shirtNumber: 5 },
      { memberId: player.id, shirtNumber: 6 },
    );

    await addTeamRole(team, coach, 'player');
    expect(await readPlayer(coach.id)).not.toHaveProperty('shirtNumber');
    expect(await readPlayer()).toMatchObject({ shirtNumber: 6 });
  });
});

describe("a player's details", () => {
  it('give the profile its shirt number', async () => {
    const { team, coach, player } = await setUpTeam();

    const { body } = await server.request('getMember', { as: coach, params: { id: player.id } });

    expect(body.teams).toMatchObject([{ id: team.id, shirtNumber: 1 }]);
  });

  it('remain when the player role ends before the captain role is added', async () => {
    const { admin, player, params, readPlayer } = await setUpTeam();
    const memberId = player.id;

    await server.request('removeTeamRole', {
      as: admin,
      params: { ...params, memberId, role: 'player' },
    });
    await server.request('addTeamRole', { as: admin, params, body: { memberId, role: 'captain' } });

    expect(await readPlayer()).toMatchObject({ roles: ['captain'], ...keeperDetails });
  });

  it('remain after an import that replaces the role', async () => {
    const { admin, readPlayer } = await setUpTeam();

    await new MemberImporter(server, admin).saveFile(
      ['Member number,Name,Team,Role', '7,Roos Demir,MO14-1,captain'],
      { endMissingRoles: true },
    );

    expect(await readPlayer()).toMatchObject({ roles: ['captain'], ...keeperDetails });
  });

  it('are omitted once the player is only staff', async () => {
    const { team, player, readPlayer } = await setUpTeam();

    await removeTeamRoles(team, player);
    await addTeamRole(team, player, 'trainer');

    expect(await readPlayer()).not.toHaveProperty('shirtNumber');
  });

  it('are deleted with the account', async () => {
    const { player } = await setUpTeam();

    await server.request('deleteMe', { as: player });

    const details = server.db.selectFrom('playerDetails').where('memberId', '=', player.id);
    expect(await details.selectAll().execute()).toEqual([]);
  });
});
