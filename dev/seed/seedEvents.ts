import { getDaysUntilWeekday, getLocalInstant, type DemoClub } from './DemoClub';
import { insertActivity } from './insertActivity';

export async function seedEvents(demo: DemoClub): Promise<void> {
  const saturdayOffset = getDaysUntilWeekday(demo, 6);
  await insertActivity(
    demo,
    {
      type: 'event',
      teamId: demo.getId('MO14-1'),
      title: 'Pancake dinner',
      description:
        'We start with shoot-outs against the parents, then eat together. Tell us about allergies.',
      invitesParents: true,
      startsAt: getLocalInstant(demo, saturdayOffset, '18:00'),
      endsAt: getLocalInstant(demo, saturdayOffset, '20:30'),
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
      startsAt: getLocalInstant(demo, saturdayOffset + 13, '17:00'),
      endsAt: getLocalInstant(demo, saturdayOffset + 15, '10:00'),
    },
    ['House B'],
  );
}
