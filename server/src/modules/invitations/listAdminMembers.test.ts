import { expect, it } from 'vitest';

import { linkParent } from '@dev/testing/factories/members';
import { createInvitationScenario } from '@dev/testing/invitationScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

/** Willem is on the app and Noor is not. Each has a child without an address. */
async function createFamilies() {
  const scenario = await createInvitationScenario(server);
  const { admin, member, createInvitee } = scenario;
  await linkParent(admin, await createInvitee({ name: 'Isa Smit', email: null }));
  await linkParent(member, await createInvitee({ name: 'Bram Bakker', email: null }));
  await createInvitee({ name: 'Kofi Mulder', email: null });
  await createInvitee({ name: 'Eva Ramdin', status: 'deactivated' });
  return scenario;
}

it.each([
  [{ filter: 'notOnApp' }, ['Bram Bakker', 'Kofi Mulder', 'Noor Bakker']],
  [{ filter: 'notOnApp', search: 'noor' }, ['Noor Bakker']],
  [{ filter: 'noEmail' }, ['Kofi Mulder']],
  [{ search: 'eva' }, ['Eva Ramdin']],
] as const)('lists for %j the members %j', async (query, expectedNames) => {
  const { admin } = await createFamilies();

  const { body } = await server.request('listAdminMembers', { as: admin, query });

  expect(body.items.map(({ name }) => name)).toEqual(expectedNames);
});

it('counts the active members, regardless of search', async () => {
  const { admin } = await createFamilies();

  const { body } = await server.request('listAdminMembers', { as: admin, query: { search: 'x' } });

  expect(body.counts).toEqual({ all: 5, notOnApp: 3, noEmail: 1, invitable: 2 });
});

it("shows a parent's invitation on their child too", async () => {
  const { admin, member, inviteMembers } = await createFamilies();
  await inviteMembers(member);

  const { body } = await server.request('listAdminMembers', {
    as: admin,
    query: { search: 'bakker' },
  });

  const appStatus = { canInvite: false, invitedAt: server.clock.now().toISOString() };
  expect(body.items).toMatchObject([
    { childNames: [], appStatus },
    { childNames: ['Bram Bakker'], appStatus },
  ]);
});

it('pages a filtered list', async () => {
  const { admin } = await createInvitationScenario(server);
  const rows = Array.from({ length: 51 }, () => ({ clubId: admin.clubId, name: 'Kofi Mulder' }));
  await server.db.insertInto('members').values(rows).execute();
  const filter = 'noEmail';
  const firstPage = await server.request('listAdminMembers', { as: admin, query: { filter } });

  const { body } = await server.request('listAdminMembers', {
    as: admin,
    query: { filter, cursor: firstPage.body.nextCursor },
  });

  expect(body.items).toHaveLength(1);
});

it('keeps a member on the app after they sign in and out', async () => {
  const { member, getAppStatus } = await createInvitationScenario(server);
  const email = String(member.email);
  await server.request('requestCode', { body: { email } });
  const code = server.mailer.getLatestCode(email);
  const session = await server.request('verifyCode', { body: { email, code } });

  await server.request('signOut', { as: session.body });

  expect(await getAppStatus(member)).toEqual({ isOnApp: true, hasEmail: true, canInvite: false });
});
