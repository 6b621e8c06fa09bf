import { demoLogins } from '../demoLogins';
import type { DemoClub } from './DemoClub';
import { getMatchId } from './seedMatches';

const { parent, player, sharedAddress } = demoLogins;

export async function seedDuties(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const nextMatchId = getMatchId(demo, 'MO14-1', 0);
  const referees = [
    { activityId: getMatchId(demo, 'JO16-1', 0), memberId: getId(parent.name) },
    ...[-2, 0, 2, 4, 8].map(round => ({
      activityId: getMatchId(demo, 'MO14-1', round),
      memberId: getId(player.name),
    })),
  ];
  const tasks = [
    { title: 'Driver', state: 'assigned', assigneeId: getId(parent.name) },
    { title: 'Driver', state: 'accepted', assigneeId: getId(sharedAddress.name) },
    { title: 'Fruit', state: 'open' },
  ] as const;
  await db
    .insertInto('activityAssignments')
    .values(referees.map(referee => ({ ...referee, clubId, role: 'referee' as const })))
    .execute();
  await db
    .updateTable('activities')
    .set({ refereeNames: ['M. el Amrani'] })
    .where('id', '=', nextMatchId)
    .execute();
  await db
    .insertInto('tasks')
    .values(
      tasks.map(task => ({ ...task, clubId, activityId: nextMatchId, teamId: getId('MO14-1') })),
    )
    .execute();
}
