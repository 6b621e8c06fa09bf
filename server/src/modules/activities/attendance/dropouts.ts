import { staffRoles } from '@stickside/contract';

import type { ChangeContext } from '../../../context';
import type { ActivityNotice } from '../notifications/ActivityNotice';
import { sendActivityNotices } from '../notifications/sendActivityNotices';
import { getActivity, type ActivityRecord } from '../records/activityQueries';
import { upsertAnswer, type NewAnswer } from './answerQueries';
import type { Participation } from './attendanceFragments';

const dropoutWindowMs = 48 * 60 * 60 * 1000;

/** The tap cycle reaches `absent` through `present`, so a shorter `present` is an intermediate state. */
const minPresenceDurationMs = 60 * 1000;

type Schedule = Pick<ActivityRecord, 'itemType' | 'status' | 'startsAt' | 'endsAt' | 'isTimeKnown'>;

export type PlayerKey = Pick<NewAnswer, 'activityId' | 'memberId' | 'teamId'>;

/** Whether `participation` is of a present player, in the last 48 hours before a match. */
export function isExpectedPlayer(
  { itemType, status, startsAt, endsAt, isTimeKnown }: Schedule,
  { group, state }: Pick<Participation, 'group' | 'state'>,
  now: Date,
): boolean {
  if (itemType !== 'match' || status !== 'scheduled') return false;
  // A date-only match can start at any time of its day.
  const hasStarted = (isTimeKnown ? startsAt : endsAt) <= now;
  const isInWindow = !hasStarted && startsAt.getTime() - now.getTime() <= dropoutWindowMs;
  return isInWindow && group === 'player' && state === 'present';
}

/** Records a player's dropout, and returns the notice for their team's staff. A repeated dropout has none. */
export async function recordDropout(
  context: ChangeContext,
  { activityId, memberId, teamId }: PlayerKey,
): Promise<ActivityNotice[]> {
  const activity = await getActivity(context, { itemType: 'match', id: activityId });
  const player = await context.db
    .with('dropout', creator =>
      creator
        .insertInto('reportedDropouts')
        .values({ activityId, localDate: activity.localDate, memberId })
        .onConflict(conflict => conflict.doNothing())
        .returning('memberId'),
    )
    .selectFrom('dropout')
    .innerJoin('members', 'members.id', 'dropout.memberId')
    .select('name')
    .executeTakeFirst();
  if (!player || teamId === null) return [];
  return [
    {
      type: 'duty',
      activity,
      audience: { teamIds: [teamId], roles: staffRoles, excludedMemberIds: [memberId] },
      namedMemberIds: [memberId],
      formatTitle: translation => translation.formatDropout(player.name),
    },
  ];
}

/** Like `upsertAnswer`, for the absence of an expected player. It also notifies the staff. */
export async function upsertDropoutAnswer(
  context: ChangeContext,
  answer: NewAnswer,
): ReturnType<typeof upsertAnswer> {
  const savedRows = await upsertAnswer(context.db, answer);
  const presentSince = savedRows[0]?.wasPresentSince;
  if (
    presentSince &&
    answer.answeredAt.getTime() - presentSince.getTime() >= minPresenceDurationMs
  ) {
    await sendActivityNotices(context, await recordDropout(context, answer));
  }
  return savedRows;
}
