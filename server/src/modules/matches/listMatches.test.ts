import { describe, expect, it } from 'vitest';

import { assignMember, createActivitySide, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam, createLocation, createTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createMember, createTeamMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { activitySummarySchema } from '@stickside/contract';

const server = setUpTestServer();
const result = { status: 'played', scoreHome: 2, scoreAway: 1 } as const;

describe('GET /matches', () => {
  it.each([
    ['all', ['away', 'cancelled', 'home', 'internal', 'memberReferee', 'namedReferee']],
    ['home', ['cancelled', 'home', 'internal', 'memberReferee', 'namedReferee']],
    ['withoutReferee', ['home', 'internal', 'memberReferee']],
    ['otherClubs', ['otherClubs']],
  ] as const)('lists for the filter %s the matches %j', async (filter, expectedNames) => {
    const team = await createClubTeam(server);
    const member = await createMember(team.club);
    const opponentTeam = await createTeam(team.club, { name: 'MO14-2' });
    const matches = {
      away: await createMatch(team, { isHome: false }),
      cancelled: await createMatch(team, { status: 'cancelled' }),
      home: await createMatch(team),
      internal: await createMatch(team, { isHome: false, opponentTeamId: opponentTeam.id }),
      memberReferee: await createMatch(team),
      namedReferee: await createMatch(team, { refereeNames: ['Jan', 'Piet'] }),
      otherClubs: await createMatch(team, { teamId: null, homeTeamName: 'Kievit H3' }),
      played: await createMatch(team, result),
      yesterday: await createMatch(team, { startsAt: '2027-03-10T19:00:00Z' }),
    };
    await assignMember(matches.memberReferee, member, 'referee');

    const { body } = await server.request('listMatches', { as: member, query: { filter } });

    expect(body.items.map(({ id }) => id)).toEqual(
      expectedNames.map(name => matches[name].id).sort(),
    );
  });

  it('gives a match the same summary as Home does', async () => {
    const homeTeam = await createClubTeam(server);
    const awayTeam = await createTeam(homeTeam.club, { name: 'Heren 2', shortName: 'H2' });
    const park = await createLocation(homeTeam.club, { address: 'Duinweg 1', lat: 52.1, lng: 4.3 });
    const pitch = await createLocation(homeTeam.club, { name: 'Pitch 2', parentId: park.id });
    const hall = await createLocation(homeTeam.club, { name: 'Sporthal' });
    const match = await createMatch(homeTeam, {
      opponentTeamId: awayTeam.id,
      locationIds: [hall.id, pitch.id],
    });
    const meetAt = '2027-03-12T11:30:00.000Z';
    await createActivitySide(match, { meetAt: '2027-03-12T11:00:00Z' });
    await createActivitySide(match, { meetAt, teamId: awayTeam.id });
    const as = await createTeamMember(awayTeam, 'player');

    const list = await server.request('listMatches', { as });
    const home = await server.request('getHome', { as });

    expect(list.body.items).toMatchObject([{ meetAt }]);
    expect(list.body.items).toEqual(activitySummarySchema.array().parse(home.body.items));
  });

  it.each([
    [{}, true],
    [{ isHome: false }, false],
    [{ refereeNames: ['Jan'] }, true],
    [{ refereeNames: ['Jan'], requiredRefereeCount: 1 }, false],
    [{ requiredRefereeCount: 0 }, false],
  ])('gives an admin a match with %j and needsReferee %s', async (overrides, needsReferee) => {
    const team = await createClubTeam(server);
    await createMatch(team, overrides);

    const { body } = await server.request('listMatches', { as: await createAdmin(team.club) });

    expect(body.items).toMatchObject([{ needsReferee }]);
  });

  it('returns 403 when a guest filters on referees', async () => {
    const { club } = await createClubTeam(server);

    const response = await server.request('listMatches', {
      asGuestOf: club,
      query: { filter: 'withoutReferee' },
    });

    expect(response.status).toBe(403);
  });
});

describe('GET /results', () => {
  it('lists played matches, latest first', async () => {
    const team = await createClubTeam(server);
    const olderMatch = await createMatch(team, { ...result, startsAt: '2027-02-27T10:00:00Z' });
    const newerMatch = await createMatch(team, { ...result, startsAt: '2027-03-06T10:00:00Z' });
    await createMatch(team, { startsAt: '2027-03-07T10:00:00Z' });

    const { body } = await server.request('listResults', { asGuestOf: team.club });

    expect(body.items).toMatchObject([{ id: newerMatch.id, ...result }, { id: olderMatch.id }]);
  });
});

describe('paging', () => {
  it.each([
    ['listMatches', {}],
    ['listResults', result],
  ] as const)('%s returns each of 45 simultaneous matches once', async (routeName, overrides) => {
    const team = await createClubTeam(server);
    const matches = await Promise.all(
      Array.from({ length: 45 }, () => createMatch(team, overrides)),
    );

    const { body: firstPage } = await server.request(routeName, { asGuestOf: team.club });
    const { body: lastPage } = await server.request(routeName, {
      asGuestOf: team.club,
      query: { cursor: firstPage.nextCursor },
    });

    const ids = [...firstPage.items, ...lastPage.items].map(({ id }) => id);
    expect(ids.sort()).toEqual(matches.map(({ id }) => id).sort());
    expect(lastPage.nextCursor).toBeUndefined();
  });
});
