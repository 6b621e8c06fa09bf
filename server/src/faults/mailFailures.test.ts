import { describe, expect, it, vi } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createEmailAddress, createMember } from '@dev/testing/factories/members';
import { startServerProcess } from '@dev/testing/faults/startServerProcess';
import { createSmtpError, startSmtpServer } from '@dev/testing/faults/startSmtpServer';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const waitTimeoutMs = 30_000;
/** Exceeds the hourly limit of codes for one address. */
const requestCount = 12;

async function requestCodesDuringOutage(addressType: 'known' | 'unknown') {
  const email = createEmailAddress();
  if (addressType === 'known') await createMember(await createClub(server), { email });
  let greetingError: Error | undefined = createSmtpError(421);
  const { url, messages } = await startSmtpServer({
    onConnect: (_session, respond) => respond(greetingError),
  });
  const variables = { DATABASE_URL: server.databaseUrl, SMTP_URL: url };
  const { request, getOutput } = await startServerProcess(variables);
  const countFailures = () => getOutput().match(/Sending a code by e-mail failed/g)?.length;
  const statuses: number[] = [];
  while (statuses.length < requestCount) {
    statuses.push((await request('requestCode', { body: { email } })).status);
    const acceptedCount = statuses.filter(status => status === 204).length;
    await vi.waitUntil(() => countFailures() === acceptedCount, waitTimeoutMs);
  }
  greetingError = undefined;
  return { email, request, statuses, messages };
}

describe('while the mail server refuses connections', () => {
  it.each(['known', 'unknown'] as const)(
    'does not count the requests for an address that is %s',
    async addressType => {
      const { statuses } = await requestCodesDuringOutage(addressType);

      expect(new Set(statuses)).toEqual(new Set([204]));
    },
  );

  it('delivers the valid code after recovery', async () => {
    const { email, request, messages } = await requestCodesDuringOutage('known');

    // A replaced code can precede it, when its retry was already running at the recovery.
    await vi.waitFor(async () => {
      const code = messages.shift()?.match(/(?<=code is )\d{6}/)?.[0] ?? '';
      expect(await request('verifyCode', { body: { email, code } })).toMatchObject({ status: 200 });
    }, waitTimeoutMs);
  });
});
