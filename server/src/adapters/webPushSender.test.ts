import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { Agent, createServer } from 'node:https';
import { buffer } from 'node:stream/consumers';

import { describe, expect, it } from 'vitest';

import { listenOnLoopback } from '@dev/testing/listenOnLoopback';
import {
  buildPushMessage,
  createLoopbackCertificate,
  createVapidVariables,
} from '@dev/testing/pushFixtures';

import { createWebPushSender } from './webPushSender';

const certificate = await createLoopbackCertificate();
const variables = createVapidVariables();
const deviceKey = createECDH('prime256v1');
const authSecret = randomBytes(16);
const keys = {
  p256dh: deviceKey.generateKeys('base64url'),
  auth: authSecret.toString('base64url'),
};

/** Decrypts a request body as a phone does (RFC 8291). */
function decryptPayload(body: Buffer): unknown {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 86);
  const keyInfo = Buffer.concat([
    Buffer.from('WebPush: info\0'),
    deviceKey.getPublicKey(),
    senderKey,
  ]);
  const secret = hkdfSync('sha256', deviceKey.computeSecret(senderKey), authSecret, keyInfo, 32);
  const deriveBytes = (label: string, length: number) =>
    Buffer.from(
      hkdfSync('sha256', Buffer.from(secret), salt, `Content-Encoding: ${label}\0`, length),
    );
  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveBytes('aes128gcm', 16),
    deriveBytes('nonce', 12),
  );
  decipher.setAuthTag(body.subarray(-16));
  const record = Buffer.concat([decipher.update(body.subarray(86, -16)), decipher.final()]);
  return JSON.parse(record.subarray(0, -1).toString());
}

async function startWebPushMock(
  respond: (response: ServerResponse) => unknown,
  timeoutMs = 30_000,
) {
  const requests: { headers: IncomingHttpHeaders; payload: unknown; byteCount: number }[] = [];
  const server = createServer(certificate, (request, response) => {
    void buffer(request).then(body => {
      requests.push({
        headers: request.headers,
        payload: decryptPayload(body),
        byteCount: body.length,
      });
      respond(response);
    });
  });
  const allowedOrigin = `https://127.0.0.1:${await listenOnLoopback(server)}`;
  const agent = new Agent({ ca: certificate.cert });
  return {
    requests,
    sender: createWebPushSender(variables, { allowedOrigin, agent, timeoutMs }),
    message: buildPushMessage(
      'android',
      JSON.stringify({ endpoint: `${allowedOrigin}/wp/1`, keys }),
    ),
  };
}

function createStatusResponder(status: number) {
  return (response: ServerResponse) => response.writeHead(status).end();
}

describe('createWebPushSender', () => {
  it('reports 201 as delivered', async () => {
    const { sender, message } = await startWebPushMock(createStatusResponder(201));

    expect(await sender.sendPush(message)).toBe('delivered');
  });

  it('sends a payload that the device can decrypt', async () => {
    const { sender, message, requests } = await startWebPushMock(createStatusResponder(201));

    await sender.sendPush(message);

    const { id, title, body, data } = message;
    expect(requests[0]?.payload).toEqual({ id, title, body, data });
  });

  it('sends the VAPID key, high urgency and a TTL', async () => {
    const { sender, message, requests } = await startWebPushMock(createStatusResponder(201));

    await sender.sendPush(message);

    expect(requests[0]?.headers).toMatchObject({ urgency: 'high', ttl: '86400' });
    expect(requests[0]?.headers.authorization).toContain(`k=${variables.VAPID_PUBLIC_KEY}`);
  });

  it.each([404, 410])('reports %i as unregistered', async status => {
    const { sender, message } = await startWebPushMock(createStatusResponder(status));

    expect(await sender.sendPush(message)).toBe('unregistered');
  });

  it.each([
    [429, true],
    [500, true],
    [403, false],
  ])('throws status %i with isRetryable=%s', async (status, isRetryable) => {
    const { sender, message } = await startWebPushMock(createStatusResponder(status));

    await expect(sender.sendPush(message)).rejects.toMatchObject({
      message: `The Web Push request failed with status ${status}`,
      isRetryable,
    });
  });

  it.each([
    ['30', 30_000],
    ['Thu, 11 Mar 2027 12:02:00 GMT', 120_000],
    ['soon', undefined],
  ])('reads Retry-After "%s" as retryAfterMs=%s', async (retryAfter, retryAfterMs) => {
    const headers = { 'Retry-After': retryAfter, Date: 'Thu, 11 Mar 2027 12:00:00 GMT' };
    const { sender, message } = await startWebPushMock(response =>
      response.writeHead(429, headers).end(),
    );

    await expect(sender.sendPush(message)).rejects.toMatchObject({ retryAfterMs });
  });

  it.each([
    ['never starts', () => undefined],
    [
      'is truncated',
      (response: ServerResponse) => response.write('x', () => response.socket?.end()),
    ],
  ])('times out when the response %s', async (_description, respond) => {
    const { sender, message } = await startWebPushMock(respond, 300);

    await expect(sender.sendPush(message)).rejects.toThrow('timeout');
  });

  it.each(['🏑', '\u0001'])(
    'truncates oversized text of %j to a payload of at most 4,096 bytes',
    async character => {
      const { sender, message, requests } = await startWebPushMock(createStatusResponder(201));
      const longText = character.repeat(5_000);

      await sender.sendPush({ ...message, title: longText, body: longText });

      expect(requests[0]?.byteCount).toBeLessThanOrEqual(4_096);
    },
  );

  it('rejects an endpoint on another origin without a request', async () => {
    const { sender } = await startWebPushMock(createStatusResponder(201));
    const { message, requests } = await startWebPushMock(createStatusResponder(201));

    const result = await sender.sendPush(message);

    expect({ result, requests }).toEqual({ result: 'rejected', requests: [] });
  });

  it('rejects an HTTP endpoint on the allowed host', async () => {
    const { sender, message } = await startWebPushMock(createStatusResponder(201));
    const token = message.token.replace('https:', 'http:');

    expect(await sender.sendPush({ ...message, token })).toBe('rejected');
  });

  it('rejects a loopback endpoint by default', async () => {
    const { message } = await startWebPushMock(createStatusResponder(201));

    expect(await createWebPushSender(variables).sendPush(message)).toBe('rejected');
  });

  it.each(['plain token', 'null', '{}'])('rejects the malformed token %s', async token => {
    const { sender, message } = await startWebPushMock(createStatusResponder(201));

    expect(await sender.sendPush({ ...message, token })).toBe('rejected');
  });
});
