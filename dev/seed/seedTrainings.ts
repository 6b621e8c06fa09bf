import { sql } from 'kysely';

import { addMinutes, getDaysUntilWeekday, getLocalTime, type DemoClub } from './DemoClub';
import { demoTeams } from './demoTeams';
import { insertActivity } from './insertActivity';

export async function seedTrainings(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  for (const [teamIndex, team] of demoTeams.entries()) {
    for (let week = -10; week < 12; week += 1) {
      const dayOffset = getDaysUntilWeekday(demo, team.trainingWeekday) + week * 7;
      const startsAt = getLocalTime(demo, dayOffset, team.trainingTime);
      const isCancelled = team.name === 'Heren 2' && week === 0;
      await insertActivity(
        demo,
        {
          type: 'training',
          teamId: getId(team.name),
          seriesId: getId(`${team.name} series`),
          startsAt,
          endsAt: addMinutes(startsAt, team.isYouth ? 60 : 90),
          ...(isCancelled && { status: 'cancelled', cancelReason: 'Pitch is frozen' }),
        },
        [`Pitch ${(teamIndex % 3) + 1}`],
      );
    }
  }
  await sql`
    insert into activity_assignments (club_id, activity_id, member_id, role, team_id)
    select club_id, id, member_id, 'trainer', team_id
    from activities join team_roles using (club_id, team_id)
    where club_id = ${clubId} and type = 'training' and role in ('trainer', 'coach')
  `.execute(db);
}
