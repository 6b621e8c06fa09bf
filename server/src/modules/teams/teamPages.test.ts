import { describe, expect, it } from 'vitest';

import {
  createActivitySide,
  createEvent,
  createMatch,
  createTraining,
} from '@dev/testing/factories/activities';
import {
  createClub,
  createClubTeam,
  createTeam,
  type TestTeam,
} from '@dev/testing/factories/clubs';
import {
  addTeamRole,
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function listItems(
  routeName: 'getTeamSchedule' | 'getTeamResults',
  team: TestTeam,
  as?: TestMember,
) {
  const { body } = await server.request(routeName, {
    as,
    asGuestOf: team.club,
    params: { id: team.id },
  });
  return body.items;
}

describe('GET /teams', () => {
  it('lists the active teams in natural order for a guest', async () => {
    const club = await createClub(server);
    for (const name of ['Heren 10', 'Heren 2', 'dames 1']) await createTeam(club, { name });
    await createTeam(club, { name: 'Heren 3', isArchived: true });

    const { body } = await server.request('listTeams', { asGuestOf: club });

    expect(body.items.map(team => team.name)).toEqual(['dames 1', 'Heren 2', 'Heren 10']);
  });

  it('includes archived teams for an admin only', async () => {
    const { club } = await createTeam(await createClub(server), { isArchived: true });
    const query = { includeArchived: 'true' };

    const adminResponse = await server.request('listTeams', { as: await createAdmin(club), query });
    const memberResponse = await server.request('listTeams', {
      as: await createMember(club),
      query,
    });

    expect(adminResponse.body.items).toMatchObject([{ isArchived: true }]);
    expect(memberResponse.status).toBe(403);
  });

  it('gives both sides the next scheduled match, skipping past and cancelled ones', async () => {
    const team = await createClubTeam(server);
    const opponent = await createTeam(team.club);
    const nextMatch = { startsAt: '2027-03-19T23:00:00.000Z', isTimeKnown: false };
    await createTraining(team);
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });
    await createMatch(team, { status: 'cancelled' });
    await createMatch(team, { ...nextMatch, opponentTeamId: opponent.id });
    await createMatch(opponent, { startsAt: '2027-03-27T10:00:00Z' });

    const { body } = await server.request('listTeams', { asGuestOf: team.club });

    expect(body.items).toMatchObject([{ nextMatch }, { nextMatch }]);
  });

  it("names the roles of the caller's family", async () => {
    const team = await createClubTeam(server);
    const parent = await createParent(await createTeamMember(team, 'player', { name: 'Fleur' }));
    await addTeamRole(team, parent, 'manager');

    const { body } = await server.request('listTeams', { as: parent });

    expect(body.items[0]?.familyRoles).toMatchObject([
      { memberId: parent.id, role: 'manager' },
      { name: 'Fleur', role: 'player' },
    ]);
  });
});

describe('GET /teams/:id', () => {
  async function listGrantedFlags(team: TestTeam, as?: TestMember) {
    const { body } = await server.request('getTeam', {
      as,
      asGuestOf: team.club,
      params: { id: team.id },
    });
    return Object.entries(body).flatMap(([name, value]) =>
      name.startsWith('can') && value ? name : [],
    );
  }

  it.each([
    ['player', ['canOpenPot']],
    ['parent', ['canOpenPot']],
    ['coach', ['canAddPracticeMatch', 'canAddTraining', 'canOpenPot']],
    ['manager', ['canAddEvent', 'canAddPracticeMatch', 'canOpenPot']],
  ] as const)('grants a %s %j', async (role, expectedFlags) => {
    const team = await createClubTeam(server);

    expect(await listGrantedFlags(team, await createTeamMember(team, role))).toEqual(expectedFlags);
  });

  it('grants an admin neither events nor the pot', async () => {
    const team = await createClubTeam(server);

    const flags = await listGrantedFlags(team, await createAdmin(team.club));

    expect(flags).toEqual(['canEdit', 'canAddPracticeMatch', 'canAddTraining']);
  });

  it('grants a guest nothing', async () => {
    expect(await listGrantedFlags(await createClubTeam(server))).toEqual([]);
  });

  it.each(['getTeam', 'getTeamSchedule', 'getTeamResults', 'getTeamPlayers'] as const)(
    "answers %s with 404 for another club's team",
    async routeName => {
      const { id } = await createClubTeam(server);
      const as = await createAdmin(await createClub(server));

      expect((await server.request(routeName, { as, params: { id } })).status).toBe(404);
    },
  );
});

describe('GET /teams/:id/schedule', () => {
  it('lists coming matches in order, practice and cancelled ones included', async () => {
    const team = await createClubTeam(server);
    await createMatch(team, { startsAt: '2027-06-05T10:00:00Z', status: 'cancelled' });
    await createMatch(team, { isPractice: true });
    await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });
    await createTraining(team);

    expect(await listItems('getTeamSchedule', team)).toMatchObject([
      { isPractice: true },
      { status: 'cancelled' },
    ]);
  });

  it("lists events only for the team's audience", async () => {
    const team = await createClubTeam(server);
    const parent = await createParent(await createTeamMember(team, 'player'));
    const { id } = await createEvent(team);

    expect(await listItems('getTeamSchedule', team, parent)).toMatchObject([{ id }]);
    expect(await listItems('getTeamSchedule', team, await createAdmin(team.club))).toEqual([]);
    expect(await listItems('getTeamSchedule', team)).toEqual([]);
  });

  it("shows a match between two of the club's teams from the requested side", async () => {
    const team = await createClubTeam(server);
    const opponent = await createTeam(team.club);
    const match = await createMatch(team, { opponentTeamId: opponent.id });
    await createActivitySide(match, { teamId: opponent.id, meetAt: '2027-03-12T11:00:00Z' });

    const items = await listItems(
      'getTeamSchedule',
      opponent,
      await createTeamMember(team, 'coach'),
    );

    expect(items).toMatchObject([{ id: match.id, team: { id: opponent.id } }]);
    expect(items[0]).not.toHaveProperty('meetAt');
  });
});

describe('GET /teams/:id/results', () => {
  it('lists past matches of either side, newest first, with or without a score', async () => {
    const team = await createClubTeam(server);
    const otherTeam = await createTeam(team.club);
    await createMatch(team, { startsAt: '2026-11-14T10:00:00Z', status: 'cancelled' });
    await createMatch(otherTeam, { startsAt: '2027-03-06T10:00:00Z', opponentTeamId: team.id });
    await createMatch(team, {
      startsAt: '2027-02-27T10:00:00Z',
      status: 'played',
      scoreHome: 3,
      scoreAway: 0,
    });
    await createMatch(team);

    expect(await listItems('getTeamResults', team)).toMatchObject([
      { status: 'scheduled', team: { id: team.id } },
      { status: 'played', scoreHome: 3, scoreAway: 0 },
      { status: 'cancelled' },
    ]);
  });

  it("starts the season on 1 August in the club's time zone", async () => {
    const team = await createClubTeam(server);
    await createMatch(team, { startsAt: '2026-07-31T23:30:00+02:00' });
    const { id } = await createMatch(team, { startsAt: '2026-08-01T00:00:00+02:00' });

    expect(await listItems('getTeamResults', team)).toMatchObject([{ id }]);
  });

  it('takes a match from the schedule as soon as it has a score', async () => {
    const team = await createClubTeam(server);
    const { id } = await createMatch(team, {
      startsAt: '2027-03-11T11:00:00Z',
      status: 'played',
      scoreHome: 1,
      scoreAway: 1,
    });

    expect(await listItems('getTeamResults', team)).toMatchObject([{ id }]);
    expect(await listItems('getTeamSchedule', team)).toEqual([]);
  });
});

describe('GET /teams/:id/players', () => {
  it('lists each person once, by name, with every role', async () => {
    const team = await createClubTeam(server);
    await createTeamMember(team, 'coach', { name: 'Femke' });
    await addTeamRole(team, await createTeamMember(team, 'captain', { name: 'Émilie' }), 'player');

    const { body } = await server.request('getTeamPlayers', {
      as: await createMember(team.club),
      params: { id: team.id },
    });

    expect(body).toMatchObject({
      team: { id: team.id },
      items: [
        { name: 'Émilie', roles: ['player', 'captain'] },
        { name: 'Femke', roles: ['coach'] },
      ],
    });
  });

  it('answers a guest with 401', async () => {
    const { id, club } = await createClubTeam(server);

    const response = await server.request('getTeamPlayers', { asGuestOf: club, params: { id } });

    expect(response.status).toBe(401);
  });
});
