import { describe, expect, it, vi } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createEmailAddress, createMember } from '@dev/testing/factories/members';
import { interruptWrites, seriesLength } from '@dev/testing/faults/interruptWrites';
import { startServerProcess } from '@dev/testing/faults/startServerProcess';
import { startSmtpServer } from '@dev/testing/faults/startSmtpServer';
import { startTcpProxy } from '@dev/testing/faults/startTcpProxy';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TestServer } from '@dev/testing/TestServer';

const server = setUpTestServer();
const completeCounts = [seriesLength, seriesLength, seriesLength];
const waitTimeoutMs = 20_000;

async function startProcessWithSmtp(smtpOptions?: Parameters<typeof startSmtpServer>[0]) {
  const { url, messages } = await startSmtpServer(smtpOptions);
  return {
    ...(await startServerProcess({ DATABASE_URL: server.databaseUrl, SMTP_URL: url })),
    messages,
  };
}

async function createMemberAddress() {
  const email = createEmailAddress();
  await createMember(await createClub(server), { email });
  return email;
}

function waitUntilPortIsClosed(request: TestServer['request']) {
  return vi.waitFor(() => expect(request('getHealth', {})).rejects.toThrow(), waitTimeoutMs);
}

describe('SIGKILL in the middle of writes', () => {
  it('keeps the acknowledged writes, applies no part of the others, and lets them be retried', async () => {
    const { request, sendSignal, exit } = await startProcessWithSmtp();

    const writes = await interruptWrites(server, request, () => {
      sendSignal('SIGKILL');
      return exit;
    });

    expect(writes.statuses).toEqual([undefined, undefined, undefined]);
    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: [0, 0, 0],
    });
    await writes.retryWrites(server.request);
    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: completeCounts,
    });
  });
});

describe('SIGTERM', () => {
  it('finishes the running requests and the pending mail, and then exits', async () => {
    const onConnect = vi.fn<(session: unknown, accept: () => void) => void>();
    const { request, sendSignal, exit, messages } = await startProcessWithSmtp({ onConnect });
    await request('requestCode', { body: { email: await createMemberAddress() } });

    const writes = await interruptWrites(server, request, () => {
      sendSignal('SIGTERM');
      return waitUntilPortIsClosed(request);
    });
    const [, acceptConnection] = await vi.waitUntil(() => onConnect.mock.lastCall, waitTimeoutMs);
    acceptConnection();

    expect(writes.statuses).toEqual([200, 200, 200]);
    expect(await exit).toMatchObject({ exitCode: 0 });
    expect(messages).toHaveLength(1);
  });
});

describe('with failing services', () => {
  it('serves requests while SMTP and the feed hang or are down', async () => {
    const proxy = await startTcpProxy((await startSmtpServer()).url);
    const { request } = await startServerProcess({
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: proxy.url,
      NATIONAL_NEWS_FEED_URL: proxy.url.replace('smtp:', 'http:'),
    });
    // More than the pool has connections, so that holding one for each would block the others.
    const emails = await Promise.all(Array.from({ length: 15 }, createMemberAddress));
    proxy.setMode('hanging');

    const feedRequest = request('listNationalNews', {});
    for (const mode of ['hanging', 'down'] as const) {
      proxy.setMode(mode);
      const responses = await Promise.all(
        emails.map(email => request('requestCode', { body: { email } })),
      );
      responses.push(await request('getHealth', {}));

      expect(new Set(responses.map(({ status }) => status)), mode).toEqual(new Set([204]));
    }
    expect(await feedRequest).toMatchObject({ status: 200, body: { items: [] } });
  });

  it('logs no token, code or contact detail', async () => {
    const [email, refusedEmail, phone] = [
      await createMemberAddress(),
      createEmailAddress(),
      '+31612345678',
    ];
    const deviceToken = 'a1b2c3d4e5f6a7b8';
    const { request, sendSignal, exit, messages } = await startProcessWithSmtp({
      onRcptTo: ({ address }, _session, respond) =>
        respond(address === email ? null : new Error(`${address} is unknown`)),
    });

    await request('requestCode', { body: { email } });
    const [code] = await vi.waitUntil(
      () => messages[0]?.match(/(?<=code is )\d{6}/),
      waitTimeoutMs,
    );
    const { body: as } = await request('verifyCode', { body: { email, code } });
    await request('updateMe', { as, body: { phone } });
    await request('listMembers', { as, query: { search: 'Bakker' } });
    await request('registerDevice', { as, body: { platform: 'ios', token: deviceToken } });
    await request('requestEmailChange', { as, body: { email: refusedEmail } });
    sendSignal('SIGTERM');

    const { output } = await exit;
    const secrets = [as.token, deviceToken, email, refusedEmail, phone, 'Bakker'];
    expect(output).toMatch(/\/auth\/verify.*Sending a code by e-mail failed/s);
    expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
    expect(output).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});
