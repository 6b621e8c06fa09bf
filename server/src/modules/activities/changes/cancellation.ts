import type { ChangeContext, MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { matchAnyId } from '../../../db/expressions';
import { ApplicationError, assertAllowed, requireFound } from '../../../errors';
import { canManageActivity } from '../permissions';
import { lockActivities, lockActivity, type ActivityRecord } from '../records/activityQueries';
import { assertKnownSide, type SideKey } from '../selectSide';
import { applyActivityChanges } from './applyActivityChanges';

interface CancellationReason {
  reason?: string | null;
}

async function lockManagedActivity(
  context: MemberContext<Transaction>,
  key: SideKey,
): Promise<ActivityRecord> {
  const activity = await lockActivity(context, key);
  assertAllowed(
    canManageActivity(context.caller, activity),
    `cancel or restore ${key.itemType} ${key.id}`,
  );
  // An unknown `teamId` must fail here, not while the response to a committed change is built.
  assertKnownSide(activity, key.teamId);
  return activity;
}

async function saveStatus(
  context: ChangeContext,
  lockedActivities: ActivityRecord[],
  values: Pick<ActivityRecord, 'status' | 'cancelReason'>,
): Promise<void> {
  const ids = lockedActivities.map(({ id }) => id);
  await context.db
    .updateTable('activities')
    .set(values)
    .where('id', '=', matchAnyId(ids))
    .execute();
  await applyActivityChanges(
    context,
    lockedActivities.map(before => ({ before, after: { ...before, ...values } })),
  );
}

/** Cancels an activity. Cancelling it again changes nothing. */
export async function cancelActivity(
  context: MemberContext<Transaction>,
  { reason = null, ...key }: SideKey & CancellationReason,
): Promise<void> {
  const activity = await lockManagedActivity(context, key);
  if (activity.status === 'played') {
    throw new ApplicationError(
      'matchAlreadyPlayed',
      `match ${activity.id} has a score and cannot be cancelled`,
    );
  }
  if (activity.status === 'cancelled') return;
  await saveStatus(context, [activity], { status: 'cancelled', cancelReason: reason });
}

/** Cancels the scheduled matches and trainings among `ids`, and returns their number. */
export async function cancelActivities(
  context: ChangeContext,
  { ids, reason = null }: { ids: string[] } & CancellationReason,
): Promise<number> {
  const activities = await lockActivities(context, ids);
  for (const id of ids) {
    const activity = activities.find(
      candidate => candidate.id === id && candidate.itemType !== 'event',
    );
    requireFound(activity, `match or training ${id}`);
  }
  const scheduledActivities = activities.filter(activity => activity.status === 'scheduled');
  await saveStatus(context, scheduledActivities, { status: 'cancelled', cancelReason: reason });
  return scheduledActivities.length;
}

/** Restores an activity. Restoring one that is not cancelled changes nothing. */
export async function restoreActivity(
  context: MemberContext<Transaction>,
  key: SideKey,
): Promise<void> {
  const activity = await lockManagedActivity(context, key);
  if (activity.status !== 'cancelled') return;
  await saveStatus(context, [activity], { status: 'scheduled', cancelReason: null });
}
