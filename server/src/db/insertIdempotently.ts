import { randomUUID } from 'node:crypto';

import type { InsertObject, Kysely } from 'kysely';

import { ApplicationError } from '../errors';
import type { Database } from './database';
import type { DB } from './tables';

type UntypedRow = Record<string, unknown>;

/**
 * Inserts a row whose `id` the client may have made. When a row of the same club has that `id` and
 * equal `identityColumns`, the request is a retry and inserts nothing. Any other reuse throws 409.
 */
export async function insertIdempotently<TableName extends keyof DB>(
  db: Database,
  tableName: TableName,
  values: InsertObject<DB, TableName> & { id?: string; clubId: string },
  identityColumns: (keyof DB[TableName] & string)[],
): Promise<{ id: string; isInserted: boolean }> {
  // Kysely cannot type a query on a generic table; the parameter types check the columns.
  const untypedDb = db as unknown as Kysely<Record<string, UntypedRow>>;
  const table: string = tableName;
  const id = values.id ?? randomUUID();
  const row: UntypedRow = { ...values, id };
  const insertedRow = await untypedDb
    .insertInto(table)
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) return { id, isInserted: true };

  const columns = ['id', 'clubId', ...identityColumns];
  await untypedDb
    .selectFrom(table)
    .select('id')
    .where(eb => eb.and(columns.map(column => eb(column, '=', row[column]))))
    .executeTakeFirstOrThrow(
      () => new ApplicationError('conflict', `id ${id} conflicts with a row in ${tableName}`),
    );
  return { id, isInserted: false };
}
