import type { Selectable } from 'kysely';

import type { Members, ParentLinks, TeamRoles } from '../../../db/tables';
import type { ClubContext } from '../../../http/legacyContext';

export type MemberValues = Pick<
  Selectable<Members>,
  'id' | 'memberNumber' | 'name' | 'email' | 'phone'
>;
export type StoredMember = MemberValues &
  Pick<Selectable<Members>, 'isContactSelfEdited' | 'status'>;
export type RoleKey = Omit<Selectable<TeamRoles>, 'clubId'>;
export type StoredRole = RoleKey & { memberName: string; teamName: string };
export type ParentLinkKey = Omit<Selectable<ParentLinks>, 'clubId'>;

/** Returns the club's members. The lock keeps an import from overwriting a simultaneous edit. */
export function lockStoredMembers({ db, caller }: ClubContext): Promise<StoredMember[]> {
  return db
    .selectFrom('members')
    .select(['id', 'memberNumber', 'name', 'email', 'phone', 'isContactSelfEdited', 'status'])
    .where('clubId', '=', caller.club.id)
    .where('status', '<>', 'deleted')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Returns the roles in teams that are not archived. */
export function listStoredRoles({ db, caller }: ClubContext): Promise<StoredRole[]> {
  return db
    .selectFrom('teamRoles')
    .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
    .innerJoin('members', 'members.id', 'teamRoles.memberId')
    .select(['teamId', 'memberId', 'role', 'members.name as memberName', 'teams.name as teamName'])
    .where('teams.clubId', '=', caller.club.id)
    .where('teams.isArchived', '=', false)
    .orderBy('teams.name')
    .orderBy('members.name')
    .execute();
}

export function listStoredParentLinks({ db, caller }: ClubContext): Promise<ParentLinkKey[]> {
  return db
    .selectFrom('parentLinks')
    .select(['parentId', 'childId'])
    .where('clubId', '=', caller.club.id)
    .execute();
}
