import { dayMs, type FileSize } from '@stickside/contract';

import { signResource, type SigningContext } from './urlSignatures';

export function getPublicFileUrl(fileId: string, size: FileSize): string {
  return `/files/${fileId}?size=${size}`;
}

/**
 * Returns a signed URL that expires within two days. It stays the same for a UTC day, so that
 * caches and ETags keep working.
 */
export function getMemberPhotoUrl(
  context: SigningContext,
  photoFileId: string | null,
): string | null {
  if (!photoFileId) return null;
  const expiresAtMs = (Math.floor(context.now.getTime() / dayMs) + 2) * dayMs;
  const { signature } = signResource(context, photoFileId, expiresAtMs);
  return `${getPublicFileUrl(photoFileId, 'list')}&expiresAt=${expiresAtMs}&signature=${signature}`;
}

export function addPhotoUrl<Row extends { photoFileId: string | null }>(
  context: SigningContext,
  row: Row,
): Row & { photoUrl: string | null } {
  return { ...row, photoUrl: getMemberPhotoUrl(context, row.photoFileId) };
}
