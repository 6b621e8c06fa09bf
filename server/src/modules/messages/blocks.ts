import { compareByName, type MemberSummary } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { MemberContext } from '../../context';
import { assertClubMember } from '../directory/memberQueries';
import { assertOtherMember } from './permissions';

export async function listBlockedMembers(context: MemberContext): Promise<MemberSummary[]> {
  const rows = await context.db
    .selectFrom('memberBlocks')
    .innerJoin('members', 'members.id', 'blockedId')
    .select(['id', 'name', 'photoFileId'])
    .where('blockerId', '=', context.caller.memberId)
    .where('status', '<>', 'deleted')
    .execute();
  return rows.map(row => addPhotoUrl(context, row)).sort(compareByName);
}

/** A `memberId` of another club violates the foreign key, which is reported as `notFound`. */
export async function blockMember(
  { db, club, caller }: MemberContext,
  memberId: string,
): Promise<void> {
  assertOtherMember(caller, memberId);
  await db
    .insertInto('memberBlocks')
    .values({ clubId: club.id, blockerId: caller.memberId, blockedId: memberId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unblockMember(context: MemberContext, memberId: string): Promise<void> {
  const { db, caller } = context;
  await assertClubMember(context, memberId);
  await db
    .deleteFrom('memberBlocks')
    .where(eb => eb.and({ blockerId: caller.memberId, blockedId: memberId }))
    .execute();
}
