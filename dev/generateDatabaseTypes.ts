import { writeFile } from 'node:fs/promises';

import { migrateDatabase } from '@server/db/migrateDatabase';
import { runCommand } from '@server/runCommand';

import { generateTableTypes, tableTypesPath } from './database/generateTableTypes';
import { createTemporaryDatabase } from './database/temporaryDatabase';

runCommand(async () => {
  const database = await createTemporaryDatabase();
  try {
    await migrateDatabase(database.url);
    await writeFile(tableTypesPath, await generateTableTypes(database.url));
  } finally {
    await database.drop();
  }
});
