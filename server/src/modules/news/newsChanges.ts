import {
  maxNewsAttachmentCount,
  type Club,
  type NewsItem,
  type NewsItemChanges,
  type NewsItemInput,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { createFieldError, requireFound } from '../../errors';
import { assertUsableFile } from '../files/assertUsableFile';
import { enqueueNotification, type Notification } from '../notifications/enqueueNotifications';
import {
  deleteTargetNotifications,
  updateTargetNotifications,
} from '../notifications/inboxMaintenance';
import { getNewsItem } from './getNewsItem';
import { buildExcerpt } from './listNews';

async function replaceAttachments(
  { db, club }: ClubContext<Transaction>,
  newsItemId: string,
  fileIds: string[],
): Promise<void> {
  await db.deleteFrom('newsAttachments').where('newsItemId', '=', newsItemId).execute();
  for (const [sortIndex, fileId] of fileIds.entries()) {
    await db
      .insertInto('newsAttachments')
      .values({ clubId: club.id, newsItemId, fileId, sortIndex })
      .execute();
  }
}

/** Applies the added and removed ids to `attachmentFileIds`, or without it to the stored attachments. */
async function changeAttachments(
  context: MemberContext<Transaction>,
  newsItemId: string,
  {
    attachmentFileIds,
    addedAttachmentFileIds = [],
    removedAttachmentFileIds = [],
  }: NewsItemChanges,
): Promise<void> {
  const changedIds = [...addedAttachmentFileIds, ...removedAttachmentFileIds];
  if (!attachmentFileIds && changedIds.length === 0) return;
  for (const fileId of [...(attachmentFileIds ?? []), ...changedIds]) {
    await assertUsableFile(context, fileId, 'newsAttachment');
  }
  const currentIds =
    attachmentFileIds ?? (await getNewsItem(context, newsItemId)).attachments.map(file => file.id);
  const fileIds = [...new Set([...currentIds, ...addedAttachmentFileIds])].filter(
    fileId => !removedAttachmentFileIds.includes(fileId),
  );
  if (fileIds.length > maxNewsAttachmentCount) {
    throw createFieldError('addedAttachmentFileIds', `tooMany:${maxNewsAttachmentCount}`);
  }
  await replaceAttachments(context, newsItemId, fileIds);
}

export function buildNewsNotification(
  club: Club,
  { id, title, body }: Pick<NewsItem, 'id' | 'title' | 'body'>,
): Notification {
  const text = { title, body: buildExcerpt(body) || club.name };
  return {
    kind: 'news',
    audience: 'club',
    target: { type: 'news', id },
    texts: { en: text, nl: text },
  };
}

/** Saves the attachments of the locked item `id`. `sendPush` is ignored once `pushSent` is true. */
async function saveAttachmentsAndNotify(
  context: MemberContext<Transaction>,
  id: string,
  { sendPush, ...changes }: NewsItemChanges,
): Promise<NewsItem> {
  await changeAttachments(context, id, changes);
  const item = await getNewsItem(context, id);
  const notification = buildNewsNotification(context.club, item);
  if (item.pushSent) await updateTargetNotifications(context, notification);
  if (!sendPush || item.pushSent) return item;

  await context.db.updateTable('newsItems').set({ pushSent: true }).where('id', '=', id).execute();
  await enqueueNotification(context, notification);
  return { ...item, pushSent: true };
}

export async function createNewsItem(
  context: MemberContext<Transaction>,
  input: NewsItemInput & { id?: string },
): Promise<NewsItem> {
  const { db, club, caller, now } = context;
  const { id, title, body, imageFileId } = input;
  await assertUsableFile(context, imageFileId, 'newsImage');
  const origin = { clubId: club.id, authorId: caller.memberId, publishedAt: now };
  const values = { id, title, body, imageFileId, ...origin };
  const row = await insertIdempotently(db, 'newsItems', values, ['authorId']);
  return row.isInserted
    ? saveAttachmentsAndNotify(context, row.id, input)
    : getNewsItem(context, row.id);
}

export async function updateNewsItem(
  context: MemberContext<Transaction>,
  id: string,
  changes: NewsItemChanges,
): Promise<NewsItem> {
  const { db, club } = context;
  const { title, body, imageFileId } = changes;
  await assertUsableFile(context, imageFileId, 'newsImage');
  const updatedRow = await db
    .updateTable('newsItems')
    // `title` is always assigned, so that the statement is valid and locks the row for any `changes`.
    .set(eb => ({ title: title ?? eb.ref('title'), body, imageFileId }))
    .where(eb => eb.and({ id, clubId: club.id }))
    .returning('id')
    .executeTakeFirst();
  return saveAttachmentsAndNotify(context, requireFound(updatedRow, `news item ${id}`).id, changes);
}

export async function deleteNewsItem(context: ClubContext<Transaction>, id: string): Promise<void> {
  const { db, club } = context;
  const deletedRow = await db
    .deleteFrom('newsItems')
    .where(eb => eb.and({ id, clubId: club.id }))
    .returning('id')
    .executeTakeFirst();
  const item = requireFound(deletedRow, `news item ${id}`);
  await deleteTargetNotifications(context, { type: 'news', id: item.id });
}
