import { demoLogins } from '../demoLogins';
import type { DemoClub } from './DemoClub';
import { getMatchId } from './seedMatches';

const { parent, sharedAddress } = demoLogins;

export async function seedDuties(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const nextMatchId = getMatchId(demo, 'MO14-1', 0);
  const tasks = [
    { title: 'Driver', state: 'assigned', assigneeId: getId(parent.name) },
    { title: 'Driver', state: 'accepted', assigneeId: getId(sharedAddress.name) },
    { title: 'Fruit', state: 'open' },
  ] as const;
  await db
    .insertInto('tasks')
    .values(
      tasks.map(task => ({ ...task, clubId, activityId: nextMatchId, teamId: getId('MO14-1') })),
    )
    .execute();
}
