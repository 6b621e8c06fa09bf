import type { SeriesScope } from '@stickside/contract';

import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import type { ActivityRecord } from '../activities/activityRecord';
import { lockActivities } from '../activities/lockActivities';

async function listFollowingIds({ db, caller }: MemberContext, id: string): Promise<string[]> {
  const rows = await db
    .selectFrom('activities as selected')
    .innerJoin('activities as later', 'later.seriesId', 'selected.seriesId')
    .select('later.id')
    .where('selected.id', '=', id)
    .where('later.clubId', '=', caller.club.id)
    .whereRef('later.teamId', '=', 'selected.teamId')
    .whereRef('later.startsAt', '>', 'selected.startsAt')
    .execute();
  return rows.map(row => row.id);
}

/** Locks and returns training `id`, then the later ones that `scope` includes. Throws 404. */
export async function lockTrainings(
  context: MemberContext,
  id: string,
  scope: SeriesScope = 'single',
): Promise<[ActivityRecord, ...ActivityRecord[]]> {
  const followingIds = scope === 'following' ? await listFollowingIds(context, id) : [];
  const activities = await lockActivities(context, [id, ...followingIds]);
  const selected = activities.find(
    activity => activity.id === id && activity.itemType === 'training',
  );
  return [
    requireFound(selected, `training ${id}`),
    ...activities.filter(activity => activity !== selected),
  ];
}
