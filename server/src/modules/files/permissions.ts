import type { FilePurpose } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import { isValidSignature } from '../../access/urlSignatures';
import { ApplicationError, assertAllowed } from '../../errors';
import { authenticateMember } from '../../http/authorizeRequest';
import type { RouteContext } from '../../http/legacyContext';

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
  const { caller } = await authenticateMember(db, reply.request);
  if (caller.club.id !== file.clubId) {
    throw new ApplicationError('notFound', `file ${params.id} does not exist`);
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
