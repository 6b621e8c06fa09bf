import type { demoDocuments } from './demoDocuments';
import type { SceneName } from './drawings/scenes';

export interface DemoNewsItem {
  ageDays: number;
  title: string;
  paragraphs: string[];
  image?: SceneName;
  documentNames?: (keyof typeof demoDocuments)[];
  attachedImages?: { name: string; scene: SceneName }[];
}

export const demoNews: DemoNewsItem[] = [
  {
    ageDays: 0,
    title: 'Pitch 1 gets its new turf next month',
    paragraphs: [
      'Trainings move to pitch 3 for two weeks. The new schedule is attached.',
      'After twelve seasons the old mat has had its last penalty corner. The new one needs no watering and drains faster, so fewer Saturdays will be lost to rain. Home matches go ahead on pitches 2 and 3.',
      'Follow the work at https://example.org/new-turf, or send your questions to grounds@example.org.',
    ],
    image: 'pitch',
    documentNames: ['Temporary training schedule.pdf'],
    attachedImages: [
      { name: 'Pitch 1 by day.png', scene: 'pitch' },
      { name: 'Pitch 1 by night.png', scene: 'floodlights' },
    ],
  },
  {
    ageDays: 1,
    title: 'Dames 1 win it with a late corner',
    paragraphs: [
      'With forty seconds left, the fifth penalty corner of the afternoon finally went in, low past the keeper’s left foot.',
      'The visitors had the better first half, but two saves just after the break turned the match. Thank you to everyone who stayed in the rain to shout them home.',
    ],
    image: 'corner',
  },
  {
    ageDays: 3,
    title: 'Referee course starts in two weeks',
    paragraphs: [
      'Three evenings in the clubhouse get you your referee card. The course is free for members from 14 up, and for parents.',
      'The programme is attached. Sign up at https://example.org/referee-course.',
    ],
    image: 'whistle',
    documentNames: ['Referee course.pdf'],
  },
  {
    ageDays: 6,
    title: 'Bar volunteers wanted for Saturdays',
    paragraphs: [
      'We are two people short on the early shift, 08:00 to 11:30. No experience needed: we show you the coffee machine and the till.',
      'Can you help once this season? Write to bar@example.org.',
    ],
  },
  {
    ageDays: 9,
    title: 'Sign up for the holiday camp',
    paragraphs: [
      'Three days of hockey, games in the dunes and pancakes, for everyone from 7 to 14. Players of Dames 1 and Heren 1 run the trainings.',
      'The camp costs € 85, lunch and a shirt included. Friends from outside the club are welcome. There are 80 places: https://example.org/camp.',
    ],
    image: 'cones',
  },
  {
    ageDays: 12,
    title: 'MO14-1 bring home the Coast Cup',
    paragraphs: [
      'Five matches, one goal against and a final decided by shoot-outs. The cup now stands behind the bar, so come and have a look.',
    ],
    image: 'trophy',
  },
  {
    ageDays: 16,
    title: 'General meeting: agenda and next season’s fees',
    paragraphs: [
      'All members, and the parents of youth members, are invited to the general meeting in the clubhouse. The agenda and the proposed fees are attached.',
      'Can’t come? Send your proxy to secretary@example.org.',
    ],
    documentNames: ['Agenda.pdf', 'Proposed fees.pdf'],
  },
  {
    ageDays: 20,
    title: 'The new floodlights are on',
    paragraphs: [
      'Every pitch now has LED lights. They use half the power and are at full strength at once, so please switch them off when your team is the last to leave.',
    ],
    image: 'floodlights',
  },
  {
    ageDays: 25,
    title: 'Outgrown your stick? Swap it',
    paragraphs: [
      'Bring sticks, shoes and shin guards that no longer fit to the rack beside the changing rooms, and take the next size up. What is left at the end of the season goes to local schools.',
    ],
    image: 'sticks',
  },
  {
    ageDays: 31,
    title: 'What happens when the pitches freeze',
    paragraphs: [
      'We inspect the pitches at 07:15 on match days and at 15:00 on training days. If your match or training is off, you get a notification and it shows as cancelled in the app.',
      'No message means that we play. Please stay off frozen turf, because the fibres break.',
    ],
  },
  {
    ageDays: 38,
    title: 'The clubhouse is open again',
    paragraphs: [
      'Thirty volunteers, four weekends and ninety litres of paint later, the clubhouse has a new kitchen and a proper coffee machine. The first cup is on the club.',
    ],
    image: 'clubhouse',
  },
  {
    ageDays: 45,
    title: 'Come by bike on busy Saturdays',
    paragraphs: [
      'The car park is full by nine. Leave the spaces for visiting teams if you can, and keep the gate clear for ambulances. There are sixty new bike stands behind pitch 2.',
    ],
  },
  {
    ageDays: 54,
    title: 'No mouthguard, no match',
    paragraphs: [
      'A mouthguard and shin guards are required in every match and training, at every age. Forgot yours? The bar sells spares. The club rules are at https://example.org/rules.',
    ],
  },
  {
    ageDays: 66,
    title: 'Welcome, Fietsen van Dijk',
    paragraphs: [
      'The bike shop on the high street sponsors our youth teams for the next three seasons. Members get a free check of their lights: see https://example.org/sponsors/1.',
    ],
  },
];
