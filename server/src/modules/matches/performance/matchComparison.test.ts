import { describe, expect, it } from 'vitest';

import { createMatch, createResult, type TestActivity } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createTeamMember } from '@dev/testing/factories/members';
import { buildStandingRow, createStandings } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function getComparison({ id, team }: TestActivity, teamId?: string) {
  const { body } = await server.request('getMatch', {
    asGuestOf: team.club,
    params: { id },
    query: { teamId },
  });
  expect(body.id).toBe(id);
  return body.comparison;
}

async function createRankedTeam(opponentName = 'Zwaluwen MO14-2') {
  const team = await createClubTeam(server);
  await createStandings(team, [
    buildStandingRow('Kievit MO14-1', { won: 8 }),
    buildStandingRow(opponentName, { won: 5, drawn: 1, lost: 2 }),
    buildStandingRow('Our team', { teamId: team.id, won: 4, lost: 4 }),
    buildStandingRow('Westerduin MO14-1'),
  ]);
  return team;
}

const emptyComparison = { home: { recentOutcomes: [] }, away: { recentOutcomes: [] } };

describe("a match's comparison", () => {
  it('is empty without a table or results', async () => {
    const match = await createMatch(await createClubTeam(server));

    expect(await getComparison(match)).toEqual(emptyComparison);
  });

  it.each([
    ['a cancelled match', { status: 'cancelled' }],
    ['a match between other clubs', { teamId: null, homeTeamName: 'Kievit MO14-1' }],
  ] as const)('is omitted for %s', async (_name, overrides) => {
    const match = await createMatch(await createRankedTeam(), overrides);

    expect(await getComparison(match)).toBeUndefined();
  });

  it("is the same in the week's details, for each match", async () => {
    const team = await createRankedTeam();
    await createResult(team, '2026-03-14', [1, 0]);
    await createResult(team, '2027-03-13', [0, 2], { opponent: 'Kievit MO14-1' });
    const firstMatch = await createMatch(team);
    const lastMatch = await createMatch(team, { startsAt: '2027-03-17T12:00:00Z' });

    const { body } = await server.request('getWeekDetails', {
      as: await createTeamMember(team, 'player'),
    });

    expect([body.matches[0]?.comparison, body.matches[2]?.comparison]).toEqual([
      await getComparison(firstMatch),
      await getComparison(lastMatch),
    ]);
  });
});

describe('standings', () => {
  it('gives a guest both positions and records, in home and away order', async () => {
    const match = await createMatch(await createRankedTeam(), { isHome: false });

    expect(await getComparison(match)).toMatchObject({
      home: { standing: { position: 2, teamCount: 4, won: 5, drawn: 1, lost: 2 } },
      away: { standing: { position: 3 } },
    });
  });

  it("ignores case, spaces and punctuation in the opponent's name", async () => {
    const match = await createMatch(await createRankedTeam('ZWALUWEN MO14 2'));

    expect((await getComparison(match))?.away.standing?.position).toBe(2);
  });

  it.each([
    ['is not in the table', 'Zwaluwen MO14-3'],
    ['has not played', 'Westerduin MO14-1'],
  ])('has none for an opponent that %s', async (_name, opponent) => {
    const match = await createMatch(await createRankedTeam(), { opponent });

    expect((await getComparison(match))?.away).toEqual({ recentOutcomes: [] });
  });

  it.each([
    ['a practice match', { isPractice: true }],
    ['a played match', { status: 'played', scoreHome: 1, scoreAway: 0 }],
    ['a match of the next season', { startsAt: '2027-09-04T12:00:00Z' }],
  ] as const)('has none for %s', async (_name, overrides) => {
    const match = await createMatch(await createRankedTeam(), overrides);

    expect(await getComparison(match)).toEqual(emptyComparison);
  });
});

describe('recent outcomes', () => {
  it('lists the last five, oldest first', async () => {
    const team = await createClubTeam(server);
    await createResult(team, '2027-03-06', [0, 4], { isHome: false });
    await createResult(team, '2027-01-02', [0, 1]);
    await createResult(team, '2027-01-09', [2, 2]);
    await createResult(team, '2027-01-16', [3, 1]);
    await createResult(team, '2027-01-23', [3, 1], { isHome: false });
    await createResult(team, '2027-01-30', [0, 0]);

    const comparison = await getComparison(await createMatch(team));

    expect(comparison?.home.recentOutcomes).toEqual(['drawn', 'won', 'lost', 'drawn', 'won']);
  });

  it('skips practice, cancelled and unscored matches, and the previous season', async () => {
    const team = await createClubTeam(server);
    await createResult(team, '2027-03-06', [1, 0], { isPractice: true });
    await createResult(team, '2026-06-06', [1, 0]);
    await createMatch(team, { startsAt: '2027-02-06T12:00:00Z', status: 'cancelled' });
    await createMatch(team, { startsAt: '2027-02-13T12:00:00Z' });

    const comparison = await getComparison(await createMatch(team));

    expect(comparison?.home.recentOutcomes).toEqual([]);
  });

  it('ends before a played match', async () => {
    const team = await createClubTeam(server);
    await createResult(team, '2027-02-06', [1, 0]);
    const match = await createResult(team, '2027-02-13', [1, 1]);
    await createResult(team, '2027-02-20', [0, 1]);

    expect((await getComparison(match))?.home.recentOutcomes).toEqual(['won']);
  });
});

describe('the previous match', () => {
  it('is the latest one against the same opponent', async () => {
    const team = await createClubTeam(server);
    await createResult(team, '2026-05-09', [5, 0]);
    const { id } = await createResult(team, '2026-10-10', [2, 1], { isHome: false });
    await createResult(team, '2027-03-06', [3, 0], { opponent: 'Zwaluwen MO14-1' });

    const comparison = await getComparison(await createMatch(team));

    expect(comparison?.previousMatch).toEqual({
      id,
      startsAt: '2026-10-10T12:00:00.000Z',
      isHome: false,
      isPractice: false,
      goalsFor: 1,
      goalsAgainst: 2,
    });
  });

  it('is at most a year before the match', async () => {
    const team = await createClubTeam(server);
    await createResult(team, '2026-03-07', [5, 0]);

    expect(await getComparison(await createMatch(team))).toEqual(emptyComparison);
  });

  it('is seen from the requested side of an internal match', async () => {
    const team = await createClubTeam(server);
    const otherTeam = await createTeam(team.club, { name: 'MO14-9' });
    await createResult(team, '2026-10-10', [3, 1], { opponentTeamId: otherTeam.id });
    const match = await createMatch(otherTeam, { opponentTeamId: team.id });

    expect(await getComparison(match, otherTeam.id)).toMatchObject({
      home: { recentOutcomes: ['lost'] },
      away: { recentOutcomes: ['won'] },
      previousMatch: { isHome: false, goalsFor: 1, goalsAgainst: 3 },
    });
  });
});
