import { createHmac, timingSafeEqual } from 'node:crypto';

import type { FileSignature } from '@stickside/contract';

export interface SigningContext {
  /** The server's secret, which keys URL signatures and the hashes of e-mail codes. */
  secret: string;
  now: Date;
}

/** Returns the query parameters that give access to `resourceId` without a session. */
export function signResource(
  { secret }: SigningContext,
  resourceId: string,
  expiresAtMs: number,
): Required<FileSignature> {
  const hmac = createHmac('sha256', secret).update(`file\n${resourceId}\n${expiresAtMs}`);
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
