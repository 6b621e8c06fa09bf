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

  expect(body.reminderScope).toBe(expectedScope);
});
