import {
  addMinutes,
  getDaysUntilWeekday,
  getDemoDate,
  getDemoInstant,
  type DemoClub,
} from './DemoClub';
import { insertActivity } from './insertActivity';
import { listTeamMemberIds } from './seedMembers';

const dinnerReplies = ['Vegetarian', 'No nuts', 'Gluten-free, we bring our own batter'];

/** Inserts a reply for the first players of MO14-1. */
async function seedReplies(demo: DemoClub, activityId: string): Promise<void> {
  const playerIds = await listTeamMemberIds(demo, 'MO14-1', ['player']);
  const answeredAt = addMinutes(demo.now, -60);
  const replies = playerIds
    .slice(0, dinnerReplies.length)
    .map((memberId, index) => ({ memberId, activityId, answeredAt, reply: dinnerReplies[index] }));
  await demo.db.insertInto('eventReplies').values(replies).execute();
}

/** Inserts an answer for every second member. */
async function seedClubAnswers({ db, now }: DemoClub, activityId: string): Promise<void> {
  const rows = await db
    .selectFrom('clubParticipations')
    .innerJoin('activities', 'activities.id', 'activityId')
    .select(['activityId', 'localDate', 'memberId', 'participantGroup'])
    .where('activityId', '=', activityId)
    .orderBy('searchName')
    .execute();
  const answers = rows
    .filter((_row, index) => index % 2 === 0)
    .map((row, index) => ({
      ...row,
      state: index % 4 === 0 ? ('absent' as const) : ('present' as const),
      answeredAt: addMinutes(now, -60),
    }));
  await db.insertInto('attendance').values(answers).execute();
}

export async function seedEvents(demo: DemoClub): Promise<void> {
  const saturdayOffset = getDaysUntilWeekday(demo, 6);
  const dinnerId = await insertActivity(
    demo,
    {
      type: 'event',
      teamId: demo.getId('MO14-1'),
      title: 'Pancake dinner',
      description: 'We start with shoot-outs against the parents, then eat together.',
      question: 'Any allergies or diets?',
      invitesParents: true,
      answerDeadline: getDemoDate(demo, saturdayOffset - 1),
      startsAt: getDemoInstant(demo, saturdayOffset, '18:00'),
      endsAt: getDemoInstant(demo, saturdayOffset, '20:30'),
    },
    ['Pitch 1', 'Clubhouse', 'Terrace', 'The Visser family'],
  );
  await insertActivity(
    demo,
    {
      type: 'event',
      teamId: demo.getId('Heren 2'),
      title: 'Team weekend',
      description: 'Two nights by the sea. Bring a sleeping bag and your stick.',
      answerDeadline: getDemoDate(demo, saturdayOffset + 6),
      startsAt: getDemoInstant(demo, saturdayOffset + 13, '17:00'),
      endsAt: getDemoInstant(demo, saturdayOffset + 15, '10:00'),
    },
    ['House B'],
  );
  await insertActivity(
    demo,
    {
      type: 'event',
      teamId: demo.getId('MO14-1'),
      title: 'Hockey camp',
      description: 'We end the season with two nights in tents behind the clubhouse.',
      answerDeadline: getDemoDate(demo, saturdayOffset + 48),
      startsAt: getDemoInstant(demo, saturdayOffset + 69, '17:00'),
      endsAt: getDemoInstant(demo, saturdayOffset + 71, '12:00'),
    },
    ['Clubhouse'],
  );
  const partyId = await insertActivity(
    demo,
    {
      type: 'event',
      title: 'Club party',
      description: 'A barbecue and a band, for all members and their families.',
      answerDeadline: getDemoDate(demo, saturdayOffset + 16),
      startsAt: getDemoInstant(demo, saturdayOffset + 21, '19:00'),
      endsAt: getDemoInstant(demo, saturdayOffset + 21, '23:30'),
    },
    ['Clubhouse'],
  );
  await seedReplies(demo, dinnerId);
  await seedClubAnswers(demo, partyId);
}
