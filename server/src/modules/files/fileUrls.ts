import { createHmac, timingSafeEqual } from 'node:crypto';

import type { FileSignature } from '@stickside/contract';

import type { PublicContext } from '../../http/context';

const weekMs = 7 * 24 * 60 * 60 * 1000;

export type SigningContext = Pick<PublicContext, 'config' | 'now'>;

export function getPublicFileUrl(fileId: string, size: 'list' | 'full'): string {
  return `/files/${fileId}?size=${size}`;
}

export function signFileAccess(secret: string, fileId: string, expiresAtMs: number): string {
  return createHmac('sha256', secret).update(`file\n${fileId}\n${expiresAtMs}`).digest('base64url');
}

/** Whether `signature` came from `signFileAccess` for `fileId`, and has not expired. */
export function isValidSignature(
  { config, now }: SigningContext,
  fileId: string,
  { expiresAt = 0, signature = '' }: FileSignature,
): boolean {
  if (expiresAt <= now.getTime()) return false;
  const expected = Buffer.from(signFileAccess(config.secret, fileId, expiresAt));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Returns a signed URL that stays the same for a week, so that caches and ETags keep working. */
export function getMemberPhotoUrl(
  { config, now }: SigningContext,
  photoFileId: string | null,
): string | null {
  if (!photoFileId) return null;
  const expiresAtMs = (Math.floor(now.getTime() / weekMs) + 2) * weekMs;
  const signature = signFileAccess(config.secret, photoFileId, expiresAtMs);
  return `${getPublicFileUrl(photoFileId, 'list')}&expiresAt=${expiresAtMs}&signature=${signature}`;
}
