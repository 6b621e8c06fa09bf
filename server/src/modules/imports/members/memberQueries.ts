import type { Selectable } from 'kysely';

import type { ParentLink } from '@stickside/contract';

import type { ClubContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { collectArray } from '../../../db/expressions';
import type { DeletedMemberHashes, Members } from '../../../db/tables';
import type { RoleKey } from '../../directory/RoleKey';

export type MemberValues = Pick<
  Selectable<Members>,
  'id' | 'memberNumber' | 'name' | 'email' | 'phone'
>;
export type StoredMember = MemberValues &
  Pick<Selectable<Members>, 'contactHidden' | 'isContactSelfEdited' | 'isAdmin' | 'status'> & {
    formerValueHashes: string[];
  };
export type NamedRole = RoleKey & { teamName: string };
export type StoredRole = NamedRole & { state: 'current' | 'archived' | 'removed' };
export type DeletedMember = Pick<Selectable<DeletedMemberHashes>, 'nameHashes' | 'numberHashes'>;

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
    .select(['id', 'memberNumber', 'name', 'email', 'phone'])
    .select(['contactHidden', 'isContactSelfEdited', 'isAdmin', 'status'])
    .select(eb =>
      collectArray(
        eb
          .selectFrom('formerMemberValues')
          .select('valueHash')
          .whereRef('memberId', '=', 'members.id'),
      ).as('formerValueHashes'),
    )
    .where('clubId', '=', club.id)
    .where('status', '<>', 'deleted')
    .orderBy('id')
    .execute();
}

export function listStoredRoles({ db, club }: ClubContext): Promise<StoredRole[]> {
  const selectRoles = (
    table: 'teamRoles' | 'archivedTeamRoles' | 'removedTeamRoles',
    state: StoredRole['state'],
  ) =>
    db
      .selectFrom(table)
      .innerJoin('teams', 'teams.id', 'teamId')
      .select(['teamId', 'memberId', 'role', 'teams.name as teamName'])
      .select(eb => eb.cast<StoredRole['state']>(eb.val(state), 'text').as('state'))
      .where('teams.clubId', '=', club.id);
  return selectRoles('teamRoles', 'current')
    .unionAll(selectRoles('archivedTeamRoles', 'archived'))
    .unionAll(selectRoles('removedTeamRoles', 'removed'))
    .orderBy('role')
    .execute();
}

export function listParentLinks(
  { db, club }: ClubContext,
  table: 'parentLinks' | 'removedParentLinks',
): Promise<ParentLink[]> {
  return db
    .selectFrom(table)
    .select(['parentId', 'childId'])
    .where('clubId', '=', club.id)
    .execute();
}

export function listDeletedMembers({ db, club }: ClubContext): Promise<DeletedMember[]> {
  return db
    .selectFrom('deletedMemberHashes')
    .select(['nameHashes', 'numberHashes'])
    .where('clubId', '=', club.id)
    .execute();
}
