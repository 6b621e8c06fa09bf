import type { FilePurpose } from '@stickside/contract';

import type { RouteContext } from '../../http/context';
import { assertAllowed, HttpError } from '../../http/HttpError';
import { authenticateMember } from '../auth/authorizeRequest';
import type { Caller } from '../auth/caller';
import { isValidSignature } from '../auth/urlSignatures';

export function canUploadFile(caller: Caller, purpose: FilePurpose): boolean {
  return caller.isAdmin || purpose === 'memberPhoto';
}

/** Requires a valid signature, or a session: any member's for a photo, the owner's for a contract. */
export async function assertCanReadPrivateFile(
  context: RouteContext<'getFile'>,
  file: { clubId: string; purpose: FilePurpose },
): Promise<void> {
  const { db, params, query, reply } = context;
  if (isValidSignature(context, params.id, query)) return;
  const caller = await authenticateMember(db, reply.request);
  if (caller.club.id !== file.clubId) {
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
