import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Writes `chunks` to disk, and passes `callback` a function that loads them into memory. */
export async function withTemporaryFile<Result>(
  chunks: AsyncIterable<Buffer>,
  callback: (readContent: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  const filePath = path.join(tmpdir(), `stickside-upload-${randomUUID()}`);
  const handle = await open(filePath, 'wx+', 0o600);
  try {
    // An unlinked file is deleted when its handle closes, also when the process is killed.
    await unlink(filePath);
    await writeFile(handle, chunks);
    const { size } = await handle.stat();
    return await callback(async () => {
      const { buffer, bytesRead } = await handle.read(Buffer.alloc(size), 0, size, 0);
      if (bytesRead !== size) throw new Error(`bytesRead=${bytesRead} differs from size=${size}`);
      return buffer;
    });
  } finally {
    await handle.close();
  }
}
