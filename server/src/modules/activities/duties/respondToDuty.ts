import type { AcceptanceBody, Club, DeclineBody } from '@stickside/contract';

import { isInFamily } from '../../../access/caller';
import type { MemberContext } from '../../../context';
import type { Transaction } from '../../../db/database';
import { ApplicationError, assertAllowed } from '../../../errors';
import { getLocalDate } from '../../../localDates';
import { openTaskValues } from '../changes/activityWrites';
import { applySavedChanges } from '../changes/applyActivityChanges';
import { assertNotCancelled } from '../permissions';
import type { DutyRecord } from './dutyRecords';

// Each function takes a duty whose activity its transaction has locked.

function describeDuty({ activity, taskId }: DutyRecord): string {
  return taskId ? `task ${taskId}` : `refereeing of match ${activity.id}`;
}

/** Returns the holder's id. Throws `forbidden` unless that is the caller or their child. */
export function authorizeHolder({ caller }: MemberContext, duty: DutyRecord): string {
  const { holderId } = duty;
  assertAllowed(
    holderId !== null && isInFamily(caller, holderId),
    `respond to ${describeDuty(duty)}`,
  );
  return holderId;
}

/** Throws when `duty` is done, or is on another date than `expectedStartsAt`. */
function assertAnswerable(
  club: Club,
  duty: DutyRecord,
  { expectedStartsAt }: AcceptanceBody,
): void {
  if (duty.state === 'done') {
    const code = duty.taskId ? 'taskAlreadyDone' : 'matchAlreadyPlayed';
    throw new ApplicationError(code, `${describeDuty(duty)} is already done`);
  }
  const { startsAt, localDate } = duty.activity;
  const expectedDate = getLocalDate(new Date(expectedStartsAt ?? startsAt), club.timeZone);
  if (expectedDate !== localDate) {
    throw new ApplicationError(
      'dutyChanged',
      `${describeDuty(duty)} is on ${localDate}, expected ${expectedDate}`,
    );
  }
}

/** Accepts `duty` for the current date of its activity. Accepting again changes nothing. */
export async function acceptDuty(
  context: MemberContext<Transaction>,
  duty: DutyRecord,
  body: AcceptanceBody,
): Promise<void> {
  const { db, club } = context;
  const { activity, taskId } = duty;
  const memberId = authorizeHolder(context, duty);
  if (duty.state === 'accepted') return;
  assertAnswerable(club, duty, body);
  assertNotCancelled(activity);
  const statement = taskId
    ? db.updateTable('tasks').set({ state: 'accepted' }).where('id', '=', taskId)
    : db
        .updateTable('activityAssignments')
        .set({ state: 'accepted' })
        .where(eb => eb.and({ activityId: activity.id, memberId, role: 'referee' }));
  await statement.execute();
}

/** Takes `duty` from its holder, records who declined, and notifies its assigners. */
export async function declineDuty(
  context: MemberContext<Transaction>,
  duty: DutyRecord,
  body: DeclineBody,
): Promise<void> {
  const { db, club } = context;
  const { activity, taskId } = duty;
  const key = { activityId: activity.id, memberId: authorizeHolder(context, duty) };
  assertAnswerable(club, duty, body);
  const statement = taskId
    ? db.updateTable('tasks').set(openTaskValues).where('id', '=', taskId)
    : db.deleteFrom('activityAssignments').where(eb => eb.and({ ...key, role: 'referee' }));
  await statement.execute();
  await db
    .insertInto('dutyDeclines')
    .values({ ...key, clubId: club.id, taskId, localDate: activity.localDate, reason: body.reason })
    .execute();
  await applySavedChanges(context, [activity], 'declined');
}
