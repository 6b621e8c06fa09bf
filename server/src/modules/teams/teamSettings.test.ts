import { expect, it } from 'vitest';

import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

it.each([
  ['trainer', 'matchesAndEvents'],
  ['manager', 'matchesAndEvents'],
  ['admin', 'matchesAndEvents'],
  ['captain', undefined],
  ['otherTeamCoach', undefined],
] as const)("gives %s a new team's reminderScope as %s", async (actorType, expectedScope) => {
  const team = await createClubTeam(server);

  const { body } = await server.request('getTeam', {
    as: await createActor(team, actorType),
    params: { id: team.id },
  });

  expect(body.settings?.reminderScope).toBe(expectedScope);
});

it('keeps the settings that a request omits', async () => {
  const team = await createClubTeam(server);
  const request = { as: await createActor(team, 'manager'), params: { id: team.id } };

  for (const body of [{ requiredPlayerCount: 11 }, { reminderScope: 'off' }, {}] as const) {
    expect((await server.request('updateTeamSettings', { ...request, body })).status).toBe(204);
  }

  const { body } = await server.request('getTeam', request);
  expect(body.settings).toEqual({ requiredPlayerCount: 11, reminderScope: 'off' });
});
