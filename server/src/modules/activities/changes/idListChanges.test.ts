import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  assignMember,
  createEvent,
  createMatch,
  createTraining,
} from '@dev/testing/factories/activities';
import { createClubTeam, createLocation } from '@dev/testing/factories/clubs';
import { addTeamRole, createAdmin, createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { maxTrainerCount } from '@stickside/contract';

const server = setUpTestServer();

it.each([
  ['updateTraining', createTraining],
  ['updateEvent', createEvent],
  ['updateMatch', createMatch],
] as const)(
  '%s keeps a location that locationChanges does not name',
  async (routeName, createActivity) => {
    const team = await createClubTeam(server);
    const as = await createAdmin(team.club);
    await addTeamRole(team, as, 'manager');
    const removed = await createLocation(team.club, { name: 'Pitch 1' });
    const kept = await createLocation(team.club, { name: 'Pitch 2' });
    const added = await createLocation(team.club, { name: 'Pitch 3' });
    const { id } = await createActivity(team, { locationIds: [removed.id, kept.id] });

    const { body } = await server.request(routeName, {
      as,
      params: { id },
      body: { locationChanges: { addedIds: [added.id], removedIds: [removed.id] } },
    });

    expect(body.locationIds).toEqual([kept.id, added.id]);
  },
);

async function setUpTraining() {
  const team = await createClubTeam(server);
  const training = await createTraining(team);
  const as = await createMember(team.club);
  await assignMember(training, as, 'trainer');
  return { as, params: { id: training.id } };
}

it('keeps a trainer that trainerChanges does not name', async () => {
  const request = await setUpTraining();
  const { id } = await createMember(request.as.club);

  const { body } = await server.request('updateTraining', {
    ...request,
    body: { trainerChanges: { addedIds: [id] } },
  });

  expect(new Set(body.trainerIds)).toEqual(new Set([request.as.id, id]));
});

it('rejects trainerChanges that exceed maxTrainerCount together with the stored trainers', async () => {
  const request = await setUpTraining();
  const addedIds = Array.from({ length: maxTrainerCount }, () => randomUUID());

  const { body } = await server.request('updateTraining', {
    ...request,
    body: { trainerChanges: { addedIds } },
  });

  expect(body.fieldErrors).toEqual({ trainerIds: 'tooMany:20' });
});

it('accepts the removal of a location and a trainer that no longer exist', async () => {
  const request = await setUpTraining();
  const changes = { removedIds: [randomUUID()] };

  const { status } = await server.request('updateTraining', {
    ...request,
    body: { locationChanges: changes, trainerChanges: changes },
  });

  expect(status).toBe(200);
});
