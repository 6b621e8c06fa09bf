import { beforeEach, describe, expect, it } from 'vitest';

import { createClub, createTeam, type TestClub } from '@dev/testing/factories/clubs';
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

const header = 'Member number,Name,Email,Phone,Team,Parent name,Parent email';
const lines = [header, '1,Isa Bos,isa@example.org,0687654321,MO14-1,Tom Bos,tom@example.org'];
const noChanges = { createdCount: 0, updatedCount: 0, newTeamCount: 0 };
let teamId: string;
let childId: string;
let parentId: string;

beforeEach(async () => {
  teamId = (await createTeam(club, { name: 'MO14-1' })).id;
  await importer.saveFile(lines);
  [childId, parentId] = (await importer.listMembers()).map(member => member.id);
});

describe('edited values', () => {
  it.each([
    ['name', { name: 'Isabel Bos' }],
    ['name', { name: 'Isa BOS' }],
    ['memberNumber', { memberNumber: '100' }],
    ['contactDetails', { email: 'isabel@example.org' }],
    ['contactDetails', { phone: '0612348765' }],
  ])('keeps the %s after the edit %o', async (field, body) => {
    await server.request('updateMember', { as: admin, params: { id: childId }, body });

    expect(await importer.saveFile(lines)).toMatchObject({
      ...noChanges,
      retainedEdits: [{ rowNumber: 2, field }],
    });
  });

  it('recognises a parent whose name and address were edited', async () => {
    const body = { name: 'Thomas Bos', email: 'thomas@example.org' };
    await server.request('updateMember', { as: admin, params: { id: parentId }, body });

    expect(await importer.saveFile(lines)).toMatchObject({ ...noChanges, unchangedCount: 2 });
  });

  it('applies a value that is newer than the edit', async () => {
    await server.request('updateMember', {
      as: admin,
      params: { id: childId },
      body: { phone: '0612348765' },
    });

    await importer.saveFile(['Member number,Name,Phone', '1,Isa Bos,0611223344']);

    expect((await importer.listMembers())[0].phone).toBe('+31611223344');
  });
});

describe('edited teams', () => {
  it.each([{ name: 'Girls A' }, { isArchived: true }])(
    'creates no team after the edit %o',
    async body => {
      await server.request('updateTeam', { as: admin, params: { id: teamId }, body });

      expect(await importer.saveFile(lines)).toMatchObject(noChanges);
    },
  );

  it('asks about a deleted team', async () => {
    await server.request('deleteTeam', { as: admin, params: { id: teamId } });

    expect((await importer.previewFile(lines)).questions).toMatchObject([{ type: 'teamName' }]);
  });
});

describe('a member who was moved to another team', () => {
  beforeEach(async () => {
    const { id } = await createTeam(club, { name: 'MO14-2' });
    const role = { memberId: childId, role: 'player' } as const;
    await server.request('removeTeamRole', { as: admin, params: { id: teamId, ...role } });
    await server.request('addTeamRole', { as: admin, params: { id }, body: role });
  });

  it.each([false, true])('stays there with endMissingRoles=%s', async endMissingRoles => {
    const { retainedEdits } = await importer.saveFile(lines, { endMissingRoles });

    expect(retainedEdits).toMatchObject([{ field: 'roles' }]);
    expect(await importer.listRoles()).toEqual(['MO14-2 player']);
  });

  it('can return after a complete list has confirmed the move', async () => {
    await importer.saveFile(['Member number,Name,Team', '1,Isa Bos,MO14-2'], {
      endMissingRoles: true,
    });

    await importer.saveFile(lines, { endMissingRoles: true });

    expect(await importer.listRoles()).toEqual(['MO14-1 player']);
  });
});

describe('a removed parent link', () => {
  beforeEach(async () => {
    await server.request('deleteParentLink', { as: admin, params: { parentId, childId } });
  });

  it.each(['Tom Bos', 'T. Bos'])('gets a question for the address with the name %s', async name => {
    const file = [header, `1,Isa Bos,,,MO14-1,${name},tom@example.org`];

    const { errors } = await importer.saveFile(file, { answers: { 'sameParent.namesake': 'new' } });

    expect(errors).toMatchObject([
      { question: { type: 'removedParentLink', suggestedValue: 'none' } },
    ]);
  });

  it('is not asked about again after the answer none', async () => {
    await importer.saveAnsweredFile(lines, () => 'none');

    expect(await importer.saveFile(lines)).toMatchObject({ ...noChanges, accessGrantCount: 0 });
  });

  it('is asked about again when it was restored and removed once more', async () => {
    const { questions } = await importer.saveAnsweredFile(lines, () => 'none');
    await importer.saveFile(lines, { answers: { [questions[0].id]: 'import' } });
    await server.request('deleteParentLink', { as: admin, params: { parentId, childId } });

    expect((await importer.saveFile(lines)).errors).toMatchObject([
      { question: { type: 'removedParentLink' } },
    ]);
  });

  it("does not save the parent's address as the child's", async () => {
    await importer.saveFile(['Member number,Name,Email', '1,Isa Bos,tom@example.org']);

    expect((await importer.listMembers())[0].email).toBe('isa@example.org');
  });

  it.each([
    ['none', []],
    ['import', ['tom@example.org > Isa Bos']],
  ] as const)('applies the answer %s', async (kind, expectedLinks) => {
    await importer.saveAnsweredFile(lines, () => kind);

    expect(await importer.listLinks()).toEqual(expectedLinks);
  });
});

describe.each(['deleteMember', 'anonymizeMember'] as const)('after %s', routeName => {
  it('asks before it creates the member again', async () => {
    await server.request(routeName, { as: admin, params: { id: childId } });

    expect((await importer.saveFile(lines)).errors).toMatchObject([
      { question: { type: 'deletedMember', subject: 'Isa Bos', suggestedValue: 'skip' } },
    ]);
  });

  it('remembers the answer skip', async () => {
    await server.request(routeName, { as: admin, params: { id: childId } });
    await importer.saveAnsweredFile(lines, () => 'skip');

    expect(await importer.saveFile(lines)).toMatchObject({ ...noChanges, skippedRowCount: 1 });
  });

  it('does not apply a remembered skip to another name with that number', async () => {
    await server.request(routeName, { as: admin, params: { id: childId } });
    await importer.saveAnsweredFile(lines, () => 'skip');

    expect((await importer.saveFile(['Member number,Name', '1,Noor Kok'])).errors).toMatchObject([
      { question: { type: 'deletedMember' } },
    ]);
  });

  it('recognises the name that the member had before an edit', async () => {
    await server.request('updateMember', {
      as: admin,
      params: { id: childId },
      body: { name: 'Isabel Kok' },
    });
    await server.request(routeName, { as: admin, params: { id: childId } });

    expect((await importer.previewFile(lines)).questions).toMatchObject([
      { type: 'deletedMember' },
    ]);
  });

  it('recognises the number beside another spelling of the name', async () => {
    await server.request(routeName, { as: admin, params: { id: childId } });

    const { questions } = await importer.previewFile(['Member number,Name', '1,Isabel Bos']);

    expect(questions).toMatchObject([{ type: 'deletedMember' }]);
  });

  it('hides the contact details of a member who returns', async () => {
    await server.request(routeName, { as: admin, params: { id: parentId } });

    await importer.saveAnsweredFile(lines, () => 'new');

    expect((await importer.listMembers())[1]).toMatchObject({
      name: 'Tom Bos',
      contactHidden: true,
    });
  });

  it('imports the child of a skipped parent', async () => {
    await server.request(routeName, { as: admin, params: { id: parentId } });

    const result = await importer.saveAnsweredFile(lines, () => 'skip');

    expect(result).toMatchObject({ ...noChanges, unchangedCount: 1, skippedRowCount: 0 });
  });

  it('creates a namesake with another number without a question', async () => {
    await server.request(routeName, { as: admin, params: { id: childId } });

    expect((await importer.saveFile(['Member number,Name', '2,Isa Bos'])).createdCount).toBe(1);
  });

  it('keeps no readable value of the member', async () => {
    await server.request(routeName, { as: admin, params: { id: childId } });

    const rows = await server.db
      .selectFrom('deletedMemberHashes')
      .selectAll()
      .where('clubId', '=', club.id)
      .execute();
    const hashes = [expect.stringMatching(/^[\w-]{43}$/)];
    expect(rows).toEqual([
      { id: expect.any(String), clubId: club.id, nameHashes: hashes, numberHashes: hashes },
    ]);
  });
});
