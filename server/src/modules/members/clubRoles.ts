import type { ChangeContext } from '../../context';
import { recordAuditEntries } from '../audit/auditEntries';

/** A member's rights in the whole club. */
export type ClubRoles = Record<'isAdmin' | 'isRefereeCoordinator', boolean>;

export const clubRoleFields: (keyof ClubRoles)[] = ['isAdmin', 'isRefereeCoordinator'];

export const noClubRoles: ClubRoles = { isAdmin: false, isRefereeCoordinator: false };

const auditActions = {
  isAdmin: { granted: 'adminGranted', revoked: 'adminRevoked' },
  isRefereeCoordinator: { granted: 'coordinatorGranted', revoked: 'coordinatorRevoked' },
} as const;

/** Logs each role that `after` defines with another value than `before` has. */
export async function recordClubRoleChanges(
  context: ChangeContext,
  memberId: string,
  { before, after }: { before: ClubRoles; after: Partial<ClubRoles> },
): Promise<void> {
  const entries = clubRoleFields
    .filter(field => after[field] !== undefined && after[field] !== before[field])
    .map(field => ({
      memberId,
      action: auditActions[field][after[field] ? 'granted' : 'revoked'],
    }));
  await recordAuditEntries(context, entries);
}
