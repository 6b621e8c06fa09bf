import { compareByName, type MemberListItem } from '@stickside/contract';

import { getMemberPhotoUrl, type PhotoRow } from '../../access/fileUrls';
import type { MemberContext } from '../../http/legacyContext';

export type MemberRecord = PhotoRow<Required<MemberListItem>>;

/** Selects the fields of `MemberRecord` from the table `members`. */
export const memberColumnsSql = `
  id, name, status, photo_file_id as "photoFileId", is_admin as "isAdmin",
  member_number as "memberNumber",
  (select coalesce(json_agg(member_teams), '[]') from (
    select teams.id, teams.name, array_agg(role order by role) as roles
    from team_roles join teams on teams.id = team_id
    where member_id = members.id group by teams.id
  ) member_teams) as teams`;

/** Returns what the caller may read of `record`. */
export function buildMemberListItem(context: MemberContext, record: MemberRecord): MemberListItem {
  const { id, name, photoFileId, teams, isAdmin, status, memberNumber } = record;
  return {
    id,
    name,
    photoUrl: getMemberPhotoUrl(context, photoFileId),
    teams: [...teams].sort(compareByName),
    ...(context.caller.isAdmin && { isAdmin, status, memberNumber }),
  };
}
