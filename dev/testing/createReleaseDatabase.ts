import pg from 'pg';
import { onTestFinished } from 'vitest';

import { readFixture } from '../compatibility/releaseFixtures';
import { createTemporaryDatabase } from '../database/temporaryDatabase';

/** Returns the URL of a database of release 1.0.0. */
export async function createReleaseDatabase(): Promise<string> {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  // The dump clears `search_path`, so it needs a connection of its own.
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(readFixture('1.0.0', 'database.sql')).finally(() => client.end());
  return database.url;
}
