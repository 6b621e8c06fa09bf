import { compareByName, type TeamMember } from '@stickside/contract';

import { addPhotoUrl, type PhotoRow } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';

const selectTeamMembers = definePreparedQuery<
  [teamId: string, clubId: string],
  PhotoRow<TeamMember>
>(
  'selectTeamMembers',
  `select id, id as "memberId", name, photo_file_id as "photoFileId",
    json_agg(role order by role) as roles
  from (table team_roles union all table archived_team_roles) all_roles
  join members on members.id = member_id
  where team_id = $1 and all_roles.club_id = $2
  group by id`,
);

export async function listTeamMembers(
  context: MemberContext,
  teamId: string,
): Promise<TeamMember[]> {
  const rows = await selectTeamMembers(context.db, teamId, context.caller.club.id);
  return rows.map(row => addPhotoUrl(context, row)).sort(compareByName);
}
