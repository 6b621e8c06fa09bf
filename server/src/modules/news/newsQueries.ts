import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { NewsItem, NewsSummary } from '@stickside/contract';

import { getPublicFileUrl } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import { slicePage, type PageCursor } from '../../db/paging';
import { requireFound } from '../../errors';
import type { ClubContext } from '../../http/legacyContext';
import { buildFileLink } from '../files/buildFileLink';
import { buildExcerpt } from './buildExcerpt';

const pageSize = 20;

interface SummaryRow extends Omit<NewsSummary, 'excerpt' | 'imageUrl' | 'publishedAt'> {
  bodyPrefix: string;
  imageFileId: string | null;
  publishedAt: Date;
}

const selectNewsPage = definePreparedQuery<
  [clubId: string, cursorInstant: Date | 'infinity', cursorId: string | null],
  SummaryRow
>(
  'selectNewsPage',
  `select id, club_id as "clubId", title, substr(body, 1, 400) as "bodyPrefix",
     image_file_id as "imageFileId", published_at as "publishedAt", push_sent as "pushSent",
     (select count(*) from news_attachments where news_item_id = news_items.id) as "attachmentCount"
   from news_items
   where club_id = $1 and (published_at, id) < ($2, $3)
   order by published_at desc, id desc
   limit ${pageSize + 1}`,
);

function buildSummary({ bodyPrefix, imageFileId, publishedAt, ...row }: SummaryRow): NewsSummary {
  return {
    ...row,
    excerpt: buildExcerpt(bodyPrefix),
    imageUrl: imageFileId && getPublicFileUrl(imageFileId, 'list'),
    publishedAt: publishedAt.toISOString(),
  };
}

export async function getNewsPage(
  { db, caller }: ClubContext,
  cursor: PageCursor | undefined,
): Promise<{ items: NewsSummary[]; nextCursor?: string }> {
  const { rows, nextCursor } = slicePage(
    await selectNewsPage(db, caller.club.id, cursor?.instant ?? 'infinity', cursor?.id ?? null),
    pageSize,
    row => ({ instant: row.publishedAt, id: row.id }),
  );
  return { items: rows.map(buildSummary), nextCursor };
}

export async function getNewsItem(context: ClubContext, id: string): Promise<NewsItem> {
  const { db, caller } = context;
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
    .where(eb => eb.and({ id, clubId: caller.club.id }))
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
