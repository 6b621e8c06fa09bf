import { sql } from 'kysely';

import type { NewsSummary, RouteOutput } from '@stickside/contract';

import { getPublicFileUrl } from '../../access/fileUrls';
import type { CallerContext, ClubContext } from '../../context';
import type { QueryRow } from '../../db/database';
import { countRows } from '../../db/expressions';
import { slicePage, type PageCursor } from '../../db/paging';
import { listSponsors } from '../sponsors/sponsorQueries';

const pageSize = 20;
/** Exceeds `maxExcerptLength`, since `buildExcerpt` collapses whitespace. */
const bodyPrefixLength = 400;
const maxExcerptLength = 160;

/** Returns the start of `body` on one line. A longer text is truncated after a word, with "…". */
export function buildExcerpt(body: string): string {
  const text = body.replace(/\s+/g, ' ');
  if (text.length <= maxExcerptLength) return text;
  const wordEndIndex = text.lastIndexOf(' ', maxExcerptLength);
  const prefix = text.slice(0, wordEndIndex > 0 ? wordEndIndex : maxExcerptLength);
  // Removes trailing punctuation, or the first half of a surrogate pair.
  return `${prefix.replace(/[.,;:\uD800-\uDBFF]$/, '')}…`;
}

function selectSummaries({ db, club }: ClubContext, cursor: PageCursor | undefined) {
  const summaries = db
    .selectFrom('newsItems')
    .select(['id', 'clubId', 'title', 'imageFileId', 'publishedAt', 'pushSent'])
    .select(eb => [
      eb.fn<string>('substr', ['body', eb.lit(1), eb.lit(bodyPrefixLength)]).as('bodyPrefix'),
      countRows(eb.selectFrom('newsAttachments').whereRef('newsItemId', '=', 'newsItems.id')).as(
        'attachmentCount',
      ),
    ])
    .where('clubId', '=', club.id)
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(pageSize + 1));
  if (!cursor) return summaries;
  return summaries.where(eb =>
    eb(eb.refTuple('publishedAt', 'id'), '<', eb.tuple(cursor.instant, cursor.id)),
  );
}

function buildSummary({
  bodyPrefix,
  imageFileId,
  publishedAt,
  ...row
}: QueryRow<typeof selectSummaries>): NewsSummary {
  return {
    ...row,
    excerpt: buildExcerpt(bodyPrefix),
    imageUrl: imageFileId && getPublicFileUrl(imageFileId, 'list'),
    publishedAt: publishedAt.toISOString(),
  };
}

/** Returns a page of the items that precede `cursor`, newest first, and the club's sponsors. */
export async function listNews(
  context: CallerContext,
  cursor: PageCursor | undefined,
): Promise<RouteOutput<'listNews'>> {
  const [summaryRows, sponsors] = await Promise.all([
    selectSummaries(context, cursor).execute(),
    listSponsors(context),
  ]);
  const { rows, nextCursor } = slicePage(summaryRows, pageSize, row => ({
    instant: row.publishedAt,
    id: row.id,
  }));
  return { items: rows.map(buildSummary), nextCursor, sponsors, canCreate: context.caller.isAdmin };
}
