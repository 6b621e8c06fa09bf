import { describe, expect, it } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { buildPushMessage, createVapidVariables } from '@dev/testing/pushFixtures';

import { createPlatformPushSender, listPushWarnings } from './platformPushSender';

const androidOnly = { vapid: createVapidVariables() };

describe('createPlatformPushSender', () => {
  const sender = createPlatformPushSender(androidOnly, new FakeClock());

  it('drops a message for a platform that is not configured', async () => {
    expect(await sender.sendPush(buildPushMessage('ios', 'malformed'))).toBe('failed');
  });

  it('lets the sender of a configured platform judge the token', async () => {
    expect(await sender.sendPush(buildPushMessage('android', 'malformed'))).toBe('rejected');
  });
});

describe('listPushWarnings', () => {
  it('names only the platform that is not configured', () => {
    expect(listPushWarnings(androidOnly)).toEqual([expect.stringContaining('APNS_')]);
  });
});
