import { describe, expect, it } from 'vitest';

import { createMatch, createTask } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { addTeamRole, createParent, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpMatch() {
  const team = await createClubTeam(server);
  const match = await createMatch(team);
  const as = await createTeamMember(team, 'manager', { name: 'Anouk Bakker' });
  const player = await createTeamMember(team, 'player', { name: 'Isa Smit' });
  const parent = await createParent(player, { name: 'Marieke Smit' });
  await createDevice(parent);
  return { team, match, as, player, parent, params: { id: match.id } };
}

describe('GET /matches/:id/task-candidates', () => {
  it('orders the distinct candidates by taskCount, with those who have a parent last', async () => {
    const { team, match, as, params, player } = await setUpMatch();
    await addTeamRole(team, player, 'captain');
    await createTask(match, { assigneeId: as.id });

    const { body } = await server.request('listTaskCandidates', { as, params });

    expect(body.items).toMatchObject([
      { name: 'Marieke Smit', childNames: ['Isa Smit'], taskCount: 0 },
      { name: 'Anouk Bakker', taskCount: 1 },
      { name: 'Isa Smit', childNames: [], taskCount: 0 },
    ]);
  });

  it.each([
    [{ startsAt: '2026-07-31T23:30:00+02:00' }, 0],
    [{ startsAt: '2026-08-01T00:30:00+02:00' }, 1],
    [{ startsAt: '2027-08-01T00:30:00+02:00' }, 0],
    [{ status: 'cancelled' }, 0],
  ] as const)('counts a task in a match with %o as %i', async (overrides, expectedCount) => {
    const { team, as, params, parent } = await setUpMatch();
    await createTask(await createMatch(team, overrides), { assigneeId: parent.id });

    const { body } = await server.request('listTaskCandidates', { as, params });

    expect(body.items.find(({ id }) => id === parent.id)?.taskCount).toBe(expectedCount);
  });

  it('reports a clash only for a candidate who plays in another match', async () => {
    const { team, as, params, parent } = await setUpMatch();
    const parentTeam = await createTeam(team.club, { name: 'Dames 2' });
    await addTeamRole(parentTeam, parent, 'player');
    await createMatch(parentTeam);

    const { body } = await server.request('listTaskCandidates', { as, params });

    expect(body.items.filter(({ clash }) => clash)).toMatchObject([
      { id: parent.id, clash: { type: 'plays' } },
    ]);
  });
});
