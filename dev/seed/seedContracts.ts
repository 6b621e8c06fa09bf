import moment from 'moment-timezone';

import { demoLogins } from '../demoLogins';
import { buildPdf } from './buildPdf';
import { demoTimeZone, type DemoClub } from './DemoClub';
import { seedFile } from './seedFile';

interface DemoContract {
  memberName: string;
  title: string;
  hoursPerWeek: number;
  /** Monday is 1. */
  shifts: { isoWeekday: number; hours: number; note: string }[];
}

const demoContracts: DemoContract[] = [
  {
    memberName: demoLogins.trainer.name,
    title: 'Coach MO14-1',
    hoursPerWeek: 6,
    shifts: [
      { isoWeekday: 1, hours: 1, note: 'Planning the week' },
      { isoWeekday: 2, hours: 2, note: 'Training' },
      { isoWeekday: 6, hours: 3, note: 'Match day' },
    ],
  },
  {
    memberName: demoLogins.trainer.name,
    title: 'Trainer Heren 2',
    hoursPerWeek: 4,
    shifts: [
      { isoWeekday: 3, hours: 1.5, note: 'Video analysis' },
      { isoWeekday: 4, hours: 2.5, note: 'Training' },
    ],
  },
  {
    memberName: demoLogins.parent.name,
    title: 'Clubhouse bar coordinator',
    hoursPerWeek: 8,
    shifts: [
      { isoWeekday: 1, hours: 2, note: 'Stock count and orders' },
      { isoWeekday: 5, hours: 1.5, note: 'Deliveries' },
      { isoWeekday: 6, hours: 4.5, note: 'Bar shift' },
    ],
  },
];

const historyDayCount = 42;

function buildDocument({ memberName, title, hoursPerWeek, shifts }: DemoContract): Buffer {
  const lines = [
    'Club\tHC Duinrand',
    `Member\t${memberName}`,
    `Position\t${title}`,
    `Hours a week\t${hoursPerWeek}`,
    '',
    'A usual week',
    ...shifts.map(shift => `${moment.weekdays(shift.isoWeekday)}\t${shift.hours} h\t${shift.note}`),
    '',
    'The member registers their hours in the club app before each month ends.',
    'The agreement runs until the end of the season.',
    "Either party can end it with one month's notice.",
  ];
  return buildPdf([{ title: 'Agreement', lines }]);
}

function buildEntries(
  { now, random }: DemoClub,
  { shifts }: DemoContract,
): { date: string; hours: number; note: string }[] {
  const pastDays = Array.from({ length: historyDayCount }, (_, dayIndex) =>
    moment.tz(now, demoTimeZone).subtract(dayIndex + 1, 'days'),
  );
  return pastDays.flatMap(day =>
    shifts
      .filter(shift => shift.isoWeekday === day.isoWeekday())
      .map(({ hours, note }) => ({
        date: day.format('YYYY-MM-DD'),
        hours: hours + random.pickItem([-0.5, 0, 0, 0, 0.5]),
        note,
      })),
  );
}

export async function seedContracts(demo: DemoClub): Promise<void> {
  const { db, clubId, getId } = demo;
  for (const contract of demoContracts) {
    const { memberName, title, hoursPerWeek } = contract;
    const contractId = getId(title);
    const fileId = await seedFile(
      demo,
      'contract',
      `Agreement ${title}.pdf`,
      buildDocument(contract),
    );
    await db
      .insertInto('contracts')
      .values({ id: contractId, clubId, memberId: getId(memberName), title, hoursPerWeek, fileId })
      .execute();
    await db
      .insertInto('hourEntries')
      .values(buildEntries(demo, contract).map(entry => ({ ...entry, clubId, contractId })))
      .execute();
  }
}
