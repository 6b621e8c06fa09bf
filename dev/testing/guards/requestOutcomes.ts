import { sql } from 'kysely';

import type { Database } from '@server/db/database';
import { errorStatuses, type ErrorBody } from '@stickside/contract';

/** Describes a response that is neither a success nor a 4xx error with `code` and `message`. */
export function describeInvalidResponse({
  status,
  body,
}: {
  status: number;
  body: Partial<ErrorBody>;
}): string | undefined {
  const isClientError =
    status < 500 && body.code && errorStatuses[body.code] === status && body.message;
  return status < 400 || isClientError ? undefined : `${status} ${JSON.stringify(body)}`;
}

/** Returns a value for each table that changes with every committed insert, update and delete. */
export async function readTableVersions(db: Database): Promise<unknown[]> {
  // A rejected request also updates `rate_limits`.
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'rate_limits'`.execute(db);
  const selects = tables.map(
    ({ name }) => sql`
      select ${name} as name, count(*), sum(xmin::text::bigint) from ${sql.table(name)}`,
  );
  const { rows } = await sql`${sql.join(selects, sql` union all `)} order by name`.execute(db);
  return rows;
}
