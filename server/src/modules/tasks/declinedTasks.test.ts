import { describe, expect, it } from 'vitest';

import { createMatch, createTask } from '@dev/testing/factories/activities';
import { createTeam } from '@dev/testing/factories/clubs';
import { addTeamRole, createAdmin } from '@dev/testing/factories/members';
import { createRotaScenario } from '@dev/testing/rotaScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpDeclinedTask() {
  const { team, manager, bakker, smit } = await createRotaScenario(server);
  const match = await createMatch(team, { startsAt: '2027-06-05T10:00:00Z' });
  const params = { id: (await createTask(match, { assigneeId: bakker.parent.id })).id };
  await server.request('declineTask', { as: bakker.parent, params, body: { reason: 'No car' } });
  const getDeclinedTasks = async (as = manager) =>
    (await server.request('getHome', { as })).body.declinedTasks;
  return { match, manager, bakker, smit, params, getDeclinedTasks };
}

describe('a declined task', () => {
  it("is on the manager's Home, also beyond the agenda's range", async () => {
    const { match, getDeclinedTasks } = await setUpDeclinedTask();

    expect(await getDeclinedTasks()).toMatchObject([
      {
        task: { title: 'Driver', declines: [{ name: 'Anouk Bakker' }] },
        activity: { id: match.id },
      },
    ]);
  });

  it("is not on a parent's Home", async () => {
    const { smit, getDeclinedTasks } = await setUpDeclinedTask();

    expect(await getDeclinedTasks(smit.parent)).toBeUndefined();
  });

  it('stays on Home, without the decline, after a move to another day', async () => {
    const { match, params, getDeclinedTasks } = await setUpDeclinedTask();

    await server.request('updateMatch', {
      as: await createAdmin(match.team.club),
      params: { id: match.id },
      body: { startsAt: '2027-06-06T10:00:00Z' },
    });

    expect(await getDeclinedTasks()).toMatchObject([{ task: { ...params, declines: [] } }]);
  });

  it('stays on Home, without the name and the reason, after the account is deleted', async () => {
    const { match, bakker, getDeclinedTasks } = await setUpDeclinedTask();
    const memberId = bakker.parent.id;

    await server.request('anonymizeMember', {
      as: await createAdmin(match.team.club),
      params: { id: memberId },
    });

    expect((await getDeclinedTasks())?.[0]?.task.declines).toEqual([
      { memberId, name: 'Former member' },
    ]);
  });

  it('is omitted from Home when it is assigned', async () => {
    const { manager, smit, params, getDeclinedTasks } = await setUpDeclinedTask();

    await server.request('updateTask', {
      as: manager,
      params,
      body: { assigneeId: smit.parent.id },
    });

    expect(await getDeclinedTasks()).toBeUndefined();
  });

  it('is omitted from Home when its match is cancelled', async () => {
    const { manager, match, getDeclinedTasks } = await setUpDeclinedTask();

    await server.request('cancelMatch', { as: manager, params: { id: match.id } });

    expect(await getDeclinedTasks()).toBeUndefined();
  });

  it('is omitted from Home when its match ends', async () => {
    const { match, getDeclinedTasks } = await setUpDeclinedTask();

    server.clock.setTime(match.endsAt);

    expect(await getDeclinedTasks()).toBeUndefined();
  });

  it('sorts the candidate with hasDeclined last', async () => {
    const { manager, match } = await setUpDeclinedTask();

    const { body } = await server.request('listTaskCandidates', {
      as: manager,
      params: { id: match.id },
    });

    expect(body.items.at(-1)).toMatchObject({ name: 'Anouk Bakker', hasDeclined: true });
  });

  it('does not mark a candidate of the other side of an internal match', async () => {
    const { team, manager, bakker } = await createRotaScenario(server);
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });
    await addTeamRole(otherTeam, bakker.parent, 'coach');
    const match = await createMatch(otherTeam, { opponentTeamId: team.id });
    const { id } = await createTask(match, { assigneeId: bakker.parent.id });
    await server.request('declineTask', { as: bakker.parent, params: { id } });

    const { body } = await server.request('listTaskCandidates', {
      as: manager,
      params: { id: match.id },
    });

    expect(body.items).toContainEqual(
      expect.objectContaining({ id: bakker.parent.id, hasDeclined: false }),
    );
  });
});
