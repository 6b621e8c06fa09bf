import { Readable } from 'node:stream';

import { definePreparedQuery, type Database } from '../../db/database';
import { requireFound } from '../../errors';

const chunkBytes = 256 * 1024;

interface Chunk {
  bytes: Buffer;
  /** The length of the whole content. */
  byteCount: number;
}

const contentSql = `coalesce(case when $2 = 'list' then list_size_content end, content)`;

const selectChunk = definePreparedQuery<[fileId: string, size: string, offset: number], Chunk>(
  'selectFileChunk',
  `select substr(${contentSql}, $3 + 1, ${chunkBytes}) as bytes,
     octet_length(${contentSql}) as "byteCount"
   from files where id = $1`,
);

/**
 * Streams a file with one query a chunk, so that a download holds neither the whole file nor a
 * connection. The first chunk is read up front, so a failure rejects before any header is set.
 */
export async function openContentStream(
  db: Database,
  fileId: string,
  size: 'list' | 'full',
): Promise<{ stream: Readable; byteCount: number }> {
  async function readChunk(offset: number): Promise<Chunk> {
    const [chunk] = await selectChunk(db, fileId, size, offset);
    return requireFound(chunk, `file ${fileId}`);
  }
  const { bytes: firstBytes, byteCount } = await readChunk(0);

  async function* generateChunks(): AsyncGenerator<Buffer> {
    yield firstBytes;
    for (let offset = chunkBytes; offset < byteCount; offset += chunkBytes) {
      yield (await readChunk(offset)).bytes;
    }
  }
  return { stream: Readable.from(generateChunks(), { objectMode: false }), byteCount };
}
