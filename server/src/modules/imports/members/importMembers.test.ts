import { beforeEach, describe, expect, it } from 'vitest';

import { createMatch, createTask } from '@dev/testing/factories/activities';
import { createClub, createTeam, type TestClub } from '@dev/testing/factories/clubs';
import { buildCsvFile, buildXlsxFile } from '@dev/testing/factories/importFiles';
import {
  createAdmin,
  createMember,
  createTeamMember,
  type TestMember,
} from '@dev/testing/factories/members';
import { MemberImporter } from '@dev/testing/MemberImporter';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const fleur = { name: 'Fleur Smit', email: 'fleur@example.org' };
let club: TestClub;
let admin: TestMember;
let importer: MemberImporter;

beforeEach(async () => {
  club = await createClub(server, { shortName: null });
  admin = await createAdmin(club);
  importer = new MemberImporter(server, admin);
});

function importLines(...lines: string[]) {
  return importer.saveFile(lines);
}

describe('new members', () => {
  const familyLines = [
    'Name,Email,Team,Role,Parent name,Parent email',
    'Isa Smit,,MO12-1,,Fleur Smit,FLEUR@example.org',
    'Mees Smit,fleur@example.org,JO8-1,Aanvoerder,Fleur Smit,fleur@example.org',
    'Fleur Smit,fleur@example.org,mo 12-01,trainer/coach,,',
  ];

  it('creates each person and team once', async () => {
    const result = await importLines(...familyLines);

    expect(result).toMatchObject({ createdCount: 3, newTeamNames: ['JO8-1', 'MO12-1'] });
  });

  it('creates the roles of each row', async () => {
    await importLines(...familyLines);

    expect(await importer.listRoles()).toEqual([
      'JO8-1 captain',
      'MO12-1 coach',
      'MO12-1 player',
      'MO12-1 trainer',
    ]);
  });

  it("hides the children's contact details", async () => {
    await importLines(...familyLines);

    expect((await importer.listMembers()).map(member => member.contactHidden)).toEqual([
      false,
      true,
      true,
    ]);
  });

  it('links children to their parent', async () => {
    await importLines(...familyLines);

    const members = await importer.listMembers();
    const links = await server.db
      .selectFrom('parentLinks')
      .select('parentId')
      .where('clubId', '=', club.id)
      .execute();
    expect(links).toEqual([{ parentId: members[0]?.id }, { parentId: members[0]?.id }]);
  });

  it('changes nothing when the file is imported again', async () => {
    await importLines(...familyLines);

    const result = await importLines(...familyLines);

    expect(result).toMatchObject({
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 3,
      missingRoleCount: 0,
    });
  });

  it('reads split names and numeric cells from xlsx', async () => {
    const file = await buildXlsxFile(
      ['Lidnummer', 'Voornaam', 'Tussenvoegsel', 'Achternaam', 'Mobiel'],
      [417, 'Bram', 'van der', 'Berg', 687654321],
    );

    await server.request('importMembers', { as: admin, file });

    expect(await importer.listMembers()).toMatchObject([
      { memberNumber: '417', name: 'Bram van der Berg', phone: '+31687654321' },
    ]);
  });

  it.each(['dames03', 'HC Duinrand Dames 3', 'Duinrand D3'])(
    'finds Dames 3 as "%s"',
    async teamName => {
      await createTeam(club, { name: 'Dames 3' });

      await importLines('Name,Team', `Fleur Smit,${teamName}`);

      expect(await importer.listRoles()).toEqual(['Dames 3 player']);
    },
  );

  it('gives a new team the category that similar teams have', async () => {
    await createTeam(club, { name: 'MO14-1', category: 'Junior girls' });

    await importLines('Name,Team', 'Isa Smit,MO12-1', 'Mees Smit,JO8-1');

    const teams = await server.db
      .selectFrom('teams')
      .select('category')
      .where('clubId', '=', club.id)
      .orderBy('name')
      .execute();
    expect(teams.map(team => team.category)).toEqual(['Boys', 'Junior girls', 'Junior girls']);
  });

  it.each([
    ['unknownRole', ['Name,Team,Role', 'Fleur Smit,D3,mascot']],
    ['ambiguousRole', ['Name,Team,Role', 'Fleur Smit,"D3, MO12-1","player, coach"']],
    ['conflictingValue', ['Member number,Name', '7,Fleur Smit', '7,Bram Kok']],
    ['invalidNumber', ['Member number,Name', '1.23E+11,Fleur Smit']],
    ['ownParent', ['Name,Parent', 'Fleur Smit,Fleur Smit']],
    ['required', ['Name,Parent,Parent email', 'Isa Smit,,fleur@example.org']],
  ])('reports %s', async (code, lines) => {
    expect((await importLines(...lines)).errors).toMatchObject([{ code, rowNumber: lines.length }]);
  });
});

describe('stored members', () => {
  it('changes only the differing fields of a member identified by number', async () => {
    await createMember(club, { ...fleur, memberNumber: '007', phone: '06 8765 4321' });

    const result = await importLines('Member number,Name,Email,Phone', '7,Fleur Kok,,+31687654321');

    expect(result.updatedSamples).toMatchObject([{ changedFields: ['name'] }]);
    expect(await importer.listMembers()).toMatchObject([{ name: 'Fleur Kok', email: fleur.email }]);
  });

  it('creates a member for the same name with another number', async () => {
    await createMember(club, { ...fleur, memberNumber: '7' });

    expect((await importLines('Member number,Name', '8,Fleur Smit')).createdCount).toBe(1);
  });

  it('previews the old and the new address', async () => {
    await createMember(club, { ...fleur, memberNumber: '7' });

    const result = await importer.previewFile([
      'Member number,Name,Email',
      '7,Fleur Smit,new@example.org',
    ]);

    expect(result.updatedSamples[0].changes).toEqual([
      {
        field: 'contactDetails',
        oldValues: [{ text: fleur.email }],
        newValues: [{ text: 'new@example.org' }],
      },
    ]);
  });

  it.each([
    ['', null],
    ['0687654321', '+31687654321'],
  ])(
    'with a new address and the phone cell "%s", makes a hidden number %s',
    async (cell, phone) => {
      await createMember(club, {
        ...fleur,
        memberNumber: '7',
        phone: '+31687654321',
        contactHidden: true,
      });

      await importLines('Member number,Name,Email,Phone', `7,Fleur Smit,new@example.org,${cell}`);

      expect(await importer.listMembers()).toMatchObject([{ phone }]);
    },
  );

  it('reports a name that matches two members', async () => {
    await createMember(club, { name: fleur.name });
    await createMember(club, { name: fleur.name });

    expect((await importLines('Name', 'Fleur Smit')).errors).toMatchObject([
      { code: 'ambiguousMember' },
    ]);
  });

  it("does not match another club's member", async () => {
    await createMember(await createClub(server), fleur);

    expect((await importLines('Name,Email', 'Fleur Smit,fleur@example.org')).createdCount).toBe(1);
  });

  it('keeps the contact details that a member edited', async () => {
    await createMember(club, { ...fleur, isContactSelfEdited: true });

    await importLines('Name,Email,Phone', 'Fleur Smit,old@example.org,0687654321');

    expect(await importer.listMembers()).toMatchObject([{ email: fleur.email, phone: null }]);
  });

  it('omits hidden contact details from the preview', async () => {
    await createMember(club, { ...fleur, memberNumber: '7', contactHidden: true });
    const file = buildCsvFile('Member number,Name,Email', '7,Fleur Smit,new@example.org');

    const { body } = await server.request('importMembers', {
      as: admin,
      file,
      query: { dryRun: 'true' },
    });

    expect(body.updatedSamples).toEqual([
      {
        rowNumber: 2,
        title: fleur.name,
        changedFields: ['contactDetails'],
        changes: [{ field: 'contactDetails', newValues: [{ text: 'new@example.org' }] }],
      },
    ]);
    expect(JSON.stringify(body)).not.toContain(fleur.email);
  });

  it('gives a deactivated member no role', async () => {
    await createMember(club, { ...fleur, status: 'deactivated' });

    const result = await importLines('Name,Email,Team', 'Fleur Smit,fleur@example.org,D3');

    expect(result).toMatchObject({ createdCount: 0, deactivatedMemberNames: [fleur.name] });
    expect(await importer.listRoles()).toEqual([]);
  });
});

describe('roles that the file no longer has', () => {
  const file = buildCsvFile('Name,Email,Team', 'Fleur Smit,fleur@example.org,MO16-1');

  it('asks whether the member changes team', async () => {
    await createTeamMember(await createTeam(club), 'captain', fleur);

    expect((await importer.previewFile(file)).questions[0].teamChange).toEqual({
      oldRoles: [{ teamName: 'MO14-1', role: 'captain' }],
      newRoles: [{ teamName: 'MO16-1', role: 'player' }],
    });
  });

  it('ends only the old roles of a member who moves', async () => {
    const team = await createTeam(club);
    await createTeamMember(team, 'captain', fleur);
    await createTeamMember(team, 'player');

    const result = await importer.saveAnsweredFile(file, () => 'move');

    expect(result.endedRoles).toEqual([
      { memberName: fleur.name, teamName: 'MO14-1', role: 'captain' },
    ]);
    expect(await importer.listRoles()).toEqual(['MO14-1 player', 'MO16-1 player']);
  });

  it('does not ask when a coach starts to play in another team', async () => {
    await createTeamMember(await createTeam(club), 'coach', fleur);

    expect((await importer.previewFile(file)).questions).toEqual([]);
  });

  it('logs the changes', async () => {
    await createTeamMember(await createTeam(club), 'captain', fleur);

    await importer.saveAnsweredFile(file, () => 'move');

    const entries = await server.db
      .selectFrom('auditEntries')
      .select(['action', 'teamName'])
      .where('clubId', '=', club.id)
      .execute();
    expect(entries).toEqual(
      expect.arrayContaining([
        { action: 'roleAdded', teamName: 'MO16-1' },
        { action: 'roleEnded', teamName: 'MO14-1' },
      ]),
    );
  });

  it('lists them and keeps them after the answer add', async () => {
    await createTeamMember(await createTeam(club), 'captain', fleur);

    const result = await importer.saveAnsweredFile(file, () => 'add');

    expect(result.missingRoles).toEqual([
      { memberName: fleur.name, teamName: 'MO14-1', role: 'captain' },
    ]);
    expect(await importer.listRoles()).toEqual(['MO14-1 captain', 'MO16-1 player']);
  });

  it('ends them with endMissingRoles', async () => {
    await createTeamMember(await createTeam(club), 'captain', fleur);

    await server.request('importMembers', { as: admin, file, query: { endMissingRoles: 'true' } });

    expect(await importer.listRoles()).toEqual(['MO16-1 player']);
  });

  it('reopens the upcoming tasks of a member whose role ends', async () => {
    const team = await createTeam(club);
    const member = await createTeamMember(team, 'captain', fleur);
    const { id } = await createTask(await createMatch(team), { assigneeId: member.id });

    await server.request('importMembers', { as: admin, file, query: { endMissingRoles: 'true' } });

    expect(
      await server.db.selectFrom('tasks').select('state').where('id', '=', id).execute(),
    ).toEqual([{ state: 'open' }]);
  });

  it("keeps a member's role in a team when the role cell is empty", async () => {
    await createTeamMember(await createTeam(club), 'coach', fleur);

    const result = await importLines('Name,Team,Role', 'Fleur Smit,MO14-1,');

    expect(result).toMatchObject({ unchangedCount: 1, missingRoleCount: 0 });
  });
});
