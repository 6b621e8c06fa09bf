import type { ParentLink } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import type { MemberContext } from '../../http/context';
import { HttpError } from '../../http/HttpError';
import { lockActiveMember, lockMember } from './lockMember';
import { reopenOrphanedTasks } from './releaseDuties';

/** Locking members in id order prevents a deadlock between concurrent requests. */
function sortMemberIds({ parentId, childId }: ParentLink): string[] {
  return [parentId, childId].sort();
}

export function createParentLink(context: MemberContext, link: ParentLink): Promise<ParentLink> {
  return runInTransaction(context, async transactionContext => {
    const { db, caller } = transactionContext;
    const { parentId, childId } = link;
    for (const id of sortMemberIds(link)) await lockActiveMember(transactionContext, id);
    const reverseLink = await db
      .selectFrom('parentLinks')
      .select('parentId')
      .where(eb => eb.and({ parentId: childId, childId: parentId }))
      .executeTakeFirst();
    if (reverseLink || parentId === childId) {
      throw new HttpError('circularParentLink', `childId ${childId} is parentId or their parent`);
    }
    const insertedLink = await db
      .insertInto('parentLinks')
      .values({ ...link, clubId: caller.club.id })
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
  });
}

export function deleteParentLink(context: MemberContext, link: ParentLink): Promise<void> {
  return runInTransaction(context, async transactionContext => {
    for (const id of sortMemberIds(link)) await lockMember(transactionContext, id);
    await transactionContext.db
      .deleteFrom('parentLinks')
      .where(eb => eb.and(link))
      .execute();
    await reopenOrphanedTasks(transactionContext, link.parentId);
  });
}
