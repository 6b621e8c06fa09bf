import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { deleteExpiredRows } from './scheduledJobs';

const server = setUpTestServer();
const past = new Date('2027-01-01T12:00:00Z');
const now = new Date('2027-03-01T12:00:00Z');
const future = new Date('2027-03-01T12:00:01Z');

describe('deleteExpiredRows', () => {
  it('deletes only the expired e-mail codes', async () => {
    const codes = [past, future].map((expiresAt, index) => ({
      email: `${index}@example.org`,
      purpose: 'sign-in',
      codeHash: 'hash',
      expiresAt,
    }));
    await server.db.insertInto('emailCodes').values(codes).execute();

    await deleteExpiredRows({ db: server.db, now });

    const rows = await server.db.selectFrom('emailCodes').select('expiresAt').execute();
    expect(rows).toEqual([{ expiresAt: future }]);
  });

  it('deletes only the rate limits whose window has ended', async () => {
    const limits = [past, future].map((windowEndsAt, index) => ({
      key: `key-${index}`,
      hitCount: 1,
      windowEndsAt,
    }));
    await server.db.insertInto('rateLimits').values(limits).execute();

    await deleteExpiredRows({ db: server.db, now });

    const rows = await server.db.selectFrom('rateLimits').select('windowEndsAt').execute();
    expect(rows).toEqual([{ windowEndsAt: future }]);
  });

  it('deletes an old, unreferenced upload', async () => {
    const club = await createClub(server);
    const file = { name: 'a.pdf', mediaType: 'application/pdf', content: Buffer.from('%PDF') };
    await server.db
      .insertInto('files')
      .values({
        ...file,
        clubId: club.id,
        purpose: 'newsAttachment',
        isPublic: false,
        createdAt: past,
      })
      .execute();

    await deleteExpiredRows({ db: server.db, now });

    expect(await server.db.selectFrom('files').select('id').execute()).toEqual([]);
  });
});
