import { isTeamStaff } from '@stickside/contract';

import type { Caller } from '../../access/caller';

export function canCreateLocation(caller: Caller): boolean {
  return caller.isAdmin || caller.familyRoles.some(({ teamId }) => isTeamStaff(caller, teamId));
}
