import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

// PostgreSQL would scan such an index once for each of an import's `memberIds`.
it('has no index of player_periods in which member_id follows another column', async () => {
  const { rows } = await sql<{ indexdef: string }>`
    select indexdef from pg_indexes
    where tablename = 'player_periods' and indexdef like '%member_id%'`.execute(server.db);

  expect(rows.map(({ indexdef }) => /\((\w+)/.exec(indexdef)?.[1])).toEqual([
    'member_id',
    'member_id',
  ]);
});
