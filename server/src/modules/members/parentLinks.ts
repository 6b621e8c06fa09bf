import type { ParentLink } from '@stickside/contract';

import { ApplicationError } from '../../errors';
import type { RouteContext } from '../../http/legacyContext';
import { reopenOrphanedTasks } from '../activities/releaseDuties';
import { lockActiveMember, lockMember } from '../directory/memberQueries';

/** Locking members in id order prevents a deadlock between concurrent requests. */
function sortMemberIds({ parentId, childId }: ParentLink): string[] {
  return [parentId, childId].sort();
}

export async function createParentLink(
  context: RouteContext<'createParentLink'>,
): Promise<ParentLink> {
  const { db, caller, body: link } = context;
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
}

export async function deleteParentLink(context: RouteContext<'deleteParentLink'>): Promise<void> {
  const { db, params: link } = context;
  for (const id of sortMemberIds(link)) await lockMember(context, id);
  await db
    .deleteFrom('parentLinks')
    .where(eb => eb.and(link))
    .execute();
  await reopenOrphanedTasks(context, link.parentId);
}
