import { randomBytes } from 'node:crypto';

import { createLocalDatabase, dropLocalDatabase, getDatabaseUrl } from './localDatabases';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** Creates a database with a random name: empty, or a copy of `templateName`. */
export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `stickside_temporary_${randomBytes(6).toString('hex')}`;
  await createLocalDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropLocalDatabase(name) };
}
