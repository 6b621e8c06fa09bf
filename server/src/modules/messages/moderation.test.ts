import { describe, expect, it } from 'vitest';

import { createDevice } from '@dev/testing/factories/devices';
import { createAdmin, createTeamMember, type TestMember } from '@dev/testing/factories/members';
import { createChatTeam, createMessage } from '@dev/testing/factories/messages';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function setUpMessage() {
  const chat = await createChatTeam(server);
  const admin = await createAdmin(chat.team.club);
  const { id } = await createMessage(chat.team, chat.author, { body: 'Rude' });
  const params = { id };
  return {
    ...chat,
    admin,
    reportMessage: (as: TestMember) =>
      server.request('reportMessage', { as, params, body: { reason: 'Unkind' } }),
    deleteMessage: (as: TestMember) => server.request('deleteMessage', { as, params }),
    dismissReports: (as: TestMember) => server.request('dismissMessageReports', { as, params }),
    listMessages: async (as: TestMember) =>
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
  ] as const)(
    'for role %s returns canDelete %s and status %d',
    async (role, canDelete, expectedStatus) => {
      const { team, deleteMessage, listMessages } = await setUpMessage();
      const caller = await createTeamMember(team, role);

      const messages = await listMessages(caller);
      const response = await deleteMessage(caller);

      expect(messages).toMatchObject([{ canDelete }]);
      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 403 to an admin while the message has no report', async () => {
    const { admin, deleteMessage } = await setUpMessage();

    expect((await deleteMessage(admin)).status).toBe(403);
  });

  it('allows an admin to delete a reported message', async () => {
    const { admin, reader, reportMessage, deleteMessage, listMessages } = await setUpMessage();
    await reportMessage(reader);

    await deleteMessage(admin);

    expect(await listMessages(reader)).toMatchObject([{ isDeleted: true }]);
  });

  it('closes the reports of a message that an admin deletes', async () => {
    const { admin, reader, reportMessage, deleteMessage } = await setUpMessage();
    await reportMessage(reader);

    await deleteMessage(admin);

    expect((await listReports(admin)).items).toEqual([]);
  });
});

describe('reporting a message', () => {
  it('lists a repeated report once', async () => {
    const { admin, author, reader, reportMessage } = await setUpMessage();

    await reportMessage(reader);
    await reportMessage(reader);

    const reports = [{ reporter: { name: reader.name }, reason: 'Unkind' }];
    expect((await listReports(admin)).items).toMatchObject([
      { author: { id: author.id }, reports },
    ]);
  });

  it('keeps the reported text after the author deletes the message', async () => {
    const { admin, author, reader, reportMessage, deleteMessage } = await setUpMessage();
    await reportMessage(reader);

    await deleteMessage(author);

    expect((await listReports(admin)).items).toMatchObject([{ body: 'Rude', isDeleted: true }]);
  });

  it('keeps the message when an admin dismisses its reports', async () => {
    const { admin, reader, reportMessage, dismissReports, listMessages } = await setUpMessage();
    await reportMessage(reader);

    await dismissReports(admin);

    expect((await listReports(admin)).items).toEqual([]);
    expect(await listMessages(reader)).toMatchObject([{ body: 'Rude' }]);
  });

  it('returns selfModeration to the author', async () => {
    const { author, reportMessage } = await setUpMessage();

    expect((await reportMessage(author)).body.code).toBe('selfModeration');
  });

  it('returns forbidden to a member outside the conversation', async () => {
    const { admin, reportMessage } = await setUpMessage();

    expect((await reportMessage(admin)).body.code).toBe('forbidden');
  });

  it('denies members access to reports', async () => {
    const { reader, reportMessage, dismissReports } = await setUpMessage();
    await reportMessage(reader);

    expect((await listReports(reader)).code).toBe('forbidden');
    expect((await dismissReports(reader)).status).toBe(403);
  });

  it("denies another club's admin access to reports", async () => {
    const { reader, reportMessage, deleteMessage, dismissReports } = await setUpMessage();
    const { admin: otherAdmin } = await setUpMessage();
    await reportMessage(reader);

    expect((await listReports(otherAdmin)).items).toEqual([]);
    expect((await dismissReports(otherAdmin)).status).toBe(404);
    expect((await deleteMessage(otherAdmin)).status).toBe(404);
  });
});

describe('the notification of a report', () => {
  it('goes to the admins, and opens the reported messages', async () => {
    const { team, admin, author, reader, reportMessage } = await setUpMessage();
    const token = await createDevice(admin);
    await createDevice(author);

    await reportMessage(reader);

    expect(await server.deliverNotifications()).toMatchObject([
      {
        token,
        body: 'A message in MO14-1 is waiting for your review.',
        data: { type: 'reportedMessages', id: team.clubId },
      },
    ]);
  });

  it('is sent once for concurrent and repeated reports', async () => {
    const { team, admin, reader, reportMessage } = await setUpMessage();
    await createDevice(admin);
    const coach = await createTeamMember(team, 'coach');

    await Promise.all([reader, reader, coach].map(reportMessage));

    expect(await server.deliverNotifications()).toHaveLength(1);
  });

  it('is not sent to an admin who wrote the message', async () => {
    const { author, reader, reportMessage } = await setUpMessage();
    await server.db
      .updateTable('members')
      .set({ isAdmin: true })
      .where('id', '=', author.id)
      .execute();
    await createDevice(author);

    await reportMessage(reader);

    expect(await server.deliverNotifications()).toEqual([]);
  });
});

describe('reportedMessageCount', () => {
  it.each(['listConversations', 'getAdminOverview'] as const)(
    'counts a message with two reports once in %s',
    async routeName => {
      const { team, admin, reader, reportMessage } = await setUpMessage();
      await reportMessage(reader);
      await reportMessage(await createTeamMember(team, 'coach'));

      const { body } = await server.request(routeName, { as: admin });

      expect(body.reportedMessageCount).toBe(1);
    },
  );

  it('is not sent to other members', async () => {
    const { reader, reportMessage } = await setUpMessage();
    await reportMessage(reader);

    const { body } = await server.request('listConversations', { as: reader });

    expect(body).not.toHaveProperty('reportedMessageCount');
  });
});

describe.each(['deleteMe', 'deleteMember'] as const)(
  "a report after its author's %s",
  routeName => {
    async function deleteReportedAuthor() {
      const chat = await setUpMessage();
      await chat.reportMessage(chat.reader);
      const as = routeName === 'deleteMe' ? chat.author : chat.admin;
      await server.request(routeName, { as, params: { id: chat.author.id } });
      return chat;
    }

    it('stays without the author and the text', async () => {
      const { team, admin, reader } = await deleteReportedAuthor();

      expect((await listReports(admin)).items).toMatchObject([
        {
          team: { id: team.id },
          author: null,
          body: '',
          reports: [{ reporter: { id: reader.id }, reason: 'Unkind' }],
        },
      ]);
    });

    it('leaves no message in the conversation', async () => {
      const { reader, listMessages } = await deleteReportedAuthor();

      expect(await listMessages(reader)).toEqual([]);
    });

    it('can be dismissed', async () => {
      const { admin, dismissReports } = await deleteReportedAuthor();

      await dismissReports(admin);

      expect((await listReports(admin)).items).toEqual([]);
    });
  },
);

it('keeps a report whose reporter an admin deletes', async () => {
  const { admin, reader, reportMessage } = await setUpMessage();
  await reportMessage(reader);

  await server.request('deleteMember', { as: admin, params: { id: reader.id } });

  expect((await listReports(admin)).items).toMatchObject([
    { body: 'Rude', reports: [{ reporter: null, reason: null }] },
  ]);
});

describe('blocking an author', () => {
  it('excludes their messages from lastMessage and unreadCount', async () => {
    const { author, reader } = await setUpMessage();

    await server.request('blockMember', { as: reader, params: { id: author.id } });

    const { body } = await server.request('listConversations', { as: reader });
    expect(body.items).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
  });

  it('omits their messages for the blocker only', async () => {
    const { author, reader, listMessages } = await setUpMessage();

    await server.request('blockMember', { as: reader, params: { id: author.id } });

    expect(await listMessages(reader)).toEqual([]);
    expect(await listMessages(author)).toHaveLength(1);
  });

  it('lists the author until they are unblocked', async () => {
    const { author, reader } = await setUpMessage();
    const request = { as: reader, params: { id: author.id } };
    await server.request('blockMember', request);

    const blockedList = await server.request('listBlockedMembers', { as: reader });
    await server.request('unblockMember', request);
    const unblockedList = await server.request('listBlockedMembers', { as: reader });

    expect(blockedList.body.items).toEqual([{ id: author.id, name: author.name, photoUrl: null }]);
    expect(unblockedList.body.items).toEqual([]);
  });

  it("returns selfModeration for the caller's own id", async () => {
    const { reader } = await createChatTeam(server);

    const { body } = await server.request('blockMember', { as: reader, params: { id: reader.id } });

    expect(body.code).toBe('selfModeration');
  });

  it("returns notFound for another club's member", async () => {
    const { reader } = await createChatTeam(server);
    const { author } = await createChatTeam(server);

    const { body } = await server.request('blockMember', { as: reader, params: { id: author.id } });

    expect(body.code).toBe('notFound');
  });
});
