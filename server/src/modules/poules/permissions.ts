import type { PouleSummary } from '@stickside/contract';

import { assertAllowed } from '../../http/HttpError';
import { isTeamStaff, type Caller } from '../auth/caller';

export function canEditStandings(caller: Caller, poule: PouleSummary): boolean {
  return caller.isAdmin || poule.teams.some(team => isTeamStaff(caller, team.id));
}

export function assertCanEditStandings(caller: Caller, poule: PouleSummary): void {
  assertAllowed(canEditStandings(caller, poule), `edit the standings of poule ${poule.id}`);
}
