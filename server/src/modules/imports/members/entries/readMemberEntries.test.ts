import { beforeEach, describe, expect, it } from 'vitest';

import { createClub, createTeam, type TestClub } from '@dev/testing/factories/clubs';
import { buildWorkbookFile } from '@dev/testing/factories/importFiles';
import { createAdmin, type TestMember } from '@dev/testing/factories/members';
import { MemberImporter } from '@dev/testing/MemberImporter';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
let club: TestClub;
let admin: TestMember;
let importer: MemberImporter;

beforeEach(async () => {
  club = await createClub(server);
  admin = await createAdmin(club);
  importer = new MemberImporter(server, admin);
});

describe('names', () => {
  it.each([
    ['Berg, Bram van der', 'Bram van der Berg'],
    ['van der Berg,Bram', 'Bram van der Berg'],
    ['Bram Berg, Jr.', 'Bram Berg, Jr.'],
  ])('reads "%s" as "%s"', async (cell, name) => {
    await importer.saveFile(['Name;Team', `${cell};H2`]);

    expect(await importer.listMembers()).toMatchObject([{ name }]);
  });

  it('reads a column "Name" beside a first name as the last name', async () => {
    await importer.saveFile(['First name,Name', 'Jan,Jansen']);

    expect(await importer.listMembers()).toMatchObject([{ name: 'Jan Jansen' }]);
  });

  it("reads a parent's name from two columns", async () => {
    await importer.saveFile(['Name,Guardian 2 first name,Guardian 2 last name', 'Isa Bos,Tom,Bos']);

    expect(await importer.listLinks()).toEqual(['Tom Bos > Isa Bos']);
  });
});

describe('contact cells', () => {
  it.each([
    ['email', 'kim@example.org, tom@example.org', 'kim@example.org'],
    ['email', 'kim@example.org (mother)', 'kim@example.org'],
    ['email', 'Mother: Kim@example.org', 'kim@example.org'],
    ['email', 'none', null],
    ['phone', '06-87654321 (vader)', '+31687654321'],
    ['phone', 'vader: 06 8765 4321', '+31687654321'],
    ['phone', '06-87654321 / 06-12348765', '+31687654321'],
    ['phone', '0687654321 of 0612348765', '+31687654321'],
    ['phone', '06/87654321', '+31687654321'],
    ['phone', '31687654321', '+31687654321'],
    ['phone', '32475654321', '+32475654321'],
    ['phone', 'geen', null],
  ])('reads the %s "%s" as %s', async (field, cell, expectedValue) => {
    await importer.saveFile([`Name;${field}`, `Isa Bos;${cell}`]);

    expect(await importer.listMembers()).toMatchObject([{ [field]: expectedValue }]);
  });

  it.each([
    ['email', 'kim bos@example.org', 'invalidEmail'],
    ['email', 'kim.example.org', 'invalidEmail'],
    ['phone', '06-123 (vader)', 'invalidPhone'],
  ])('reports the %s "%s"', async (field, cell, code) => {
    const { errors } = await importer.saveFile([`Name;${field}`, `Isa Bos;${cell}`]);

    expect(errors).toMatchObject([{ code }]);
  });
});

describe('roles', () => {
  const lines = ['Name,Team,Role', 'Kim Bos,D3,Fysio', 'Tom Kok,H2,fysio'];

  it('takes a staff role from the second column', async () => {
    await importer.saveFile([
      'Naam;Team;Teamrol;Functie',
      'Isa Bos;D3;Teamspeler;',
      'Tom Kok;D3;Overige staf;Teammanager',
    ]);

    expect(await importer.listRoles()).toEqual(['D3 manager', 'D3 player']);
  });

  it('asks once for all rows with an unknown role', async () => {
    expect((await importer.previewFile(lines)).questions).toMatchObject([
      { type: 'role', subject: 'Fysio', rowNumbers: [2, 3] },
    ]);
  });

  it.each([
    ['manager', ['D3 manager', 'H2 manager']],
    ['none', []],
  ])('applies the answer %s', async (role, expectedRoles) => {
    const { createdCount } = await importer.saveFile(lines, { answers: { role } });

    expect([createdCount, await importer.listRoles()]).toEqual([2, expectedRoles]);
  });

  it('remembers the answer', async () => {
    await importer.saveFile(lines, { answers: { role: 'manager' } });

    expect(await importer.previewFile(lines)).toMatchObject({ errorCount: 0, unchangedCount: 2 });
  });
});

describe('teams', () => {
  const lines = ['Name,Team', 'Isa Bos,Meisjes O14-1'];

  it('suggests a team with a similar name', async () => {
    const team = await createTeam(club, { name: 'MO14-1' });

    expect((await importer.previewFile(lines)).questions).toMatchObject([
      { type: 'teamName', suggestedValue: team.id },
    ]);
  });

  it.each([
    ['team', ['MO14-1 player']],
    ['new', ['Meisjes O14-1 player']],
    ['none', []],
  ] as const)('applies the answer %s', async (kind, expectedRoles) => {
    await createTeam(club, { name: 'MO14-1' });

    await importer.saveAnsweredFile(lines, () => kind);

    expect(await importer.listRoles()).toEqual(expectedRoles);
  });

  it('creates a further team without a question', async () => {
    await createTeam(club, { name: 'MO14-1' });

    const result = await importer.saveFile(['Name,Team', 'Isa Bos,MO14-2', 'Tom Kok,JO14-1']);

    expect(result.newTeamNames).toEqual(['JO14-1', 'MO14-2']);
  });

  it("takes the team from each sheet's name", async () => {
    const file = buildWorkbookFile({
      'MO12-1': { rows: [['Name'], ['Isa Bos']] },
      'Heren 2': {
        rows: [
          ['Name', 'Role'],
          ['Tom Kok', 'Captain'],
        ],
      },
    });

    await importer.saveFile(file, { answers: { sheet: 'import' } });

    expect(await importer.listRoles()).toEqual(['Heren 2 captain', 'MO12-1 player']);
  });

  it("asks about a sheet's name that need not be a team", async () => {
    const file = buildWorkbookFile({
      'MO12-1': { rows: [['Name'], ['Isa Bos']] },
      Volunteers: { rows: [['Name'], ['Tom Kok']] },
    });

    const { errors } = await importer.saveFile(file, { answers: { sheet: 'import' } });

    expect(errors).toMatchObject([{ question: { type: 'teamName', subject: 'Volunteers' } }]);
  });
});

it.each(['U14 Girls', 'Ladies 1st XI', "Men's 3s"])(
  'suggests the field team for an unknown column with "%s"',
  async teamName => {
    const { questions } = await importer.previewFile(['Name,Age group', `Isa Bos,${teamName}`]);

    expect(questions).toMatchObject([{ type: 'column', suggestedValue: 'team' }]);
  },
);
