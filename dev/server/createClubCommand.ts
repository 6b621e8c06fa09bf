import { runCommand } from '@server/runCommand';

import { prepareDevDatabase } from './devServer';

// Runs the production command, on the dev database unless DATABASE_URL is set.
runCommand(async () => {
  process.env.DATABASE_URL ||= await prepareDevDatabase();
  await import('@server/createClubCommand');
});
