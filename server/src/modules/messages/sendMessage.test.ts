import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createActor } from '@dev/testing/factories/actors';
import type { TestTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createParent, type TestMember } from '@dev/testing/factories/members';
import { createChatTeam, createMessage } from '@dev/testing/factories/messages';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

function postMessage(as: TestMember, { id }: TestTeam, fields = {}) {
  return server.request('sendMessage', { as, params: { id }, body: { body: 'Hello', ...fields } });
}

async function listMessages(as: TestMember, { id }: TestTeam) {
  return (await server.request('listMessages', { as, params: { id } })).body.items;
}

describe('POST /teams/:id/messages', () => {
  it('keeps the order of messages sent at the same instant', async () => {
    const { team, author, reader } = await createChatTeam(server);
    const texts = ['a', 'b', 'c', 'd', 'e', 'f'];

    for (const body of texts) await postMessage(author, team, { body });

    const messages = await listMessages(reader, team);
    expect(messages.map(message => message.body).reverse()).toEqual(texts);
  });

  it('gives concurrent messages distinct timestamps', async () => {
    const { team, author } = await createChatTeam(server);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postMessage(author, team)),
    );

    expect(new Set(responses.map(response => response.body.createdAt)).size).toBe(20);
  });

  it('stores one message for a request sent twice', async () => {
    const { team, author } = await createChatTeam(server);
    const fields = { id: randomUUID() };

    const [first, second] = await Promise.all([
      postMessage(author, team, fields),
      postMessage(author, team, fields),
    ]);

    expect(second.body).toEqual(first.body);
    expect(await listMessages(author, team)).toEqual([first.body]);
  });

  it('notifies once for a request sent twice', async () => {
    const { team, author, reader } = await createChatTeam(server);
    await createDevice(author);
    const token = await createDevice(reader);
    const fields = { id: randomUUID() };

    await Promise.all([postMessage(author, team, fields), postMessage(author, team, fields)]);
    await server.deliverNotifications();

    expect(server.pushSender.sentMessages).toMatchObject([
      {
        token,
        title: team.name,
        body: 'Noor Bakker: Hello',
        data: { type: 'conversation', id: team.id },
      },
    ]);
  });

  it('notifies parents, but not a member who has blocked the author', async () => {
    const { team, author, reader } = await createChatTeam(server);
    await createDevice(reader);
    const token = await createDevice(await createParent(reader));
    await server.request('blockMember', { as: reader, params: { id: author.id } });

    await postMessage(author, team);
    await server.deliverNotifications();

    expect(server.pushSender.sentMessages).toMatchObject([{ token }]);
  });

  it('does not restore a deleted message on a late retry', async () => {
    const { team, author } = await createChatTeam(server);
    const { id } = (await postMessage(author, team)).body;
    await server.request('deleteMessage', { as: author, params: { id } });

    await postMessage(author, team, { id });

    expect(await listMessages(author, team)).toMatchObject([{ id, body: '', isDeleted: true }]);
  });

  it("returns 409 for the id of another author's message", async () => {
    const { team, author, reader } = await createChatTeam(server);
    const { id } = await createMessage(team, author);

    const response = await postMessage(reader, team, { id });

    expect(response.status).toBe(409);
  });

  it.each([
    ['required', ' \n'],
    ['tooLong:2000', 'x'.repeat(2001)],
  ])('returns field error %s for an invalid body', async (expectedCode, body) => {
    const { team, author } = await createChatTeam(server);

    const response = await postMessage(author, team, { body });

    expect(response.body.fieldErrors).toEqual({ body: expectedCode });
  });

  it.each([
    ['playerParent', 200],
    ['admin', 403],
  ] as const)('for actor %s returns %i', async (actorType, expectedStatus) => {
    const { team } = await createChatTeam(server);

    const response = await postMessage(await createActor(team, actorType), team);

    expect(response.status).toBe(expectedStatus);
  });

  it("returns 404 to another club's member", async () => {
    const { team } = await createChatTeam(server);
    const { author } = await createChatTeam(server);

    expect((await postMessage(author, team)).status).toBe(404);
  });
});
