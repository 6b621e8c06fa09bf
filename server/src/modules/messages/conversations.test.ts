import { describe, expect, it } from 'vitest';

import { createTeam } from '@dev/testing/factories/clubs';
import { addTeamRole, createAdmin } from '@dev/testing/factories/members';
import { createChatTeam, createMessage } from '@dev/testing/factories/messages';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

describe('GET /conversations', () => {
  it("lists the caller's teams, the most recent message first", async () => {
    const { team, author, reader } = await createChatTeam(server);
    await addTeamRole(await createTeam(team.club, { name: 'Dames 2' }), reader, 'coach');
    await createTeam(team.club, { name: 'Heren 1' });
    const { id } = await createMessage(team, author);

    const { body } = await server.request('listConversations', { as: reader });

    expect(body.totalUnreadCount).toBe(1);
    expect(body.items).toMatchObject([
      { team: { id: team.id }, lastMessage: { id, author: { name: author.name } }, unreadCount: 1 },
      { team: { name: 'Dames 2' }, lastMessage: null, unreadCount: 0 },
    ]);
  });

  it('stops unreadCount at 100', async () => {
    const { team, author, reader } = await createChatTeam(server);
    await Promise.all(Array.from({ length: 101 }, () => createMessage(team, author)));

    const { body } = await server.request('listConversations', { as: reader });

    expect(body.items).toMatchObject([{ unreadCount: 100 }]);
  });

  it.each(['deleteMessage', 'blockMember', 'deleteMe'] as const)(
    'changes the revision after %s',
    async routeName => {
      const { team, author, reader: as } = await createChatTeam(server);
      const { id } = await createMessage(team, author);
      const requests = {
        deleteMessage: { as: author, params: { id } },
        blockMember: { as, params: { id: author.id } },
        deleteMe: { as: author },
      };
      const before = await server.request('listMessages', { as, params: { id: team.id } });

      await server.request(routeName, requests[routeName]);

      const after = await server.request('listMessages', { as, params: { id: team.id } });
      const { body } = await server.request('listConversations', { as });
      expect(after.body.revision).not.toBe(before.body.revision);
      expect(body.items).toMatchObject([{ revision: after.body.revision }]);
    },
  );

  it('counts neither own nor deleted messages as unread', async () => {
    const { team, author, reader } = await createChatTeam(server);
    await createMessage(team, reader);
    await createMessage(team, author, { body: '', isDeleted: true });

    const { body } = await server.request('listConversations', { as: reader });

    expect(body.totalUnreadCount).toBe(0);
  });

  it('counts the messages after the newest one that was marked as read', async () => {
    const { team, author, reader } = await createChatTeam(server);
    const request = { as: author, params: { id: team.id }, body: { body: 'Hello' } };
    const first = await server.request('sendMessage', request);
    const second = await server.request('sendMessage', request);
    await server.request('sendMessage', request);

    await server.request('markMessagesRead', { as: reader, params: { id: second.body.id } });
    await server.request('markMessagesRead', { as: reader, params: { id: first.body.id } });

    const { body } = await server.request('listConversations', { as: reader });
    expect(body.totalUnreadCount).toBe(1);
  });
});

describe('GET /teams/:id/messages', () => {
  it('pages rows with equal timestamps without gaps or duplicates', async () => {
    const { team, author, reader } = await createChatTeam(server);
    const rows = await Promise.all(Array.from({ length: 45 }, () => createMessage(team, author)));
    const request = { as: reader, params: { id: team.id } };

    const { body: firstPage } = await server.request('listMessages', request);
    const query = { cursor: firstPage.nextCursor };
    const { body: lastPage } = await server.request('listMessages', { ...request, query });

    const listedIds = [...firstPage.items, ...lastPage.items].map(message => message.id);
    expect(listedIds.sort()).toEqual(rows.map(row => row.id).sort());
    expect(lastPage.nextCursor).toBeUndefined();
  });

  it('returns 304 for a poll until a message is deleted', async () => {
    const { team, author, reader } = await createChatTeam(server);
    const { id } = await createMessage(team, author);
    const request = { as: reader, params: { id: team.id } };
    const { headers } = await server.request('listMessages', request);
    const poll = { ...request, headers: { 'if-none-match': String(headers.get('etag')) } };
    server.clock.advanceMinutes(1);

    const unchanged = await server.request('listMessages', poll);
    await server.request('deleteMessage', { as: author, params: { id } });
    const changed = await server.request('listMessages', poll);

    expect(unchanged.status).toBe(304);
    expect(changed.body.items).toMatchObject([{ id, body: '', isDeleted: true, canReport: false }]);
  });

  it('returns 403 to an admin outside the team', async () => {
    const { team } = await createChatTeam(server);
    const admin = await createAdmin(team.club);

    const response = await server.request('listMessages', { as: admin, params: { id: team.id } });

    expect(response.status).toBe(403);
  });
});
