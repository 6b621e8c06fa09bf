import { homeRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { getHome } from './getHome';
import { getWeekDetails } from './getWeekDetails';

export const homeHandlers: RouteHandlers<typeof homeRoutes> = {
  getHome: (context, { query }) =>
    getHome(context, { favouriteTeamIds: query.teamIds ?? [], from: query.from }),
  getWeekDetails: (context, { query }) =>
    getWeekDetails(context, { favouriteTeamIds: query.teamIds ?? [], from: query.from }),
};
