import { expect, it } from 'vitest';

import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin } from '@dev/testing/factories/members';
import { createPotEntry, createPotTeam } from '@dev/testing/factories/pot';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpDebt(amountCents = 450) {
  const { team, manager, player } = await createPotTeam(server);
  await createPotEntry(team, player, { amountCents });
  await createDevice(manager, { token: manager.id });
  const expectedPush = { token: manager.id, body: 'MO14-1: a former member still owes €4.50.' };
  return { team, player, expectedPush };
}

it("lists a member's debt", async () => {
  const { team, player: as } = await setUpDebt();

  const { body } = await server.request('listPotBalances', { as, params: { id: as.id } });

  expect(body.items).toMatchObject([{ team: { id: team.id }, balanceCents: -450 }]);
});

it('notifies the manager of the debt of a deleted account', async () => {
  const { player, expectedPush } = await setUpDebt();

  await server.request('deleteMe', { as: player });

  expect(await server.deliverNotifications()).toMatchObject([expectedPush]);
});

it('notifies the manager once when an admin retries anonymizeMember', async () => {
  const { team, player, expectedPush } = await setUpDebt();
  const request = { as: await createAdmin(team.club), params: { id: player.id } };

  await server.request('anonymizeMember', request);
  await server.request('anonymizeMember', request);

  expect(await server.deliverNotifications()).toMatchObject([expectedPush]);
});

it('notifies nobody of a zero balance', async () => {
  const { player } = await setUpDebt(0);

  await server.request('deleteMe', { as: player });

  expect(await server.deliverNotifications()).toEqual([]);
});
