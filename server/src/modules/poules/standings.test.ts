import { describe, expect, it } from 'vitest';

import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { buildStandingRow, createPoule, createStandings } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { StandingRowInput } from '@stickside/contract';

const server = setUpTestServer();

function putStandings(
  request: { as: TestMember; params: { id: string } },
  items: StandingRowInput[],
) {
  return server.request('replacePouleStandings', { ...request, body: { items } });
}

describe('GET /teams/:id/standings', () => {
  async function readAsGuest() {
    const team = await createClubTeam(server);
    const poule = await createStandings(team, [
      buildStandingRow('Kievit MO14-1', { won: 2 }),
      buildStandingRow('Duinrand MO14-1', { teamId: team.id }),
    ]);
    const request = { asGuestOf: team.club, params: { id: team.id } };
    const { body } = await server.request('getTeamStandings', request);
    return { team, poule, body };
  }

  it("returns the table of the team's poule to a guest", async () => {
    const { team, poule, body } = await readAsGuest();

    expect(body).toMatchObject({
      team: { id: team.id },
      poule: { id: poule.id, name: poule.name, rankingRule: 'wins' },
      items: [{ position: 1, teamName: 'Kievit MO14-1', played: 2, points: 6 }, { position: 2 }],
    });
  });

  it("sets teamId only in the row of the club's team", async () => {
    const { team, body } = await readAsGuest();

    expect(body.items).toMatchObject([{ teamId: null }, { teamId: team.id }]);
  });

  it('sets canEdit to false for a guest', async () => {
    const { body } = await readAsGuest();

    expect(body.canEdit).toBe(false);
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
  describe.each([
    { role: 'trainer', canEdit: true, expectedStatus: 200 },
    { role: 'coach', canEdit: true, expectedStatus: 200 },
    { role: 'manager', canEdit: true, expectedStatus: 200 },
    { role: 'captain', canEdit: false, expectedStatus: 403 },
    { role: 'parent', canEdit: false, expectedStatus: 403 },
  ] as const)('for role $role in a team of the poule', ({ role, canEdit, expectedStatus }) => {
    async function setUpCaller() {
      const team = await createClubTeam(server);
      return { team, poule: await createPoule(team), as: await createTeamMember(team, role) };
    }

    it(`returns ${expectedStatus} for GET /poules/:id/standings`, async () => {
      const { as, poule } = await setUpCaller();

      const response = await server.request('getPouleStandings', { as, params: { id: poule.id } });

      expect(response.status).toBe(expectedStatus);
    });

    it(`returns ${expectedStatus} for PUT /poules/:id/standings`, async () => {
      const { as, poule } = await setUpCaller();

      const response = await putStandings({ as, params: { id: poule.id } }, []);

      expect(response.status).toBe(expectedStatus);
    });

    it(`sets canEdit to ${canEdit}`, async () => {
      const { as, team } = await setUpCaller();

      const { body } = await server.request('getTeamStandings', { as, params: { id: team.id } });

      expect(body.canEdit).toBe(canEdit);
    });
  });

  it('returns 403 for the staff of a team outside the poule', async () => {
    const team = await createClubTeam(server);
    const params = { id: (await createPoule(team)).id };
    const as = await createTeamMember(await createTeam(team.club, { name: 'Heren 1' }), 'coach');

    const { status } = await putStandings({ as, params }, []);

    expect(status).toBe(403);
  });
});

describe('PUT /poules/:id/standings', () => {
  async function setUpRequest() {
    const team = await createClubTeam(server);
    const poule = await createStandings(team, [buildStandingRow('Stored team')]);
    return { as: await createAdmin(team.club), params: { id: poule.id } };
  }

  const leadingRow = {
    teamName: 'Leader',
    won: 1,
    drawn: 1,
    lost: 1,
    goalsFor: 2,
    goalsAgainst: 2,
  };
  const deductedRow = {
    teamName: 'Deducted',
    won: 2,
    drawn: 0,
    lost: 0,
    goalsFor: 9,
    goalsAgainst: 0,
    points: 3,
  };

  it('derives played and points from won, drawn and lost', async () => {
    const { body } = await putStandings(await setUpRequest(), [leadingRow]);

    expect(body.items).toMatchObject([{ played: 3, points: 4 }]);
  });

  it('stores the points of a row with a deduction', async () => {
    const { body } = await putStandings(await setUpRequest(), [deductedRow]);

    expect(body.items).toMatchObject([{ played: 2, points: 3 }]);
  });

  it('ranks the rows by points', async () => {
    const { body } = await putStandings(await setUpRequest(), [deductedRow, leadingRow]);

    expect(body.items).toMatchObject([
      { position: 1, teamName: 'Leader' },
      { position: 2, teamName: 'Deducted' },
    ]);
  });

  it.each([
    [{ 'items.0.points': 'tooLarge:3' }, [buildStandingRow('Kievit', { won: 1, points: 4 })]],
    [{ 'items.1.teamName': 'duplicate' }, [buildStandingRow('Kievit'), buildStandingRow('kievit')]],
  ])('returns fieldErrors %j', async (expectedErrors, items) => {
    const request = await setUpRequest();

    const { body } = await putStandings(request, items);

    expect(body.fieldErrors).toEqual(expectedErrors);
  });

  it("keeps the table when a row links to another club's team", async () => {
    const request = await setUpRequest();
    const items = [buildStandingRow('Kievit', { teamId: (await createClubTeam(server)).id })];

    const { status } = await putStandings(request, items);

    const { body } = await server.request('getPouleStandings', request);
    expect(status).toBe(404);
    expect(body.items).toMatchObject([{ teamName: 'Stored team' }]);
  });
});
