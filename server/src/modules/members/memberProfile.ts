import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { MemberProfile } from '@stickside/contract';

import { isInFamily } from '../../access/caller';
import { addPhotoUrl } from '../../access/fileUrls';
import type { MemberContext } from '../../context';
import type { DB } from '../../db/tables';
import { requireFound } from '../../errors';
import { getAppStatuses } from '../directory/appStatusQueries';
import { selectPlayerRoles } from '../directory/playerFragments';
import { buildMemberListItem, isListedMember, selectMemberRecords } from './memberListQueries';
import { canEditContact, canReadContact, canReadParents } from './permissions';

type LinkColumn = 'parentId' | 'childId';

/** Selects the members in `relativeColumn` of the links that have the current row of `members` in `memberColumn`. */
function selectRelatives(relativeColumn: LinkColumn, memberColumn: LinkColumn) {
  return expressionBuilder<DB, 'members'>()
    .selectFrom('parentLinks')
    .innerJoin('members as relatives', 'relatives.id', relativeColumn)
    .select(['relatives.id', 'relatives.name', 'relatives.photoFileId'])
    .whereRef(memberColumn, '=', 'members.id')
    .orderBy('relatives.searchName');
}

/** Returns what the caller may read of a member of the club, or throws `notFound`. */
export async function getMemberProfile(
  context: MemberContext,
  memberId: string,
): Promise<MemberProfile> {
  const { db, club, caller } = context;
  const row = await selectMemberRecords(db)
    .select([
      'email',
      'phone',
      'contactHidden',
      jsonArrayFrom(selectRelatives('parentId', 'childId')).as('parents'),
      jsonArrayFrom(selectRelatives('childId', 'parentId')).as('children'),
      jsonArrayFrom(
        selectPlayerRoles()
          .select(['playerRole.teamId', 'shirtNumber'])
          .where('playerRole.memberId', '=', memberId),
      ).as('shirts'),
    ])
    .where('id', '=', memberId)
    .where(isListedMember(club, caller.isAdmin))
    .executeTakeFirst();
  const member = requireFound(row, `member ${memberId}`);
  const listItem = buildMemberListItem(context, member);
  return {
    ...listItem,
    teams: listItem.teams.map(team => ({
      ...team,
      shirtNumber: member.shirts.find(({ teamId }) => teamId === team.id)?.shirtNumber ?? undefined,
    })),
    clubId: club.id,
    contactHidden: member.contactHidden,
    canEdit: caller.isAdmin,
    canEditContact: canEditContact(caller, memberId),
    canHideContact: isInFamily(caller, memberId),
    ...(canReadContact(caller, member) && { email: member.email, phone: member.phone }),
    ...(canReadParents(caller, member) && {
      parents: member.parents.map(relative => addPhotoUrl(context, relative)),
    }),
    ...(caller.isAdmin && {
      children: member.children.map(relative => addPhotoUrl(context, relative)),
      appStatus: (await getAppStatuses(context, [memberId])).get(memberId),
    }),
  };
}
