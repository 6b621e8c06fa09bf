import { describe, expect, it } from 'vitest';

import { createEvent, createMatch, createTask } from '@dev/testing/factories/activities';
import { createRotaScenario } from '@dev/testing/rotaScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpTeam() {
  const scenario = await createRotaScenario(server);
  const request = { as: scenario.smit.child, params: { id: scenario.team.id } };
  const getTeamTasks = async () => (await server.request('listTeamTasks', request)).body;
  return { ...scenario, getTeamTasks };
}

describe('GET /teams/:id/tasks', () => {
  it('lists the tasks of matches and events by start', async () => {
    const { team, match, getTeamTasks } = await setUpTeam();
    const event = await createEvent(team, { startsAt: '2026-08-01T00:30:00+02:00' });
    await createTask(match);
    await createTask(event);

    expect((await getTeamTasks()).items).toMatchObject([
      { eventId: event.id },
      { matchId: match.id },
    ]);
  });

  it.each([
    { startsAt: '2026-07-31T23:30:00+02:00' },
    { startsAt: '2027-08-01T00:30:00+02:00' },
    { status: 'cancelled' },
  ] as const)('omits the task of a match with %o', async overrides => {
    const { team, getTeamTasks } = await setUpTeam();
    await createTask(await createMatch(team, overrides));

    expect((await getTeamTasks()).items).toEqual([]);
  });

  it('lists an activity without tasks only when it is an upcoming match', async () => {
    const { team, match, getTeamTasks } = await setUpTeam();
    await createEvent(team);
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });

    expect((await getTeamTasks()).activities).toMatchObject([{ id: match.id }]);
  });

  it('lists the families of the players', async () => {
    const { getTeamTasks } = await setUpTeam();

    expect((await getTeamTasks()).families).toMatchObject([
      { assignees: [{ name: 'Anouk Bakker' }], children: [{ name: 'Noor Bakker' }] },
      { assignees: [{ name: 'Anouk Smit' }], children: [{ name: 'Noor Smit' }] },
    ]);
  });
});
