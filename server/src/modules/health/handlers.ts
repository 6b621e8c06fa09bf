import type { healthRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';

export const healthHandlers: RouteHandlers<typeof healthRoutes> = {
  async getHealth({ db }) {
    await db.selectNoFrom(eb => eb.lit(true).as('isReachable')).execute();
  },
};
