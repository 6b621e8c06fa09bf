import {
  playerRoles,
  staffRoles,
  type Club,
  type MemberReference,
  type TeamRole,
} from '@stickside/contract';

/** Whoever sent the request. A guest has no `memberId`, family or roles. */
export interface Caller {
  club: Club;
  memberId: string | null;
  isAdmin: boolean;
  /** The member, then their linked children. */
  family: MemberReference[];
  /** The team roles of everyone in `family`. */
  familyRoles: { teamId: string; memberId: string; role: TeamRole }[];
}

export interface MemberCaller extends Caller {
  memberId: string;
  sessionId: string;
}

/** Whether `memberId` is the caller or one of their children. */
export function isInFamily(caller: Caller, memberId: string | null): boolean {
  return caller.family.some(member => member.id === memberId);
}

/** Whether the caller themselves has one of `roles` in the team, or any role when omitted. */
export function hasTeamRole(caller: Caller, teamId: string, roles?: readonly TeamRole[]): boolean {
  return caller.familyRoles.some(
    familyRole =>
      familyRole.teamId === teamId &&
      familyRole.memberId === caller.memberId &&
      (roles?.includes(familyRole.role) ?? true),
  );
}

export function isTeamStaff(caller: Caller, teamId: string): boolean {
  return hasTeamRole(caller, teamId, staffRoles);
}

export function isTeamManager(caller: Caller, teamId: string): boolean {
  return hasTeamRole(caller, teamId, ['manager']);
}

/** Whether the caller is a member of the team or a parent of one of its players. */
export function isInTeamAudience(caller: Caller, teamId: string): boolean {
  return caller.familyRoles.some(
    familyRole =>
      familyRole.teamId === teamId &&
      (familyRole.memberId === caller.memberId || playerRoles.includes(familyRole.role)),
  );
}

/** Returns the teams in which the caller or one of their children has a role. */
export function getPersonalTeamIds(caller: Caller): string[] {
  return [...new Set(caller.familyRoles.map(familyRole => familyRole.teamId))];
}
