import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { NewsItem } from '@stickside/contract';

import { getPublicFileUrl } from '../../access/fileUrls';
import type { CallerContext } from '../../context';
import { requireFound } from '../../errors';
import { buildFileLink } from '../files/buildFileLink';

export async function getNewsItem(context: CallerContext, id: string): Promise<NewsItem> {
  const { db, club, caller } = context;
  const row = await db
    .selectFrom('newsItems')
    .select(['id', 'clubId', 'title', 'body', 'imageFileId', 'publishedAt', 'pushSent'])
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('newsAttachments')
          .innerJoin('files', 'files.id', 'newsAttachments.fileId')
          .select(['files.id', 'files.name', 'files.mediaType', 'files.isPublic'])
          .whereRef('newsAttachments.newsItemId', '=', 'newsItems.id')
          .orderBy('newsAttachments.sortIndex'),
      ).as('files'),
    )
    .where(eb => eb.and({ id, clubId: club.id }))
    .executeTakeFirst();
  const { files, ...item } = requireFound(row, `news item ${id}`);
  return {
    ...item,
    imageUrl: item.imageFileId && getPublicFileUrl(item.imageFileId, 'full'),
    publishedAt: item.publishedAt.toISOString(),
    attachments: files.map(file => buildFileLink(context, file)),
    canEdit: caller.isAdmin,
  };
}
