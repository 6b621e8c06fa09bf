import { trainerRoles } from '@stickside/contract';

import { addMinutes, getDaysUntilWeekday, getDemoInstant, type DemoClub } from './DemoClub';
import { demoTeams } from './demoTeams';
import { insertActivity } from './insertActivity';

/** Assigns each team's trainers and coaches to all of its trainings. */
async function assignTrainers({ db, clubId }: DemoClub): Promise<void> {
  const trainers = await db
    .selectFrom('activities')
    .innerJoin('teamRoles', 'teamRoles.teamId', 'activities.teamId')
    .select(['activities.id as activityId', 'teamRoles.memberId', 'teamRoles.teamId'])
    .where('activities.clubId', '=', clubId)
    .where('activities.type', '=', 'training')
    .where('teamRoles.role', 'in', trainerRoles)
    .execute();
  await db
    .insertInto('activityAssignments')
    .values(trainers.map(trainer => ({ ...trainer, clubId, role: 'trainer' as const })))
    .execute();
}

export async function seedTrainings(demo: DemoClub): Promise<void> {
  const { getId } = demo;
  for (const [teamIndex, team] of demoTeams.entries()) {
    for (let weekOffset = -10; weekOffset < 12; weekOffset += 1) {
      const dayOffset = getDaysUntilWeekday(demo, team.trainingWeekday) + weekOffset * 7;
      const startsAt = getDemoInstant(demo, dayOffset, team.trainingTime);
      const isCancelled = team.name === 'Heren 2' && weekOffset === 0;
      await insertActivity(
        demo,
        {
          type: 'training',
          teamId: getId(team.name),
          seriesId: getId(`${team.name} series`),
          seriesIndex: weekOffset,
          startsAt,
          endsAt: addMinutes(startsAt, team.isYouth ? 60 : 90),
          ...(isCancelled && { status: 'cancelled', cancelReason: 'Pitch is frozen' }),
        },
        [`Pitch ${(teamIndex % 3) + 1}`],
      );
    }
  }
  await assignTrainers(demo);
}
