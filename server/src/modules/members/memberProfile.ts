import type { MemberProfile, MemberSummary } from '@stickside/contract';

import { isInFamily } from '../../access/caller';
import { addPhotoUrl, type PhotoRow } from '../../access/fileUrls';
import { definePreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { buildMemberListItem, memberColumnsSql, type MemberRecord } from './memberRecord';
import { canEditContact, canReadContact } from './permissions';

type Relative = PhotoRow<MemberSummary>;

interface ProfileRecord extends MemberRecord {
  email: string | null;
  phone: string | null;
  contactHidden: boolean;
  parents: Relative[];
  children: Relative[];
}

function buildRelativesSql(relativeColumn: string, memberColumn: string): string {
  return `select coalesce(json_agg(
      json_build_object('id', id, 'name', name, 'photoFileId', photo_file_id) order by search_name
    ), '[]')
    from parent_links join members relatives on relatives.id = ${relativeColumn}
    where ${memberColumn} = members.id`;
}

const selectMemberProfile = definePreparedQuery<
  [memberId: string, clubId: string, includeDeactivated: boolean],
  ProfileRecord
>(
  'selectMemberProfile',
  `select ${memberColumnsSql}, email, phone, contact_hidden as "contactHidden",
    (${buildRelativesSql('parent_id', 'child_id')}) as parents,
    (${buildRelativesSql('child_id', 'parent_id')}) as children
  from members
  where id = $1 and club_id = $2 and (status = 'active' or ($3 and status = 'deactivated'))`,
);

/** Returns what the caller may read of a member of their club, or throws 404. */
export async function getMemberProfile(
  context: MemberContext,
  memberId: string,
): Promise<MemberProfile> {
  const { db, caller } = context;
  const [row] = await selectMemberProfile(db, memberId, caller.club.id, caller.isAdmin);
  const member = requireFound(row, `member ${memberId}`);

  return {
    ...buildMemberListItem(context, member),
    clubId: caller.club.id,
    contactHidden: member.contactHidden,
    canEdit: caller.isAdmin,
    canEditContact: canEditContact(caller, memberId),
    canHideContact: isInFamily(caller, memberId),
    ...(canReadContact(caller, member) && { email: member.email, phone: member.phone }),
    ...(caller.isAdmin && {
      parents: member.parents.map(relative => addPhotoUrl(context, relative)),
      children: member.children.map(relative => addPhotoUrl(context, relative)),
    }),
  };
}
