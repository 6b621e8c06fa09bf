import { describe, expect, it, vi } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { compileOnce, type GetPlaceholder } from './compileOnce';
import type { Database } from './database';

const server = setUpTestServer();

function buildClubQuery(db: Database, getPlaceholder: GetPlaceholder<{ id: string }>) {
  return db
    .selectFrom('clubs')
    .select('shortName')
    .where('name', '<>', '')
    .where('id', '=', getPlaceholder('id'));
}

describe('compileOnce', () => {
  it('runs the query with the values of each call', async () => {
    const selectClub = compileOnce(buildClubQuery);
    await selectClub(server.db, await createClub(server, { shortName: 'Duinrand' }));

    const rows = await selectClub(server.db, await createClub(server, { shortName: 'Kievit' }));

    expect(rows).toEqual([{ shortName: 'Kievit' }]);
  });

  it('builds the query on the first call only', async () => {
    const buildQuery = vi.fn(buildClubQuery);
    const selectClub = compileOnce(buildQuery);
    const club = await createClub(server);

    await selectClub(server.db, club);
    await selectClub(server.db, club);

    expect(buildQuery).toHaveBeenCalledOnce();
  });

  it('runs in the transaction of the current call', async () => {
    const selectClub = compileOnce(buildClubQuery);
    await selectClub(server.db, await createClub(server));

    const rows = await server.db
      .transaction()
      .execute(async db => selectClub(db, await createClub({ db, clock: server.clock })));

    expect(rows).toHaveLength(1);
  });
});
