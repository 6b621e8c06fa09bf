import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClub, createClubTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { buildStandingRow, createPoule, createStandings } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

it('creates one poule, ranked by wins, when a request is sent twice', async () => {
  const as = await createAdmin(await createClub(server));
  const body = { id: randomUUID(), name: 'Poule A' };

  await server.request('createPoule', { as, body });
  const retry = await server.request('createPoule', { as, body });

  expect(retry.body).toEqual({ ...body, rankingRule: 'wins' });
  expect((await server.request('listPoules', { as })).body.items).toHaveLength(1);
});

it("lists the club's own poules with their teams and row counts", async () => {
  const team = await createClubTeam(server);
  const { id } = await createStandings(team, [buildStandingRow('Kievit')]);
  await createPoule(await createClubTeam(server));

  const { body } = await server.request('listPoules', { asGuestOf: team.club });

  expect(body.items).toMatchObject([
    { id, rowCount: 1, teams: [{ id: team.id, name: team.name }] },
  ]);
});

it('reorders the table when rankingRule changes', async () => {
  const team = await createClubTeam(server);
  const as = await createAdmin(team.club);
  const { id } = await createStandings(team, [
    buildStandingRow('More wins', { won: 1, lost: 2, goalsFor: 1, goalsAgainst: 5 }),
    buildStandingRow('Better goal difference', { drawn: 3 }),
  ]);

  await server.request('updatePoule', {
    as,
    params: { id },
    body: { rankingRule: 'goalDifference' },
  });

  const { body } = await server.request('getPouleStandings', { as, params: { id } });
  expect(body.items.map(row => row.teamName)).toEqual(['Better goal difference', 'More wins']);
});

it('keeps the teams of a deleted poule', async () => {
  const team = await createClubTeam(server);
  const as = await createAdmin(team.club);
  const { id } = await createStandings(team, [buildStandingRow('Kievit')]);

  await server.request('deletePoule', { as, params: { id } });

  const { body } = await server.request('getTeamStandings', { as, params: { id: team.id } });
  expect(body).toMatchObject({ poule: null, items: [] });
});

it('returns 403 when a manager creates, edits or deletes a poule', async () => {
  const team = await createClubTeam(server);
  const as = await createTeamMember(team, 'manager');
  const params = { id: (await createPoule(team)).id };

  const responses = [
    await server.request('createPoule', { as, body: { name: 'Poule A' } }),
    await server.request('updatePoule', { as, params, body: { name: 'Poule A' } }),
    await server.request('deletePoule', { as, params }),
  ];

  expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
});

it("returns 404 for another club's poule", async () => {
  const params = { id: (await createPoule(await createClubTeam(server))).id };
  const as = await createAdmin(await createClub(server));

  const responses = [
    await server.request('updatePoule', { as, params, body: { name: 'Poule A' } }),
    await server.request('replacePouleStandings', { as, params, body: { items: [] } }),
    await server.request('deletePoule', { as, params }),
  ];

  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
});
