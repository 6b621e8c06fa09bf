import pg from 'pg';
import { onTestFinished } from 'vitest';

import { readFixture } from '../compatibility/releaseFixtures';
import { createTemporaryDatabase } from '../database/temporaryDatabase';

/** Returns the URL of a database of release `version`, which is dropped after the test. */
export async function createReleaseDatabase(version: string): Promise<string> {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  // The dump clears `search_path`, so it needs a connection of its own.
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(readFixture(version, 'database.sql')).finally(() => client.end());
  return database.url;
}
