import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';

import type { ParentLink } from '@stickside/contract';

import type { ChangeContext, MemberChangeContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import type { DB } from '../../db/tables';
import { ApplicationError } from '../../errors';
import { recordAuditEntries } from '../audit/auditEntries';
import { recordRemovedLinks } from '../directory/memberHistory';
import { lockActiveMember, lockMember } from '../directory/memberQueries';
import { reconcileMemberships } from '../memberships/reconcileMemberships';
import { saveContactChanges } from './contactChanges';
import { notifyLinkedChildren } from './notifyLinkedChildren';

/** Locking members in id order prevents a deadlock between concurrent requests. */
function sortMemberIds({ parentId, childId }: ParentLink): string[] {
  return [parentId, childId].sort();
}

function recordLinkEntries(
  context: ChangeContext,
  action: 'parentLinked' | 'parentUnlinked',
  links: ParentLink[],
): Promise<void> {
  return recordAuditEntries(
    context,
    links.map(({ parentId, childId }) => ({ action, parentId, memberId: childId })),
  );
}

/**
 * Stores those of `links` that are new, hides their children's contact details, and notifies them.
 * The caller has locked the members, and checked that they are active and that no link is circular.
 */
export async function linkParents(context: ChangeContext, links: ParentLink[]): Promise<void> {
  const { db, club } = context;
  const newLinks = await db
    .insertInto('parentLinks')
    .columns(['clubId', 'parentId', 'childId'])
    .expression(
      db.selectNoFrom([
        sql`${club.id}::uuid`.as('clubId'),
        sql`unnest(${links.map(link => link.parentId)}::uuid[])`.as('parentId'),
        sql`unnest(${links.map(link => link.childId)}::uuid[])`.as('childId'),
      ]),
    )
    .onConflict(conflict => conflict.doNothing())
    .returning(['parentId', 'childId'])
    .execute();
  if (newLinks.length === 0) return;
  await db
    .updateTable('members')
    .set({ contactHidden: true })
    .where('id', '=', matchAnyId(newLinks.map(link => link.childId)))
    .execute();
  await recordLinkEntries(context, 'parentLinked', newLinks);
  await notifyLinkedChildren(context, newLinks);
}

export async function createParentLink(
  context: ChangeContext,
  link: ParentLink,
): Promise<ParentLink> {
  const { db } = context;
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
  await linkParents(context, [link]);
  return link;
}

/** Lists the children of `links` whose address is their parent's, or was set by them. */
async function listChildIdsWithParentEmail(
  { db }: ChangeContext,
  links: ParentLink[],
): Promise<string[]> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'email', 'emailSourceId'])
    .where('id', '=', matchAnyId(links.flatMap(link => [link.parentId, link.childId])))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const membersById = new Map(members.map(member => [member.id, member]));
  return links.flatMap(({ parentId, childId }) => {
    const child = membersById.get(childId);
    if (!child?.email) return [];
    const hasParentEmail =
      child.email === membersById.get(parentId)?.email || child.emailSourceId === parentId;
    return hasParentEmail ? childId : [];
  });
}

/**
 * Deletes and returns the links that match `filter`, and removes each address with which a former
 * parent could sign in as the child. The caller then calls `reconcileMemberships`.
 */
export async function unlinkParents(
  context: MemberChangeContext,
  filter: ExpressionOrFactory<DB, 'parentLinks', SqlBool>,
): Promise<ParentLink[]> {
  const { db } = context;
  const links = await db
    .deleteFrom('parentLinks')
    .where(filter)
    .returning(['parentId', 'childId'])
    .execute();
  await recordLinkEntries(context, 'parentUnlinked', links);
  await recordRemovedLinks(context, links);
  const childIds = await listChildIdsWithParentEmail(context, links);
  await saveContactChanges(
    context,
    childIds.map(memberId => ({ memberId, email: null })),
  );
  for (const childId of childIds) context.removedEmailMemberIds?.add(childId);
  return links;
}

export async function deleteParentLink(
  context: MemberChangeContext,
  link: ParentLink,
): Promise<void> {
  for (const id of sortMemberIds(link)) await lockMember(context, id);
  await unlinkParents(context, eb => eb.and(link));
  await reconcileMemberships(context, [link.parentId, link.childId]);
}
