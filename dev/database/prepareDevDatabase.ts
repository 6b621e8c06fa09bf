import { createDatabase } from '@server/db/database';
import { migrateDatabase } from '@server/db/migrateDatabase';

import { seedDemoClub } from '../seed/seedDemoClub';
import { ensureLocalDatabase, getDatabaseUrl } from './localDatabases';

/** Creates, migrates and seeds the dev database, each only when needed. Returns its URL. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  await ensureLocalDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await migrateDatabase(databaseUrl);
  const db = createDatabase(databaseUrl);
  try {
    const existingClub = await db.selectFrom('clubs').select('id').executeTakeFirst();
    if (!existingClub) await seedDemoClub(db, new Date());
  } finally {
    await db.destroy();
  }
  return databaseUrl;
}
