import type { PickedFile } from '@domain/services/fileServices';

import { ApiError } from './ApiError';

/** Throws the server's error for a `file` above `maxBytes`, without the wait for its upload. */
export function assertFileSize(file: PickedFile, maxBytes: number): void {
  if ((file.sizeBytes ?? 0) <= maxBytes) return;
  throw new ApiError('fileTooLarge', `sizeBytes exceeds ${maxBytes}`, {
    limit: maxBytes / 1024 ** 2,
  });
}
