import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import { interruptWrites, seriesLength } from '@dev/testing/faults/interruptWrites';
import { startTcpProxy } from '@dev/testing/faults/startTcpProxy';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { startTestServer } from '@dev/testing/TestServer';

import { createDatabase } from '../db/database';

const server = setUpTestServer();
const completeCounts = [seriesLength, seriesLength, seriesLength];

async function startProxiedInstance() {
  const proxy = await startTcpProxy(server.databaseUrl);
  const { request, stop } = await startTestServer(proxy.url, { logLevel: 'silent' });
  onTestFinished(stop);
  return { proxy, request };
}

describe('when PostgreSQL drops its connections in the middle of writes', () => {
  it('keeps the acknowledged writes, applies no part of the others, and accepts their retry', async () => {
    const { proxy, request } = await startProxiedInstance();

    const writes = await interruptWrites(server, request, () => proxy.setMode('down'));

    expect(writes.statuses).toEqual([503, 503, 503]);
    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: [0, 0, 0],
    });
    proxy.setMode('forwarding');
    await writes.retryWrites(request);
    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: completeCounts,
    });
  });
});

describe.each(['down', 'hanging'] as const)('while PostgreSQL is %s', mode => {
  // The timeout is below that of a query in a transaction, which a new request must not wait for.
  it('answers 503, and accepts the same session afterwards', { timeout: 25_000 }, async () => {
    const { proxy, request } = await startProxiedInstance();
    const as = await createMember(await createClub(server));
    await request('getMe', { as });

    proxy.setMode(mode);
    const responses = await Promise.all([
      request('getHome', { as }),
      request('updateMe', { as, body: { contactHidden: true } }),
      request('listTeams', { asGuestOf: as.club }),
      request('requestCode', { body: { email: 'noor@example.org' } }),
      request('getHealth', {}),
    ]);
    proxy.setMode('forwarding');

    expect(responses).toMatchObject(
      responses.map(() => ({ status: 503, body: { code: 'unavailable' } })),
    );
    expect(await request('getMe', { as })).toMatchObject({
      status: 200,
      body: { contactHidden: false },
    });
  });
});

describe('after a query has timed out in a transaction', () => {
  it('commits the next write, and nothing of that transaction', async () => {
    const { clock } = server;
    const db = createDatabase(server.databaseUrl, { queryTimeoutMs: 1_000 });
    onTestFinished(() => db.destroy());
    await server.db.transaction().execute(async blocker => {
      await sql`lock table members`.execute(blocker);
      const blockedWrite = db
        .transaction()
        .execute(async transaction =>
          createMember(await createClub({ db: transaction, clock }, { name: 'Write 1' })),
        );
      await expect(blockedWrite).rejects.toThrow('timeout');
    });

    await createClub({ db, clock }, { name: 'Write 2' });

    const clubs = await server.db
      .selectFrom('clubs')
      .select('name')
      .where('name', 'like', 'Write%')
      .execute();
    expect(clubs).toEqual([{ name: 'Write 2' }]);
  });
});
