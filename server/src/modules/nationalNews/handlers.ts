import type { nationalNewsRoutes } from '@stickside/contract';

import type { RouteHandlers } from '../../http/routeHandlers';
import { listNationalNews } from './feedSnapshots';

export const nationalNewsHandlers: RouteHandlers<typeof nationalNewsRoutes> = {
  listNationalNews: ({ db, now }, _request, { config, feedReader, log }) =>
    listNationalNews({ db, now, feedReader, log }, config.nationalNewsFeedUrl),
};
