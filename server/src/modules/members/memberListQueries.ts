import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { compareByName, type Club, type MemberListItem } from '@stickside/contract';

import { getMemberPhotoUrl } from '../../access/fileUrls';
import type { CallerContext } from '../../context';
import type { Database, QueryRow } from '../../db/database';
import type { DB } from '../../db/tables';

/** Selects the input of `buildMemberListItem`. */
export function selectMemberRecords(db: Database) {
  return db
    .selectFrom('members')
    .select(['id', 'name', 'searchName', 'status', 'photoFileId', 'memberNumber'])
    .select(['isAdmin', 'isRefereeCoordinator'])
    .select(eb =>
      jsonArrayFrom(
        eb
          .selectFrom('teamRoles')
          .innerJoin('teams', 'teams.id', 'teamRoles.teamId')
          .select(({ fn }) => [
            'teams.id',
            'teams.name',
            fn.jsonAgg('teamRoles.role').orderBy('teamRoles.role').$notNull().as('roles'),
          ])
          .whereRef('teamRoles.memberId', '=', 'members.id')
          .groupBy('teams.id'),
      ).as('teams'),
    );
}

/** Holds for the club's active members, and with `includeDeactivated` also for the deactivated ones. */
export function isListedMember(club: Club, includeDeactivated: boolean): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'members'>();
  return eb('clubId', '=', club.id).and(
    'status',
    'in',
    includeDeactivated ? ['active', 'deactivated'] : ['active'],
  );
}

/** Returns what the caller may read of `record`. */
export function buildMemberListItem(
  context: CallerContext,
  record: QueryRow<typeof selectMemberRecords>,
): MemberListItem {
  const { id, name, photoFileId, teams, isAdmin, isRefereeCoordinator, memberNumber } = record;
  const status = record.status === 'active' ? 'active' : 'deactivated';
  return {
    id,
    name,
    photoUrl: getMemberPhotoUrl(context, photoFileId),
    teams: teams.toSorted(compareByName),
    ...(context.caller.isAdmin && { isAdmin, isRefereeCoordinator, status, memberNumber }),
  };
}
