import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';

import { createDatabase } from './database';

const teamQuery = 'select "name" from "teams" where "id" = $1';
const memberQuery = 'select "name" from "members" where "id" = $1';

/** Returns an instance of the module that has named no statement yet. */
function importStatementNames() {
  vi.resetModules();
  return import('./statementNames');
}

describe('getStatementName', () => {
  it('returns the same name for the same text', async () => {
    const { getStatementName } = await importStatementNames();

    expect([teamQuery, teamQuery].map(getStatementName)).toEqual(['statement0', 'statement0']);
  });

  it('returns different names for different texts', async () => {
    const { getStatementName } = await importStatementNames();

    expect([teamQuery, memberQuery].map(getStatementName)).toEqual(['statement0', 'statement1']);
  });

  it('returns a name for a single-row insert', async () => {
    const { getStatementName } = await importStatementNames();

    expect(getStatementName('insert into "teams" ("id", "name") values ($1, $2)')).toBeDefined();
  });

  it.each([
    ['a multi-row insert', 'insert into "teams" ("id", "name") values ($1, $2), ($3, $4)'],
    ['a text without parameters', 'select 1; select 2'],
  ])('returns undefined for %s', async (_description, text) => {
    const { getStatementName } = await importStatementNames();

    expect(getStatementName(text)).toBeUndefined();
  });
});

describe('getStatementName at maxStatementNameCount', () => {
  /** `teamQuery` receives the last name. */
  async function allocateAllNames() {
    const { getStatementName, maxStatementNameCount } = await importStatementNames();
    for (let index = 1; index < maxStatementNameCount; index += 1) {
      getStatementName(`select $1, ${index}`);
    }
    getStatementName(teamQuery);
    return { getStatementName, lastName: `statement${maxStatementNameCount - 1}` };
  }

  it('returns undefined for a new text', async () => {
    const { getStatementName } = await allocateAllNames();

    expect(getStatementName(memberQuery)).toBeUndefined();
  });

  it('returns the name of a known text', async () => {
    const { getStatementName, lastName } = await allocateAllNames();

    expect(getStatementName(teamQuery)).toBe(lastName);
  });
});

describe('a database connection', () => {
  it('reuses one prepared statement for different parameter values', async () => {
    const database = await createTemporaryDatabase();
    const db = createDatabase(database.url);
    onTestFinished(() => db.destroy().finally(database.drop));

    const { rows } = await db.connection().execute(async connection => {
      await sql`select ${'first'}::text`.execute(connection);
      await sql`select ${'second'}::text`.execute(connection);
      return sql`
        select statement, generic_plans + custom_plans as execution_count
        from pg_prepared_statements`.execute(connection);
    });

    expect(rows).toEqual([{ statement: 'select $1::text', executionCount: 2 }]);
  });
});
