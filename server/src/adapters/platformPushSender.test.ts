import { describe, expect, it } from 'vitest';

import { FakeClock } from '@dev/FakeClock';
import { buildPushMessage, createVapidVariables } from '@dev/testing/pushFixtures';

import { createPlatformPushSender, listPushWarnings } from './platformPushSender';

const androidOnlyEnvironment = { vapid: createVapidVariables() };
const sender = await createPlatformPushSender(androidOnlyEnvironment, new FakeClock());

describe('createPlatformPushSender', () => {
  it('returns failed for a platform that is not configured', async () => {
    expect(await sender.sendPush(buildPushMessage('ios', 'malformed'))).toBe('failed');
  });

  it('returns the result of the sender of a configured platform', async () => {
    expect(await sender.sendPush(buildPushMessage('android', 'malformed'))).toBe('rejected');
  });
});

describe('listPushWarnings', () => {
  it('warns only about the platform that is not configured', () => {
    expect(listPushWarnings(androidOnlyEnvironment)).toEqual([expect.stringContaining('APNS_')]);
  });
});
