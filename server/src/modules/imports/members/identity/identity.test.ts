import { beforeEach, describe, expect, it } from 'vitest';

import { createClub, createTeam, type TestClub } from '@dev/testing/factories/clubs';
import {
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
  reloadMember,
  type TestMember,
} from '@dev/testing/factories/members';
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

describe('a member with a known name', () => {
  const lines = ['Name,Email,Team', 'Daan Kok,new@example.org,H2'];

  it.each([
    ['another address', 'old@example.org'],
    ['no address', null],
  ])('asks when the stored member has %s', async (_description, email) => {
    const member = await createMember(club, { name: 'Daan Kok', email });

    expect((await importer.previewFile(lines)).questions).toMatchObject([
      { type: 'samePerson', options: [{ kind: 'new' }, { value: member.id }, { kind: 'skip' }] },
    ]);
  });

  it.each([
    ['same', ['new@example.org']],
    ['new', ['new@example.org', 'old@example.org']],
    ['skip', ['old@example.org']],
  ] as const)('applies the answer %s', async (kind, expectedEmails) => {
    await createMember(club, { name: 'Daan Kok', email: 'old@example.org' });

    await importer.saveAnsweredFile(lines, () => kind);

    expect((await importer.listMembers()).map(member => member.email)).toEqual(expectedEmails);
  });

  it.each([
    ['same', false],
    ['same', true],
    ['new', false],
  ] as const)(
    'does not ask again after %s, with isContactSelfEdited=%s',
    async (kind, isContactSelfEdited) => {
      await createMember(club, { name: 'Daan Kok', isContactSelfEdited });
      await importer.saveAnsweredFile(lines, () => kind);

      expect(await importer.previewFile(lines)).toMatchObject({ questions: [], unchangedCount: 1 });
    },
  );

  it('ends the sessions of a member whose address is replaced', async () => {
    const member = await createMember(club, { name: 'Daan Kok' });

    await importer.saveAnsweredFile(lines, () => 'same');

    expect((await server.request('getMe', { as: member })).status).toBe(401);
  });

  it('asks before a name alone gives a role', async () => {
    await createMember(club, { name: 'Daan Kok' });

    const { questions } = await importer.previewFile(['Name,Team,Role', 'Daan Kok,MO12-1,coach']);

    expect(questions).toMatchObject([{ groupId: 'samePerson.namesake' }]);
  });

  it('recognises a name within its team', async () => {
    await createTeamMember(await createTeam(club, { name: 'H2' }), 'player', { name: 'Daan Kok' });
    await createMember(club, { name: 'Daan Kok' });

    expect((await importer.saveFile(['Name,Team', 'Daan Kok,H2'])).unchangedCount).toBe(1);
  });

  it('asks whether two rows with only a name in common are one person', async () => {
    const { questions } = await importer.previewFile([
      'Name,Team',
      'Daan Kok,JO8-1',
      'Daan Kok,H2',
    ]);

    expect(questions).toMatchObject([
      { rowNumbers: [3], options: [{}, { person: { rowNumber: 2 } }, {}] },
    ]);
  });

  it.each([
    ['same', 1],
    ['new', 2],
  ] as const)('keeps the answer %s about two rows', async (kind, unchangedCount) => {
    const file = ['Name,Team', 'Daan Kok,JO8-1', 'Daan Kok,H2'];
    await importer.saveAnsweredFile(file, () => kind);

    expect(await importer.previewFile(file)).toMatchObject({ questions: [], unchangedCount });
  });

  it('asks about another name with the address and team of a member', async () => {
    await importer.saveFile(lines);

    const { questions } = await importer.previewFile([
      'Name,Email,Team',
      'Daniel Kok,new@example.org,H2',
    ]);

    expect(questions).toMatchObject([{ type: 'samePerson' }]);
  });

  it("omits a candidate's hidden contact details", async () => {
    const contact = { email: 'old@example.org', phone: '+31687654321' };
    await createMember(club, { ...contact, name: 'Daan Kok', contactHidden: true });

    const { questions } = await importer.previewFile(lines);

    expect(questions[0].options[1].person).toEqual({
      name: 'Daan Kok',
      teamNames: [],
      childNames: [],
    });
  });
});

describe('a reused member number', () => {
  const lines = ['Member number,Name,Email', '7,Daan Kok,daan@example.org'];
  let owner: TestMember;

  beforeEach(async () => {
    owner = await createAdmin(club, { name: 'Eva Vos', memberNumber: '7' });
  });

  it('saves nothing without an answer', async () => {
    expect((await importer.saveFile(lines)).errors).toMatchObject([
      { question: { type: 'reusedMemberNumber', subject: '7', suggestedValue: 'new' } },
    ]);
  });

  it('passes only the number to a new member', async () => {
    await importer.saveAnsweredFile(lines, () => 'new');

    expect(await reloadMember(owner)).toMatchObject({
      name: 'Eva Vos',
      email: owner.email,
      memberNumber: null,
    });
    expect(await importer.listMembers()).toMatchObject([{ name: 'Daan Kok', memberNumber: '7' }]);
  });

  it('changes the owner after the answer same', async () => {
    await importer.saveAnsweredFile(lines, () => 'same');

    expect(await reloadMember(owner)).toMatchObject({
      name: 'Daan Kok',
      email: 'daan@example.org',
    });
  });

  it('swaps the numbers of two members', async () => {
    await createMember(club, { name: 'Daan Kok', email: 'daan@example.org', memberNumber: '8' });

    await importer.saveAnsweredFile([...lines, `8,Eva Vos,${owner.email}`], ({ type }) =>
      type === 'samePerson' ? 'same' : 'new',
    );

    expect(await reloadMember(owner)).toMatchObject({ memberNumber: '8' });
    expect(await importer.listMembers()).toMatchObject([{ memberNumber: '7' }]);
  });

  it("keeps the caller's own address", async () => {
    await new MemberImporter(server, owner).saveFile([lines[0], '7,Eva Vos,other@example.org']);

    expect(await reloadMember(owner)).toMatchObject({ email: owner.email });
  });
});

describe('parents', () => {
  const header = 'Member number,Name,Email,Phone,Parent name,Parent email,Parent phone';
  const oldLine = '1,Isa Bos,,,Tom Bos,old@example.org,';
  const newLine = '1,Isa Bos,,,Tom Bos,new@example.org,';

  it('suggests the linked parent for a new address', async () => {
    await importer.saveFile([header, oldLine]);

    const { questions } = await importer.previewFile([header, newLine]);

    const [, parent] = await importer.listMembers();
    expect(questions).toMatchObject([
      { type: 'sameParent', person: { childNames: ['Isa Bos'] }, suggestedValue: parent.id },
    ]);
  });

  it('replaces the old address', async () => {
    await importer.saveFile([header, oldLine]);

    const { accessGrants } = await importer.saveAnsweredFile([header, newLine], () => 'same');

    expect(await importer.listLinks()).toEqual(['new@example.org > Isa Bos']);
    expect(accessGrants).toEqual([
      {
        parentName: 'Tom Bos',
        parentEmail: 'new@example.org',
        isNewMember: false,
        childName: 'Isa Bos',
      },
    ]);
  });

  it.each(['', 'old@example.org'])(
    'also replaces it on a child whose cell has "%s"',
    async cell => {
      const file = [header, `1,Isa Bos,${cell},,Tom Bos,new@example.org,`];
      await importer.saveFile([header, '1,Isa Bos,old@example.org,,Tom Bos,old@example.org,']);
      await importer.saveAnsweredFile(file, () => 'same');

      await importer.saveFile(file);

      expect((await importer.listMembers())[0].email).toBe('new@example.org');
    },
  );

  it("keeps the new address while a sibling's row has the old one", async () => {
    const siblingLine = '2,Mees Bos,,,Tom Bos,old@example.org,';
    await importer.saveFile([header, siblingLine, oldLine]);
    await importer.saveAnsweredFile([header, siblingLine, newLine], () => 'same');

    const result = await importer.saveFile([header, siblingLine, newLine]);

    expect(result.unchangedCount).toBe(3);
    expect(await importer.listLinks()).toEqual([
      'new@example.org > Isa Bos',
      'new@example.org > Mees Bos',
    ]);
  });

  it.each([
    ['only the name', '1,Isa Bos,,,Tom Bos,,'],
    ['another address', newLine],
    ['another phone number', '1,Isa Bos,,,Tom Bos,,0612348765'],
  ])('links no namesake for a parent with %s', async (_description, line) => {
    await createMember(club, { name: 'Tom Bos', phone: '+31687654321', isContactSelfEdited: true });

    const { errors } = await importer.saveFile([header, line], { answers: { sameParent: 'same' } });

    expect(errors).toMatchObject([{ question: { groupId: 'sameParent.namesake' } }]);
  });

  it('links a member with the name and phone number', async () => {
    await createMember(club, { name: 'Tom Bos', email: 'tom@example.org', phone: '06 8765 4321' });

    await importer.saveFile([header, '1,Isa Bos,,,Tom Bos,,+31687654321']);

    expect(await importer.listLinks()).toEqual(['tom@example.org > Isa Bos']);
  });

  it.each([null, 'new@example.org'])(
    'asks about a boy with the name of the father and email=%s',
    async email => {
      await createParent(await createMember(club, { name: 'Tom Bos', email }));

      expect((await importer.previewFile([header, newLine])).questions).toMatchObject([
        { type: 'sameParent' },
      ]);
    },
  );

  it("separates two families with equal names by the parents' addresses", async () => {
    const file = [
      header,
      ',Isa Bos,,0687654321,Tom Bos,old@example.org,',
      ',Isa Bos,,,Tom Bos,new@example.org,',
    ];
    await importer.saveFile(file);

    expect(await importer.previewFile(file)).toMatchObject({ questions: [], unchangedCount: 4 });
  });

  it('creates a father with the name of his son', async () => {
    const file = [header, '1,Tom Bos,,,Tom Bos,tom@example.org,'];

    await importer.saveFile(file);

    expect(await importer.listLinks()).toEqual(['tom@example.org > Tom Bos']);
  });

  it('distinguishes a father and son with one name and address after one answer', async () => {
    const file = [header, ',Tom Bos,tom@example.org,,Tom Bos,tom@example.org,'];
    await importer.saveAnsweredFile(file, () => 'new');

    expect(await importer.previewFile(file)).toMatchObject({ questions: [], unchangedCount: 2 });
  });

  it('separates a parent from a player in the file with another phone number', async () => {
    await importer.saveFile([
      header,
      '1,Tom Bos,tom@example.org,0687654321,,,',
      '2,Isa Bos,,,Tom Bos,,0612348765',
    ]);

    expect(await importer.listLinks()).toEqual(['Tom Bos > Isa Bos']);
  });

  it('gives siblings one parent without contact details', async () => {
    const result = await importer.saveFile([
      header,
      '1,Isa Bos,,,Tom Bos,,',
      '2,Mees Bos,,,Tom Bos,,',
    ]);

    expect(result.createdCount).toBe(3);
  });

  it("asks before a parent's first address gives access to a child of another row", async () => {
    await importer.saveFile([header, '1,Isa Bos,,,Tom Bos,,', '2,Mees Bos,,,Tom Bos,,']);

    expect((await importer.previewFile([header, newLine])).questions).toMatchObject([
      { type: 'sameParent' },
    ]);
  });

  it('imports the child without a link after the answer none', async () => {
    await createMember(club, { name: 'Tom Bos' });

    const { createdCount } = await importer.saveAnsweredFile([header, newLine], () => 'none');

    expect([createdCount, await importer.listLinks()]).toEqual([1, []]);
  });
});
