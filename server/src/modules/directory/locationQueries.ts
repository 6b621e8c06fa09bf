import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { ClubContext } from '../../context';
import type { QueryRow, Transaction } from '../../db/database';
import { collectArray, matchAnyId, matchAnyRow } from '../../db/expressions';
import type { DB } from '../../db/tables';

// Each fragment is an expression on the current row of `locations`.
const location = expressionBuilder<DB, 'locations'>();

/**
 * Selects the activity links of location `locationId` and its sub-locations. The order makes
 * PostgreSQL use the index, although a club's average location has thousands of links.
 */
function selectLinks(locationId: Expression<string>) {
  const treeIds = location
    .selectFrom('locations as tree')
    .select('tree.id')
    .where(eb => eb.or({ 'tree.id': locationId, 'tree.parentId': locationId }));
  return location
    .selectFrom('activityLocations as link')
    .where('link.locationId', '=', matchAnyRow(treeIds))
    .orderBy('link.locationId');
}

/** Every activity is public, except a team's event. `exists` would discard the links' order. */
function hasPublicActivity(locationId: Expression<string>): Expression<SqlBool> {
  const firstActivityId = selectLinks(locationId)
    .innerJoin('activities', 'activities.id', 'link.activityId')
    .select('activities.id')
    .where(eb => eb.or([eb('activities.type', '<>', 'event'), eb('activities.teamId', 'is', null)]))
    .limit(sql.lit(1));
  return location(firstActivityId, 'is not', null);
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

/** The team of each activity at the location. */
const activityTeamIds = location.fn<string[]>('array_remove', [
  collectArray(
    selectLinks(location.ref('locations.id')).select(eb =>
      eb
        .selectFrom('activities')
        .select('activities.teamId')
        .whereRef('activities.id', '=', 'link.activityId')
        .as('teamId'),
    ),
  ),
  location.lit(null),
]);

/**
 * Selects all of the club's locations. Check each row with `canReadLocation` before sending it.
 * Only a private location has `eventTeamIds`, because a public one can have many activities.
 */
export function selectLocationRecords({ db, club }: ClubContext) {
  // `offset 0` keeps PostgreSQL from evaluating `isPublic` again for each reference.
  const visibility = db.selectNoFrom(isPublic.$castTo<boolean>().as('isPublic')).offset(sql.lit(0));
  return db
    .selectFrom('locations')
    .crossJoinLateral(visibility.as('visibility'))
    .selectAll(['locations', 'visibility'])
    .select(eb =>
      eb.case().when('isPublic', 'is', false).then(activityTeamIds).end().as('eventTeamIds'),
    )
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
