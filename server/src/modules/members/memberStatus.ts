import type { ChangeContext, MemberChangeContext } from '../../context';
import { recordAuditEntries, recordRoleEntries } from '../audit/auditEntries';
import { revokeSessions } from '../auth/revokeSessions';
import { lockMember } from '../directory/memberQueries';
import { reconcileMemberships } from '../memberships/reconcileMemberships';
import { noClubRoles, recordClubRoleChanges, type ClubRoles } from './clubRoles';
import { unlinkParents } from './parentLinks';

/** Ends a locked member's sign-in, admin rights, roles and parent links, and all that depends on them. */
export async function endMemberAccess(
  context: MemberChangeContext,
  member: ClubRoles & { id: string },
): Promise<void> {
  const { db } = context;
  const memberId = member.id;
  await db
    .updateTable('members')
    .set({ status: 'deactivated', ...noClubRoles })
    .where('id', '=', memberId)
    .execute();
  await recordClubRoleChanges(context, memberId, { before: member, after: noClubRoles });
  const roles = await db
    .deleteFrom('teamRoles')
    .where('memberId', '=', memberId)
    .returningAll()
    .execute();
  await recordRoleEntries(context, 'roleEnded', roles);
  await db.deleteFrom('archivedTeamRoles').where('memberId', '=', memberId).execute();
  const links = await unlinkParents(context, eb =>
    eb.or({ parentId: memberId, childId: memberId }),
  );
  await reconcileMemberships(context, [memberId, ...links.map(link => link.parentId)]);
}

export async function deactivateMember(
  context: MemberChangeContext,
  memberId: string,
): Promise<void> {
  const member = await lockMember(context, memberId);
  if (member.status === 'deactivated') return;
  await endMemberAccess(context, member);
  await recordAuditEntries(context, [{ action: 'memberDeactivated', memberId }]);
}

export async function reactivateMember(context: ChangeContext, memberId: string): Promise<void> {
  const member = await lockMember(context, memberId);
  if (member.status === 'active') return;
  await context.db
    .updateTable('members')
    .set({ status: 'active' })
    .where('id', '=', memberId)
    .execute();
  await recordAuditEntries(context, [{ action: 'memberReactivated', memberId }]);
}

/** Ends every session of a member, who can sign in again with a new code. */
export async function signOutMember(context: ChangeContext, memberId: string): Promise<void> {
  await lockMember(context, memberId);
  await revokeSessions(context.db, [memberId]);
  await recordAuditEntries(context, [{ action: 'memberSignedOut', memberId }]);
}
