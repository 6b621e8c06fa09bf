import type { foodRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';

export const foodHandlers: RouteHandlers<typeof foodRoutes> = {
  getFoodOrdering: ({ db, club }) =>
    db
      .selectFrom('clubs')
      .select(['foodOrderingUrl as orderingUrl', 'foodVideoId as videoId'])
      .where('id', '=', club.id)
      .executeTakeFirstOrThrow(),
};
