import type { NonEmptyArray, SeriesScope } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { requireFound } from '../../errors';
import { assertEditable } from '../activities/permissions';
import { lockActivities, type ActivityRecord } from '../activities/records/activityQueries';
import { followingTrainings } from '../activities/records/seriesFragments';

async function listFollowingIds({ db, club }: ClubContext, id: string): Promise<string[]> {
  const rows = await db
    .selectFrom('activities')
    .crossJoinLateral(followingTrainings.select('following.id').as('following'))
    .select('following.id')
    .where('activities.id', '=', id)
    .where('activities.clubId', '=', club.id)
    .execute();
  return rows.map(row => row.id);
}

/**
 * Locks and returns training `id`, then the later ones that `scope` includes. Throws `notFound`,
 * or `forbidden` unless the caller may edit each.
 */
export async function lockEditableTrainings(
  context: MemberContext<Transaction>,
  id: string,
  scope: SeriesScope = 'single',
): Promise<NonEmptyArray<ActivityRecord>> {
  const followingIds = scope === 'following' ? await listFollowingIds(context, id) : [];
  const activities = await lockActivities(context, [id, ...followingIds]);
  const selected = requireFound(
    activities.find(activity => activity.id === id && activity.itemType === 'training'),
    `training ${id}`,
  );
  assertEditable(context.caller, activities);
  return [selected, ...activities.filter(activity => activity !== selected)];
}
