import { Readable } from 'node:stream';

import type { FileSize } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Database, QueryRow } from '../../db/database';
import { ApplicationError, assertAllowed, requireFound } from '../../errors';
import { isFileReferenced } from './fileReferences';

const chunkBytes = 256 * 1024;

function selectFileMetadata(db: Database) {
  return db
    .selectFrom('files')
    .select(['id', 'clubId', 'name', 'mediaType', 'isPublic', 'purpose']);
}

export type FileMetadata = QueryRow<typeof selectFileMetadata>;

/**
 * Returns a file of any club without its content. Throws `notFound` once it has lost its last
 * reference; an upload that awaits its first is returned, for the form that shows it.
 */
export async function getFileMetadata(db: Database, fileId: string): Promise<FileMetadata> {
  const file = await selectFileMetadata(db)
    .where('id', '=', fileId)
    .where(eb => eb.or([eb.not('wasReferenced'), isFileReferenced(eb)]))
    .executeTakeFirst();
  return requireFound(file, `file ${fileId}`);
}

/** Every member of its club may read a photo. Admins and the contract's member may read a contract. */
export async function assertCanReadPrivateFile(
  { db, club, caller }: MemberContext,
  file: FileMetadata,
): Promise<void> {
  if (club.id !== file.clubId) {
    throw new ApplicationError('notFound', `file ${file.id} does not exist`);
  }
  if (file.purpose === 'memberPhoto' || caller.isAdmin) return;
  const ownContract = await db
    .selectFrom('contracts')
    .select('id')
    .where(eb => eb.and({ fileId: file.id, memberId: caller.memberId }))
    .executeTakeFirst();
  assertAllowed(ownContract !== undefined, `read the contract document ${file.id}`);
}

/** Returns up to `chunkBytes` bytes from `offset`, and the `byteCount` of the whole content. */
async function readChunk(db: Database, fileId: string, size: FileSize, offset: number) {
  const chunk = await db
    .selectFrom('files')
    .select(eb => {
      const content =
        size === 'list' ? eb.fn.coalesce('listSizeContent', 'content') : eb.ref('content');
      return [
        eb.fn<Buffer>('substr', [content, eb.val(offset + 1), eb.lit(chunkBytes)]).as('bytes'),
        eb.fn<number>('octet_length', [content]).as('byteCount'),
      ];
    })
    .where('id', '=', fileId)
    .executeTakeFirst();
  return requireFound(chunk, `file ${fileId}`);
}

/**
 * Streams a file with one query per chunk, so that a download holds neither the whole file nor a
 * connection. The first chunk is read eagerly, so a failure rejects before the stream is returned.
 */
export async function openContentStream(
  db: Database,
  fileId: string,
  size: FileSize,
): Promise<{ stream: Readable; byteCount: number }> {
  const { bytes: firstBytes, byteCount } = await readChunk(db, fileId, size, 0);

  async function* generateChunks(): AsyncGenerator<Buffer> {
    yield firstBytes;
    for (let offset = chunkBytes; offset < byteCount; offset += chunkBytes) {
      yield (await readChunk(db, fileId, size, offset)).bytes;
    }
  }
  return { stream: Readable.from(generateChunks(), { objectMode: false }), byteCount };
}
