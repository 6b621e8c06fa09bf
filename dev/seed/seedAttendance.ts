import { playerRoles, type AttendanceState } from '@stickside/contract';

import { addMinutes, getLocalInstant, type DemoClub } from './DemoClub';

const stateDistribution: AttendanceState[] = [
  ...Array<AttendanceState>(7).fill('present'),
  'absent',
  'unknown',
  'unknown',
];

/** Inserts about 80% of the players' answers, from 14 days before today to 10 days after. */
export async function seedAttendance(demo: DemoClub): Promise<void> {
  const { db, clubId, random, now } = demo;
  const participations = await db
    .selectFrom('activities')
    .innerJoin('teamRoles', 'teamRoles.teamId', 'activities.teamId')
    .innerJoin('members', 'members.id', 'teamRoles.memberId')
    .select(['activities.id as activityId', 'localDate', 'memberId', 'teamRoles.teamId'])
    .where('activities.clubId', '=', clubId)
    .where('role', 'in', playerRoles)
    .where('startsAt', '>', getLocalInstant(demo, -14, '00:00'))
    .where('startsAt', '<', getLocalInstant(demo, 10, '00:00'))
    .orderBy('members.name')
    .orderBy('startsAt')
    .execute();
  const answers = participations.map(participation => {
    const state = random.pickItem(stateDistribution);
    const reason = state === 'absent' ? random.pickItem(['Injured', 'On holiday', null]) : null;
    return {
      ...participation,
      participantGroup: 'player' as const,
      state,
      reason,
      answeredAt: addMinutes(now, -60),
    };
  });
  await db
    .insertInto('attendance')
    .values(answers.filter(answer => answer.state !== 'unknown'))
    .execute();
}
