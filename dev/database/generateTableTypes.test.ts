import { readFile } from 'node:fs/promises';

import { expect, inject, it, onTestFinished } from 'vitest';

import { generateTableTypes, tableTypesPath } from './generateTableTypes';
import { createTemporaryDatabase } from './temporaryDatabase';

it('generates the committed tables.ts from the migrations', async () => {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  onTestFinished(database.drop);

  const expectedSource = await generateTableTypes(database.url);

  expect(await readFile(tableTypesPath, 'utf8'), 'Run `npm run db:types`').toBe(expectedSource);
});
