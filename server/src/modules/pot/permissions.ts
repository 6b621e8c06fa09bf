import {
  hasTeamRole,
  isTeamManager,
  playerRoles,
  staffRoles,
  type TeamRole,
} from '@stickside/contract';

import type { Caller } from '../../access/caller';

const voidPeriodMs = 24 * 60 * 60 * 1000;

/** The roles that have a balance. Parents only read the pot. */
export const potMemberRoles: readonly TeamRole[] = [...playerRoles, ...staffRoles];

export function isPotMember(caller: Caller, teamId: string): boolean {
  return hasTeamRole(caller, teamId, potMemberRoles);
}

/** Whether the caller is the member of `entry` or a manager of its team. Ignores the deadline. */
export function hasVoidRight(caller: Caller, entry: { teamId: string; memberId: string }): boolean {
  return entry.memberId === caller.memberId || isTeamManager(caller, entry.teamId);
}

/** Returns the last instant at which `entry` can be voided. */
export function getVoidDeadline(entry: { createdAt: Date }): Date {
  return new Date(entry.createdAt.getTime() + voidPeriodMs);
}
