import { createSecureServer } from 'node:http2';
import { createServer } from 'node:net';

import { describe, expect, it } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { listenOnLoopback } from '@dev/testing/listenOnLoopback';
import {
  buildPushMessage,
  createApnsVariables,
  createLoopbackCertificate,
} from '@dev/testing/pushFixtures';
import { startApnsMock } from '@dev/testing/startApnsMock';

import { createApnsSender } from './apnsSender';

const certificate = await createLoopbackCertificate();
const clock = new FakeClock();
const message = buildPushMessage('ios', 'ab12'.repeat(16));

function connectSender(port: number, requestTimeout = 30_000) {
  const connection = { address: '127.0.0.1', port, ca: [certificate.cert], requestTimeout };
  return createApnsSender(createApnsVariables(), clock, connection);
}

async function setUpSender(status: number, reason?: string) {
  const mock = await startApnsMock(certificate, { status, reason });
  return { ...mock, sender: await connectSender(mock.port) };
}

describe('createApnsSender', () => {
  it('reports 200 as delivered', async () => {
    const { sender } = await setUpSender(200);

    const result = await sender.sendPush(message);

    expect(result).toBe('delivered');
  });

  it('sends a provider token as authorization', async () => {
    const { sender, requests } = await setUpSender(200);

    await sender.sendPush(message);

    expect(requests[0]?.headers.authorization).toMatch(/^bearer ey/);
  });

  it('sends the headers of an alert that expires after 24 hours', async () => {
    const { sender, requests } = await setUpSender(200);

    await sender.sendPush(message);

    expect(requests[0]?.headers).toMatchObject({
      ':path': `/3/device/${message.token}`,
      'apns-topic': 'app.stickside',
      'apns-push-type': 'alert',
      'apns-collapse-id': message.id,
      'apns-expiration': String(clock.now().getTime() / 1000 + 86_400),
    });
  });

  it('sends the text, the target and the foreground options', async () => {
    const { sender, requests } = await setUpSender(200);

    await sender.sendPush(message);

    expect(JSON.parse(requests[0]?.body ?? '')).toMatchObject({
      aps: { alert: { title: message.title, body: message.body }, sound: 'default' },
      __notifee_notification: {
        id: message.id,
        data: message.data,
        ios: { foregroundPresentationOptions: { banner: true } },
      },
    });
  });

  it.each([
    [410, 'Unregistered', 'unregistered'],
    [400, 'BadDeviceToken', 'rejected'],
  ])('reports %i %s as %s', async (status, reason, expectedResult) => {
    const { sender } = await setUpSender(status, reason);

    expect(await sender.sendPush(message)).toBe(expectedResult);
  });

  it.each([
    [429, 'TooManyRequests', true],
    [503, 'ServiceUnavailable', true],
    [403, 'ExpiredProviderToken', true],
    [403, 'InvalidProviderToken', false],
  ])('throws %i %s with isRetryable=%s after one request', async (status, reason, isRetryable) => {
    const { sender, requests } = await setUpSender(status, reason);

    await expect(sender.sendPush(message)).rejects.toMatchObject({
      message: `The APNs request failed with status ${status}: ${reason}`,
      isRetryable,
    });
    expect(requests).toHaveLength(1);
  });

  it('throws a retryable error for 500 InternalServerError', async () => {
    const { sender } = await setUpSender(500, 'InternalServerError');

    await expect(sender.sendPush(message)).rejects.toMatchObject({ isRetryable: true });
  });

  it('delivers 50 concurrent pushes on a new connection, which allows one stream', async () => {
    const { sender, getConnectionCount } = await setUpSender(200);

    const results = await Promise.all(Array.from({ length: 50 }, () => sender.sendPush(message)));

    expect(results).toEqual(Array(50).fill('delivered'));
    expect(getConnectionCount()).toBe(1);
  });

  it('replaces an unresponsive connection each time, without a new provider token', async () => {
    const mock = await startApnsMock(certificate, { status: 200 });
    const sender = await connectSender(mock.port, 3_000);
    const sendBatch = async () => {
      const results = await Promise.allSettled([
        sender.sendPush(message),
        sender.sendPush(message),
      ]);
      return results.map(({ status }) => status);
    };
    await sendBatch();

    for (const expectedConnectionCount of [2, 3]) {
      mock.dropTraffic();

      expect(await sendBatch()).toEqual(['rejected', 'rejected']);
      expect(await sendBatch()).toEqual(['fulfilled', 'fulfilled']);
      expect(mock.getConnectionCount()).toBe(expectedConnectionCount);
    }
  });

  it.each([
    ['TLS handshake', () => createServer()],
    ['request', () => createSecureServer(certificate, () => undefined)],
  ])('times out when the %s gets no response', async (_stage, createUnresponsiveServer) => {
    const sender = await connectSender(await listenOnLoopback(createUnresponsiveServer()), 100);

    await expect(sender.sendPush(message)).rejects.toThrow('timeout');
  });

  it.each(['🏑', '\u0001'])(
    'truncates oversized text of %j to a payload of at most 4,096 bytes',
    async character => {
      const { sender, requests } = await setUpSender(200);
      const longText = character.repeat(5_000);

      await sender.sendPush({ ...message, title: longText, body: longText });

      expect(requests[0]?.body).toContain('…');
      expect(Buffer.byteLength(requests[0]?.body ?? '')).toBeLessThanOrEqual(4_096);
    },
  );

  it('rejects a token that is not hexadecimal without a request', async () => {
    const { sender, requests } = await setUpSender(200);

    const result = await sender.sendPush({ ...message, token: 'plain token' });

    expect({ result, requests }).toEqual({ result: 'rejected', requests: [] });
  });
});
