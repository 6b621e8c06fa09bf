import { describe, expect, it } from 'vitest';

import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { buildStandingRow, createPoule, createStandings } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('GET /teams/:id/standings', () => {
  it("gives a guest the table with the id of the club's team", async () => {
    const team = await createClubTeam(server);
    const poule = await createStandings(team, [
      buildStandingRow('Kievit MO14-1', { won: 2 }),
      buildStandingRow('Duinrand MO14-1', { teamId: team.id }),
    ]);

    const { body } = await server.request('getTeamStandings', {
      asGuestOf: team.club,
      params: { id: team.id },
    });

    expect(body).toMatchObject({
      canEdit: false,
      team: { id: team.id },
      poule: { id: poule.id, name: poule.name, rankingRule: 'wins' },
      items: [
        { position: 1, teamName: 'Kievit MO14-1', teamId: null, played: 2, points: 6 },
        { position: 2, teamId: team.id },
      ],
    });
  });

  it('returns no poule for a team without one', async () => {
    const team = await createClubTeam(server);
    const coach = await createTeamMember(team, 'coach');

    const { body } = await server.request('getTeamStandings', {
      as: coach,
      params: { id: team.id },
    });

    expect(body).toMatchObject({ poule: null, items: [], canEdit: false });
  });

  it("returns 404 for another club's team", async () => {
    const team = await createClubTeam(server);
    const { club } = await createClubTeam(server);

    const { status } = await server.request('getTeamStandings', {
      asGuestOf: club,
      params: { id: team.id },
    });

    expect(status).toBe(404);
  });
});

describe('permission to edit standings', () => {
  it.each([
    ['trainer', 200],
    ['coach', 200],
    ['manager', 200],
    ['captain', 403],
    ['parent', 403],
  ] as const)('answers a %s of a team in the poule with %i', async (role, expectedStatus) => {
    const team = await createClubTeam(server);
    const params = { id: (await createPoule(team)).id };
    const as = await createTeamMember(team, role);

    const read = await server.request('getPouleStandings', { as, params });
    const write = await server.request('replacePouleStandings', {
      as,
      params,
      body: { items: [] },
    });
    const standings = await server.request('getTeamStandings', { as, params: { id: team.id } });

    expect([read.status, write.status]).toEqual([expectedStatus, expectedStatus]);
    expect(standings.body.canEdit).toBe(expectedStatus === 200);
  });

  it('returns 403 for the staff of a team outside the poule', async () => {
    const team = await createClubTeam(server);
    const params = { id: (await createPoule(team)).id };
    const as = await createTeamMember(await createTeam(team.club, { name: 'Heren 1' }), 'coach');

    const { status } = await server.request('replacePouleStandings', {
      as,
      params,
      body: { items: [] },
    });

    expect(status).toBe(403);
  });
});

describe('PUT /poules/:id/standings', () => {
  async function setUpRequest() {
    const team = await createClubTeam(server);
    const poule = await createStandings(team, [buildStandingRow('Stored team')]);
    return { as: await createAdmin(team.club), params: { id: poule.id } };
  }

  it('derives played and points, keeps a deduction, and ranks the rows', async () => {
    const request = await setUpRequest();
    const items = [
      { teamName: 'Deducted', won: 2, drawn: 0, lost: 0, goalsFor: 9, goalsAgainst: 0, points: 3 },
      { teamName: 'Leader', won: 1, drawn: 1, lost: 1, goalsFor: 2, goalsAgainst: 2 },
    ];

    const { body } = await server.request('replacePouleStandings', { ...request, body: { items } });

    expect(body.items).toMatchObject([
      { position: 1, teamName: 'Leader', played: 3, points: 4 },
      { position: 2, teamName: 'Deducted', played: 2, points: 3 },
    ]);
  });

  it.each([
    [{ 'items.0.points': 'tooLarge:3' }, [buildStandingRow('Kievit', { won: 1, points: 4 })]],
    [{ 'items.1.teamName': 'duplicate' }, [buildStandingRow('Kievit'), buildStandingRow('kievit')]],
  ])('refuses rows with %j', async (expectedErrors, items) => {
    const request = await setUpRequest();

    const { body } = await server.request('replacePouleStandings', { ...request, body: { items } });

    expect(body.fieldErrors).toEqual(expectedErrors);
  });

  it("keeps the table when a row links to another club's team", async () => {
    const request = await setUpRequest();
    const items = [buildStandingRow('Kievit', { teamId: (await createClubTeam(server)).id })];

    const { status } = await server.request('replacePouleStandings', {
      ...request,
      body: { items },
    });

    const { body } = await server.request('getPouleStandings', request);
    expect(status).toBe(404);
    expect(body.items).toMatchObject([{ teamName: 'Stored team' }]);
  });
});
