import type { MatchChanges, MatchSchedule } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { assertAllowed, createFieldError } from '../../errors';
import { saveSide } from '../activities/changes/activityWrites';
import type { ActivityRecord, ActivitySide } from '../activities/records/activityQueries';
import { isValidMeetingTime, moveMeetingTime } from './matchSchedule';
import { canEditSide } from './permissions';
import { replaceSubstitutes } from './substitutes';

/** Moves the meeting time of each side of `before` to the schedule `after`. */
export async function moveMeetingTimes(
  context: ClubContext<Transaction>,
  before: ActivityRecord,
  after: MatchSchedule,
): Promise<void> {
  for (const side of before.sides) {
    if (!side.meetAt) continue;
    const meetAt = moveMeetingTime(new Date(side.meetAt), before, after, context.club.timeZone);
    await saveSide(context, { activityId: before.id, teamId: side.teamId, meetAt });
  }
}

/** Saves the defined meeting time, note, codes and substitutes of `side`. */
export async function saveSideChanges(
  context: MemberContext<Transaction>,
  match: ActivityRecord,
  side: ActivitySide | undefined,
  changes: MatchChanges,
): Promise<void> {
  const { note, codes, substituteIds } = changes;
  if (!side) {
    // A match between other clubs has no side that could store a value.
    const hasValue = [changes.meetAt, note, codes, substituteIds].some(value => value?.length);
    if (hasValue) throw createFieldError('homeTeamId', 'required');
    return;
  }

  const { teamId } = side;
  assertAllowed(
    canEditSide(context.caller, side),
    `change the side of team ${teamId} in match ${match.id}`,
  );
  const meetAt = typeof changes.meetAt === 'string' ? new Date(changes.meetAt) : changes.meetAt;
  if (meetAt && !isValidMeetingTime(meetAt, match)) {
    throw createFieldError('meetAt', 'meetingAfterStart');
  }
  await saveSide(context, { activityId: match.id, teamId, meetAt, note, codes });
  if (substituteIds) await replaceSubstitutes(context, match, teamId, substituteIds);
}
