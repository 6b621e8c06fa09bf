import { execFileSync } from 'node:child_process';

import { migrateDatabase } from '@server/db/migrateDatabase';
import { runCommand } from '@server/runCommand';

import { createTemporaryDatabase } from '../database/temporaryDatabase';
import { fakeFeedUrl } from '../server/selectDevFeed';
import { startTestServer } from '../testing/TestServer';
import { insertFixtureRows } from './insertFixtureRows';
import { fixtureSecret, writeFixture } from './releaseFixtures';

/** Empty lines, comments, psql's commands, and timeouts that not every PostgreSQL version has. */
const omittedLinePattern = /^($|--|\\|SET \w+_timeout)/;

function dumpDatabase(databaseUrl: string): string {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--no-comments'];
  return execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' })
    .split('\n')
    .filter(line => !omittedLinePattern.test(line))
    .join('\n');
}

function assertNoEmptyTable(dump: string): void {
  const tableNames = dump.match(/(?<=^CREATE TABLE )public\.\w+/gm) ?? [];
  const emptyTableNames = tableNames.filter(name => !dump.includes(`INSERT INTO ${name} `));
  if (emptyTableNames.length > 0) {
    throw new Error(`insertFixtureRows inserts no row into ${emptyTableNames.join(', ')}`);
  }
}

runCommand(async () => {
  const database = await createTemporaryDatabase();
  try {
    await migrateDatabase(database.url);
    const config = { secret: fixtureSecret, nationalNewsFeedUrl: fakeFeedUrl };
    const server = await startTestServer(database.url, config);
    await insertFixtureRows(server).finally(server.stop);
    const dump = dumpDatabase(database.url);
    assertNoEmptyTable(dump);
    await writeFixture('database.sql', dump);
  } finally {
    await database.drop();
  }
});
