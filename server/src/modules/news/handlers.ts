import type { newsRoutes } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { parseCursor } from '../../db/paging';
import { requireFound } from '../../errors';
import type { RouteHandlers } from '../../http/legacyContext';
import { listSponsors } from '../sponsors/sponsorQueries';
import { getNewsItem, getNewsPage } from './newsQueries';
import { createNewsItem, updateNewsItem } from './saveNewsItem';

export const newsHandlers: RouteHandlers<typeof newsRoutes> = {
  async listNews(context) {
    const cursor = parseCursor(context.query.cursor);
    const [page, sponsors] = await Promise.all([
      getNewsPage(context, cursor),
      listSponsors(context),
    ]);
    return { ...page, sponsors, canCreate: context.caller.isAdmin };
  },
  getNewsItem: context => getNewsItem(context, context.params.id),
  createNewsItem: context => runInTransaction(context, createNewsItem),
  updateNewsItem: context => runInTransaction(context, updateNewsItem),
  async deleteNewsItem({ db, caller, params }) {
    const deletedRow = await db
      .deleteFrom('newsItems')
      .where(eb => eb.and({ id: params.id, clubId: caller.club.id }))
      .returning('id')
      .executeTakeFirst();
    requireFound(deletedRow, `news item ${params.id}`);
  },
};
