import type { ParticipantGroup } from '../models/attendance';
import type { FamilyRole } from '../models/member';
import { playerRoles, staffRoles, trainerRoles, type TeamRole } from '../models/team';

/** The fields that decide a user's rights in a team. A guest has no `memberId` and no roles. */
export interface Principal {
  memberId: string | null;
  isAdmin: boolean;
  isRefereeCoordinator?: boolean;
  /** The team roles of the member and of their children. */
  familyRoles: Omit<FamilyRole, 'teamName'>[];
}

/** Whether the member, and not only their child, has one of `roles` in team `teamId`. */
export function hasTeamRole(
  { memberId, familyRoles }: Principal,
  teamId: string,
  roles: readonly TeamRole[],
): boolean {
  return familyRoles.some(
    entry => entry.teamId === teamId && entry.memberId === memberId && roles.includes(entry.role),
  );
}

export function isTeamStaff(principal: Principal, teamId: string): boolean {
  return hasTeamRole(principal, teamId, staffRoles);
}

export function isTeamManager(principal: Principal, teamId: string): boolean {
  return hasTeamRole(principal, teamId, ['manager']);
}

/** Whether the member has a role in team `teamId`, or is a parent of one of its players. */
export function isInTeamAudience({ memberId, familyRoles }: Principal, teamId: string): boolean {
  return familyRoles.some(
    entry =>
      entry.teamId === teamId && (entry.memberId === memberId || playerRoles.includes(entry.role)),
  );
}

/** Whether the season attendance of team `teamId` has rows for the member. */
export function canOpenSeasonAttendance(principal: Principal, teamId: string): boolean {
  return (
    isTeamStaff(principal, teamId) ||
    principal.familyRoles.some(entry => entry.teamId === teamId && playerRoles.includes(entry.role))
  );
}

export function canPlanTrainings(principal: Principal, teamId: string): boolean {
  return principal.isAdmin || hasTeamRole(principal, teamId, trainerRoles);
}

/** Covers the planner, and every match's referees and referee codes. */
export function canPlanReferees({
  isAdmin,
  isRefereeCoordinator = false,
}: Pick<Principal, 'isAdmin' | 'isRefereeCoordinator'>): boolean {
  return isAdmin || isRefereeCoordinator;
}

export function canPlanPracticeMatches(principal: Principal, teamId: string): boolean {
  return principal.isAdmin || isTeamStaff(principal, teamId);
}

/** Covers the team's settings, shirt numbers and keepers. */
export function canEditTeamSettings(principal: Principal, teamId: string): boolean {
  return principal.isAdmin || isTeamStaff(principal, teamId);
}

/** A null `teamId` stands for the club's own events. */
export function canPlanEvents(principal: Principal, teamId: string | null): boolean {
  return teamId === null ? principal.isAdmin : isTeamManager(principal, teamId);
}

/** Returns the section of a team's member list for a member with `roles`. */
export function getRosterGroup(roles: readonly TeamRole[]): ParticipantGroup {
  if (roles.some(role => playerRoles.includes(role))) return 'player';
  return roles.some(role => staffRoles.includes(role)) ? 'staff' : 'parent';
}
