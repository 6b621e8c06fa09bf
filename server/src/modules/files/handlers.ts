import type { fileRoutes } from '@stickside/contract';

import { isValidSignature } from '../../access/urlSignatures';
import { authenticateMember } from '../../http/authorizeRequest';
import type { RouteHandlers } from '../../http/routeHandlers';
import { pdfMediaType } from './convertContent';
import {
  assertCanReadPrivateFile,
  getFileMetadata,
  openContentStream,
  type FileMetadata,
} from './downloadFile';
import { readPdfjsAsset } from './pdfViewer/pdfjsAssets';
import { buildViewerPage, pageSecurityPolicy, workerSecurityPolicy } from './pdfViewer/viewerPage';
import { uploadFile } from './uploadFile';

/** The default policy plus `object-src`, which WebKit checks for the <embed> that shows a PDF. */
const pdfSecurityPolicy =
  "default-src 'none'; object-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'";

/** No file is `public`, because a shared cache would serve it after its removal. */
function getCacheControl(file: FileMetadata): string {
  if (file.isPublic) return 'private, max-age=31536000, immutable';
  // A photo's URL changes every day.
  return file.purpose === 'memberPhoto' ? 'private, max-age=86400' : 'no-store';
}

/**
 * Returns an RFC 6266 header. The file name keeps only letters, digits and plain separators, and
 * gets the extension of `file.mediaType` instead of the upload's.
 */
function buildContentDisposition(file: FileMetadata): string {
  const baseName = file.name.replace(/\.\w{2,4}$/, '').replace(/[^\p{L}\p{M}\p{N} .-]/gu, '_');
  const extension = file.mediaType.replace(/^.*\//, '');
  return `inline; filename*=UTF-8''${encodeURIComponent(baseName)}.${extension}`;
}

export const fileHandlers: RouteHandlers<typeof fileRoutes> = {
  uploadFile: (context, { query, streamFile }) => uploadFile(context, streamFile, query.purpose),

  async getFile(context, { params, query, headers, reply }) {
    const { db } = context;
    const file = await getFileMetadata(db, params.id);
    if (!file.isPublic && !isValidSignature(context, file.id, query)) {
      const identity = await authenticateMember(context, { headers });
      await assertCanReadPrivateFile({ ...context, ...identity }, file);
    }
    const { stream, byteCount } = await openContentStream(db, file.id, query.size);
    reply.headers({
      'content-type': file.mediaType,
      'content-length': byteCount,
      'content-disposition': buildContentDisposition(file),
      'cache-control': getCacheControl(file),
      'cross-origin-resource-policy': 'cross-origin',
      // A file never changes, so its id identifies the content.
      etag: `"${file.id}-${query.size}"`,
    });
    if (file.mediaType === pdfMediaType) reply.header('content-security-policy', pdfSecurityPolicy);
    return stream;
  },

  getPdfViewer(_context, { params, query, headers, reply }) {
    const acceptedLanguage = headers['accept-language']?.startsWith('nl') ? 'nl' : 'en';
    const { language = acceptedLanguage, ...signature } = query;
    reply.header('content-security-policy', pageSecurityPolicy);
    return Promise.resolve(buildViewerPage(language, params.id, signature));
  },

  async getPdfViewerAsset(_context, { params, reply }) {
    const { mediaType, content } = await readPdfjsAsset(params.version, params.name);
    reply.headers({
      'content-type': mediaType,
      'cache-control': 'public, max-age=31536000, immutable',
      // A worker takes its policy from its own script's response.
      'content-security-policy': workerSecurityPolicy,
    });
    return content;
  },
};
