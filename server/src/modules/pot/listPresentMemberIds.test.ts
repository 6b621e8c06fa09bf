import { expect, it } from 'vitest';

import { createTraining } from '@dev/testing/factories/activities';
import type { TestTeam } from '@dev/testing/factories/clubs';
import type { TestMember } from '@dev/testing/factories/members';
import { createPotTeam } from '@dev/testing/factories/pot';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function getPresentMemberIds(as: TestMember, { id }: TestTeam) {
  return (await server.request('getPot', { as, params: { id } })).body.presentMemberIds;
}

async function createAttendedTraining() {
  const { team, manager, player } = await createPotTeam(server);
  const training = await createTraining(team, { startsAt: server.clock.now().toISOString() });
  await sendAnswer(server, training, player);
  return { team, manager, player, training };
}

it("lists the members who are present at today's activity", async () => {
  const { team, manager, player, training } = await createAttendedTraining();
  await sendAnswer(server, training, manager, { state: 'absent' });

  expect(await getPresentMemberIds(manager, team)).toEqual([player.id]);
});

it("ignores tomorrow's activity", async () => {
  const { team, manager, player } = await createPotTeam(server);
  await sendAnswer(server, await createTraining(team), player);

  expect(await getPresentMemberIds(manager, team)).toEqual([]);
});

it('ignores a cancelled activity', async () => {
  const { team, manager, training } = await createAttendedTraining();
  await server.db
    .updateTable('activities')
    .set({ status: 'cancelled' })
    .where('id', '=', training.id)
    .execute();

  expect(await getPresentMemberIds(manager, team)).toEqual([]);
});

it('omits presentMemberIds for a player', async () => {
  const { team, player } = await createAttendedTraining();

  expect(await getPresentMemberIds(player, team)).toBeUndefined();
});
