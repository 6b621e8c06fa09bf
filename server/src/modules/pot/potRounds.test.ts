import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { removeTeamRoles } from '@dev/testing/factories/members';
import { createPotEntry, createPotTeam } from '@dev/testing/factories/pot';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { PotPrices } from '@stickside/contract';

const server = setUpTestServer();

/** The round is 2 beers for the player and 1 lemonade for the manager: 400 cents. */
async function createRoundScenario() {
  const { team, manager: as, player } = await createPotTeam(server);
  const params = { id: team.id };
  const key = { id: randomUUID(), teamId: team.id };
  const drinks = [
    { memberId: as.id, kind: 'lemonade' as const, units: 1, expectedPriceCents: 100 },
    { memberId: player.id, kind: 'beer' as const, units: 2, expectedPriceCents: 150 },
  ];
  return {
    team,
    player,
    roundId: key.id,
    postRound: () => server.request('createPotRound', { as, body: { ...key, drinks } }),
    voidRound: () => server.request('voidPotRound', { as, body: key }),
    setPrices: (body: Partial<PotPrices>) => server.request('setPotPrices', { as, params, body }),
    getBalance: async () => (await server.request('getPot', { as, params })).body.balanceCents,
  };
}

describe('POST /pot/rounds', () => {
  it('logs an entry for each drink, on the balance of its member', async () => {
    const { postRound, roundId } = await createRoundScenario();

    const { body } = await postRound();

    expect(body.items).toMatchObject([
      { roundId, memberName: 'Sofía García', amountCents: 100, loggedByName: null },
      { roundId, memberName: 'Daan de Wit', amountCents: 300, loggedByName: 'Sofía García' },
    ]);
  });

  it('counts concurrent requests with one id once', async () => {
    const { postRound, getBalance } = await createRoundScenario();

    const responses = await Promise.all([postRound(), postRound(), postRound()]);

    expect(responses.map(({ body }) => body.items.length)).toEqual([2, 2, 2]);
    expect(await getBalance()).toBe(-400);
  });

  it('returns the stored entries for a retry after a price change and an ended role', async () => {
    const { team, player, postRound, setPrices } = await createRoundScenario();
    const firstResponse = await postRound();
    await setPrices({ beerCents: 200 });
    await removeTeamRoles(team, player);

    const { body } = await postRound();

    expect(body).toEqual(firstResponse.body);
  });

  it.each([
    [200, 'drinkPriceChanged'],
    [null, 'drinkPriceMissing'],
  ])('logs nothing when beerCents has become %s', async (beerCents, expectedCode) => {
    const { postRound, setPrices, getBalance } = await createRoundScenario();
    await setPrices({ beerCents });

    const { body } = await postRound();

    expect(body.code).toBe(expectedCode);
    expect(await getBalance()).toBe(0);
  });

  it('accepts the id of a rejected round', async () => {
    const { postRound, setPrices, getBalance } = await createRoundScenario();
    await setPrices({ beerCents: 200 });
    await postRound();
    await setPrices({ beerCents: 150 });

    await postRound();

    expect(await getBalance()).toBe(-400);
  });

  it('logs nothing and returns memberIds when a member has left', async () => {
    const { team, player, postRound, getBalance } = await createRoundScenario();
    await removeTeamRoles(team, player);

    const { body } = await postRound();

    expect(body).toMatchObject({ code: 'notPotMember', memberIds: [player.id] });
    expect(await getBalance()).toBe(0);
  });

  it('lets a member void their own entry of a round', async () => {
    const { player, postRound, getBalance } = await createRoundScenario();
    const { body } = await postRound();

    await server.request('voidPotEntry', { as: player, params: { id: body.items[1]?.id ?? '' } });

    expect(await getBalance()).toBe(-100);
  });
});

describe('POST /pot/rounds/void', () => {
  it("voids the round's entries and no others", async () => {
    const { team, player, postRound, voidRound, getBalance } = await createRoundScenario();
    await createPotEntry(team, player);
    await postRound();

    await voidRound();

    expect(await getBalance()).toBe(-150);
  });

  it('makes a round that arrives afterwards log nothing', async () => {
    const { postRound, voidRound, getBalance } = await createRoundScenario();
    await voidRound();

    const { body } = await postRound();

    expect(body.items).toEqual([]);
    expect(await getBalance()).toBe(0);
  });

  it('returns voidPeriodEnded after 24 hours', async () => {
    const { postRound, voidRound, getBalance } = await createRoundScenario();
    await postRound();
    server.clock.advanceMinutes(24 * 60 + 1);

    const { body } = await voidRound();

    expect(body.code).toBe('voidPeriodEnded');
    expect(await getBalance()).toBe(-400);
  });
});
