import type { TestProject } from 'vitest/node';

import { migrateDatabase } from '@server/db/migrateDatabase';

import { createTemporaryDatabase } from '../database/temporaryDatabase';

/** Vitest global setup: migrates one database, which each test file copies. */
export default async function setUpTemplateDatabase(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
