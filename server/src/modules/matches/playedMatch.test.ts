import { describe, expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { MatchChanges } from '@stickside/contract';

const server = setUpTestServer();
const futureStart = '2027-03-20T10:00:00Z';

/** The club's team has won 1–3 away. */
async function setUpPlayedMatch(overrides: Parameters<typeof createMatch>[1] = {}) {
  const team = await createClubTeam(server);
  const { id } = await createMatch(team, {
    startsAt: '2027-03-06T10:00:00Z',
    matchNumber: '88',
    status: 'played',
    isHome: false,
    scoreHome: 1,
    scoreAway: 3,
    ...overrides,
  });
  const request = { as: await createActor(team, 'admin'), params: { id } };
  const updateMatch = async (body: MatchChanges) =>
    (await server.request('updateMatch', { ...request, body })).body;
  async function importLine(line: string) {
    const file = buildCsvFile('Match number,Date,Time,Home,Away', line);
    await server.request('importMatches', { as: request.as, file });
    return (await server.request('getMatch', request)).body;
  }
  return { team, updateMatch, importLine };
}

describe("each team's goals", () => {
  it('follow it when isHome changes', async () => {
    const { updateMatch } = await setUpPlayedMatch();

    expect(await updateMatch({ isHome: true })).toMatchObject({ scoreHome: 3, scoreAway: 1 });
  });

  it('stay when that request is repeated', async () => {
    const { updateMatch } = await setUpPlayedMatch();
    await updateMatch({ isHome: true });

    expect(await updateMatch({ isHome: true })).toMatchObject({ scoreHome: 3, scoreAway: 1 });
  });

  it('are replaced by a score in the same request', async () => {
    const { updateMatch } = await setUpPlayedMatch();
    const score = { scoreHome: 1, scoreAway: 3 };

    expect(await updateMatch({ isHome: true, ...score })).toMatchObject(score);
  });

  it('follow it when the teams of an internal match are exchanged', async () => {
    const { team, updateMatch } = await setUpPlayedMatch();
    const otherTeam = await createTeam(team.club, { name: 'MO14-2' });
    await updateMatch({ opponentTeamId: otherTeam.id });

    const match = await updateMatch({ homeTeamId: otherTeam.id, opponentTeamId: team.id });

    expect(match).toMatchObject({ scoreHome: 3, scoreAway: 1 });
  });

  it('stay when the names are exchanged together with isHome', async () => {
    const { updateMatch } = await setUpPlayedMatch({
      teamId: null,
      homeTeamName: 'Kievit',
      opponent: 'Zwaluwen',
    });

    const match = await updateMatch({ homeTeamName: 'Zwaluwen', opponent: 'Kievit', isHome: true });

    expect(match).toMatchObject({ scoreHome: 1, scoreAway: 3 });
  });

  it('stay when an imported row exchanges home and away', async () => {
    const { importLine } = await setUpPlayedMatch();

    const match = await importLine('88,6-3-2027,11:00,MO14-1,Zwaluwen MO14-2');

    expect(match).toMatchObject({ isHome: false, scoreHome: 1, scoreAway: 3 });
  });
});

describe('moving a played match', () => {
  it.each([true, false])('to the future is rejected with isTimeKnown=%s', async isTimeKnown => {
    const { updateMatch } = await setUpPlayedMatch();

    const { fieldErrors } = await updateMatch({ startsAt: futureStart, isTimeKnown });

    expect(fieldErrors).toEqual({ startsAt: 'playedInFuture' });
  });

  it('to the future is accepted when the request clears the score', async () => {
    const { updateMatch } = await setUpPlayedMatch();

    const match = await updateMatch({ startsAt: futureStart, scoreHome: null, scoreAway: null });

    expect(match.status).toBe('scheduled');
  });

  it('to another past day keeps the score', async () => {
    const { updateMatch } = await setUpPlayedMatch();

    const match = await updateMatch({ startsAt: '2027-03-07T10:00:00Z' });

    expect(match).toMatchObject({ status: 'played', scoreHome: 1, scoreAway: 3 });
  });

  it('to the future by an import leaves it unchanged', async () => {
    const { importLine } = await setUpPlayedMatch();

    const match = await importLine('88,20-3-2027,11:00,Zwaluwen MO14-2,MO14-1');

    expect(match).toMatchObject({ startsAt: '2027-03-06T10:00:00.000Z', scoreAway: 3 });
  });
});
