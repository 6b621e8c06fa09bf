import { z } from 'zod';

import { databaseUrlSchema, parseVariables } from './environment';
import { runCommand } from './runCommand';
import { runCreateClub } from './runCreateClub';

const variablesSchema = z.object({ DATABASE_URL: databaseUrlSchema });

runCommand(() => runCreateClub(() => parseVariables(variablesSchema, process.env).DATABASE_URL));
