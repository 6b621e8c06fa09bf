import { describe, expect, it } from 'vitest';

import { createTeam } from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createParent,
  removeTeamRoles,
} from '@dev/testing/factories/members';
import { createPotEntry, createPotTeam } from '@dev/testing/factories/pot';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('GET /teams/:id/pot', () => {
  it('lists each member once, lowest balance first', async () => {
    const { team, manager, player } = await createPotTeam(server);
    await addTeamRole(team, manager, 'player');
    await createPotEntry(team, manager);

    const { body } = await server.request('getPot', { as: manager, params: { id: team.id } });

    expect(body).toMatchObject({
      balanceCents: -150,
      prices: { beerCents: 150, lemonadeCents: 100 },
      canLogDrink: true,
      canManage: true,
      members: [
        { name: manager.name, balanceCents: -150, isManager: true },
        { name: player.name, balanceCents: 0, isManager: false },
      ],
    });
  });

  it("is read-only for a player's parent", async () => {
    const { team, player } = await createPotTeam(server);
    await createPotEntry(team, player);
    const parent = await createParent(player);

    const { body } = await server.request('getPot', { as: parent, params: { id: team.id } });

    expect(body).toMatchObject({
      ownBalanceCents: null,
      canLogDrink: false,
      canManage: false,
      latestEntries: [{ canVoid: false, voidableUntil: null }],
    });
  });

  it.each(['getPot', 'listPotEntries'] as const)(
    '%s returns 403 to an outside admin',
    async name => {
      const { team } = await createPotTeam(server);
      const admin = await createAdmin(team.club);

      const response = await server.request(name, { as: admin, params: { id: team.id } });

      expect(response.status).toBe(403);
    },
  );

  it('lists a member who has left until their balance is zero', async () => {
    const { team, manager, player } = await createPotTeam(server);
    await createPotEntry(team, player);
    await removeTeamRoles(team, player);
    const request = { as: manager, params: { id: team.id } };

    const unsettled = await server.request('getPot', request);
    await createPotEntry(team, player, { kind: 'deposit', amountCents: 150 });
    const settled = await server.request('getPot', request);

    expect(unsettled.body.members[0]).toMatchObject({ memberId: player.id, hasLeft: true });
    expect(settled.body.members).toMatchObject([{ memberId: manager.id }]);
  });
});

describe('GET /teams/:id/pot/entries', () => {
  it('pages entries with equal timestamps newest first', async () => {
    const { team, player } = await createPotTeam(server);
    const expectedIds = [];
    for (let index = 0; index < 35; index++) {
      expectedIds.unshift((await createPotEntry(team, player)).id);
    }
    const request = { as: player, params: { id: team.id } };

    const { body: firstPage } = await server.request('listPotEntries', request);
    const query = { cursor: firstPage.nextCursor };
    const { body: lastPage } = await server.request('listPotEntries', { ...request, query });

    expect([...firstPage.items, ...lastPage.items].map(entry => entry.id)).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeUndefined();
  });
});

describe('GET /pots', () => {
  it("lists the pots of the caller's and their children's teams", async () => {
    const { team, player } = await createPotTeam(server);
    await createPotEntry(team, player);
    const parent = await createParent(player);
    await addTeamRole(await createTeam(team.club, { name: 'Dames 2' }), parent, 'player');
    await createTeam(team.club, { name: 'Heren 1' });

    const { body } = await server.request('listPots', { as: parent });

    expect(body.items).toMatchObject([
      { team: { name: 'Dames 2' }, ownBalanceCents: 0, prices: { beerCents: null } },
      { team: { name: team.name }, ownBalanceCents: null, balanceCents: -150 },
    ]);
  });
});
