import { onTestFinished } from 'vitest';

import { readFixture } from '../compatibility/releaseFixtures';
import { runSql } from '../database/runSql';
import { createTemporaryDatabase } from '../database/temporaryDatabase';

/** Returns the URL of a database of release `version`, which is dropped after the test. */
export async function createReleaseDatabase(version: string): Promise<string> {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  await runSql(database.url, readFixture(version, 'database.sql'));
  return database.url;
}
