import type { Selectable } from 'kysely';

import type { ClubContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import type { Members, ParentLinks, TeamRoles } from '../../../db/tables';

export type MemberValues = Pick<
  Selectable<Members>,
  'id' | 'memberNumber' | 'name' | 'email' | 'phone'
>;
export type StoredMember = MemberValues &
  Pick<Selectable<Members>, 'isContactSelfEdited' | 'status'>;
export type RoleKey = Omit<Selectable<TeamRoles>, 'clubId'>;
export type StoredRole = RoleKey & { memberName: string; teamName: string };
export type ParentLinkKey = Omit<Selectable<ParentLinks>, 'clubId'>;

export async function lockClubMembers({ db, club }: ClubContext<Transaction>): Promise<void> {
  await db
    .selectFrom('members')
    .select('id')
    .where('clubId', '=', club.id)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function listStoredMembers({ db, club }: ClubContext): Promise<StoredMember[]> {
  return db
    .selectFrom('members')
    .select(['id', 'memberNumber', 'name', 'email', 'phone', 'isContactSelfEdited', 'status'])
    .where('clubId', '=', club.id)
    .where('status', '<>', 'deleted')
    .orderBy('id')
    .execute();
}

/** Returns the roles in teams that are not archived. */
export function listStoredRoles({ db, club }: ClubContext): Promise<StoredRole[]> {
  return db
    .selectFrom('teamRoles')
    .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
    .innerJoin('members', 'members.id', 'teamRoles.memberId')
    .select(['teamId', 'memberId', 'role', 'members.name as memberName', 'teams.name as teamName'])
    .where('teams.clubId', '=', club.id)
    .where('teams.isArchived', '=', false)
    .orderBy('teams.name')
    .orderBy('members.name')
    .execute();
}

export function listStoredParentLinks({ db, club }: ClubContext): Promise<ParentLinkKey[]> {
  return db
    .selectFrom('parentLinks')
    .select(['parentId', 'childId'])
    .where('clubId', '=', club.id)
    .execute();
}
