import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createEmailAddress, createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer({ trustedProxies: ['127.0.0.1'] });

function findWrongCode() {
  const mailedText = JSON.stringify(server.mailer.sentMail);
  return ['000000', '000001', '000002'].find(code => !mailedText.includes(code)) ?? '';
}

function createClient(email: string, ipAddress: string) {
  const headers = { 'x-forwarded-for': ipAddress };
  const requestCode = () => server.request('requestCode', { headers, body: { email } });
  const verifyCode = (code: string) =>
    server.request('verifyCode', { headers, body: { email, code } });
  return {
    requestCode,
    verifyCode,
    async receiveCode() {
      await requestCode();
      return server.mailer.getLatestCode(email);
    },
    /** Sends 15 requests, each followed by 5 concurrent wrong attempts. */
    async exceedLimits() {
      for (let index = 0; index < 15; index += 1) {
        await requestCode();
        await Promise.all(Array.from({ length: 5 }, () => verifyCode(findWrongCode())));
      }
    },
  };
}

async function createMemberClient() {
  const email = createEmailAddress();
  await createMember(await createClub(server), { email });
  return { email, client: createClient(email, '192.0.2.1') };
}

describe('a network that exceeds its limits', () => {
  it('leaves the earlier code of another network valid', async () => {
    const { email, client } = await createMemberClient();
    const code = await client.receiveCode();

    await createClient(email, '192.0.2.2').exceedLimits();

    expect((await client.verifyCode(code)).status).toBe(200);
  });

  it('does not block a later request from another network', async () => {
    const { email, client } = await createMemberClient();

    await createClient(email, '192.0.2.2').exceedLimits();

    expect((await client.requestCode()).status).toBe(204);
    expect((await client.verifyCode(server.mailer.getLatestCode(email))).status).toBe(200);
  });

  it('does not block a phone that has changed networks since its request', async () => {
    const { email, client } = await createMemberClient();
    const code = await client.receiveCode();
    server.clock.advanceMinutes(1);

    await createClient(email, '192.0.2.2').exceedLimits();

    expect((await createClient(email, '192.0.2.3').verifyCode(code)).status).toBe(200);
  });

  it('counts once for all addresses of an IPv6 prefix', async () => {
    const { email, client } = await createMemberClient();

    for (const suffix of [1, 2, 3]) await createClient(email, `2001:db8::${suffix}`).exceedLimits();

    expect((await client.requestCode()).status).toBe(204);
  });
});

describe('the limits of a whole e-mail address', () => {
  async function exceedFromThreeNetworks(email: string) {
    await Promise.all(
      [2, 3, 4].map(suffix => createClient(email, `192.0.2.${suffix}`).exceedLimits()),
    );
  }

  it('allow 30 mails an hour', async () => {
    const { email, client } = await createMemberClient();
    await exceedFromThreeNetworks(email);

    const response = await client.requestCode();

    expect(response.status).toBe(429);
    expect(server.mailer.sentMail).toHaveLength(30);
  });

  it('reject the correct code after 30 wrong attempts', async () => {
    const { email, client } = await createMemberClient();
    const code = await client.receiveCode();
    await exceedFromThreeNetworks(email);

    const response = await client.verifyCode(code);

    expect(response.body.code).toBe('codeAttemptsExceeded');
  });

  it('compare an attempt with the codes of at most two requests', async () => {
    const { email, client } = await createMemberClient();
    const code = await client.receiveCode();
    server.clock.advanceMinutes(1);
    for (const suffix of [2, 3]) await createClient(email, `192.0.2.${suffix}`).requestCode();

    const otherResponse = await createClient(email, '192.0.2.4').verifyCode(code);
    const ownResponse = await client.verifyCode(code);

    expect([otherResponse.status, ownResponse.status]).toEqual([422, 200]);
  });
});
