import type { MatchChanges } from '@stickside/contract';

import { assertAllowed, createFieldError } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { replaceAssignments } from '../activities/activityLinks';
import type { ActivityRecord, ActivitySide } from '../activities/activityRecord';
import { saveSide } from '../activities/saveSide';
import { isValidMeetingTime, moveMeetingTime } from './matchSchedule';
import { canEditSide } from './permissions';

/** Shifts each remaining side's meeting time, and deletes the rows of a removed side. */
export async function reconcileSides(
  context: MemberContext,
  before: ActivityRecord,
  after: ActivityRecord,
): Promise<void> {
  const { db, caller } = context;
  for (const { teamId, meetAt } of before.sides) {
    if (!after.sides.some(side => side.teamId === teamId)) {
      for (const table of ['activitySides', 'activityAssignments', 'tasks'] as const) {
        await db
          .deleteFrom(table)
          .where('activityId', '=', after.id)
          .where('teamId', '=', teamId)
          .execute();
      }
    } else if (meetAt) {
      const movedMeetAt = moveMeetingTime(new Date(meetAt), before, after, caller.club.timeZone);
      await saveSide(context, after.id, teamId, { meetAt: movedMeetAt });
    }
  }
}

/** Saves the defined meeting time, note, codes and substitutes of `side`. */
export async function saveSideChanges(
  context: MemberContext,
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
  if (meetAt && !isValidMeetingTime(meetAt, match))
    throw createFieldError('meetAt', 'meetingAfterStart');
  await saveSide(context, match.id, teamId, { meetAt, note, codes });
  await replaceAssignments(context, [match.id], { role: 'substitute', teamId }, substituteIds);
}
