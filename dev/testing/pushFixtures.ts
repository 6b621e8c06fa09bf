import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { generate } from 'selfsigned';
import { generateVAPIDKeys } from 'web-push';

import type { PushMessage } from '@server/dependencies';
import type { ApnsVariables, VapidVariables } from '@server/environment';
import type { DevicePlatform } from '@stickside/contract';

export function buildPushMessage(platform: DevicePlatform, token: string): PushMessage {
  const data = { type: 'news', id: randomUUID() } as const;
  return { id: randomUUID(), platform, token, title: 'Pitch closed', body: 'It is frozen', data };
}

export function createApnsVariables(): ApnsVariables {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    APNS_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_TOPIC: 'app.stickside',
    APNS_ENVIRONMENT: 'sandbox',
  };
}

export function createVapidVariables(): VapidVariables {
  const { publicKey, privateKey } = generateVAPIDKeys();
  return {
    VAPID_SUBJECT: 'mailto:app@example.org',
    VAPID_PUBLIC_KEY: publicKey,
    VAPID_PRIVATE_KEY: privateKey,
  };
}

export async function createLoopbackCertificate(): Promise<{ key: string; cert: string }> {
  const { private: key, cert } = await generate([{ name: 'commonName', value: '127.0.0.1' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  return { key, cert };
}
