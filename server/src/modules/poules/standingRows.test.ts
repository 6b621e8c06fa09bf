import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createClub, createTeam, type TestTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { buildStandingRow, createStandings } from '@dev/testing/factories/poules';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { maxStandingRowCount } from '@stickside/contract';

const server = setUpTestServer();
let team: TestTeam;
let admin: TestMember;
let pouleRequest: { as: TestMember; params: { id: string } };
let firstRowId: string;
let secondRowId: string;

beforeEach(async () => {
  const club = await createClub(server, { name: 'HC Duinrand', shortName: 'Duinrand' });
  team = await createTeam(club, { name: 'Dames 2', shortName: null });
  admin = await createAdmin(club);
  [firstRowId, secondRowId] = [randomUUID(), randomUUID()];
  const poule = await createStandings(team, [
    buildStandingRow('Kievit D1', { id: firstRowId, won: 2, points: 5 }),
    buildStandingRow('Zwaluwen D3', { id: secondRowId, won: 1 }),
  ]);
  pouleRequest = { as: await createTeamMember(team, 'coach'), params: { id: poule.id } };
});

function addRow(teamName: string, overrides = {}) {
  return server.request('createStandingRow', {
    ...pouleRequest,
    body: buildStandingRow(teamName, overrides),
  });
}

function editRow(id: string, body: object, as = pouleRequest.as) {
  return server.request('updateStandingRow', { as, params: { id }, body });
}

function replaceRows(teamNames: string[]) {
  const items = teamNames.map(teamName => buildStandingRow(teamName));
  return server.request('replacePouleStandings', { ...pouleRequest, body: { items } });
}

async function listRows() {
  return (await server.request('getPouleStandings', pouleRequest)).body.items;
}

describe('editing single rows', () => {
  it('keeps concurrent edits of two rows, and ranks them', async () => {
    await Promise.all([editRow(firstRowId, { lost: 1 }), editRow(secondRowId, { won: 3 }, admin)]);

    expect(await listRows()).toMatchObject([
      { id: secondRowId, position: 1, won: 3, points: 9 },
      { id: firstRowId, position: 2, lost: 1, played: 3 },
    ]);
  });

  it('keeps a deduction when a win is added', async () => {
    const { body } = await editRow(firstRowId, { won: 3 });

    expect(body.items[0]?.points).toBe(8);
  });

  it("rejects another row's name", async () => {
    const responses = [
      await addRow('kievit d1'),
      await editRow(secondRowId, { teamName: 'kievit d1' }),
    ];

    expect(responses.map(({ body }) => body.fieldErrors?.teamName)).toEqual([
      'duplicate',
      'duplicate',
    ]);
  });

  it('adds one row for a repeated id', async () => {
    const id = randomUUID();
    await addRow('Meeuwen D1', { id });

    const { body } = await addRow('Meeuwen D1', { id });

    expect(body.items.map(row => row.id)).toEqual([firstRowId, secondRowId, id]);
  });

  it('rejects a row beyond maxStandingRowCount', async () => {
    await replaceRows(Array.from({ length: maxStandingRowCount }, (_, index) => `Team ${index}`));

    const { body } = await addRow('Meeuwen D1');

    expect(body.fieldErrors).toEqual({ teamName: `tooMany:${maxStandingRowCount}` });
  });

  it('renumbers the rows after a removal', async () => {
    await server.request('deleteStandingRow', { as: admin, params: { id: firstRowId } });

    expect(await listRows()).toMatchObject([{ id: secondRowId, position: 1 }]);
  });

  it("keeps a row's id when the whole table is replaced", async () => {
    const { body } = await replaceRows(['Meeuwen D1', 'Kievit D1']);

    expect(body.items[1]?.id).toBe(firstRowId);
  });
});

describe("the row of a club's team", () => {
  it.each(['dames 2', 'Duinrand Dames 2', 'HC Duinrand Dames 2'])(
    'is linked when added as "%s"',
    async teamName => {
      const { body } = await addRow(teamName);

      expect(body.items[2]?.teamId).toBe(team.id);
    },
  );

  it('is linked when its name is corrected', async () => {
    const { body } = await editRow(firstRowId, { teamName: 'Duinrand Dames 2' });

    expect(body.items[0]?.teamId).toBe(team.id);
  });

  it("is linked once in a whole table, and not for another club's team", async () => {
    const { body } = await replaceRows(['Kievit Dames 2', 'Duinrand Dames 2', 'Dames 2']);

    expect(body.items.map(row => row.teamId)).toEqual([null, team.id, null]);
  });

  it.each([
    [{ name: 'Dames 3' }, 'Duinrand Dames 3'],
    [{ shortName: 'D2' }, 'Duinrand D2'],
    [{ name: 'Dames 2', category: 'Veterans' }, 'Duinrand DA2'],
  ])('after the team change %j is named "%s"', async (body, expectedName) => {
    await addRow('Duinrand DA2', { teamId: team.id });

    await server.request('updateTeam', { as: admin, params: { id: team.id }, body });

    expect((await listRows())[2]?.teamName).toBe(expectedName);
  });

  it("gets the club's new name", async () => {
    await addRow('Duinrand Dames 2');

    await server.request('updateClub', {
      as: admin,
      params: { id: team.clubId },
      body: { shortName: 'Zeerand' },
    });

    expect((await listRows()).map(row => row.teamName)).toEqual([
      'Kievit D1',
      'Zwaluwen D3',
      'Zeerand Dames 2',
    ]);
  });
});
