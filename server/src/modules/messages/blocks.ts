import { compareByName, type MemberSummary } from '@stickside/contract';

import { addPhotoUrl } from '../../access/fileUrls';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { assertClubMember } from '../directory/memberQueries';
import { assertOtherMember } from './permissions';

export async function listBlockedMembers(
  context: MemberContext,
): Promise<{ items: MemberSummary[] }> {
  const rows = await context.db
    .selectFrom('memberBlocks')
    .innerJoin('members', 'members.id', 'blockedId')
    .select(['id', 'name', 'photoFileId'])
    .where('blockerId', '=', context.caller.memberId)
    .where('status', '<>', 'deleted')
    .execute();
  const items = rows.map(row => addPhotoUrl(context, row)).sort(compareByName);
  return { items };
}

/** The foreign key turns a member of another club into 404. */
export async function blockMember({
  db,
  caller,
  params,
}: RouteContext<'blockMember'>): Promise<void> {
  assertOtherMember(caller, params.id);
  await db
    .insertInto('memberBlocks')
    .values({ clubId: caller.club.id, blockerId: caller.memberId, blockedId: params.id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unblockMember(context: RouteContext<'unblockMember'>): Promise<void> {
  const { db, caller, params } = context;
  await assertClubMember(context, params.id);
  await db
    .deleteFrom('memberBlocks')
    .where(eb => eb.and({ blockerId: caller.memberId, blockedId: params.id }))
    .execute();
}
