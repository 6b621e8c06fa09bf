import { describe, expect, it } from 'vitest';

import { createMember, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { createChatTeam, createMessage } from '@dev/testing/factories/messages';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createFixture() {
  const chat = await createChatTeam(server);
  const admin = await createMember(chat.team.club, { isAdmin: true });
  const { id } = await createMessage(chat.team, chat.author, { body: 'Rude' });
  const params = { id };
  return {
    ...chat,
    admin,
    reportAs: (as: TestMember) =>
      server.request('reportMessage', { as, params, body: { reason: 'Unkind' } }),
    deleteAs: (as: TestMember) => server.request('deleteMessage', { as, params }),
    dismissAs: (as: TestMember) => server.request('dismissMessageReports', { as, params }),
    listMessagesAs: async (as: TestMember) =>
      (await server.request('listMessages', { as, params: { id: chat.team.id } })).body.items,
  };
}

async function listReports(as: TestMember) {
  return (await server.request('listReportedMessages', { as })).body;
}

describe('deleting a message', () => {
  it.each([
    ['trainer', true, 204],
    ['coach', true, 204],
    ['manager', true, 204],
    ['captain', false, 403],
    ['parent', false, 403],
  ] as const)('gives a %s canDelete %s and status %d', async (role, canDelete, expectedStatus) => {
    const { team, deleteAs, listMessagesAs } = await createFixture();
    const caller = await createTeamMember(team, role);

    const messages = await listMessagesAs(caller);
    const response = await deleteAs(caller);

    expect(messages).toMatchObject([{ canDelete }]);
    expect(response.status).toBe(expectedStatus);
  });

  it('refuses an admin while the message has no report', async () => {
    const { admin, deleteAs } = await createFixture();

    expect((await deleteAs(admin)).status).toBe(403);
  });

  it('lets an admin delete a reported message, which closes its reports', async () => {
    const { admin, reader, reportAs, deleteAs, listMessagesAs } = await createFixture();
    await reportAs(reader);

    await deleteAs(admin);

    expect(await listMessagesAs(reader)).toMatchObject([{ isDeleted: true }]);
    expect((await listReports(admin)).items).toEqual([]);
  });
});

describe('reporting a message', () => {
  it('lists a repeated report once', async () => {
    const { admin, author, reader, reportAs } = await createFixture();

    await reportAs(reader);
    await reportAs(reader);

    const reports = [{ reporter: { name: reader.name }, reason: 'Unkind' }];
    expect((await listReports(admin)).items).toMatchObject([
      { author: { id: author.id }, reports },
    ]);
  });

  it('keeps the reported text after the author deletes the message', async () => {
    const { admin, author, reader, reportAs, deleteAs } = await createFixture();
    await reportAs(reader);

    await deleteAs(author);

    expect((await listReports(admin)).items).toMatchObject([{ body: 'Rude', isDeleted: true }]);
  });

  it('keeps the message when an admin dismisses its reports', async () => {
    const { admin, reader, reportAs, dismissAs, listMessagesAs } = await createFixture();
    await reportAs(reader);

    await dismissAs(admin);

    expect((await listReports(admin)).items).toEqual([]);
    expect(await listMessagesAs(reader)).toMatchObject([{ body: 'Rude' }]);
  });

  it('refuses the author and members outside the conversation', async () => {
    const { admin, author, reportAs } = await createFixture();

    const responses = await Promise.all([reportAs(author), reportAs(admin)]);

    expect(responses.map(response => response.body.code)).toEqual(['selfModeration', 'forbidden']);
  });

  it('withholds reports from members and from other clubs', async () => {
    const { reader, reportAs, deleteAs, dismissAs } = await createFixture();
    const { admin: otherAdmin } = await createFixture();

    await reportAs(reader);

    expect((await listReports(reader)).code).toBe('forbidden');
    expect((await dismissAs(reader)).status).toBe(403);
    expect((await listReports(otherAdmin)).items).toEqual([]);
    expect((await dismissAs(otherAdmin)).status).toBe(404);
    expect((await deleteAs(otherAdmin)).status).toBe(404);
  });
});

describe('blocking an author', () => {
  it('withholds their messages and unread count from the blocker only', async () => {
    const { author, reader, listMessagesAs } = await createFixture();

    await server.request('blockMember', { as: reader, params: { id: author.id } });

    const { body } = await server.request('listConversations', { as: reader });
    expect(body.items).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
    expect(await listMessagesAs(reader)).toEqual([]);
    expect(await listMessagesAs(author)).toHaveLength(1);
  });

  it('lists the author until they are unblocked', async () => {
    const { author, reader } = await createFixture();
    const request = { as: reader, params: { id: author.id } };
    await server.request('blockMember', request);

    const blockedList = await server.request('listBlockedMembers', { as: reader });
    await server.request('unblockMember', request);
    const unblockedList = await server.request('listBlockedMembers', { as: reader });

    expect(blockedList.body.items).toEqual([{ id: author.id, name: author.name, photoUrl: null }]);
    expect(unblockedList.body.items).toEqual([]);
  });

  it("refuses the caller's own id and another club's member", async () => {
    const { reader } = await createChatTeam(server);
    const other = await createChatTeam(server);

    const responses = await Promise.all(
      [reader, other.author].map(({ id }) =>
        server.request('blockMember', { as: reader, params: { id } }),
      ),
    );

    expect(responses.map(response => response.body.code)).toEqual(['selfModeration', 'notFound']);
  });
});
