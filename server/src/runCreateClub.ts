import { parseArgs } from 'node:util';

import { z } from 'zod';

import { emailSchema, nameSchema } from '@stickside/contract';

import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { createClub } from './modules/clubs/createClub';

const usage = 'Usage: club:create -- --name NAME --admin-name NAME --admin-email ADDRESS';

const optionsSchema = z.object({
  name: nameSchema,
  'admin-name': nameSchema,
  'admin-email': emailSchema,
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const textOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { name: textOption, 'admin-name': textOption, 'admin-email': textOption },
  });
  const result = optionsSchema.safeParse(values);
  if (result.success) return result.data;
  const optionNames = new Set(result.error.issues.map(issue => `--${issue.path.join()}`));
  throw new Error(`Missing or invalid: ${[...optionNames].join(', ')}\n${usage}`);
}

/** Creates the club of the command line's options. Calls `getDatabaseUrl` only when they are valid. */
export async function runCreateClub(getDatabaseUrl: () => string | Promise<string>): Promise<void> {
  const options = parseOptions();
  const databaseUrl = await getDatabaseUrl();
  await migrateDatabase(databaseUrl);
  const db = createDatabase(databaseUrl);
  const clubId = await createClub(db, {
    name: options.name,
    adminName: options['admin-name'],
    adminEmail: options['admin-email'],
  });
  await db.destroy();
  console.log(`Created ${options.name}. Its admin signs in as ${options['admin-email']}. Club id:`);
  console.log(clubId);
}
