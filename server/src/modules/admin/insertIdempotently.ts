import { randomUUID } from 'node:crypto';

import type { Insertable } from 'kysely';

import type { Database } from '../../db/database';
import type { DB } from '../../db/tables';
import { HttpError } from '../../http/HttpError';

type TableName = 'teams' | 'members' | 'locations';

type TableAndValues = {
  [Name in TableName]: [tableName: Name, values: Insertable<DB[Name]>];
}[TableName];

/**
 * Inserts a row and returns its id. A request that repeats the `id` and `name` of a row in the same
 * club is a retry and inserts nothing; any other reuse of `id` throws 409.
 */
export async function insertIdempotently(
  db: Database,
  ...[tableName, values]: TableAndValues
): Promise<string> {
  const { id = randomUUID(), clubId, name } = values;
  await db
    .insertInto(tableName)
    .values({ ...values, id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const storedRow = await db
    .selectFrom(tableName)
    .select('id')
    .where(eb => eb.and({ id, clubId, name }))
    .executeTakeFirst();
  if (!storedRow) throw new HttpError('conflict', `id ${id} conflicts with a row in ${tableName}`);
  return id;
}
