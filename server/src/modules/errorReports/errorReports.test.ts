import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { errorReportFixture } from '@dev/fakeServer/fixtures/errorReports';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { startTestServer } from '@dev/testing/TestServer';

import type { ServerConfig } from '../../dependencies';

const server = setUpTestServer();

async function startLoggingServer(config?: Partial<ServerConfig>) {
  const writeSpy = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => writeSpy.mockRestore());
  const { request, stop } = await startTestServer(server.databaseUrl, {
    logLevel: 'warn',
    ...config,
  });
  onTestFinished(stop);
  const getLogEntries = () => writeSpy.mock.calls.map(([line]) => JSON.parse(String(line)));
  return { request, getLogEntries };
}

describe('an error report', () => {
  it('is logged without undeclared fields or request details', async () => {
    const { request, getLogEntries } = await startLoggingServer();
    const body = { ...errorReportFixture, email: 'sanne@example.org' };

    await request('createErrorReport', { as: { token: 'session-token' }, body });

    expect(getLogEntries()).toEqual([
      {
        level: 40,
        time: expect.any(Number),
        pid: expect.any(Number),
        hostname: expect.any(String),
        reqId: expect.any(String),
        msg: 'The app reported an error',
        errorReport: errorReportFixture,
      },
    ]);
  });

  it.each([
    ['fatal', 50],
    ['screen', 50],
    ['unhandled', 40],
    ['logged', 40],
  ] as const)('of the kind %s is logged at level %i', async (kind, expectedLevel) => {
    const { request, getLogEntries } = await startLoggingServer();

    await request('createErrorReport', { body: { ...errorReportFixture, kind } });

    expect(getLogEntries()).toMatchObject([{ level: expectedLevel }]);
  });

  it('keeps JSON and format specifiers as text', async () => {
    const { request, getLogEntries } = await startLoggingServer();
    const message = '"},"level":10,"msg":"%s %o \\n';

    await request('createErrorReport', { body: { ...errorReportFixture, message } });

    expect(getLogEntries()).toMatchObject([{ level: 40, errorReport: { message } }]);
  });

  it('is accepted from a version below minimumAppVersion', async () => {
    const { request } = await startLoggingServer({ minimumAppVersion: '2.0.0' });
    const headers = { 'x-app-version': '1.1.0' };

    const response = await request('createErrorReport', { headers, body: errorReportFixture });

    expect(response.status).toBe(204);
  });

  it.each([
    [422, 'a line break', { message: 'first\nsecond' }],
    [422, 'a terminal escape', { stack: ['\u001b[2J'] }],
    [422, '31 frames', { stack: Array.from({ length: 31 }, () => 'at render (bundle:1:1)') }],
    [413, 'a body above 32 KB', { message: 'x'.repeat(32 * 1024) }],
  ])('gets %i for %s', async (expectedStatus, _description, fields) => {
    const body = { ...errorReportFixture, ...fields };

    const response = await server.request('createErrorReport', { body });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('the rate limits', () => {
  async function sendReportsFrom(addresses: string[]) {
    const { request } = await startLoggingServer({
      trustedProxies: ['127.0.0.1'],
      errorReportLimits: { perHourPerIp: 1, perHour: 2 },
    });
    const statuses = [];
    for (const address of addresses) {
      const headers = { 'x-forwarded-for': address };
      const response = await request('createErrorReport', { headers, body: errorReportFixture });
      statuses.push(response.status);
    }
    return statuses;
  }

  it('reject an address above perHourPerIp, and still accept another', async () => {
    const statuses = await sendReportsFrom(['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']);

    expect(statuses).toEqual([204, 429, 429, 204]);
  });

  it('reject every address above perHour', async () => {
    const statuses = await sendReportsFrom(['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(statuses).toEqual([204, 204, 429]);
  });
});
