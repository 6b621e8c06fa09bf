import type { PdfPage } from './buildPdf';

export const demoDocuments = {
  'Temporary training schedule.pdf': [
    {
      title: 'Training schedule: youth',
      lines: [
        'These times apply during the two weeks that pitch 1 is closed.',
        '',
        'Day\tTime\tGroup\tPitch',
        'Monday\t17:30 – 18:30\tUnder 10\tPitch 3',
        'Tuesday\t17:30 – 18:45\tUnder 12\tPitch 3',
        'Wednesday\t18:30 – 19:45\tUnder 14\tPitch 2',
        'Thursday\t19:00 – 20:15\tUnder 16 and 18\tPitch 3',
      ],
    },
    {
      title: 'Training schedule: seniors',
      lines: [
        'Day\tTime\tGroup\tPitch',
        'Tuesday\t20:30 – 22:00\tDames\tPitch 3',
        'Wednesday\t20:30 – 22:00\tHeren\tPitch 3',
        'Thursday\t20:30 – 22:00\tVeteranen\tPitch 2',
        '',
        'The last team of the evening switches off the lights.',
      ],
    },
  ],
  'Referee course.pdf': [
    {
      title: 'Club referee course',
      lines: [
        'Evening 1\t19:30 – 21:00\tThe rules and the signals',
        'Evening 2\t19:30 – 21:00\tPositioning and penalty corners',
        'Evening 3\t19:30 – 20:30\tExam',
        '',
        'Bring a pen. The club gives you a whistle and a set of cards.',
      ],
    },
  ],
  'Agenda.pdf': [
    {
      title: 'General meeting: agenda',
      lines: [
        '1. Opening',
        '2. Minutes of the last meeting',
        '3. Budget and fees',
        '4. Election of a treasurer',
        '5. Any other business',
      ],
    },
  ],
  'Proposed fees.pdf': [
    {
      title: 'Proposed membership fees',
      lines: [
        'Group\tThis season\tNext season',
        'Under 10\t€ 195\t€ 200',
        'Under 18\t€ 285\t€ 295',
        'Seniors\t€ 340\t€ 350',
      ],
    },
  ],
} satisfies Record<string, PdfPage[]>;
