import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import { createDatabase } from './database';
import { migrationScripts } from './migrations';

function createMigration(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db);
    },
  };
}

/** Applies pending migrations, the job queue's too. Both migrators lock out other instances. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A migration of a large table, or the wait for another instance's, has no upper bound.
  const db = createDatabase(databaseUrl, { queryTimeoutMs: 0 });
  const migrations = Object.fromEntries(
    Object.entries(migrationScripts).map(([name, script]) => [name, createMigration(script)]),
  );
  try {
    const migrator = new Migrator({
      db: db.withoutPlugins(),
      provider: { getMigrations: () => Promise.resolve(migrations) },
    });
    const { error } = await migrator.migrateToLatest();
    if (error instanceof Error) throw error;
    await runMigrations({ connectionString: databaseUrl });
  } catch (cause) {
    throw new Error('Cannot open or migrate the database of DATABASE_URL', { cause });
  } finally {
    await db.destroy();
  }
}
