import { describe, expect, it } from 'vitest';

import { createActor } from '@dev/testing/factories/actors';
import { createParent } from '@dev/testing/factories/members';
import { createPotEntry, createPotTeam } from '@dev/testing/factories/pot';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('POST /pot/entries/:id/void', () => {
  it.each(['player', 'manager'] as const)(
    'keeps an entry that the %s voids in the history, outside the balance',
    async role => {
      const pot = await createPotTeam(server);
      const { id } = await createPotEntry(pot.team, pot.player);

      await server.request('voidPotEntry', { as: pot[role], params: { id } });

      const { body } = await server.request('getPot', {
        as: pot[role],
        params: { id: pot.team.id },
      });
      expect(body.balanceCents).toBe(0);
      expect(body.latestEntries).toMatchObject([{ id, voided: true, canVoid: false }]);
    },
  );

  it.each([
    { ageMinutes: 1440, status: 200, canVoid: true, voidableUntil: '2027-03-12T12:00:00.000Z' },
    { ageMinutes: 1441, status: 403, canVoid: false, voidableUntil: null },
  ])('returns $status after $ageMinutes minutes, consistent with canVoid', async testCase => {
    const { ageMinutes, status, ...expectedFlags } = testCase;
    const { team, manager, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, player);
    server.clock.advanceMinutes(ageMinutes);

    const pot = await server.request('getPot', { as: manager, params: { id: team.id } });
    const response = await server.request('voidPotEntry', { as: manager, params: { id } });

    expect(pot.body.latestEntries).toMatchObject([expectedFlags]);
    expect(response.status).toBe(status);
  });

  it.each([
    ['player', 403],
    ['manager', 200],
  ] as const)('for a refund returns to the %s %i', async (role, expectedStatus) => {
    const pot = await createPotTeam(server);
    const { id } = await createPotEntry(pot.team, pot.player, {
      kind: 'deposit',
      amountCents: -500,
      note: 'Cash',
    });

    const response = await server.request('voidPotEntry', { as: pot[role], params: { id } });

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps the first caller as voidedByName', async () => {
    const { team, manager, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, player);
    await server.request('voidPotEntry', { as: manager, params: { id } });

    const { body } = await server.request('voidPotEntry', { as: player, params: { id } });

    expect(body.voidedByName).toBe(manager.name);
  });

  it('sets isVoidedByCaller only for the member who voided the entry', async () => {
    const { team, manager, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, player);

    const managerResponse = await server.request('voidPotEntry', { as: manager, params: { id } });
    const playerResponse = await server.request('voidPotEntry', { as: player, params: { id } });

    expect(managerResponse.body.isVoidedByCaller).toBe(true);
    expect(playerResponse.body.isVoidedByCaller).toBe(false);
  });

  it('accepts a retry after the 24 hours', async () => {
    const { team, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, player, { voided: true });
    server.clock.advanceMinutes(1441);

    const response = await server.request('voidPotEntry', { as: player, params: { id } });

    expect(response).toMatchObject({ status: 200, body: { voided: true } });
  });

  it.each([
    ['coach', 403],
    ['otherClubAdmin', 404],
  ] as const)('for actor %s returns %i', async (actorType, expectedStatus) => {
    const { team, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, player);
    const as = await createActor(team, actorType);

    const response = await server.request('voidPotEntry', { as, params: { id } });

    expect(response.status).toBe(expectedStatus);
  });

  it("returns 403 to the member's parent", async () => {
    const { team, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, player);
    const as = await createParent(player);

    expect((await server.request('voidPotEntry', { as, params: { id } })).status).toBe(403);
  });

  it("returns 404 to another club's manager", async () => {
    const { team, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, player);
    const { manager: as } = await createPotTeam(server);

    expect((await server.request('voidPotEntry', { as, params: { id } })).status).toBe(404);
  });
});
