import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createEmailAddress, createMember, createParent } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

async function createMemberWithCode() {
  const email = createEmailAddress();
  const member = await createMember(await createClub(server), { email });
  return { member, email, code: await requestCode(email) };
}

async function requestCode(email: string) {
  await server.request('requestCode', { body: { email } });
  return server.mailer.getLatestCode(email);
}

function verifyCode(email: string, code: string, memberId?: string) {
  return server.request('verifyCode', { body: { email, code, memberId } });
}

function sendWrongCodes(email: string, code: string, attemptCount: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(email, wrongCode)));
}

describe('POST /auth/request-code', () => {
  it('returns 204 and sends no mail for an unknown address', async () => {
    const response = await server.request('requestCode', { body: { email: createEmailAddress() } });

    expect(response.status).toBe(204);
    expect(server.mailer.sentMail).toEqual([]);
  });

  it('ignores letter case and surrounding spaces in the address', async () => {
    const email = createEmailAddress();
    await createMember(await createClub(server), { email });

    await server.request('requestCode', { body: { email: ` ${email.toUpperCase()} ` } });

    expect(server.mailer.sentMail).toMatchObject([{ to: email }]);
  });

  it("writes the mail in the member's language", async () => {
    const email = createEmailAddress();
    await createMember(await createClub(server), { email, language: 'nl' });

    const code = await requestCode(email);

    expect(server.mailer.sentMail[0]?.subject).toBe(`Je Stickside-code is ${code}`);
  });

  it('sends no mail to a deactivated member', async () => {
    const email = createEmailAddress();
    await createMember(await createClub(server), { email, status: 'deactivated' });

    await server.request('requestCode', { body: { email } });

    expect(server.mailer.sentMail).toEqual([]);
  });

  it('stores the code hashed', async () => {
    const { code } = await createMemberWithCode();

    const rows = await server.db.selectFrom('emailCodes').select('codeHash').execute();

    expect(JSON.stringify(rows)).not.toContain(code);
  });

  it('returns 429 for the eleventh unused code in an hour', async () => {
    const body = { email: createEmailAddress() };
    for (let index = 0; index < 10; index += 1) await server.request('requestCode', { body });

    const response = await server.request('requestCode', { body });

    expect(response).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
  });

  it('returns 422 with a field error for a malformed address', async () => {
    const response = await server.request('requestCode', { body: { email: 'noor@' } });

    expect(response).toMatchObject({
      status: 422,
      body: { fieldErrors: { email: 'invalidEmail' } },
    });
  });
});

describe('POST /auth/verify', () => {
  it('returns a token that authenticates the member', async () => {
    const { member, email, code } = await createMemberWithCode();

    const session = await verifyCode(email, code);

    const response = await server.request('getMe', { as: session.body });
    expect(response.body.id).toBe(member.id);
  });

  it('returns 422 for a wrong code', async () => {
    const { email, code } = await createMemberWithCode();

    const [response] = await sendWrongCodes(email, code, 1);

    expect(response).toMatchObject({ status: 422, body: { code: 'codeIncorrect' } });
  });

  it('returns codeIncorrect for an unknown address', async () => {
    const email = createEmailAddress();
    await server.request('requestCode', { body: { email } });

    const response = await verifyCode(email, '000000');

    expect(response).toMatchObject({ status: 422, body: { code: 'codeIncorrect' } });
  });

  it('returns codeExpired after 10 minutes', async () => {
    const { email, code } = await createMemberWithCode();
    server.clock.advanceMinutes(10);

    const response = await verifyCode(email, code);

    expect(response).toMatchObject({ status: 422, body: { code: 'codeExpired' } });
  });

  it("returns codeExpired after the member's address has changed", async () => {
    const { member, email, code } = await createMemberWithCode();
    await server.db
      .updateTable('members')
      .set({ email: null })
      .where('id', '=', member.id)
      .execute();

    const response = await verifyCode(email, code);

    expect(response).toMatchObject({ status: 422, body: { code: 'codeExpired' } });
  });

  it('accepts only one of two concurrent requests with the same code', async () => {
    const { email, code } = await createMemberWithCode();

    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 422]);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const { email, code } = await createMemberWithCode();
    await sendWrongCodes(email, code, 4);

    const response = await verifyCode(email, code);

    expect(response.status).toBe(200);
  });

  it('returns 429 for the correct code on the sixth attempt', async () => {
    const { email, code } = await createMemberWithCode();
    await sendWrongCodes(email, code, 5);

    const response = await verifyCode(email, code);

    expect(response).toMatchObject({ status: 429, body: { code: 'codeAttemptsExceeded' } });
  });

  it('keeps the hourly limit on wrong attempts when a new code is requested', async () => {
    const { email, code } = await createMemberWithCode();
    await sendWrongCodes(email, code, 5);
    await sendWrongCodes(email, await requestCode(email), 5);

    const response = await verifyCode(email, await requestCode(email));

    expect(response.status).toBe(429);
  });

  it('resets the limit on wrong attempts after an hour', async () => {
    const { email, code } = await createMemberWithCode();
    await sendWrongCodes(email, code, 5);
    await sendWrongCodes(email, await requestCode(email), 5);
    server.clock.advanceMinutes(60);

    const response = await verifyCode(email, await requestCode(email));

    expect(response.status).toBe(200);
  });
});

describe('a shared address', () => {
  async function requestFamilyCodes(parentName = 'Anouk Bakker') {
    const email = createEmailAddress();
    const child = await createMember(await createClub(server), { email, name: 'Tijn Bakker' });
    const parent = await createParent(child, { email, name: parentName, isAdmin: true });
    await requestCode(email);
    return {
      email,
      child,
      parent,
      getCode: (label: string) => server.mailer.getLatestCode(email, label),
    };
  }

  function listMailedLabels() {
    return server.mailer.sentMail.map(({ text }) => text.match(/^.+(?=: \d{6}$)/gm)?.sort());
  }

  it('gets one mail with a labelled code for each member', async () => {
    await requestFamilyCodes();

    expect(listMailedLabels()).toEqual([['Anouk Bakker', 'Tijn Bakker']]);
  });

  it('has no code in the subject', async () => {
    await requestFamilyCodes();

    expect(server.mailer.sentMail[0]?.subject).toBe('Your Stickside codes');
  });

  it('has the club in each label when the clubs differ', async () => {
    const email = createEmailAddress();
    for (const name of ['HC Duinrand', 'MHC Zwaluwen'])
      await createMember(await createClub(server, { name }), { email });

    await requestCode(email);

    expect(listMailedLabels()).toEqual([
      ['Noor Bakker (HC Duinrand)', 'Noor Bakker (MHC Zwaluwen)'],
    ]);
  });

  it('marks the parent when the child has the same name', async () => {
    const { email, parent, getCode } = await requestFamilyCodes('Tijn Bakker');

    const response = await verifyCode(email, getCode('Tijn Bakker (parent)'));

    expect(response.body.member.id).toBe(parent.id);
  });

  it('signs in each member with their own code from one mail', async () => {
    const { email, child, parent, getCode } = await requestFamilyCodes();

    const childSession = await verifyCode(email, getCode(child.name));
    const parentSession = await verifyCode(email, getCode(parent.name));

    expect([childSession.body.member.id, parentSession.body.member.id]).toEqual([
      child.id,
      parent.id,
    ]);
  });

  it("returns 403 for the child's code with the parent's memberId", async () => {
    const { email, child, parent, getCode } = await requestFamilyCodes();

    const response = await verifyCode(email, getCode(child.name), parent.id);

    expect(response.status).toBe(403);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends the session', async () => {
    const member = await createMember(await createClub(server));

    await server.request('signOut', { as: member });

    const response = await server.request('getMe', { as: member });
    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });
});
