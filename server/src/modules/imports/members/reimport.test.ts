import { beforeAll, describe, expect, it } from 'vitest';

import { createPicker, type PickItem } from '@dev/testing/createPicker';
import { createClub } from '@dev/testing/factories/clubs';
import { createAdmin, type TestMember } from '@dev/testing/factories/members';
import { MemberImporter } from '@dev/testing/MemberImporter';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const seeds = [1, 2, 3, 4, 5, 6, 7, 8, 35];
const familyCount = 8;
const roundCount = 4;
const editsPerRound = 4;
const header = 'Member number,Name,Email,Phone,Team,Role,Parent name,Parent email,Parent phone';
/** Few names, so that a file has namesakes. */
const firstNames = ['Sam', 'Robin', 'Kim', 'Jip'];
const lastNames = ['Bos', 'de Wit', 'Kok'];
/** The answers that change nothing. Any other question fails the test. */
const noOpKindsByType = { deletedMember: 'skip', removedParentLink: 'none', teamName: 'none' };

/** Returns the rows of two children, and for some families a row of their parent as a coach. */
function buildFamilyLines(pickItem: PickItem, familyIndex: number, hasNumbers: boolean) {
  const lastName = pickItem(lastNames);
  const parentEmail = `parent${familyIndex}@example.org`;
  const parent = [
    `${pickItem(firstNames)} ${lastName}`,
    parentEmail,
    pickItem(['', `062000000${familyIndex}`]),
  ];
  const rows = [firstNames.slice(0, 2), firstNames.slice(2)].map((names, childIndex) => [
    `${pickItem(names)} ${lastName}`,
    pickItem(['', parentEmail, `child${familyIndex}-${childIndex}@example.org`]),
    '',
    `JO1${childIndex}-${familyIndex + 1}`,
    pickItem(['', 'player', 'captain']),
    ...parent,
  ]);
  if (pickItem([true, false])) rows.push([...parent, 'JO10-1', 'coach', '', '', '']);
  return rows.map((cells, index) => [hasNumbers ? `1${familyIndex}${index}` : '', ...cells].join());
}

/** The order does not depend on the random ids: members are in the order of their creation. */
async function readSnapshot({ clubId }: TestMember) {
  const selectRows = table => server.db.selectFrom(table).selectAll().where('clubId', '=', clubId);
  const members = await selectRows('members')
    .orderBy(eb =>
      eb
        .selectFrom('auditEntries')
        .select(eb => eb.fn.min('auditEntries.id').as('id'))
        .whereRef('memberId', '=', 'members.id'),
    )
    .execute();
  const teams = await selectRows('teams').orderBy('name').execute();
  const roles = await selectRows('teamRoles').orderBy('role').execute();
  const links = await selectRows('parentLinks').orderBy('parentId').execute();
  return {
    members,
    teams,
    roles: members.flatMap(member =>
      teams.flatMap(team =>
        roles.filter(role => role.memberId === member.id && role.teamId === team.id),
      ),
    ),
    links: members.flatMap(member => links.filter(link => link.childId === member.id)),
  };
}

async function sendRandomEdit(admin: TestMember, pickItem: PickItem, editIndex: number) {
  const { members, teams, roles, links } = await readSnapshot(admin);
  const member = {
    id: pickItem(members.filter(({ isAdmin, status }) => !isAdmin && status === 'active')).id,
  };
  const team = { id: pickItem(teams.filter(({ isArchived }) => !isArchived)).id };
  const { teamId, memberId, role } = pickItem(roles);
  const { parentId, childId } = pickItem(links);
  const [routeName, params, body] = pickItem([
    ['updateMember', member, { name: `Renamed ${editIndex}` }],
    ['updateMember', member, { email: `edited${editIndex}@example.org` }],
    ['updateMember', member, { phone: `06${30_000_000 + editIndex}` }],
    ['updateMember', member, { memberNumber: `E${editIndex}` }],
    ['deactivateMember', member],
    ['anonymizeMember', member],
    ['deleteMember', member],
    ['deleteParentLink', { parentId, childId }],
    ['removeTeamRole', { id: teamId, memberId, role }],
    ['addTeamRole', team, { memberId: member.id, role: 'manager' }],
    ['updateTeam', team, { name: `Squad ${editIndex}` }],
    ['updateTeam', team, { isArchived: true }],
  ]);
  const { status } = await server.request(routeName, { as: admin, params, body });
  expect(status, routeName).toBeLessThan(300);
}

describe.each(seeds)('a list that is imported again after random edits, seed %i', seed => {
  const rounds = [];
  let importer: MemberImporter;

  beforeAll(async () => {
    const pickItem = createPicker(seed);
    const admin = await createAdmin(await createClub(server));
    const families = Array.from({ length: familyCount }, (_item, index) =>
      buildFamilyLines(pickItem, index, seed % 2 === 0),
    );
    const lines = [header, ...families.flat()];
    importer = new MemberImporter(server, admin);
    await importer.saveAnsweredFile(lines, () => 'new');
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      for (let editIndex = 0; editIndex < editsPerRound; editIndex++) {
        await sendRandomEdit(admin, pickItem, roundIndex * editsPerRound + editIndex);
      }
      const before = await readSnapshot(admin);
      const result = await importer.saveAnsweredFile(lines, ({ type }) => noOpKindsByType[type]);
      rounds.push({ before, result, after: await readSnapshot(admin) });
    }
  }, 120_000);

  it('duplicates no row and reverts no edit', () => {
    for (const { before, after } of rounds) expect(after).toEqual(before);
  });

  it('reports no change', () => {
    for (const { result } of rounds) {
      expect(result).toMatchObject({ createdCount: 0, updatedCount: 0, accessGrantCount: 0 });
    }
  });

  it.each([
    ['a child', (name: string, index: number) => `,Newcomer ${index},,,,,${name},,`],
    ['a role', (name: string) => `,${name},,,MO8-1,trainer,,,`],
    [
      'another address',
      (name: string, index: number) => `,${name},stranger${index}@example.org,,,,,,`,
    ],
  ])('gives no member %s by name alone', async (_description, buildLine) => {
    const members = await importer.listMembers();

    const result = await importer.previewFile([
      header,
      ...members.map(({ name }, index) => buildLine(name, index)),
    ]);

    expect(result).toMatchObject({ updatedCount: 0, accessGrantCount: 0 });
  });
});
