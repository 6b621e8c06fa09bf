import { describe, expect, it } from 'vitest';

import type { TestTeam } from '@dev/testing/factories/clubs';
import { addSession, createParent, type TestMember } from '@dev/testing/factories/members';
import { createChatTeam } from '@dev/testing/factories/messages';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

function acceptRules(as: TestMember) {
  return server.request('acceptMessageRules', { as });
}

function postMessage(as: TestMember, { id }: TestTeam) {
  return server.request('sendMessage', { as, params: { id }, body: { body: 'Hello' } });
}

async function hasAcceptedRules(as: { token: string }, { id }: TestTeam) {
  return (await server.request('listMessages', { as, params: { id } })).body.hasAcceptedRules;
}

async function readAcceptedAt({ id }: TestMember) {
  const { messageRulesAcceptedAt } = await server.db
    .selectFrom('members')
    .select('messageRulesAcceptedAt')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return messageRulesAcceptedAt;
}

describe('POST /message-rules/accept', () => {
  it("sets hasAcceptedRules for the member's other sessions", async () => {
    const { team, author } = await createChatTeam(server);

    await acceptRules(author);

    expect(await hasAcceptedRules(await addSession(author), team)).toBe(true);
  });

  it("does not accept for the caller's child", async () => {
    const { team, author } = await createChatTeam(server);

    await acceptRules(await createParent(author));

    expect(await hasAcceptedRules(author, team)).toBe(false);
  });

  it('keeps the first time when it is repeated', async () => {
    const { author } = await createChatTeam(server);
    const expectedTime = server.clock.now();
    await acceptRules(author);
    server.clock.advanceMinutes(1);

    await acceptRules(author);

    expect(await readAcceptedAt(author)).toEqual(expectedTime);
  });

  it('is erased with the account', async () => {
    const { author } = await createChatTeam(server);
    await acceptRules(author);

    await server.request('deleteMe', { as: author });

    expect(await readAcceptedAt(author)).toBeNull();
  });
});

describe('a message without an acceptance, as a 1.0.0 client sends it', () => {
  it('is saved', async () => {
    const { team, author } = await createChatTeam(server);

    expect(await postMessage(author, team)).toMatchObject({ status: 200, body: { body: 'Hello' } });
  });

  it('does not count as an acceptance', async () => {
    const { team, author } = await createChatTeam(server);

    await postMessage(author, team);

    expect(await hasAcceptedRules(author, team)).toBe(false);
  });
});
