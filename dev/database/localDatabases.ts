import pg from 'pg';
import { z } from 'zod';

import { databaseUrlSchema, parseVariables } from '@server/environment';

const defaultDatabaseUrl = 'postgres://postgres:postgres@localhost:5432/stickside_dev';

/** Returns `DATABASE_URL` or the local default, for the database `databaseName` when given. */
export function getDatabaseUrl(databaseName?: string): string {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema.default(defaultDatabaseUrl) });
  const url = new URL(parseVariables(schema, process.env).DATABASE_URL);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code = '' } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(connectionString).host} (${message || code}). ` +
        `Start it, or set DATABASE_URL, for example to ${defaultDatabaseUrl}`,
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createLocalDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)}
    template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function ensureLocalDatabase(name: string): Promise<void> {
  const existing = await runMaintenanceQuery('select from pg_database where datname = $1', [name]);
  if (existing.rowCount === 0) await createLocalDatabase(name);
}

export async function dropLocalDatabase(name: string): Promise<void> {
  await runMaintenanceQuery(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
