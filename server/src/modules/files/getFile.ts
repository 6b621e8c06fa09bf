import type { FilePurpose } from '@stickside/contract';

import type { RouteContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';
import { assertCanReadPrivateFile } from './permissions';
import { buildContentDisposition, immutableCacheControl } from './responseHeaders';

function getCacheControl(file: { isPublic: boolean; purpose: FilePurpose }): string {
  if (file.isPublic) return immutableCacheControl;
  return file.purpose === 'memberPhoto' ? 'private, max-age=604800' : 'no-store';
}

export async function getFile(context: RouteContext<'getFile'>): Promise<Buffer> {
  const { db, params, query, reply } = context;
  const description = `file ${params.id}`;
  const fileQuery = db.selectFrom('files').where('id', '=', params.id);
  const file = requireFound(
    await fileQuery
      .select(['clubId', 'name', 'mediaType', 'isPublic', 'purpose'])
      .executeTakeFirst(),
    description,
  );
  if (!file.isPublic) await assertCanReadPrivateFile(context, file);

  // The content is selected last, so that a refused request never loads up to 20 MB.
  const contentColumn = query.size === 'list' ? 'listSizeContent' : 'content';
  const { bytes } = requireFound(
    await fileQuery
      .select(eb => eb.fn.coalesce(contentColumn, 'content').as('bytes'))
      .executeTakeFirst(),
    description,
  );
  reply.headers({
    'content-type': file.mediaType,
    'content-disposition': buildContentDisposition(file),
    'cache-control': getCacheControl(file),
    'cross-origin-resource-policy': 'cross-origin',
    // A file never changes, which saves hashing its content.
    etag: `"${params.id}-${query.size}"`,
  });
  return bytes;
}
