import { execFileSync } from 'node:child_process';

import { migrateDatabase } from '@server/db/migrateDatabase';
import { runCommand } from '@server/runCommand';

import { createTemporaryDatabase } from './database/temporaryDatabase';

const outputPath = 'server/src/db/tables.ts';

/** Matches the type parsers in server/src/db/database.ts. */
const typeMapping = { date: 'string', int8: 'number', numeric: 'number' };

runCommand(async () => {
  const database = await createTemporaryDatabase();
  try {
    await migrateDatabase(database.url);
    execFileSync('kysely-codegen', [
      '--camel-case',
      '--dialect=postgres',
      '--include-pattern=public.*',
      `--type-mapping=${JSON.stringify(typeMapping)}`,
      `--out-file=${outputPath}`,
      `--url=${database.url}`,
    ]);
    execFileSync('prettier', ['--write', outputPath]);
  } finally {
    await database.drop();
  }
});
