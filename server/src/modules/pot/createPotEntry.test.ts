import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import type { TestTeam } from '@dev/testing/factories/clubs';
import {
  createMember,
  createParent,
  createTeamMember,
  removeTeamRoles,
  type TestMember,
} from '@dev/testing/factories/members';
import { createPotEntry, createPotTeam } from '@dev/testing/factories/pot';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

function postEntry(as: TestMember, team: TestTeam, fields = {}) {
  const body = { id: randomUUID(), teamId: team.id, kind: 'beer' as const, ...fields };
  return server.request('createPotEntry', { as, body });
}

function setBeerPrice(as: TestMember, team: TestTeam, beerCents: number | null) {
  const body = { beerCents, lemonadeCents: 100 };
  return server.request('setPotPrices', { as, params: { id: team.id }, body });
}

async function getPot(as: TestMember, team: TestTeam) {
  return (await server.request('getPot', { as, params: { id: team.id } })).body;
}

describe('POST /pot/entries', () => {
  it('results in balanceCents 550 after a deposit of 1000 and 3 beers of 150', async () => {
    const { team, manager, player } = await createPotTeam(server);
    await postEntry(manager, team, { kind: 'deposit', amountCents: 1000, memberId: player.id });

    const { body } = await postEntry(player, team, { units: 3 });

    expect(body).toMatchObject({ memberId: player.id, units: 3, amountCents: 450, voided: false });
    expect(await getPot(player, team)).toMatchObject({ balanceCents: 550, ownBalanceCents: 550 });
  });

  it('returns drinkPriceChanged and logs nothing for another expectedPriceCents', async () => {
    const { team, player } = await createPotTeam(server, { beerCents: 200 });

    const response = await postEntry(player, team, { units: 4, expectedPriceCents: 150 });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'drinkPriceChanged', priceCents: 200 },
    });
    expect(await getPot(player, team)).toMatchObject({ latestEntries: [] });
  });

  it('accepts the expectedPriceCents of a saved entry in a retry after a price change', async () => {
    const { team, manager, player } = await createPotTeam(server);
    const fields = { id: randomUUID(), units: 4, expectedPriceCents: 150 };
    await postEntry(player, team, fields);
    await setBeerPrice(manager, team, 200);

    const { body } = await postEntry(player, team, fields);

    expect(body.amountCents).toBe(600);
  });

  it('ignores a price sent by the client', async () => {
    const { team, player } = await createPotTeam(server);

    const { body } = await postEntry(player, team, { kind: 'lemonade', amountCents: -5 });

    expect(body).toMatchObject({ units: 1, amountCents: 100 });
  });

  it.each([
    [{ units: 0 }, { units: 'tooSmall:1' }],
    [{ units: 25 }, { units: 'tooLarge:24' }],
    [{ units: 1.5 }, { units: 'invalid' }],
    [{ kind: 'deposit' }, { amountCents: 'required' }],
    [{ kind: 'deposit', amountCents: 0 }, { amountCents: 'required' }],
    [{ kind: 'deposit', amountCents: -500, note: ' ' }, { note: 'required' }],
  ])('returns 422 for %j', async (fields, fieldErrors) => {
    const { team, manager } = await createPotTeam(server);

    const response = await postEntry(manager, team, fields);

    expect(response).toMatchObject({ status: 422, body: { fieldErrors } });
  });

  it('returns drinkPriceMissing for a drink without a price', async () => {
    const { team, player } = await createPotTeam(server, { beerCents: null });

    const response = await postEntry(player, team);

    expect(response.body.code).toBe('drinkPriceMissing');
  });

  it('sets loggedByName when a manager logs for another member', async () => {
    const { team, manager, player } = await createPotTeam(server);

    const { body } = await postEntry(manager, team, { memberId: player.id });

    expect(body).toMatchObject({
      memberName: player.name,
      loggedByName: manager.name,
      isLoggedByCaller: true,
    });
  });

  it.each(['player', 'coach'] as const)('limits a %s to their own drinks', async role => {
    const { team, player } = await createPotTeam(server);
    const caller = await createTeamMember(team, role, { isAdmin: true });

    const responses = await Promise.all([
      postEntry(caller, team),
      postEntry(caller, team, { memberId: player.id }),
      postEntry(caller, team, { kind: 'deposit', amountCents: 1000 }),
      setBeerPrice(caller, team, 1),
    ]);

    expect(responses.map(response => response.status)).toEqual([200, 403, 403, 403]);
  });

  it('returns 403 to parents and to members outside the team', async () => {
    const { team, player } = await createPotTeam(server);
    const callers = [
      await createParent(player),
      await createTeamMember(team, 'parent'),
      await createMember(team.club),
    ];

    const responses = await Promise.all(callers.map(caller => postEntry(caller, team)));

    expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
  });

  it("returns 404 for another club's team or member", async () => {
    const { team, manager } = await createPotTeam(server);
    const other = await createPotTeam(server);

    const teamResponse = await postEntry(manager, other.team);
    const memberResponse = await postEntry(manager, team, { memberId: other.player.id });

    expect([teamResponse.status, memberResponse.status]).toEqual([404, 404]);
  });

  describe('for a member who has left', () => {
    async function setUpFormerMember() {
      const { team, manager, player } = await createPotTeam(server);
      await createPotEntry(team, player, { kind: 'deposit', amountCents: 500 });
      await removeTeamRoles(team, player);
      return { team, manager, memberId: player.id };
    }

    it('returns notPotMember for a drink', async () => {
      const { team, manager, memberId } = await setUpFormerMember();

      const { body } = await postEntry(manager, team, { memberId });

      expect(body.code).toBe('notPotMember');
    });

    it('stores a refund', async () => {
      const { team, manager, memberId } = await setUpFormerMember();
      const refund = { memberId, kind: 'deposit', amountCents: -500, note: 'Paid back' };

      const { body } = await postEntry(manager, team, refund);

      expect(body).toMatchObject(refund);
    });
  });

  it('returns the stored entry for a retry after its price was removed', async () => {
    const { team, manager, player } = await createPotTeam(server);
    const first = await postEntry(player, team);
    await setBeerPrice(manager, team, null);

    const retry = await postEntry(player, team, { id: first.body.id });

    expect(retry.body).toEqual(first.body);
  });

  it.each([
    { amountCents: 1000, expectedNote: 'Bank transfer' },
    { amountCents: 500, expectedNote: 'Cash' },
  ])(
    'stores note $expectedNote after a retry of a 1000 cent deposit with $amountCents',
    async ({ amountCents, expectedNote }) => {
      const { team, manager } = await createPotTeam(server);
      const deposit = { id: randomUUID(), kind: 'deposit', amountCents: 1000, note: 'Cash' };
      await postEntry(manager, team, deposit);

      await postEntry(manager, team, { ...deposit, amountCents, note: 'Bank transfer' });

      expect((await getPot(manager, team)).latestEntries).toMatchObject([
        { amountCents: 1000, note: expectedNote },
      ]);
    },
  );

  it("returns 409 for the id of another caller's entry", async () => {
    const { team, manager, player } = await createPotTeam(server);
    const { id } = await createPotEntry(team, manager);

    const response = await postEntry(player, team, { id });

    expect(response.status).toBe(409);
  });

  it('applies a price change to later entries only', async () => {
    const { team, manager, player } = await createPotTeam(server);
    await postEntry(player, team);

    await setBeerPrice(manager, team, 200);
    await postEntry(player, team);

    const { latestEntries } = await getPot(player, team);
    expect(latestEntries.map(entry => entry.amountCents)).toEqual([200, 150]);
  });
});
