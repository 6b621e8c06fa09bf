import type { Readable } from 'node:stream';

import type { FilePurpose } from '@stickside/contract';

import { requireFound } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { openContentStream } from './openContentStream';
import { assertCanReadPrivateFile } from './permissions';
import { buildContentDisposition, immutableCacheControl } from './responseHeaders';

function getCacheControl(file: { isPublic: boolean; purpose: FilePurpose }): string {
  if (file.isPublic) return immutableCacheControl;
  return file.purpose === 'memberPhoto' ? 'private, max-age=604800' : 'no-store';
}

export async function getFile(context: RouteContext<'getFile'>): Promise<Readable> {
  const { db, params, query, reply } = context;
  const row = await db
    .selectFrom('files')
    .select(['clubId', 'name', 'mediaType', 'isPublic', 'purpose'])
    .where('id', '=', params.id)
    .executeTakeFirst();
  const file = requireFound(row, `file ${params.id}`);
  if (!file.isPublic) await assertCanReadPrivateFile(context, file);

  const { stream, byteCount } = await openContentStream(db, params.id, query.size);
  reply.headers({
    'content-type': file.mediaType,
    'content-length': byteCount,
    'content-disposition': buildContentDisposition(file),
    'cache-control': getCacheControl(file),
    'cross-origin-resource-policy': 'cross-origin',
    // A file never changes, so its id identifies the content.
    etag: `"${params.id}-${query.size}"`,
  });
  return stream;
}
