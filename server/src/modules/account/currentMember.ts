import type { CurrentMember, FamilyRole } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { PublicContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';
import { getMemberPhotoUrl } from '../files/fileUrls';

type FamilyMemberRow = Omit<CurrentMember, 'photoUrl' | 'children' | 'familyRoles'> & {
  photoFileId: string | null;
  roles: FamilyRole[];
};

const selectFamily = definePreparedQuery<[memberId: string], FamilyMemberRow>(
  'selectFamily',
  `select
    id, club_id as "clubId", name, email, phone, language, is_admin as "isAdmin",
    contact_hidden as "contactHidden", photo_file_id as "photoFileId",
    (select coalesce(json_agg(json_build_object(
        'teamId', team_id, 'teamName', teams.name, 'memberId', member_id, 'role', role
      ) order by teams.name, role), '[]')
      from team_roles join teams on teams.id = team_id where member_id = members.id) as roles
  from members
  where id = any(array(select child_id from parent_links where parent_id = $1) || $1::uuid)
  order by name, id`,
);

export async function getCurrentMember(
  context: PublicContext,
  memberId: string,
): Promise<CurrentMember> {
  const rows = await selectFamily(context.db, memberId);
  const family = rows.map(row => ({
    ...row,
    photoUrl: getMemberPhotoUrl(context, row.photoFileId),
  }));
  const member = family.find(({ id }) => id === memberId);
  return {
    ...requireFound(member, `member ${memberId}`),
    children: family.filter(({ id }) => id !== memberId),
    familyRoles: family.flatMap(({ roles }) => roles),
  };
}
