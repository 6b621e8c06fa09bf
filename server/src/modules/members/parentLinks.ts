import type { ParentLink } from '@stickside/contract';

import type { ChangeContext, ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { lockActiveMember, lockMember } from '../directory/memberQueries';
import { reconcileMemberships } from '../memberships/reconcileMemberships';

/** Locking members in id order prevents a deadlock between concurrent requests. */
function sortMemberIds({ parentId, childId }: ParentLink): string[] {
  return [parentId, childId].sort();
}

export async function createParentLink(
  context: ClubContext<Transaction>,
  link: ParentLink,
): Promise<ParentLink> {
  const { db, club } = context;
  const { parentId, childId } = link;
  for (const id of sortMemberIds(link)) await lockActiveMember(context, id);
  const reverseLink = await db
    .selectFrom('parentLinks')
    .select('parentId')
    .where(eb => eb.and({ parentId: childId, childId: parentId }))
    .executeTakeFirst();
  if (reverseLink || parentId === childId) {
    throw new ApplicationError(
      'circularParentLink',
      `childId ${childId} is parentId or their parent`,
    );
  }
  const insertedLink = await db
    .insertInto('parentLinks')
    .values({ ...link, clubId: club.id })
    .onConflict(conflict => conflict.doNothing())
    .returning('childId')
    .executeTakeFirst();
  if (insertedLink) {
    await db
      .updateTable('members')
      .set({ contactHidden: true })
      .where('id', '=', childId)
      .execute();
  }
  return link;
}

export async function deleteParentLink(context: ChangeContext, link: ParentLink): Promise<void> {
  const { db } = context;
  for (const id of sortMemberIds(link)) await lockMember(context, id);
  await db
    .deleteFrom('parentLinks')
    .where(eb => eb.and(link))
    .execute();
  await reconcileMemberships(context, [link.parentId, link.childId]);
}
