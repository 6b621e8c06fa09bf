import { buildRequestPath, type FileSize, type StoredFile } from '@stickside/contract';

import { signResource, type SigningContext } from '../../access/urlSignatures';
import { pdfMediaType } from './convertContent';

const signatureLifetimeMs = 60 * 60 * 1000;

/** The columns of `files` that a link is built from. */
export interface FileRow {
  id: string;
  name: string;
  mediaType: string;
  isPublic: boolean;
}

/** Returns the URLs of a file that the caller may read. A private file's are valid for an hour. */
export function buildFileLink(
  context: SigningContext,
  { id, name, mediaType, isPublic }: FileRow,
): StoredFile {
  const expiresAtMs = context.now.getTime() + signatureLifetimeMs;
  const signature = isPublic ? {} : signResource(context, id, expiresAtMs);
  const buildUrl = (pathPattern: string, size?: FileSize): string =>
    buildRequestPath(pathPattern, { params: { id }, query: { size, ...signature } });
  const link = { id, name, mediaType, url: buildUrl('/files/:id', 'full') };
  return mediaType === pdfMediaType
    ? { ...link, viewerUrl: buildUrl('/files/:id/viewer') }
    : { ...link, thumbnailUrl: buildUrl('/files/:id', 'list') };
}
