import { createSecureServer, type IncomingHttpHeaders } from 'node:http2';
import { createServer, type Server } from 'node:net';
import { text } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import {
  buildPushMessage,
  createApnsVariables,
  createLoopbackCertificate,
  listenOnLoopback,
} from '@dev/testing/pushFixtures';

import { createApnsSender } from './apnsSender';

const certificate = await createLoopbackCertificate();
const clock = new FakeClock();
const message = buildPushMessage('ios', 'ab12'.repeat(16));

async function connectSender(server: Server, requestTimeout = 30_000) {
  const port = await listenOnLoopback(server);
  const connection = { address: '127.0.0.1', port, ca: [certificate.cert], requestTimeout };
  return createApnsSender(createApnsVariables(), clock, connection);
}

async function startApnsMock(status: number, reason?: string) {
  const requests: { headers: IncomingHttpHeaders; body: string }[] = [];
  const server = createSecureServer(certificate, (request, response) => {
    void text(request).then(body => {
      requests.push({ headers: request.headers, body });
      response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
    });
  });
  return { sender: await connectSender(server), requests };
}

describe('createApnsSender', () => {
  it('reports 200 as delivered', async () => {
    const { sender } = await startApnsMock(200);

    const result = await sender.sendPush(message);

    expect(result).toBe('delivered');
  });

  it('sends a provider token as authorization', async () => {
    const { sender, requests } = await startApnsMock(200);

    await sender.sendPush(message);

    expect(requests[0]?.headers.authorization).toMatch(/^bearer ey/);
  });

  it('sends the headers of an alert that expires after 24 hours', async () => {
    const { sender, requests } = await startApnsMock(200);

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
    const { sender, requests } = await startApnsMock(200);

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
    const { sender } = await startApnsMock(status, reason);

    expect(await sender.sendPush(message)).toBe(expectedResult);
  });

  it.each([
    [503, 'ServiceUnavailable'],
    [403, 'InvalidProviderToken'],
  ])('throws the reason of %i %s', async (status, reason) => {
    const { sender } = await startApnsMock(status, reason);

    await expect(sender.sendPush(message)).rejects.toThrow(reason);
  });

  it.each([
    ['TLS handshake', () => createServer()],
    ['request', () => createSecureServer(certificate, () => undefined)],
  ])('times out when the %s gets no response', async (_stage, createUnresponsiveServer) => {
    const sender = await connectSender(createUnresponsiveServer(), 100);

    await expect(sender.sendPush(message)).rejects.toThrow('timeout');
  });

  it.each(['🏑', '\u0001'])(
    'truncates oversized text of %j to a payload of at most 4,096 bytes',
    async character => {
      const { sender, requests } = await startApnsMock(200);
      const longText = character.repeat(5_000);

      await sender.sendPush({ ...message, title: longText, body: longText });

      expect(requests[0]?.body).toContain('…');
      expect(Buffer.byteLength(requests[0]?.body ?? '')).toBeLessThanOrEqual(4_096);
    },
  );

  it('rejects a token that is not hexadecimal without a request', async () => {
    const { sender, requests } = await startApnsMock(200);

    const result = await sender.sendPush({ ...message, token: 'plain token' });

    expect({ result, requests }).toEqual({ result: 'rejected', requests: [] });
  });
});
