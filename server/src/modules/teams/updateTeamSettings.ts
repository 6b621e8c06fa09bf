import { canEditTeamSettings, type TeamSettings } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { assertAllowed } from '../../errors';
import { getTeam } from '../directory/teamQueries';

export async function updateTeamSettings(
  context: MemberContext,
  teamId: string,
  changes: Partial<TeamSettings>,
): Promise<void> {
  await getTeam(context, teamId);
  assertAllowed(canEditTeamSettings(context.caller, teamId), `edit the settings of team ${teamId}`);
  if (Object.keys(changes).length === 0) return;
  await context.db.updateTable('teams').set(changes).where('id', '=', teamId).execute();
}
