import { writeInBatches } from '@server/db/writeInBatches';
import { playerRoles, type AttendanceState } from '@stickside/contract';

import { createRandom, type Random } from './createRandom';
import { addMinutes, getDemoInstant, type DemoClub } from './DemoClub';

const recentStates: AttendanceState[] = [
  ...Array<AttendanceState>(7).fill('present'),
  'absent',
  'unknown',
  'unknown',
];

const earlierStates: AttendanceState[] = [
  ...Array<AttendanceState>(16).fill('present'),
  ...Array<AttendanceState>(3).fill('absent'),
  'unknown',
];

interface AnswerPlan {
  fromDayOffset: number;
  toDayOffset: number;
  stateDistribution: AttendanceState[];
  random: Random;
}

async function insertAnswers(
  demo: DemoClub,
  { fromDayOffset, toDayOffset, stateDistribution, random }: AnswerPlan,
): Promise<void> {
  const { db, clubId, now } = demo;
  const participations = await db
    .selectFrom('activities')
    .innerJoin('teamRoles', 'teamRoles.teamId', 'activities.teamId')
    .innerJoin('members', 'members.id', 'teamRoles.memberId')
    .select(['activities.id as activityId', 'localDate', 'memberId', 'teamRoles.teamId'])
    .where('activities.clubId', '=', clubId)
    .where('role', 'in', playerRoles)
    .where('startsAt', '>', getDemoInstant(demo, fromDayOffset, '00:00'))
    .where('startsAt', '<', getDemoInstant(demo, toDayOffset, '00:00'))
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
  await writeInBatches(
    answers.filter(answer => answer.state !== 'unknown'),
    batch => db.insertInto('attendance').values(batch),
  );
}

/** Every player has been in their team since before the season. */
async function insertPlayerPeriods({ db, clubId }: DemoClub): Promise<void> {
  const columns = ['clubId', 'teamId', 'memberId'] as const;
  const players = db
    .selectFrom('teamRoles')
    .select(columns)
    .distinct()
    .where('clubId', '=', clubId)
    .where('role', 'in', playerRoles);
  await db.insertInto('playerPeriods').columns(columns).expression(players).execute();
}

/** Inserts about 80% of the players' answers from 14 days before today to 10 days after, and 95% of the earlier ones. */
export async function seedAttendance(demo: DemoClub): Promise<void> {
  await insertPlayerPeriods(demo);
  await insertAnswers(demo, {
    fromDayOffset: -14,
    toDayOffset: 10,
    stateDistribution: recentStates,
    random: demo.random,
  });
  await insertAnswers(demo, {
    fromDayOffset: -365,
    toDayOffset: -14,
    stateDistribution: earlierStates,
    random: createRandom(2026),
  });
}
