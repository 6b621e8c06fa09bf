import { sql } from 'kysely';

import type { healthRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/legacyContext';

export const healthHandlers: RouteHandlers<typeof healthRoutes> = {
  async getHealth({ db }) {
    await sql`select 1`.execute(db);
  },
};
