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

/** A manager may void any entry, and its member any except a refund. Ignores the deadline. */
export function hasVoidRight(
  caller: Caller,
  entry: { teamId: string; memberId: string; amountCents: number },
): boolean {
  const isRefund = entry.amountCents < 0;
  return (entry.memberId === caller.memberId && !isRefund) || isTeamManager(caller, entry.teamId);
}

/** Returns the last instant at which `entry` can be voided. */
export function getVoidDeadline(entry: { createdAt: Date }): Date {
  return new Date(entry.createdAt.getTime() + voidPeriodMs);
}
