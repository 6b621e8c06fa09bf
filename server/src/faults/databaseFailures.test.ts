import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createMember } from '@dev/testing/factories/members';
import { interruptWrites, seriesLength } from '@dev/testing/faults/interruptWrites';
import { startTcpProxy } from '@dev/testing/faults/startTcpProxy';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { startTestServer } from '@dev/testing/TestServer';

import { createDatabase, requestQueryTimeouts, type Database } from '../db/database';

const server = setUpTestServer();
const completeCounts = [seriesLength, seriesLength, seriesLength];

async function startProxiedInstance() {
  const proxy = await startTcpProxy(server.databaseUrl);
  const { request, stop } = await startTestServer(proxy.url, { logLevel: 'silent' });
  onTestFinished(stop);
  return { proxy, request };
}

describe('when PostgreSQL closes its connections during writes', () => {
  async function disconnectDuringWrites() {
    const { proxy, request } = await startProxiedInstance();
    const writes = await interruptWrites(server, request, () => proxy.setMode('down'));
    return { proxy, request, writes };
  }

  it('returns 503 for the interrupted writes', async () => {
    const { writes } = await disconnectDuringWrites();

    expect(writes.statuses).toEqual([503, 503, 503]);
  });

  it('stores the rows of only the acknowledged writes', async () => {
    const { writes } = await disconnectDuringWrites();

    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: [0, 0, 0],
    });
  });

  it('stores each write once when all are retried', async () => {
    const { proxy, request, writes } = await disconnectDuringWrites();
    proxy.setMode('forwarding');

    await writes.retryWrites(request);

    expect(await writes.countTrainings()).toEqual({
      acknowledged: completeCounts,
      interrupted: completeCounts,
    });
  });
});

describe.each(['down', 'unresponsive'] as const)('while PostgreSQL is %s', mode => {
  // Below `queryTimeoutMs`, because a new request must fail just after `autocommitTimeoutMs`.
  const timeout = 25_000;

  async function sendRequestsDuringOutage() {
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
    return { request, as, responses };
  }

  it('returns 503 for reads and writes', { timeout }, async () => {
    const { responses } = await sendRequestsDuringOutage();

    expect(responses).toMatchObject(
      responses.map(() => ({ status: 503, body: { code: 'unavailable' } })),
    );
  });

  it('returns the unmodified member to the same session after recovery', { timeout }, async () => {
    const { request, as } = await sendRequestsDuringOutage();

    expect(await request('getMe', { as })).toMatchObject({
      status: 200,
      body: { contactHidden: false },
    });
  });
});

describe('after a query has timed out in a transaction', () => {
  it('commits the next write without the rows of that transaction', async () => {
    const { clock } = server;
    const db = createDatabase(server.databaseUrl, { queryTimeoutMs: 1_000 });
    onTestFinished(() => db.destroy());
    await server.db.transaction().execute(async lockingTransaction => {
      await sql`lock table members`.execute(lockingTransaction);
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

describe('statement_timeout', () => {
  function createTestDatabase(timeouts: Parameters<typeof createDatabase>[1]) {
    const db = createDatabase(server.databaseUrl, timeouts);
    onTestFinished(() => db.destroy());
    return db;
  }

  async function getStatementTimeout(db: Database) {
    const { rows } = await sql<{ statementTimeout: string }>`show statement_timeout`.execute(db);
    return rows[0]?.statementTimeout;
  }

  it('leaves no backend waiting for a lock after an insert has timed out', async () => {
    const db = createTestDatabase({ autocommitTimeoutMs: 200 });

    const waitingLocks = await server.db.transaction().execute(async lockingTransaction => {
      await sql`lock table clubs`.execute(lockingTransaction);
      await expect(createClub({ db, clock: server.clock })).rejects.toThrow('timeout');
      return sql`select from pg_locks where not granted and relation = 'clubs'::regclass
        and database = (select oid from pg_database where datname = current_database())`.execute(
        lockingTransaction,
      );
    });

    expect(waitingLocks.rows).toEqual([]);
  });

  it("is longer only within a request's transaction", async () => {
    const db = createTestDatabase(requestQueryTimeouts);

    const timeouts = [
      await db.transaction().execute(getStatementTimeout),
      await getStatementTimeout(db),
    ];

    expect(timeouts).toEqual(['30s', '5s']);
  });

  it('is off with queryTimeoutMs=0, which migrations use', async () => {
    const db = createTestDatabase({ queryTimeoutMs: 0 });

    expect(await db.transaction().execute(getStatementTimeout)).toBe('0');
  });
});
