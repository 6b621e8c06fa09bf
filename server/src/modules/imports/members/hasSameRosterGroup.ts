import { getRosterGroup, type TeamRole } from '@stickside/contract';

/** Whether both roles are a player's, both a staff member's or both a parent's. */
export function hasSameRosterGroup(first: TeamRole, second: TeamRole): boolean {
  return getRosterGroup([first]) === getRosterGroup([second]);
}
