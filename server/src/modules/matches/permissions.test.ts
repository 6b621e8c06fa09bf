import { describe, expect, it } from 'vitest';

import { createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createActor, type ActorType } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { MatchChanges } from '@stickside/contract';

const server = setUpTestServer();

/** The match starts on Saturday at 10:15 club time, and the team meets at 09:30. */
async function setUpMatch(overrides: Parameters<typeof createMatch>[1] = {}) {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { startsAt: '2027-03-13T09:15:00Z', ...overrides });
  await createActivitySide(match, { meetAt: '2027-03-13T08:30:00Z', codes: ['5936YG'] });
  const admin = await createActor(team, 'admin');
  const player = await createTeamMember(team, 'player');
  const updateMatch = (body: MatchChanges, as = admin) =>
    server.request('updateMatch', { as, params: { id: match.id }, body });
  return { team, match, player, updateMatch, device: await createDevice(player) };
}

describe('match field permissions', () => {
  it.each<[ActorType, MatchChanges, number]>([
    ['admin', { opponent: 'Kievit', refereeCodes: ['R77'] }, 200],
    ['coach', { referees: ['Jan'], refereeMemberIds: [], scoreHome: 1, scoreAway: 0 }, 200],
    ['manager', { meetAt: null, note: 'Both shirts', codes: [], substituteIds: [] }, 200],
    ['manager', { startsAt: '2027-03-13T10:00:00Z' }, 403],
    ['manager', { locationIds: [] }, 403],
    ['manager', { isPractice: true }, 403],
    ['manager', { refereeCodes: [] }, 403],
    ['captain', { note: 'Both shirts' }, 403],
    ['playerParent', { scoreHome: 1, scoreAway: 0 }, 403],
    ['otherTeamCoach', { referees: ['Jan'] }, 403],
    ['otherClubAdmin', { note: 'Both shirts' }, 404],
  ])('responds to %s sending %j with %i', async (actorType, changes, expectedStatus) => {
    const { team, updateMatch } = await setUpMatch();

    const response = await updateMatch(changes, await createActor(team, actorType));

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [{ opponent: 'Kievit' }, 200],
    [{ isPractice: false }, 403],
  ])(
    'responds to staff sending %j for a practice match with %i',
    async (changes, expectedStatus) => {
      const { team, updateMatch } = await setUpMatch({ isPractice: true });

      expect((await updateMatch(changes, await createActor(team, 'coach'))).status).toBe(
        expectedStatus,
      );
    },
  );

  it('returns 403 when staff give their practice match to another team', async () => {
    const { team, updateMatch } = await setUpMatch({ isPractice: true });
    const homeTeamId = (await createTeam(team.club, { name: 'MO14-2' })).id;

    expect((await updateMatch({ homeTeamId }, await createActor(team, 'coach'))).status).toBe(403);
  });

  it.each([
    ['admin', false, 204],
    ['coach', true, 204],
    ['coach', false, 403],
    ['captain', true, 403],
  ] as const)(
    'responds to a deletion by %s, for isPractice %s, with %i',
    async (actorType, isPractice, expectedStatus) => {
      const { team, match } = await setUpMatch({ isPractice });

      const response = await server.request('deleteMatch', {
        as: await createActor(team, actorType),
        params: { id: match.id },
      });

      expect(response.status).toBe(expectedStatus);
    },
  );
});
