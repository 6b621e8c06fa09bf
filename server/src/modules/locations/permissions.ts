import { isTeamStaff, type Caller } from '../auth/caller';

export function canCreateLocation(caller: Caller): boolean {
  return caller.isAdmin || caller.familyRoles.some(({ teamId }) => isTeamStaff(caller, teamId));
}
