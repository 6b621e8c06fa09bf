import { compareByName, type MatchMember } from '@stickside/contract';

import { addPhotoUrl, type PhotoRow } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import { buildAnyIdSql } from '../../db/sqlFragments';
import type { ClubContext } from '../../http/legacyContext';

// The team_role enum sorts the playing roles before the staff roles.
const selectMatchMembers = definePreparedQuery<
  [clubId: string, ids: string[]],
  PhotoRow<MatchMember>
>(
  'selectMatchMembers',
  `select id, name, photo_file_id as "photoFileId",
    (select json_build_object('id', teams.id, 'name', teams.name)
      from team_roles join teams on teams.id = team_id
      where member_id = members.id and role <> 'parent' and not is_archived
      order by role, teams.name limit 1
    ) as team
  from members where club_id = $1 and id = ${buildAnyIdSql('$2')}`,
);

/** Returns the members in `memberIds` with their photo and team, ordered by name. */
export async function loadMatchMembers(
  context: ClubContext,
  memberIds: string[],
): Promise<MatchMember[]> {
  if (memberIds.length === 0) return [];
  const rows = await selectMatchMembers(context.db, context.caller.club.id, memberIds);
  return rows.map(row => addPhotoUrl(context, row)).sort(compareByName);
}
