import { describe, expect, it } from 'vitest';

import { assignMember, createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { addTeamRole, createMember, createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const overlappingStart = '2027-03-13T10:30:00.000Z';

/** The match lasts from 10:00 to 11:30 UTC, and `candidate` plays in another team. */
async function setUpMatch() {
  const team = await createClubTeam(server);
  const match = await createMatch(team, { startsAt: '2027-03-13T10:00:00Z' });
  const coach = await createTeamMember(team, 'coach');
  const candidateTeam = await createTeam(team.club, { name: 'Dames 2' });
  const candidate = await createTeamMember(candidateTeam, 'player', { name: 'Zoë Öztürk' });
  const searchCandidates = (search: string, as = coach) =>
    server.request('listMatchCandidates', { as, params: { id: match.id }, query: { search } });
  const listClashes = async () =>
    (await searchCandidates('Zoë')).body.items.map(({ clash }) => clash);
  return { team, match, candidate, candidateTeam, searchCandidates, listClashes };
}

describe('GET /matches/:id/candidates', () => {
  it.each(['ZOE ozt', 'ozt zoe', 'dames2'])('finds a member by "%s"', async search => {
    const { team, candidate, searchCandidates } = await setUpMatch();
    await createMember(team.club, { name: candidate.name, status: 'deactivated' });

    const { body } = await searchCandidates(search);

    expect(body).toMatchObject({
      items: [{ id: candidate.id, team: { name: 'Dames 2' } }],
      hasMore: false,
    });
  });

  it('returns at most 50 members', async () => {
    const { team, searchCandidates } = await setUpMatch();
    await Promise.all(Array.from({ length: 50 }, () => createMember(team.club)));

    const { body } = await searchCandidates('');

    expect([body.items.length, body.hasMore]).toEqual([50, true]);
  });

  it('returns 403 for a player', async () => {
    const { team, searchCandidates } = await setUpMatch();

    expect((await searchCandidates('', await createTeamMember(team, 'player'))).status).toBe(403);
  });
});

describe('clashes', () => {
  it.each([
    ['plays', createMatch],
    ['trains', createTraining],
  ])('reports a member who %s at an overlapping time', async (type, createActivity) => {
    const { candidateTeam, listClashes } = await setUpMatch();
    await createActivity(candidateTeam, { startsAt: overlappingStart });

    expect(await listClashes()).toEqual([{ type, startsAt: overlappingStart }]);
  });

  it('reports a referee assignment in another match only', async () => {
    const { team, match, candidate, listClashes } = await setUpMatch();
    await assignMember(match, candidate, 'referee');
    await assignMember(
      await createMatch(team, { startsAt: overlappingStart }),
      candidate,
      'referee',
    );

    expect(await listClashes()).toEqual([{ type: 'referees', startsAt: overlappingStart }]);
  });

  it('reports a player of the match itself', async () => {
    const { team, candidate, listClashes } = await setUpMatch();
    await addTeamRole(team, candidate, 'player');

    expect(await listClashes()).toEqual([{ type: 'plays', startsAt: '2027-03-13T10:00:00.000Z' }]);
  });

  it.each([
    ['starts at the end', { startsAt: '2027-03-13T11:30:00Z' }],
    ['ends at the start', { startsAt: '2027-03-13T08:30:00Z' }],
    ['is cancelled', { startsAt: overlappingStart, status: 'cancelled' }],
    ['has no time yet', { startsAt: overlappingStart, isTimeKnown: false }],
  ] as const)('ignores a match that %s', async (_description, overrides) => {
    const { candidateTeam, listClashes } = await setUpMatch();
    await createMatch(candidateTeam, overrides);

    expect(await listClashes()).toEqual([undefined]);
  });

  it('ignores a match from which the member is absent', async () => {
    const { candidate, candidateTeam, listClashes } = await setUpMatch();
    const ownMatch = await createMatch(candidateTeam, { startsAt: overlappingStart });
    await sendAnswer(server, ownMatch, candidate, { state: 'absent' });

    expect(await listClashes()).toEqual([undefined]);
  });
});
