import { describe, expect, it, vi } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile, samplePdf } from '@dev/testing/factories/files';
import { createEmailAddress, createMember } from '@dev/testing/factories/members';
import { interruptWrites, seriesLength } from '@dev/testing/faults/interruptWrites';
import { startServerProcess } from '@dev/testing/faults/startServerProcess';
import { startSmtpServer } from '@dev/testing/faults/startSmtpServer';
import { startStalledUpload } from '@dev/testing/faults/startStalledUpload';
import { startTcpProxy } from '@dev/testing/faults/startTcpProxy';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TestServer } from '@dev/testing/TestServer';
import { maxFileBytes } from '@stickside/contract';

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

async function createMemberEmail() {
  const email = createEmailAddress();
  await createMember(await createClub(server), { email });
  return email;
}

function waitUntilPortIsClosed(request: TestServer['request']) {
  return vi.waitFor(() => expect(request('getHealth', {})).rejects.toThrow(), waitTimeoutMs);
}

describe('SIGKILL during writes', () => {
  async function killProcessDuringWrites() {
    const { request, sendSignal, exit } = await startProcessWithSmtp();
    return interruptWrites(server, request, () => {
      sendSignal('SIGKILL');
      return exit;
    });
  }

  it('stores no rows of the writes that got no response', async () => {
    const writes = await killProcessDuringWrites();

    expect(writes.statuses).toEqual([undefined, undefined, undefined]);
    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: [0, 0, 0],
    });
  });

  it('stores each write once when all are retried on another instance', async () => {
    const writes = await killProcessDuringWrites();

    await writes.retryWrites(server.request);

    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: completeCounts,
    });
  });
});

describe('SIGTERM', () => {
  it('completes the running requests before it exits', async () => {
    const { request, sendSignal, exit } = await startProcessWithSmtp();

    const writes = await interruptWrites(server, request, () => {
      sendSignal('SIGTERM');
      return waitUntilPortIsClosed(request);
    });

    expect(writes.statuses).toEqual([200, 200, 200]);
    expect(await exit).toMatchObject({ exitCode: 0 });
  });

  it('exits despite a stalled download and a stalled upload', async () => {
    const { url, sendSignal, exit } = await startProcessWithSmtp();
    const club = await createClub(server);
    const content = Buffer.concat([samplePdf], maxFileBytes);
    const { id } = await createFile(club, 'newsAttachment', { content });
    await startStalledUpload(url, await createMember(club));
    const download = await fetch(`${url}/files/${id}`);

    sendSignal('SIGTERM');

    expect(await exit).toMatchObject({ exitCode: 0 });
    await expect(download.arrayBuffer()).rejects.toThrow();
  });

  it('delivers the pending mail before it exits', async () => {
    const onConnect = vi.fn<(session: unknown, accept: () => void) => void>();
    const { request, sendSignal, exit, messages } = await startProcessWithSmtp({ onConnect });
    await request('requestCode', { body: { email: await createMemberEmail() } });
    const [, acceptConnection] = await vi.waitUntil(() => onConnect.mock.lastCall, waitTimeoutMs);

    sendSignal('SIGTERM');
    await waitUntilPortIsClosed(request);
    acceptConnection();

    expect(await exit).toMatchObject({ exitCode: 0 });
    expect(messages).toHaveLength(1);
  });
});

describe('with failing services', () => {
  it('serves requests while SMTP and the feed are unresponsive or down', async () => {
    const proxy = await startTcpProxy((await startSmtpServer()).url);
    const { request } = await startServerProcess({
      DATABASE_URL: server.databaseUrl,
      SMTP_URL: proxy.url,
      NATIONAL_NEWS_FEED_URL: proxy.url.replace('smtp:', 'http:'),
    });
    // Exceeds the pool size, so that a connection held during each delivery would exhaust the pool.
    const emails = await Promise.all(Array.from({ length: 15 }, createMemberEmail));
    proxy.setMode('unresponsive');

    const feedRequest = request('listNationalNews', {});
    for (const mode of ['unresponsive', 'down'] as const) {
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
    const [email, rejectedEmail, phone] = [
      await createMemberEmail(),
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
    await request('requestEmailChange', { as, body: { email: rejectedEmail } });
    sendSignal('SIGTERM');

    const { output } = await exit;
    const secrets = [as.token, deviceToken, email, rejectedEmail, phone, 'Bakker'];
    expect(output).toMatch(/\/auth\/verify.*Sending a code by e-mail failed/s);
    expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
    expect(output).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});
