import { isTeamStaff, isUpcoming } from '@stickside/contract';

import type { MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { ApplicationError, assertAllowed } from '../../../errors';
import { saveSide } from '../changes/activityWrites';
import { sendActivityNotices } from '../notifications/sendActivityNotices';
import { assertNotCancelled } from '../permissions';
import { lockActivity, type ActivityRecord, type ActivitySide } from '../records/activityQueries';
import { selectSide, type SideKey } from '../selectSide';
import { findRecentReminder } from './permissions';

/** Returns the side to remind, or throws the reason why the caller may not remind it now. */
function authorizeReminder(
  { caller, now }: MemberContext,
  activity: ActivityRecord,
  teamId: string | undefined,
): ActivitySide {
  const description = `${activity.itemType} ${activity.id}`;
  const side = selectSide(caller, activity, teamId);
  assertAllowed(
    side !== undefined && isTeamStaff(caller, side.teamId),
    `send a reminder for ${description}`,
  );
  assertNotCancelled(activity);
  if (!isUpcoming(activity, now))
    throw new ApplicationError('activityEnded', `${description} has ended`);
  const remindedAt = findRecentReminder(activity, side.teamId, now);
  if (remindedAt) {
    throw new ApplicationError(
      'reminderTooSoon',
      `${description} had a reminder at ${remindedAt.toISOString()}`,
    );
  }
  return side;
}

/** Reminds the members of one side who have not answered, except the caller. Returns their number. */
export async function sendReminder(
  context: MemberContext<Transaction>,
  { itemType, id, teamId: requestedTeamId }: SideKey,
): Promise<number> {
  const { db, caller, now } = context;
  const activity = await lockActivity(context, { itemType, id });
  const { teamId } = authorizeReminder(context, activity, requestedTeamId);
  const reminders = db
    .selectFrom('participations')
    .select(eb => [
      'activityId',
      eb.val(activity.localDate).as('localDate'),
      'memberId',
      eb.val(now).as('remindedAt'),
    ])
    .where(eb =>
      eb.and({ activityId: id, teamId, state: 'unknown', isFormer: false, isOptional: false }),
    )
    .where('memberId', '<>', caller.memberId);
  const unansweredRows = await db
    .insertInto('answerReminders')
    .columns(['activityId', 'localDate', 'memberId', 'remindedAt'])
    .expression(reminders)
    .onConflict(conflict =>
      conflict.columns(['activityId', 'localDate', 'memberId']).doUpdateSet({ remindedAt: now }),
    )
    .returning('memberId')
    .execute();
  if (unansweredRows.length > 0) {
    const audience = { memberIds: unansweredRows.map(row => row.memberId), includesParents: true };
    await saveSide(context, { activityId: id, teamId, remindedAt: now });
    await sendActivityNotices(context, [{ type: 'reminder', activity, audience }]);
  }
  return unansweredRows.length;
}
