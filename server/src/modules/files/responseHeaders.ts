export const immutableCacheControl = 'public, max-age=31536000, immutable';

/**
 * Returns an RFC 6266 header. The file name keeps only letters, digits and plain separators, and
 * gets the extension of `mediaType` whatever the upload's was.
 */
export function buildContentDisposition(file: { name: string; mediaType: string }): string {
  const baseName = file.name.replace(/\.\w{2,4}$/, '').replace(/[^\p{L}\p{M}\p{N} .-]/gu, '_');
  const extension = file.mediaType.replace(/^.*\//, '');
  return `inline; filename*=UTF-8''${encodeURIComponent(baseName)}.${extension}`;
}
