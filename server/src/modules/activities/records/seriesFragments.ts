import { expressionBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { collectArray, countRows } from '../../../db/expressions';
import type { DB } from '../../../db/tables';
import type { GetCallerPlaceholder } from './callerValues';

// Each fragment is an expression on the current row of `activities`.
const activity = expressionBuilder<DB, 'activities'>();

/** The trainings of the same series and team in later weeks of the series, wherever they were moved. */
export const followingTrainings = activity
  .selectFrom('activities as following')
  .whereRef('following.seriesId', '=', 'activities.seriesId')
  .whereRef('following.teamId', '=', 'activities.teamId')
  .where(eb =>
    eb(
      eb.refTuple('following.seriesIndex', 'following.startsAt'),
      '>',
      eb.refTuple('activities.seriesIndex', 'activities.startsAt'),
    ),
  );

export const withFollowingCount = countRows(followingTrainings).as('followingCount');

/** The following trainings that have `seriesOverrides`. */
export const withOverriddenTrainings = jsonArrayFrom(
  followingTrainings
    .select(eb => [
      'following.id',
      'following.startsAt',
      'following.endsAt',
      'following.seriesIndex',
      'following.seriesOverrides',
      collectArray(
        eb
          .selectFrom('activityLocations')
          .select('locationId')
          .whereRef('activityId', '=', 'following.id'),
      ).as('locationIds'),
      collectArray(
        eb
          .selectFrom('activityAssignments')
          .select('memberId')
          .whereRef('activityId', '=', 'following.id'),
      ).as('trainerIds'),
    ])
    .where(eb => eb(eb.fn('cardinality', ['following.seriesOverrides']), '>', 0))
    .orderBy('following.startsAt'),
).as('overriddenTrainings');

/** Whether the caller is a trainer of each following training. */
export function withIsFollowingTrainer(getPlaceholder: GetCallerPlaceholder) {
  const otherTrainings = followingTrainings
    .leftJoin('activityAssignments as assignment', join =>
      join
        .onRef('assignment.activityId', '=', 'following.id')
        .on('assignment.memberId', '=', getPlaceholder('memberId'))
        .on('assignment.isFormer', '=', false),
    )
    .select('following.id')
    .where('assignment.memberId', 'is', null);
  return activity.not(activity.exists(otherTrainings)).as('isFollowingTrainer');
}

export function withHasUpcomingFollowing(getPlaceholder: GetCallerPlaceholder) {
  return activity
    .exists(
      followingTrainings
        .select('following.id')
        .where('following.status', '=', 'scheduled')
        .where('following.endsAt', '>', getPlaceholder('now')),
    )
    .$castTo<boolean>()
    .as('hasUpcomingFollowing');
}
