import type { ChangeContext, ClubContext } from '../../context';
import { lockMember } from '../directory/memberQueries';
import { reconcileMemberships } from '../memberships/reconcileMemberships';

/** Ends a member's admin rights, roles and parent links, and all that depends on them. */
export async function deactivateMember(context: ChangeContext, memberId: string): Promise<void> {
  const { db } = context;
  await lockMember(context, memberId);
  await db
    .updateTable('members')
    .set({ status: 'deactivated', isAdmin: false })
    .where('id', '=', memberId)
    .execute();
  await db.deleteFrom('teamRoles').where('memberId', '=', memberId).execute();
  await db.deleteFrom('archivedTeamRoles').where('memberId', '=', memberId).execute();
  const links = await db
    .deleteFrom('parentLinks')
    .where(eb => eb.or({ parentId: memberId, childId: memberId }))
    .returning('parentId')
    .execute();
  await reconcileMemberships(context, [memberId, ...links.map(link => link.parentId)]);
}

export async function reactivateMember({ db, club }: ClubContext, memberId: string): Promise<void> {
  await db
    .updateTable('members')
    .set({ status: 'active' })
    .where(eb => eb.and({ id: memberId, clubId: club.id, status: 'deactivated' }))
    .execute();
}
