import type { Database } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';
import { releaseMemberDuties, reopenOrphanedTasks } from '../activities/releaseDuties';
import { lockMember } from '../directory/memberQueries';

async function deleteSessionsAndDevices(db: Database, memberId: string): Promise<void> {
  const sessionIds = db.selectFrom('sessions').select('id').where('memberId', '=', memberId);
  await db.deleteFrom('devices').where('sessionId', 'in', sessionIds).execute();
  await db.deleteFrom('sessions').where('memberId', '=', memberId).execute();
}

/** Ends a member's access, rights and coming duties. `context.db` is a transaction. */
export async function deactivateMember(context: MemberContext, memberId: string): Promise<void> {
  const { db } = context;
  await lockMember(context, memberId);
  await db
    .updateTable('members')
    .set({ status: 'deactivated', isAdmin: false })
    .where('id', '=', memberId)
    .execute();
  await deleteSessionsAndDevices(db, memberId);
  await db.deleteFrom('teamRoles').where('memberId', '=', memberId).execute();
  await db.deleteFrom('archivedTeamRoles').where('memberId', '=', memberId).execute();
  await releaseMemberDuties(context, memberId);
  // This finds the parents' tasks through the parent links, so it precedes their deletion.
  await reopenOrphanedTasks(context, memberId);
  await db
    .deleteFrom('parentLinks')
    .where(eb => eb.or({ parentId: memberId, childId: memberId }))
    .execute();
}

export async function reactivateMember(
  { db, caller }: MemberContext,
  memberId: string,
): Promise<void> {
  await db
    .updateTable('members')
    .set({ status: 'active' })
    .where(eb => eb.and({ id: memberId, clubId: caller.club.id, status: 'deactivated' }))
    .execute();
}
