import { demoLogins } from '../demoLogins';
import type { DemoClub } from './DemoClub';
import { getMatchId } from './seedMatches';

const { parent, player, sharedAddress } = demoLogins;

async function seedDeclinedTask(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const activityId = getMatchId(demo, 'Heren 2', 1);
  const { id: taskId } = await db
    .insertInto('tasks')
    .values({ clubId, activityId, teamId: getId('Heren 2'), title: 'Shirt wash', state: 'open' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('dutyDeclines')
    .values({
      clubId,
      activityId,
      taskId,
      memberId: getId(player.name),
      localDate: db.selectFrom('activities').select('localDate').where('id', '=', activityId),
    })
    .execute();
}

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
  await seedDeclinedTask(demo);
}
