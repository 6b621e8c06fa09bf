import { isTeamStaff, type PouleSummary } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import { assertAllowed } from '../../errors';

export function canEditStandings(caller: Caller, poule: PouleSummary): boolean {
  return caller.isAdmin || poule.teams.some(team => isTeamStaff(caller, team.id));
}

export function assertCanEditStandings(caller: Caller, poule: PouleSummary): void {
  assertAllowed(canEditStandings(caller, poule), `edit the standings of poule ${poule.id}`);
}
