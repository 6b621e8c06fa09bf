import { playerRoles, staffRoles, type TeamRole } from '@stickside/contract';

/** Whether the roles are equal, both a player's or both a staff member's. */
export function areRolesAlike(first: TeamRole, second: TeamRole): boolean {
  return [playerRoles, staffRoles].every(roles => roles.includes(first) === roles.includes(second));
}
