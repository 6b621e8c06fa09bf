import { sql } from 'kysely';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createMember } from '@dev/testing/factories/members';
import { listInboxTitles } from '@dev/testing/listInboxTitles';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { PushServiceError } from '../../PushServiceError';
import { getNextAttemptTime } from './pushRetries';

const server = setUpTestServer();
const timeoutError = new Error('The push request exceeded its timeout of 10000 ms');

afterEach(() => vi.restoreAllMocks());

function createRateLimitError(retryAfterMs: number) {
  return new PushServiceError('status 429', { isRetryable: true, retryAfterMs });
}

/** Enqueues a push to a member's device, whose first attempt fails with `error`. */
async function setUpFailedPush(error: Error) {
  const member = await createMember(await createClub(server));
  await createDevice(member);
  const sendPush = vi.spyOn(server.pushSender, 'sendPush').mockRejectedValueOnce(error);
  await enqueueTestNotification(member.club);
  await server.deliverNotifications();
  return { member, sendPush };
}

async function deliverTitlesAfter(secondCount: number) {
  server.clock.setTime(new Date(server.clock.now().getTime() + secondCount * 1000));
  return (await server.deliverNotifications()).map(({ title }) => title);
}

describe('a failed push', () => {
  it.each([timeoutError, new PushServiceError('status 500', { isRetryable: true })])(
    'is delivered once, with the same id, after "%s"',
    async error => {
      const { sendPush } = await setUpFailedPush(error);

      await deliverTitlesAfter(4);

      expect(await deliverTitlesAfter(60)).toEqual(['Pitch closed']);
      expect(sendPush.mock.calls).toEqual([sendPush.mock.calls[0], sendPush.mock.calls[0]]);
    },
  );

  it('waits for Retry-After', async () => {
    await setUpFailedPush(createRateLimitError(120_000));

    expect(await deliverTitlesAfter(119)).toEqual([]);
    expect(await deliverTitlesAfter(1)).toEqual(['Pitch closed']);
  });

  it('queues a job for the time of its retry', async () => {
    await setUpFailedPush(createRateLimitError(120_000));

    const { rows } = await sql`
      select extract(epoch from run_at - updated_at)::integer as seconds
      from graphile_worker.jobs where key = 'retryPushes:ios'`.execute(server.db);

    expect(rows).toEqual([{ seconds: 120 }]);
  });

  it.each([
    ['a non-retryable response', new PushServiceError('status 403', { isRetryable: false })],
    ['a Retry-After above ten minutes', createRateLimitError(601_000)],
    ['a Retry-After above the range of a date', createRateLimitError(1e30)],
  ])('is dropped after %s', async (_description, error) => {
    await setUpFailedPush(error);

    expect(await server.db.selectFrom('pendingPushes').select('id').execute()).toEqual([]);
  });

  it('is dropped ten minutes after its first attempt, and stays in the inbox', async () => {
    const { member, sendPush } = await setUpFailedPush(timeoutError);
    sendPush.mockRejectedValueOnce(timeoutError);
    await deliverTitlesAfter(590);

    expect(await deliverTitlesAfter(11)).toEqual([]);
    expect(sendPush).toHaveBeenCalledTimes(2);
    expect(await listInboxTitles(server, member)).toEqual(['Pitch closed']);
  });

  it('does not delay a push about another target', async () => {
    const { member } = await setUpFailedPush(timeoutError);
    const target = { type: 'news', id: member.id } as const;

    await enqueueTestNotification(member.club, { target });

    expect(await server.deliverNotifications()).toMatchObject([{ data: target }]);
  });

  it('arrives before a later push about the same target', async () => {
    const { member } = await setUpFailedPush(timeoutError);
    const text = { title: 'Pitch open again', body: '' };
    await enqueueTestNotification(member.club, { texts: { en: text, nl: text } });
    await server.deliverNotifications();

    expect(await deliverTitlesAfter(2)).toEqual(['Pitch closed', 'Pitch open again']);
  });

  it('arrives before a later push that was pending at its first attempt', async () => {
    const member = await createMember(await createClub(server));
    await createDevice(member);
    vi.spyOn(server.pushSender, 'sendPush').mockRejectedValueOnce(timeoutError);
    const text = { title: 'Pitch open again', body: '' };
    await enqueueTestNotification(member.club);
    await enqueueTestNotification(member.club, { texts: { en: text, nl: text } });
    await server.deliverNotifications();

    expect(await deliverTitlesAfter(2)).toEqual(['Pitch closed', 'Pitch open again']);
  });

  it('about several activities arrives before a later push about one match', async () => {
    const { member } = await setUpFailedPush(timeoutError);
    const text = { title: 'Back on', body: '' };
    const target = { type: 'match', id: member.id } as const;
    await enqueueTestNotification(member.club, { target, texts: { en: text, nl: text } });
    await server.deliverNotifications();

    expect(await deliverTitlesAfter(2)).toEqual(['Pitch closed', 'Back on']);
  });

  it('is not retried after its member signs out', async () => {
    const { member } = await setUpFailedPush(timeoutError);

    await server.request('signOut', { as: member });

    expect(await deliverTitlesAfter(2)).toEqual([]);
  });
});

describe('getNextAttemptTime', () => {
  it('doubles the delay from 2 seconds up to a minute', () => {
    const delaySeconds = [1, 2, 3, 4, 5, 6, 7].map(
      failureCount => getNextAttemptTime(new Date(0), failureCount).getTime() / 1000,
    );

    expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 60, 60]);
  });
});
