import { isTeamStaff, type MemberReference, type Principal } from '@stickside/contract';

/** The sender of a request. A guest has no `memberId`, family or roles. */
export interface Caller extends Principal {
  /** The member, then their linked children. */
  family: MemberReference[];
}

export interface MemberCaller extends Caller {
  memberId: string;
  sessionId: string;
}

/** Whether `memberId` is the caller or one of their children. */
export function isInFamily(caller: Caller, memberId: string | null): boolean {
  return caller.family.some(member => member.id === memberId);
}

export function getFamilyMemberIds(caller: Caller): string[] {
  return caller.family.map(member => member.id);
}

/** Returns the teams in which the caller or one of their children has a role. */
export function getPersonalTeamIds(caller: Caller): string[] {
  return [...new Set(caller.familyRoles.map(familyRole => familyRole.teamId))];
}

export function getStaffTeamIds(caller: Caller): string[] {
  return getPersonalTeamIds(caller).filter(teamId => isTeamStaff(caller, teamId));
}
