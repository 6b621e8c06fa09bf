import type { ChangeContext, MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { assertEditable } from '../permissions';
import { lockActivity, type ActivityKey, type ActivityRecord } from '../records/activityQueries';
import { applyActivityChanges } from './applyActivityChanges';

export async function deleteActivities(
  context: ChangeContext,
  lockedActivities: ActivityRecord[],
): Promise<void> {
  const ids = lockedActivities.map(({ id }) => id);
  await context.db.deleteFrom('activities').where('id', '=', matchAnyId(ids)).execute();
  await applyActivityChanges(
    context,
    lockedActivities.map(before => ({ before })),
  );
}

/** Deletes an activity that the caller may edit. */
export async function deleteActivity(
  context: MemberContext<Transaction>,
  key: ActivityKey,
): Promise<void> {
  const activity = await lockActivity(context, key);
  assertEditable(context.caller, [activity]);
  await deleteActivities(context, [activity]);
}
