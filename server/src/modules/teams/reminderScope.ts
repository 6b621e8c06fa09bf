import { isTeamStaff, type ReminderScope } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { MemberContext } from '../../context';
import { assertAllowed } from '../../errors';
import { getTeam } from '../directory/teamQueries';

export function canSetReminderScope(caller: Caller, teamId: string): boolean {
  return caller.isAdmin || isTeamStaff(caller, teamId);
}

export async function setReminderScope(
  context: MemberContext,
  teamId: string,
  reminderScope: ReminderScope,
): Promise<void> {
  await getTeam(context, teamId);
  assertAllowed(
    canSetReminderScope(context.caller, teamId),
    `set the reminderScope of team ${teamId}`,
  );
  await context.db.updateTable('teams').set({ reminderScope }).where('id', '=', teamId).execute();
}
