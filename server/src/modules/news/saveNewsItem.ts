import type { NewsItem } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import { requireFound } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { assertUsableFile } from '../files/assertUsableFile';
import { enqueueNotification } from '../notifications/enqueueNotifications';
import { buildExcerpt } from './buildExcerpt';
import { getNewsItem } from './newsQueries';

async function replaceAttachments(
  context: MemberContext,
  newsItemId: string,
  fileIds: string[],
): Promise<void> {
  const { db, caller } = context;
  await db.deleteFrom('newsAttachments').where('newsItemId', '=', newsItemId).execute();
  for (const [sortIndex, fileId] of [...new Set(fileIds)].entries()) {
    await assertUsableFile(context, fileId, 'newsAttachment');
    await db
      .insertInto('newsAttachments')
      .values({ clubId: caller.club.id, newsItemId, fileId, sortIndex })
      .execute();
  }
}

/** Saves the attachments and pushes at most once. The transaction holds the lock on row `id`. */
async function completeSave(
  context: RouteContext<'createNewsItem'> | RouteContext<'updateNewsItem'>,
  id: string,
): Promise<NewsItem> {
  const { attachmentFileIds, sendPush } = context.body;
  if (attachmentFileIds) await replaceAttachments(context, id, attachmentFileIds);
  const item = await getNewsItem(context, id);
  if (!sendPush || item.pushSent) return item;

  await context.db.updateTable('newsItems').set({ pushSent: true }).where('id', '=', id).execute();
  const text = { title: item.title, body: buildExcerpt(item.body) || context.caller.club.name };
  await enqueueNotification(context, {
    kind: 'news',
    audience: 'club',
    target: { type: 'news', id },
    texts: { en: text, nl: text },
  });
  return { ...item, pushSent: true };
}

export async function createNewsItem(context: RouteContext<'createNewsItem'>): Promise<NewsItem> {
  const { db, caller, now } = context;
  const { id, title, body, imageFileId } = context.body;
  await assertUsableFile(context, imageFileId, 'newsImage');
  const origin = { clubId: caller.club.id, authorId: caller.memberId, publishedAt: now };
  const values = { id, title, body, imageFileId, ...origin };
  const row = await insertIdempotently(db, 'newsItems', values, ['authorId']);
  return row.isInserted ? completeSave(context, row.id) : getNewsItem(context, row.id);
}

export async function updateNewsItem(context: RouteContext<'updateNewsItem'>): Promise<NewsItem> {
  const { db, caller, params } = context;
  const { title, body, imageFileId } = context.body;
  await assertUsableFile(context, imageFileId, 'newsImage');
  const updatedRow = await db
    .updateTable('newsItems')
    // `title` is always assigned, so that the statement is valid and locks the row for any body.
    .set(eb => ({ title: title ?? eb.ref('title'), body, imageFileId }))
    .where(eb => eb.and({ id: params.id, clubId: caller.club.id }))
    .returning('id')
    .executeTakeFirst();
  return completeSave(context, requireFound(updatedRow, `news item ${params.id}`).id);
}
