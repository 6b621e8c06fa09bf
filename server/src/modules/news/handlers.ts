import type { newsRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { parseCursor } from '../../db/paging';
import type { RouteHandlers } from '../../http/routeHandlers';
import { getNewsItem } from './getNewsItem';
import { listNews } from './listNews';
import { createNewsItem, deleteNewsItem, updateNewsItem } from './newsChanges';

export const newsHandlers: RouteHandlers<typeof newsRoutes> = {
  listNews: (context, { query }) => listNews(context, parseCursor(query.cursor)),
  getNewsItem: (context, { params }) => getNewsItem(context, params.id),
  createNewsItem: (context, { body }) =>
    runInTransaction(context, transaction => createNewsItem(transaction, body)),
  updateNewsItem: (context, { params, body }) =>
    runInTransaction(context, transaction => updateNewsItem(transaction, params.id, body)),
  deleteNewsItem: (context, { params }) =>
    runInTransaction(context, transaction => deleteNewsItem(transaction, params.id)),
};
