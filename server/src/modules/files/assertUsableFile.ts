import type { FilePurpose } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { assertAllowed, requireFound } from '../../errors';

/**
 * Throws `notFound` unless `fileId` was uploaded in the club for `purpose`, so that a private
 * file never becomes a public one. An absent or null `fileId` passes.
 */
export async function assertUsableFile(
  { db, club, caller }: MemberContext,
  fileId: string | null | undefined,
  purpose: FilePurpose,
): Promise<void> {
  if (!fileId) return;
  const file = await db
    .selectFrom('files')
    .select('uploaderId')
    .where(eb => eb.and({ id: fileId, clubId: club.id, purpose }))
    .executeTakeFirst();
  const { uploaderId } = requireFound(file, `${purpose} file ${fileId}`);
  // A photo's id is visible in its URL, so knowing the id does not make it the caller's.
  const isOtherMembersUpload = uploaderId !== null && uploaderId !== caller.memberId;
  assertAllowed(caller.isAdmin || !isOtherMembersUpload, `attach another member's file ${fileId}`);
}
