import { sql } from 'kysely';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';
import { createEmailAddress } from '@dev/testing/factories/members';
import { createSampleClub } from '@dev/testing/guards/createSampleClub';
import { listRequestFields } from '@dev/testing/guards/requestFields';
import { readTableVersions } from '@dev/testing/guards/requestOutcomes';
import { createSampleRequest, routeNames, sendRequest } from '@dev/testing/guards/sampleRequests';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { startTestServer, type TestServer } from '@dev/testing/TestServer';

import { createDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrateDatabase';
import { migrationScripts } from '../db/migrations';

const config = { signInRequestsPerHourPerIp: 15, trustedProxies: ['127.0.0.1'] };
const server = setUpTestServer(config);
let otherInstance: TestServer;

beforeAll(async () => {
  otherInstance = await startTestServer(server.databaseUrl, config);
  return otherInstance.stop;
});

/** Distributes concurrent requests over both instances, and counts the statuses other than 429. */
async function countAcceptedRequests(
  requestCount: number,
  send: (instance: TestServer) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_item, index) =>
      send(index % 2 ? server : otherInstance),
    ),
  );
  return responses.filter(({ status }) => status !== 429).length;
}

describe('instances that share a database', () => {
  it('apply each migration once when they start concurrently', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const db = createDatabase(database.url);
    onTestFinished(() => db.destroy());

    await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(database.url)));

    const { rows } = await sql`select name from kysely_migration order by name`.execute(db);
    expect(rows).toEqual(Object.keys(migrationScripts).map(name => ({ name })));
  });

  it('share the limit of 5 verification attempts per code', async () => {
    const email = createEmailAddress();
    const headers = { 'x-forwarded-for': '192.0.2.1' };
    await server.request('requestCode', { headers, body: { email } });
    await server.db.updateTable('emailCodes').set({ codeHash: 'matches no code' }).execute();

    const acceptedCount = await countAcceptedRequests(12, ({ request }) =>
      request('verifyCode', { headers, body: { email, code: '123456' } }),
    );

    expect(acceptedCount).toBe(5);
  });

  it('share the limit of 10 codes per hour and e-mail address', async () => {
    const input = {
      headers: { 'x-forwarded-for': '192.0.2.2' },
      body: { email: createEmailAddress() },
    };

    expect(await countAcceptedRequests(14, ({ request }) => request('requestCode', input))).toBe(
      10,
    );
  });

  it('share the sign-in limit of an IP address', async () => {
    const headers = { 'x-forwarded-for': '192.0.2.3' };

    const acceptedCount = await countAcceptedRequests(20, ({ request }) =>
      request('requestCode', { headers, body: { email: createEmailAddress() } }),
    );

    expect(acceptedCount).toBe(config.signInRequestsPerHourPerIp);
  });

  const createRouteNames = routeNames.filter(routeName =>
    listRequestFields(routeName).some(({ path }) => path.join('.') === 'body.id'),
  );

  it.each(createRouteNames)('create one row for concurrent and retried %s', async routeName => {
    const request = await createSampleRequest(server, await createSampleClub(server), routeName);

    const responses = await Promise.all(
      [server, otherInstance].map(instance => sendRequest(instance, routeName, request)),
    );
    const tableVersions = await readTableVersions(server.db);
    const { body } = await sendRequest(server, routeName, request);

    expect(responses).toMatchObject([
      { status: 200, body },
      { status: 200, body },
    ]);
    expect(await readTableVersions(server.db)).toEqual(tableVersions);
  });
});
