import { createHmac, timingSafeEqual } from 'node:crypto';

import type { FileSignature } from '@stickside/contract';

import type { PublicContext } from '../../http/context';

export type SigningContext = Pick<PublicContext, 'config' | 'now'>;

/** Returns the query parameters that give access to `resourceId` without a session. */
export function signResource(
  { config }: SigningContext,
  resourceId: string,
  expiresAtMs: number,
): Required<FileSignature> {
  const hmac = createHmac('sha256', config.secret).update(`file\n${resourceId}\n${expiresAtMs}`);
  return { expiresAt: expiresAtMs, signature: hmac.digest('base64url') };
}

/** Whether `signature` came from `signResource` for `resourceId`, and has not expired. */
export function isValidSignature(
  context: SigningContext,
  resourceId: string,
  { expiresAt = 0, signature = '' }: FileSignature,
): boolean {
  if (expiresAt <= context.now.getTime()) return false;
  const expected = Buffer.from(signResource(context, resourceId, expiresAt).signature);
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
