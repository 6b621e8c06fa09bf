import type { AbsenceChange } from '@stickside/contract';

import { getFamilyMemberIds } from '../../access/caller';
import type { ChangeContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { recordDropout, type PlayerKey } from '../activities/attendance/dropouts';
import { listAwayDutiesByMember, type AwayDuty } from '../activities/duties/awayDutyQueries';
import { listAwayNotices } from '../activities/notifications/awayNotices';
import { sendActivityNotices } from '../activities/notifications/sendActivityNotices';
import { listActivitiesById } from '../activities/records/activityQueries';
import { syncAbsenceDays } from './absenceDays';
import {
  getAbsenceKey,
  listExpectedPlayers,
  listUpcomingAbsenceKeys,
  storeEndedAbsences,
} from './absenceQueries';

/** Returns the number of recipients. */
async function notifyStaff(
  context: ChangeContext,
  duties: AwayDuty[],
  dropouts: PlayerKey[],
): Promise<number> {
  const activities = await listActivitiesById(
    context,
    duties.map(duty => duty.activityId),
  );
  const notices = listAwayNotices(activities, duties);
  for (const dropout of dropouts) notices.push(...(await recordDropout(context, dropout)));
  const notifiedMemberIds = new Set<string>();
  await sendActivityNotices({ ...context, notifiedMemberIds }, notices);
  return notifiedMemberIds.size;
}

/**
 * Runs `writePeriods`, which changes the periods of the caller's family, and applies its
 * consequences. Ended activities keep their attendance, and a duty keeps its holder.
 */
export async function applyAbsenceChange(
  context: MemberContext<Transaction>,
  writePeriods: () => Promise<void>,
): Promise<Omit<AbsenceChange, 'items'>> {
  const memberIds = getFamilyMemberIds(context.caller);
  await storeEndedAbsences(context, memberIds);
  const previousKeys = await listUpcomingAbsenceKeys(context, memberIds);
  const previousDuties = await listAwayDutiesByMember(context, memberIds);
  const expectedPlayers = await listExpectedPlayers(context, memberIds);

  await writePeriods();
  await syncAbsenceDays(context, memberIds);

  const keys = await listUpcomingAbsenceKeys(context, memberIds);
  const duties = (await listAwayDutiesByMember(context, memberIds)).filter(
    ({ activityId, memberId }) =>
      !previousDuties.some(duty => duty.activityId === activityId && duty.memberId === memberId),
  );
  const dropouts = expectedPlayers.filter(player => keys.includes(getAbsenceKey(player)));
  return {
    absentCount: keys.filter(key => !previousKeys.includes(key)).length,
    restoredCount: previousKeys.filter(key => !keys.includes(key)).length,
    duties: duties.map(({ type, title, memberId, startsAt }) => ({
      type,
      title: title ?? undefined,
      memberId,
      startsAt: startsAt.toISOString(),
    })),
    notifiedCount: await notifyStaff(context, duties, dropouts),
  };
}
