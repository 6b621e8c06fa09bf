import { describe, expect, it } from 'vitest';

import { createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam, type TestTeam } from '@dev/testing/factories/clubs';
import { createParent, createTeamMember } from '@dev/testing/factories/members';
import { buildStandingRow, createStandings } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

function createResult(team: TestTeam, overrides = {}) {
  const result = { status: 'played', scoreHome: 3, scoreAway: 1 } as const;
  return createMatch(team, { ...result, startsAt: '2027-03-06T10:00:00Z', ...overrides });
}

async function getGuestHome(favouriteTeam: TestTeam, club = favouriteTeam.club) {
  const query = { teamIds: favouriteTeam.id };
  return (await server.request('getHome', { asGuestOf: club, query })).body;
}

async function createTeamInSecondPosition(won = 1) {
  const team = await createClubTeam(server);
  await createStandings(team, [
    buildStandingRow('Kievit MO14-1', { won }),
    buildStandingRow('Duinrand MO14-1', { won, teamId: team.id }),
    buildStandingRow('ZWALUWEN MO14-2', { won }),
  ]);
  return team;
}

describe('the results of GET /home', () => {
  it("are those of a child's team and of a favourite, newest first", async () => {
    const team = await createClubTeam(server);
    const favouriteTeam = await createTeam(team.club, { name: 'Heren 1' });
    const olderResult = await createResult(team);
    const newerResult = await createResult(favouriteTeam, { startsAt: '2027-03-07T10:00:00Z' });
    await createResult(await createTeam(team.club, { name: 'Heren 2' }));

    const { body } = await server.request('getHome', {
      as: await createParent(await createTeamMember(team, 'player')),
      query: { teamIds: favouriteTeam.id },
    });

    expect(body.results).toMatchObject([
      { id: newerResult.id, scoreHome: 3, scoreAway: 1 },
      { id: olderResult.id },
    ]);
  });

  it('begin 7 days before today', async () => {
    const team = await createClubTeam(server);
    await createResult(team, { startsAt: '2027-03-03T20:00:00+01:00' });
    const { id } = await createResult(team, { startsAt: '2027-03-04T08:00:00+01:00' });

    expect((await getGuestHome(team)).results).toMatchObject([{ id }]);
  });

  it.each(['scheduled', 'cancelled'])('omit a past match with status %s', async status => {
    const team = await createClubTeam(server);
    await createResult(team, { status, scoreHome: null, scoreAway: null });

    expect((await getGuestHome(team)).results).toEqual([]);
  });

  it('include an internal match in which the favourite is the opponent', async () => {
    const team = await createClubTeam(server);
    const homeTeam = await createTeam(team.club, { name: 'MO14-2' });
    await createResult(homeTeam, { opponentTeamId: team.id });

    expect((await getGuestHome(team)).results).toHaveLength(1);
  });

  it("omit another club's team", async () => {
    const { club } = await createClubTeam(server);
    const otherTeam = await createClubTeam(server);
    await createResult(otherTeam);

    expect((await getGuestHome(otherTeam, club)).results).toEqual([]);
  });

  it('withhold meetAt from a guest', async () => {
    const team = await createClubTeam(server);
    await createActivitySide(await createResult(team), { meetAt: '2027-03-06T09:00:00Z' });

    expect((await getGuestHome(team)).results?.[0]).not.toHaveProperty('meetAt');
  });
});

describe('positions', () => {
  it('are those of the home and the away team', async () => {
    const team = await createTeamInSecondPosition();
    await createResult(team, { isHome: false });

    expect((await getGuestHome(team)).results?.[0]?.positions).toEqual({ home: 3, away: 2 });
  });

  it("are on a guest's upcoming match", async () => {
    const team = await createTeamInSecondPosition();
    await createMatch(team);

    expect((await getGuestHome(team)).items[0]?.positions).toEqual({ home: 2, away: 3 });
  });

  it("ignore accents and punctuation in the opponent's name, as the match's comparison does", async () => {
    const team = await createTeamInSecondPosition();
    await createMatch(team, { opponent: 'Zwalüwen MO14 2' });

    expect((await getGuestHome(team)).items[0]?.positions).toEqual({ home: 2, away: 3 });
  });

  it('are omitted for a practice match', async () => {
    const team = await createTeamInSecondPosition();
    await createResult(team, { isPractice: true });

    expect((await getGuestHome(team)).results?.[0]).not.toHaveProperty('positions');
  });

  it('are omitted while the standings count no matches', async () => {
    const team = await createTeamInSecondPosition(0);
    await createResult(team);

    expect((await getGuestHome(team)).results?.[0]).not.toHaveProperty('positions');
  });
});
