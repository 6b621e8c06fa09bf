import type { Insertable } from 'kysely';

import type { Tasks } from '@server/db/tables';

import { demoLogins } from '../demoLogins';
import type { DemoClub } from './DemoClub';
import { getMatchId } from './seedMatches';
import { getDemoEmail } from './seedMembers';

const teamName = 'MO14-1';
const filledRounds = [-3, -2, -1, 1];
const driverCount = 3;
const parentFirstNames = ['Karin', 'Rob', 'Monique', 'Erik', 'Petra', 'Marcel'];

type DemoTask = Omit<Insertable<Tasks>, 'clubId' | 'teamId'>;

/** Gives each player without one a parent, because a rota would ask that player to drive. */
async function addMissingParents({ db, clubId, getId }: DemoClub): Promise<void> {
  const players = await db
    .selectFrom('teamRoles')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['id', 'name'])
    .where(eb => eb.and({ teamId: getId(teamName), role: 'player' }))
    .where('id', 'not in', db.selectFrom('parentLinks').select('childId'))
    .orderBy('name')
    .execute();
  for (const [index, player] of players.entries()) {
    const name = player.name.replace(/^\S+/, parentFirstNames[index] ?? 'Kim');
    await db
      .insertInto('members')
      .values({ id: getId(name), clubId, name, email: getDemoEmail(name) })
      .execute();
    await db
      .insertInto('parentLinks')
      .values({ clubId, parentId: getId(name), childId: player.id })
      .execute();
    await db
      .updateTable('members')
      .set({ contactHidden: true })
      .where('id', '=', player.id)
      .execute();
  }
}

/** Gives the team's parents the drivers and the fruit of `filledRounds` in rotation. */
async function buildRotaTasks(demo: DemoClub): Promise<DemoTask[]> {
  const { db, now, getId } = demo;
  const parents = await db
    .selectFrom('teamAudience')
    .innerJoin('members', 'members.id', 'memberId')
    .select('memberId')
    .where(eb => eb.and({ teamId: getId(teamName), role: 'parent' }))
    .where('name', '<>', demoLogins.parent.name)
    .orderBy('name')
    .execute();
  const matches = await db
    .selectFrom('activities')
    .select(['id', 'isHome', 'startsAt'])
    .where(
      'id',
      'in',
      filledRounds.map(round => getMatchId(demo, teamName, round)),
    )
    .orderBy('startsAt', 'desc')
    .execute();
  return matches
    .flatMap(match =>
      [...Array<string>(match.isHome ? 0 : driverCount).fill('Driver'), 'Fruit'].map(title => ({
        match,
        title,
      })),
    )
    .map(({ match, title }, index) => ({
      activityId: match.id,
      title,
      assigneeId: parents[index % parents.length]?.memberId,
      state: match.startsAt < now ? 'done' : 'assigned',
    }));
}

/** A season that is partly filled, with an open task and tasks for volunteers. */
export async function seedRota(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  const teamId = getId(teamName);
  await addMissingParents(demo);
  const event = await db
    .selectFrom('activities')
    .select('id')
    .where(eb => eb.and({ teamId, type: 'event' }))
    .orderBy('startsAt')
    .executeTakeFirstOrThrow();
  const volunteerValues = { state: 'open', isOpenToVolunteers: true } as const;
  const tasks: DemoTask[] = [
    { activityId: getMatchId(demo, teamName, 1), title: 'Driver', state: 'open' },
    ...(await buildRotaTasks(demo)),
    { activityId: getMatchId(demo, teamName, 2), title: 'Fruit', ...volunteerValues },
    { activityId: event.id, title: 'Drinks', ...volunteerValues },
  ];
  await db
    .insertInto('tasks')
    .values(tasks.map(task => ({ ...task, clubId, teamId })))
    .execute();
}
