import { describe, expect, it, onTestFinished } from 'vitest';

import { createEmailAddress } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { startTestServer, type TestServer } from '@dev/testing/TestServer';

import { readEnvironment } from '../environment';

const limits = { requestsPerMinutePerIp: 4, signInRequestsPerHourPerIp: 2 };
const server = setUpTestServer({ ...limits, trustedProxies: ['127.0.0.1'] });

/** Sends one request for each `X-Forwarded-For` value in turn, and returns the statuses. */
async function sendForwardedRequests(
  { request }: TestServer,
  routeName: 'getHealth' | 'requestCode',
  forwardedValues: string[],
) {
  const statuses = [];
  for (const value of forwardedValues) {
    const headers = { 'x-forwarded-for': value };
    const response = await (routeName === 'getHealth'
      ? request(routeName, { headers })
      : request(routeName, { headers, body: { email: createEmailAddress() } }));
    statuses.push(response.status);
  }
  return statuses;
}

describe('behind a trusted proxy', () => {
  it('applies requestsPerMinutePerIp to each client address separately', async () => {
    const addresses = [...Array.from({ length: 5 }, () => '192.0.2.1'), '192.0.2.2'];

    expect(await sendForwardedRequests(server, 'getHealth', addresses)).toEqual([
      204, 204, 204, 204, 429, 204,
    ]);
  });

  it.each([
    ['its address', ['192.0.2.3', '192.0.2.3', '192.0.2.3', '192.0.2.4']],
    [
      'the address that the proxy appended',
      ['192.0.2.5', '192.0.2.6, 192.0.2.5', '192.0.2.7, 192.0.2.5', '192.0.2.6'],
    ],
    ['its IPv6 network', ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:1::1']],
  ])("limits a client's sign-in requests by %s", async (_description, addresses) => {
    expect(await sendForwardedRequests(server, 'requestCode', addresses)).toEqual([
      204, 204, 429, 204,
    ]);
  });
});

describe('behind an untrusted proxy', () => {
  it('ignores X-Forwarded-For', async () => {
    const instance = await startTestServer(server.databaseUrl, {
      ...limits,
      trustedProxies: ['192.0.2.0/24'],
    });
    onTestFinished(instance.stop);

    const statuses = await sendForwardedRequests(instance, 'requestCode', [
      '192.0.2.8',
      '192.0.2.9',
      '192.0.2.10',
    ]);

    expect(statuses).toEqual([204, 204, 429]);
  });
});

describe('the default limits', () => {
  it('allow a sign-in and 20 requests a minute for each of 400 users on one IP address', () => {
    const userCount = 400;
    // Two code requests, an incorrect code and the correct code.
    const requestsPerSignIn = 4;

    const environment = readEnvironment({
      DATABASE_URL: server.databaseUrl,
      SERVER_SECRET: 's'.repeat(32),
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'app@example.org',
    });

    expect(environment.REQUESTS_PER_MINUTE_PER_IP).toBeGreaterThanOrEqual(userCount * 20);
    expect(environment.SIGN_IN_REQUESTS_PER_HOUR_PER_IP).toBeGreaterThanOrEqual(
      userCount * requestsPerSignIn,
    );
  });
});
