import type { foodRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/legacyContext';

export const foodHandlers: RouteHandlers<typeof foodRoutes> = {
  getFoodOrdering: ({ db, caller }) =>
    db
      .selectFrom('clubs')
      .select(['foodOrderingUrl as orderingUrl', 'foodVideoId as videoId'])
      .where('id', '=', caller.club.id)
      .executeTakeFirstOrThrow(),
};
