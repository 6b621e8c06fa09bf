import { beforeEach, describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { FeedResponseError } from '../../FeedResponseError';

const items = [{ title: 'Zoë scores', url: 'https://example.org/1', publishedAt: null }];
const newerItems = [{ title: 'Final', url: 'https://example.org/2', publishedAt: null }];
const pendingRead = new Promise<never>(() => undefined);

describe('GET /national-news with a feed', () => {
  const server = setUpTestServer({ nationalNewsFeedUrl: 'https://example.org/feed.xml' });

  async function readNews(options = {}) {
    return (await server.request('listNationalNews', options)).body;
  }

  async function readRefreshDelaySeconds() {
    const { nextRefreshAt } = await server.db
      .selectFrom('feedSnapshots')
      .select('nextRefreshAt')
      .executeTakeFirstOrThrow();
    return (nextRefreshAt.getTime() - server.clock.now().getTime()) / 1000;
  }

  beforeEach(async () => {
    await server.db.deleteFrom('feedSnapshots').execute();
    server.feedReader.result = items;
    server.feedReader.readCount = 0;
  });

  it('serves a member and a guest, with or without a club, from one read', async () => {
    const member = await createMember(await createClub(server));

    const bodies = [
      await readNews(),
      await readNews({ asGuestOf: member.club }),
      await readNews({ as: member }),
    ];

    const expectedBody = { items, isConfigured: true, fetchedAt: server.clock.now().toISOString() };
    expect(bodies).toEqual([expectedBody, expectedBody, expectedBody]);
    expect(server.feedReader.readCount).toBe(1);
  });

  it('refreshes a stale snapshot once for concurrent requests', async () => {
    await readNews();
    server.feedReader.result = newerItems;
    server.clock.advanceMinutes(15);

    await Promise.all([readNews(), readNews(), readNews()]);

    await expect.poll(readNews, { timeout: 30_000 }).toMatchObject({ items: newerItems });
    expect(server.feedReader.readCount).toBe(2);
  });

  it.each([
    ['fails', new Error('The feed returned status 500')],
    ['hangs', pendingRead],
  ])('serves the stored snapshot while the feed %s', async (_description, result) => {
    await readNews();
    server.feedReader.result = result;
    server.clock.advanceMinutes(15);

    await readNews();
    await expect.poll(() => server.feedReader.readCount, { timeout: 30_000 }).toBe(2);

    expect(await readNews()).toMatchObject({ items });
  });

  it('returns no items when the first read exceeds firstReadTimeoutMs', async () => {
    server.feedReader.result = pendingRead;

    expect(await readNews()).toEqual({ items: [], isConfigured: true, fetchedAt: null });
  });

  it('retries within a minute of a failed read', async () => {
    server.feedReader.result = new Error('The feed returned status 500');
    await readNews();
    server.feedReader.result = items;
    server.clock.advanceMinutes(1);

    expect(await readNews()).toMatchObject({ items });
  });

  it('does not read the feed during the backoff', async () => {
    server.feedReader.result = new FeedResponseError(500);
    await readNews();
    server.clock.advanceMinutes(0.25);

    await readNews();

    expect(server.feedReader.readCount).toBe(1);
  });

  it('doubles the backoff with each failure, up to an hour', async () => {
    server.feedReader.result = new FeedResponseError(500);
    const delaysInSeconds = [];

    for (let index = 0; index < 9; index += 1) {
      await readNews();
      delaysInSeconds.push(await readRefreshDelaySeconds());
      server.clock.advanceMinutes(60);
    }

    expect(delaysInSeconds).toEqual([30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
  });

  it('resets the backoff after a successful read', async () => {
    for (const result of [new FeedResponseError(500), items]) {
      server.feedReader.result = result;
      await readNews();
      server.clock.advanceMinutes(15);
    }
    server.feedReader.result = new FeedResponseError(500);

    await readNews();

    await expect.poll(() => server.feedReader.readCount, { timeout: 30_000 }).toBe(3);
    expect(await readRefreshDelaySeconds()).toBe(30);
  });

  it.each([
    [600_000, 600],
    [1_000, 30],
    [1e30, 86_400],
  ])('retries after retryAfterMs=%d in %d seconds', async (retryAfterMs, expectedSeconds) => {
    server.feedReader.result = new FeedResponseError(429, retryAfterMs);

    await readNews();

    await expect.poll(readRefreshDelaySeconds, { timeout: 30_000 }).toBe(expectedSeconds);
  });

  it('replaces the snapshot with an empty feed', async () => {
    await readNews();
    server.feedReader.result = [];
    server.clock.advanceMinutes(15);

    await expect
      .poll(readNews, { timeout: 30_000 })
      .toMatchObject({ items: [], fetchedAt: server.clock.now().toISOString() });
  });
});

describe('GET /national-news without a feed', () => {
  const server = setUpTestServer();

  it('sets isConfigured to false', async () => {
    const { body } = await server.request('listNationalNews', {});

    expect(body).toEqual({ items: [], isConfigured: false, fetchedAt: null });
  });
});
