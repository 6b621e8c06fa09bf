import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { canPlanEvents, isInTeamAudience, isTeamStaff } from '@stickside/contract';

import type { Caller } from '../../access/caller';
import type { ClubContext } from '../../context';
import type { QueryRow, Transaction } from '../../db/database';
import { collectArray, matchAnyId, matchAnyRow } from '../../db/expressions';
import type { DB } from '../../db/tables';

// Each fragment is an expression on the current row of `locations`.
const location = expressionBuilder<DB, 'locations'>();

/** Selects the activities at location `locationId` or at one of its sub-locations. */
function selectLinkedActivities(locationId: Expression<string>) {
  const treeIds = location
    .selectFrom('locations as tree')
    .select('tree.id')
    .where(eb => eb.or({ 'tree.id': locationId, 'tree.parentId': locationId }));
  return location
    .selectFrom('activityLocations as link')
    .innerJoin('activities', 'activities.id', 'link.activityId')
    .select('activities.teamId')
    .where('link.locationId', '=', matchAnyRow(treeIds));
}

/** Every activity is public, except a team's event. */
function hasPublicActivity(locationId: Expression<string>): Expression<SqlBool> {
  return location.exists(
    selectLinkedActivities(locationId).where(eb =>
      eb.or([eb('activities.type', '<>', 'event'), eb('activities.teamId', 'is', null)]),
    ),
  );
}

const hasPrivateParent = location.exists(
  location
    .selectFrom('locations as parent')
    .select('parent.id')
    .whereRef('parent.id', '=', 'locations.parentId')
    .where('parent.isPublished', 'is', false)
    .where(eb => eb.not(hasPublicActivity(eb.ref('parent.id')))),
);

const isPublic = location.and([
  location('locations.teamId', 'is', null),
  location.or([
    location.and([location.ref('locations.isPublished'), location.not(hasPrivateParent)]),
    hasPublicActivity(location.ref('locations.id')),
  ]),
]);

/** The teams whose events use a private location. Null for a public one, which has many activities. */
const eventTeamIds = location
  .case()
  .when(location.not(isPublic))
  .then(
    collectArray(
      selectLinkedActivities(location.ref('locations.id'))
        .distinct()
        .where('activities.teamId', 'is not', null)
        .$narrowType<{ teamId: string }>(),
    ),
  )
  .end();

/** Selects all of the club's locations. Check each row with `canReadLocation` before sending it. */
export function selectLocationRecords({ db, club }: ClubContext) {
  return db
    .selectFrom('locations')
    .selectAll('locations')
    .select([isPublic.$castTo<boolean>().as('isPublic'), eventTeamIds.as('eventTeamIds')])
    .where('locations.clubId', '=', club.id);
}

export type LocationRecord = QueryRow<typeof selectLocationRecords>;

/** Locks those of `locationIds` that are private, and so can change their owner. */
export async function lockPrivateLocations(
  { db, club }: ClubContext<Transaction>,
  locationIds: string[],
): Promise<void> {
  await db
    .selectFrom('locations')
    .select('id')
    .where('clubId', '=', club.id)
    .where('id', '=', matchAnyId(locationIds))
    .where(location.not(isPublic))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function canCreateLocation(caller: Caller): boolean {
  return caller.isAdmin || caller.familyRoles.some(({ teamId }) => isTeamStaff(caller, teamId));
}

/** A location without a team is the admins', and also its creator's until another team depends on it. */
export function canEditLocation(caller: Caller, record: LocationRecord): boolean {
  if (record.teamId) return canPlanEvents(caller, record.teamId);
  if (caller.isAdmin) return true;
  return (
    !record.isPublic &&
    canCreateLocation(caller) &&
    record.createdBy === caller.memberId &&
    (record.eventTeamIds ?? []).every(teamId => canPlanEvents(caller, teamId))
  );
}

/** Returns the teams whose members may read a private location. */
export function listAudienceTeamIds(record: LocationRecord): string[] {
  return record.teamId ? [record.teamId] : (record.eventTeamIds ?? []);
}

/** Like a team's events, its locations are hidden from admins outside the team. */
export function canReadLocation(caller: Caller, record: LocationRecord): boolean {
  return (
    record.isPublic ||
    canEditLocation(caller, record) ||
    listAudienceTeamIds(record).some(teamId => isInTeamAudience(caller, teamId))
  );
}
