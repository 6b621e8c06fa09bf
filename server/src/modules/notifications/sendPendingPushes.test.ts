import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { enqueueTestNotification } from '@dev/testing/enqueueTestNotification';
import { createClub } from '@dev/testing/factories/clubs';
import { createGuestDevice, createGuestDevices } from '@dev/testing/factories/devices';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

function findDevice(token: string) {
  return server.db
    .selectFrom('devices')
    .select('isRejected')
    .where('token', '=', token)
    .executeTakeFirst();
}

async function countQueuedRows() {
  const { rows } = await sql`
    select id from graphile_worker.jobs
    union all select id from pending_notifications
    union all select id from pending_pushes`.execute(server.db);
  return rows.length;
}

describe('push delivery', () => {
  it.each([5, 5_000])('enqueues one row and one job for %i devices', async deviceCount => {
    const club = await createClub(server);
    await createGuestDevices(club, deviceCount);
    const initialRowCount = await countQueuedRows();

    await enqueueTestNotification(club);

    expect(await countQueuedRows()).toBe(initialRowCount + 2);
  });

  it('delivers to 5,000 devices after an unregistered one', async () => {
    const club = await createClub(server);
    server.pushSender.failuresByToken.set(await createGuestDevice(club), 'unregistered');
    const expectedTokens = await createGuestDevices(club, 5_000);
    await enqueueTestNotification(club);

    const messages = await server.deliverNotifications();

    expect(messages.map(message => message.token).sort()).toEqual(expectedTokens.sort());
  });

  it('assigns each push a unique id', async () => {
    const club = await createClub(server);
    await createGuestDevices(club, 5_000);
    await enqueueTestNotification(club);

    const messages = await server.deliverNotifications();

    expect(new Set(messages.map(message => message.id)).size).toBe(5_000);
  });

  it.each([
    ['deletes', 'unregistered', undefined],
    ['disables', 'rejected', { isRejected: true }],
    ['keeps', 'failed', { isRejected: false }],
  ] as const)('%s a device after the result %s', async (_action, result, expectedDevice) => {
    const club = await createClub(server);
    const token = await createGuestDevice(club);
    server.pushSender.failuresByToken.set(token, result);
    await enqueueTestNotification(club);

    await server.deliverNotifications();

    expect(await findDevice(token)).toEqual(expectedDevice);
  });

  it('skips a rejected device until it registers again', async () => {
    const club = await createClub(server);
    await createGuestDevice(club, { isRejected: true });
    const token = await createGuestDevice(club, { isRejected: true });

    await server.request('registerDevice', { body: { platform: 'ios', token, clubId: club.id } });

    await enqueueTestNotification(club);
    expect(await server.deliverNotifications()).toMatchObject([{ token }]);
  });

  it('sends the rest of a batch when one push fails', async () => {
    const club = await createClub(server);
    await createGuestDevices(club, 3);
    vi.spyOn(server.pushSender, 'sendPush').mockRejectedValueOnce(new Error('Outage'));
    await enqueueTestNotification(club);

    const messages = await server.deliverNotifications();

    expect(messages).toHaveLength(2);
  });
});
