import { describe, expect, it } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { buildPushMessage, createVapidVariables } from '@dev/testing/pushFixtures';

import { createPlatformPushSender, listPushWarnings } from './platformPushSender';

const androidOnly = { vapid: createVapidVariables() };
const sender = await createPlatformPushSender(androidOnly, new FakeClock());

describe('createPlatformPushSender', () => {
  it('drops a message for a platform that is not configured', async () => {
    expect(await sender.sendPush(buildPushMessage('ios', 'malformed'))).toBe('failed');
  });

  it('returns the result of the sender of a configured platform', async () => {
    expect(await sender.sendPush(buildPushMessage('android', 'malformed'))).toBe('rejected');
  });
});

describe('listPushWarnings', () => {
  it('names only the platform that is not configured', () => {
    expect(listPushWarnings(androidOnly)).toEqual([expect.stringContaining('APNS_')]);
  });
});
