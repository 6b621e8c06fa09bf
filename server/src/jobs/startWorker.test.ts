import { sql } from 'kysely';
import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';
import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createClub } from '@dev/testing/factories/clubs';
import { createGuestDevice, createGuestDevices } from '@dev/testing/factories/devices';
import { startTestServer, type TestServer } from '@dev/testing/TestServer';

async function startInstance(databaseUrl: string, hasWorker = true) {
  const instance = await startTestServer(databaseUrl, { logLevel: 'silent' }, { hasWorker });
  onTestFinished(instance.stop);
  return instance;
}

/** Creates a database with one club, whose `db` belongs to an instance without a worker. */
async function setUpClub(deviceCount: number) {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  onTestFinished(database.drop);
  const club = await createClub(await startInstance(database.url, false));
  const tokens = await createGuestDevices(club, deviceCount);
  return { databaseUrl: database.url, club, tokens: tokens.sort() };
}

/** Makes the iOS sends of `instance` hang until `release` is called. */
function blockIosSends({ pushSender }: TestServer) {
  const sendPush = pushSender.sendPush.bind(pushSender);
  const block = { sendCount: 0, release: (): void => undefined };
  const released = new Promise<void>(resolve => (block.release = resolve));
  pushSender.sendPush = async message => {
    if (message.platform === 'ios') {
      block.sendCount += 1;
      await released;
    }
    return sendPush(message);
  };
  onTestFinished(() => block.release());
  return block;
}

function waitUntil(condition: () => boolean) {
  return vi.waitUntil(condition, { timeout: 40_000 });
}

function getSentTokens(...instances: TestServer[]) {
  return instances
    .flatMap(({ pushSender }) => pushSender.sentMessages.map(({ token }) => token))
    .sort();
}

function dropOtherConnections({ db }: Pick<TestServer, 'db'>) {
  return sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(db);
}

describe('startWorker', () => {
  it('sends the notifications enqueued before it started', async () => {
    const { databaseUrl, club, tokens } = await setUpClub(3);
    await enqueueTestNotification(club);

    const instance = await startInstance(databaseUrl);

    await waitUntil(() => getSentTokens(instance).length >= tokens.length);
    expect(getSentTokens(instance)).toEqual(tokens);
  });

  it('finishes its batch when stopped, and leaves the rest to the next start', async () => {
    const { databaseUrl, club, tokens } = await setUpClub(500);
    const first = await startInstance(databaseUrl);
    const block = blockIosSends(first);
    await enqueueTestNotification(club);
    await waitUntil(() => block.sendCount > 0);

    const stopped = first.stop();
    block.release();
    await stopped;
    const second = await startInstance(databaseUrl);

    await waitUntil(() => getSentTokens(first, second).length >= tokens.length);
    expect(getSentTokens(second)).not.toEqual([]);
    expect(getSentTokens(first, second)).toEqual(tokens);
  });

  it('sends each push once when two instances send concurrently', async () => {
    const { databaseUrl, club, tokens } = await setUpClub(500);
    const first = await startInstance(databaseUrl);
    const block = blockIosSends(first);
    await enqueueTestNotification(club);
    await waitUntil(() => block.sendCount > 0);

    const second = await startInstance(databaseUrl);
    await waitUntil(() => getSentTokens(second).length > 0);
    block.release();

    await waitUntil(() => getSentTokens(first, second).length >= tokens.length);
    await Promise.all([first.stop(), second.stop()]);
    expect(getSentTokens(first, second)).toEqual(tokens);
  });

  it('serves requests and Android while the iOS service hangs', async () => {
    const { databaseUrl, club } = await setUpClub(500);
    const iosToken = await createGuestDevice(club);
    const androidToken = await createGuestDevice(club, { platform: 'android' });
    const instance = await startInstance(databaseUrl);
    blockIosSends(instance);

    for (let sentCount = 1; sentCount <= 6; sentCount += 1) {
      await enqueueTestNotification(club);
      await waitUntil(() => getSentTokens(instance).length === sentCount);
    }
    const response = await instance.request('registerDevice', {
      body: { platform: 'ios', token: iosToken, clubId: club.id },
    });

    expect(getSentTokens(instance)).toEqual(Array(6).fill(androidToken));
    expect(response.status).toBe(200);
  });

  it('keeps sending after PostgreSQL drops its idle connections', async () => {
    const { databaseUrl, club } = await setUpClub(1);
    const instance = await startInstance(databaseUrl);
    await enqueueTestNotification(club);
    await waitUntil(() => getSentTokens(instance).length > 0);

    await dropOtherConnections(club);
    const token = await createGuestDevice(club);
    await enqueueTestNotification(club);

    await expect.poll(() => getSentTokens(instance), { timeout: 40_000 }).toContain(token);
  });

  it('loses no push when PostgreSQL drops its connections during a batch', async () => {
    const { databaseUrl, club, tokens } = await setUpClub(200);
    const instance = await startInstance(databaseUrl);
    const block = blockIosSends(instance);
    await enqueueTestNotification(club);
    await waitUntil(() => block.sendCount > 0);

    await dropOtherConnections(club);
    block.release();

    await waitUntil(() => new Set(getSentTokens(instance)).size === tokens.length);
    const messageIds = new Set(instance.pushSender.sentMessages.map(message => message.id));
    expect(messageIds.size).toBe(tokens.length);
  });
});
