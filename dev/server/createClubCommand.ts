import { runCommand } from '@server/runCommand';
import { runCreateClub } from '@server/runCreateClub';

import { ensureDevDatabase, prepareDevDatabase } from './devServer';

// DATABASE_URL can name a production database, so only the default one gets the demo club.
runCommand(() => runCreateClub(process.env.DATABASE_URL ? ensureDevDatabase : prepareDevDatabase));
