import { isTeamStaff, type PouleSummary } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed } from '../../errors';
import { getPoule, lockPoule } from './pouleQueries';

export function canEditStandings(caller: Caller, poule: PouleSummary): boolean {
  return caller.isAdmin || poule.teams.some(team => isTeamStaff(caller, team.id));
}

function assertCanEditStandings(caller: Caller, poule: PouleSummary): void {
  assertAllowed(canEditStandings(caller, poule), `edit the standings of poule ${poule.id}`);
}

/** Like `getPoule`, and throws `forbidden` unless the caller may edit its standings. */
export async function getEditablePoule(
  context: MemberContext,
  pouleId: string,
): Promise<PouleSummary> {
  const poule = await getPoule(context, pouleId);
  assertCanEditStandings(context.caller, poule);
  return poule;
}

/** Like `lockPoule`, and throws `forbidden` unless the caller may edit its standings. */
export async function lockEditablePoule(
  context: MemberContext<Transaction>,
  pouleId: string,
): Promise<PouleSummary> {
  const poule = await lockPoule(context, pouleId);
  assertCanEditStandings(context.caller, poule);
  return poule;
}
