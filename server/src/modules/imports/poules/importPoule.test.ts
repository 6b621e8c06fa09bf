import { beforeEach, describe, expect, it } from 'vitest';

import { createActor } from '@dev/testing/factories/actors';
import { createClubTeam, type TestTeam } from '@dev/testing/factories/clubs';
import { buildCsvFile, buildXlsxFile } from '@dev/testing/factories/importFiles';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { buildStandingRow, createStandings } from '@dev/testing/factories/poules';
import { buildAnswers } from '@dev/testing/importAnswers';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const tableHeader = 'Pos,Team,P,W,D,L,F,A,Pts';
const resultLines = [
  'Datum;Thuis;Uit;Uitslag',
  '6-3-2027;Duinrand MO14-1;Kievit MO14-3;2-1',
  '6-3-2027;Duinrand MO14-1;Kievit MO14-3;2-1',
  '7-3-2027;kievit mo14-03;Rijnoever MO14-1;0-0',
  '20-3-2027;Rijnoever MO14-1;Duinrand MO14-1;',
];
const twoSeasonLines = [
  'Date,Home,Away,Score',
  '7-3-2026,Kievit,Zwaluwen,1-0',
  '6-3-2027,Kievit,Rijnoever,2-1',
];
let team: TestTeam;
let request: { as: TestMember; params: { id: string } };

beforeEach(async () => {
  team = await createClubTeam(server);
  const { id } = await createStandings(team, [buildStandingRow('Withdrawn MO14-1')]);
  request = { as: await createTeamMember(team, 'coach'), params: { id } };
});

async function importLines(...lines: string[]) {
  return (await server.request('importPoule', { ...request, file: buildCsvFile(...lines) })).body;
}

async function importWithAnswers(answers: Record<string, string>, ...lines: string[]) {
  const file = buildCsvFile(...lines);
  return (await server.request('importPoule', { ...request, file, fields: { answers } })).body;
}

async function listRows() {
  return (await server.request('getPouleStandings', request)).body.items;
}

it('computes the table from results, without repeated rows and unplayed fixtures', async () => {
  const result = await importLines(...resultLines);

  expect(result).toMatchObject({ createdCount: 3, removedTeamNames: ['Withdrawn MO14-1'] });
  expect(await listRows()).toMatchObject([
    { teamName: 'Duinrand MO14-1', teamId: team.id, played: 1, points: 3 },
    { teamName: 'Rijnoever MO14-1', teamId: null, played: 1, points: 1 },
    { teamName: 'Kievit MO14-3', teamId: null, played: 2, points: 1 },
  ]);
});

it('changes nothing when the file is imported again', async () => {
  await importLines(...resultLines);

  expect((await importLines(...resultLines)).unchangedCount).toBe(3);
});

it("keeps a table's own positions and deducted points", async () => {
  await importLines(tableHeader, '2,Kievit,2,2,0,0,9,0,3', '1.,Rijnoever,2,1,0,1,1,1,3');

  expect(await listRows()).toMatchObject([
    { teamName: 'Rijnoever' },
    { teamName: 'Kievit', points: 3 },
  ]);
});

it('ranks an xlsx table without positions, whose Dutch abbreviations repeat', async () => {
  const file = await buildXlsxFile(
    ['Team', 'G', 'W', 'G', 'V', 'P', 'V', 'T'],
    ['Kievit', 6, 1, 2, 3, 5, 7, 8],
    ['Rijnoever', 6, 6, 0, 0, 18, 20, 4],
  );

  await server.request('importPoule', { ...request, file });

  expect(await listRows()).toMatchObject([
    { teamName: 'Rijnoever' },
    { played: 6, won: 1, drawn: 2, lost: 3, points: 5, goalsFor: 7, goalsAgainst: 8 },
  ]);
});

it.each(['#', ''])('keeps the order of a position column with the header "%s"', async header => {
  await importLines(
    tableHeader.replace('Pos', header),
    '1,Kievit,3,0,3,0,1,1,3',
    '2,Rijnoever,3,1,0,2,9,2,3',
  );

  expect(await listRows()).toMatchObject([{ teamName: 'Kievit' }, { teamName: 'Rijnoever' }]);
});

it('reads a table with a footnote', async () => {
  await importLines(tableHeader, '1,Kievit *,2,2,0,0,9,0,3*', '* 3 points deducted');

  expect(await listRows()).toMatchObject([{ teamName: 'Kievit', points: 3 }]);
});

it.each([
  '7-3-2027,Rijnoever,Kievit,P - P,',
  '7-3-2027,Rijnoever,Kievit,0-0,Postponed',
  '27-3-2027,Rijnoever,Kievit,v,',
  '27-3-2027,Rijnoever,Kievit,0-0,',
  '7-3-2027,Rijnoever,BYE,5-0,',
])('does not count the fixture %s', async line => {
  await importLines('Date,Home,Away,Score,Status', '6-3-2027,Kievit,Rijnoever,2-1,', line);

  expect(await listRows()).toMatchObject([{ played: 1 }, { played: 1 }]);
});

it('asks about the results of another season', async () => {
  const { errors } = await importLines(...twoSeasonLines);

  expect(errors).toMatchObject([{ question: { type: 'otherSeason', subject: '2025-26' } }]);
});

it.each([
  ['skip', 2],
  ['import', 3],
])('with the otherSeason answer %s has %i teams', async (otherSeason, expectedCount) => {
  await importWithAnswers({ otherSeason }, ...twoSeasonLines);

  expect(await listRows()).toHaveLength(expectedCount);
});

it("links an unknown name with the club's name to the team of the answer", async () => {
  const lines = [tableHeader, '1,Duinrand Meisjes 1,2,2,0,0,9,0,6'];
  const preview = await server.request('importPoule', {
    ...request,
    query: { dryRun: 'true' },
    file: buildCsvFile(...lines),
  });
  await importWithAnswers(buildAnswers(preview.body, { 'Duinrand Meisjes 1': team.id }), ...lines);

  expect(await importLines(...lines)).toMatchObject({ questions: [], unchangedCount: 1 });
  expect(await listRows()).toMatchObject([{ teamId: team.id }]);
});

describe('a team that two rows can mean', () => {
  const lines = [tableHeader, '1,Duinrand MO14-1,1,1,0,0,1,0,3', '2,Kievit,1,0,0,1,0,1,0'];

  async function setRowTeam(rowIndex: number, teamId: string | null) {
    const params = { id: (await listRows())[rowIndex].id };
    await server.request('updateStandingRow', { as: request.as, params, body: { teamId } });
  }

  it('is linked to the first of two new rows', async () => {
    await importWithAnswers(
      { teamName: team.id },
      ...lines,
      '3,Duinrand Meisjes O14-1,1,0,0,1,0,1,0',
    );

    expect(await listRows()).toMatchObject([
      { teamId: team.id },
      { teamId: null },
      { teamId: null },
    ]);
  });

  it('keeps only the link from the app after a changed file', async () => {
    await importLines(...lines);
    await setRowTeam(0, null);
    await setRowTeam(1, team.id);

    await importLines(...lines, '3,Rijnoever,1,0,0,1,0,1,0');

    expect(await listRows()).toMatchObject([
      { teamId: null },
      { teamId: team.id },
      { teamId: null },
    ]);
  });

  it('keeps only the link of a row added in the app after the same file', async () => {
    await importLines(...lines);
    await setRowTeam(0, null);
    const body = buildStandingRow('Tigers', { teamId: team.id, lost: 1, goalsAgainst: 9 });
    await server.request('createStandingRow', { ...request, body });

    await importLines(...lines);

    expect(await listRows()).toMatchObject([
      { teamId: null },
      { teamId: null },
      { teamId: team.id },
    ]);
  });
});

it("keeps the new name of a renamed team's row", async () => {
  await importLines(...resultLines);
  const as = await createAdmin(team.club);
  await server.request('updateTeam', { as, params: { id: team.id }, body: { name: 'Tigers' } });

  expect(await importLines(...resultLines)).toMatchObject({
    unchangedCount: 3,
    removedTeamNames: [],
  });
});

it.each([
  ['inconsistentTotal', 'P', [tableHeader, '1,Kievit,3,2,0,0,9,0,6']],
  ['inconsistentTotal', 'Pts', [tableHeader, '1,Kievit,2,2,0,0,9,0,7']],
  ['invalidNumber', 'W', [tableHeader, '1,Kievit,2,1.5,0,0,9,0,3']],
  ['required', 'Away score', ['Home,Away,Home score,Away score', 'Kievit,Rijnoever,1,']],
  [
    'tooManyTeams',
    'Away',
    ['Home,Away,Score', ...Array.from({ length: 40 }, (_, index) => `Kievit,Club ${index},`)],
  ],
])('reports %s in column %s', async (code, column, lines) => {
  expect((await importLines(...lines)).errors).toMatchObject([{ code, column }]);
});

it.each([
  ['player', 403],
  ['otherClubAdmin', 404],
] as const)('for the caller %s returns %i', async (actorType, expectedStatus) => {
  const as = await createActor(team, actorType);
  const file = buildCsvFile(...resultLines);

  const response = await server.request('importPoule', { ...request, as, file });

  expect(response.status).toBe(expectedStatus);
});

describe('a table that was edited in the app', () => {
  beforeEach(async () => {
    await importLines(...resultLines);
    const [firstRow, secondRow] = await listRows();
    const { as } = request;
    await server.request('updateStandingRow', {
      as,
      params: { id: firstRow.id },
      body: { deductedPoints: 3 },
    });
    await server.request('deleteStandingRow', { as, params: { id: secondRow.id } });
  });

  it('stays after the same file, which lists the edits', async () => {
    const editedRows = await listRows();

    const result = await importLines(...resultLines);

    expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, retainedEditCount: 2 });
    expect(await listRows()).toEqual(editedRows);
  });

  it('is replaced by a file with a new result', async () => {
    await importLines(...resultLines, '8-3-2027;Rijnoever MO14-1;Kievit MO14-3;1-1');

    expect(await listRows()).toMatchObject([{ points: 3 }, { points: 2 }, { points: 2 }]);
  });
});

it('reads a position column without a header above a footnote', async () => {
  await importLines(
    ',Team,W,D,L,F,A',
    '1,Kievit*,0,0,1,0,1',
    '2,Rijnoever,1,0,0,1,0',
    '* under appeal,,,,,,',
  );

  expect(await listRows()).toMatchObject([{ teamName: 'Kievit' }, { teamName: 'Rijnoever' }]);
});
