import type { AttendanceState } from '@stickside/contract';

import type { TestActivity } from './activities';
import type { TestMember } from './members';

/** Stores a player's answer, also for an activity that has ended. */
export async function createAnswer(
  { id: activityId, localDate, team }: TestActivity,
  member: TestMember,
  state: AttendanceState = 'present',
): Promise<void> {
  const { db, clock } = team.club;
  await db
    .insertInto('attendance')
    .values({
      activityId,
      localDate,
      memberId: member.id,
      teamId: team.id,
      participantGroup: 'player',
      state,
      answeredAt: clock.now(),
    })
    .execute();
}
