import { timingSafeEqual } from 'node:crypto';

import { fileRoutes, type FilePurpose } from '@stickside/contract';

import type { RouteContext } from '../../http/context';
import { assertAllowed, HttpError } from '../../http/HttpError';
import { authorizeRequest } from '../auth/authorizeRequest';
import type { Caller } from '../auth/caller';
import { signFileAccess } from './fileUrls';

export function canUploadFile(caller: Caller, purpose: FilePurpose): boolean {
  return caller.isAdmin || purpose === 'memberPhoto';
}

function hasValidSignature({ config, now, params, query }: RouteContext<'getFile'>): boolean {
  const { expiresAt = 0, signature = '' } = query;
  if (expiresAt <= now.getTime()) return false;
  const expected = Buffer.from(signFileAccess(config.secret, params.id, expiresAt));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Requires a valid signature, or a session: any member's for a photo, the owner's for a contract. */
export async function assertCanReadPrivateFile(
  context: RouteContext<'getFile'>,
  file: { clubId: string; purpose: FilePurpose },
): Promise<void> {
  if (hasValidSignature(context)) return;
  const { db, params, reply } = context;
  const memberRoute = { ...fileRoutes.getFile, access: 'member' } as const;
  const caller = await authorizeRequest(db, memberRoute, reply.request);
  if (caller?.club.id !== file.clubId) {
    throw new HttpError('notFound', `file ${params.id} does not exist`);
  }
  if (file.purpose === 'memberPhoto' || caller.isAdmin) return;
  const ownContract = await db
    .selectFrom('contracts')
    .select('id')
    .where('fileId', '=', params.id)
    .where('memberId', '=', caller.memberId)
    .executeTakeFirst();
  assertAllowed(ownContract !== undefined, `read the contract document ${params.id}`);
}
