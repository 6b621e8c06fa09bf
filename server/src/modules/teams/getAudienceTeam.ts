import type { TeamReference } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { MemberContext } from '../../http/context';
import { assertAllowed, requireFound } from '../../http/HttpError';
import { isInTeamAudience } from '../auth/caller';

const selectAudienceTeam = definePreparedQuery<[clubId: string, teamId: string], TeamReference>(
  'selectAudienceTeam',
  'select id, name from teams where club_id = $1 and id = $2',
);

/** Returns the team, or throws 403 unless the caller is its member or a player's parent. */
export async function getAudienceTeam(
  { db, caller }: MemberContext,
  teamId: string,
): Promise<TeamReference> {
  const [row] = await selectAudienceTeam(db, caller.club.id, teamId);
  const team = requireFound(row, `team ${teamId}`);
  assertAllowed(isInTeamAudience(caller, teamId), `access the private data of team ${teamId}`);
  return team;
}
