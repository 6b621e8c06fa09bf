import type { Transaction } from '@server/db/database';
import { getLocalDate } from '@server/localDates';
import { syncAbsenceDays } from '@server/modules/absences/absenceDays';

import { demoTimeZone, getLocalInstant, type DemoClub } from './DemoClub';

const demoAbsences = [
  {
    names: ['Sanne Visser', 'Fleur Visser', 'Tijn Visser'],
    firstDay: 44,
    lastDay: 52,
    reason: 'Holiday',
  },
  { names: ['Yara Öztürk'], firstDay: 1, lastDay: 8, reason: null },
];

export async function seedAbsences(demo: DemoClub<Transaction>): Promise<void> {
  const { db, clubId, getId } = demo;
  const getDate = (dayOffset: number): string =>
    getLocalDate(getLocalInstant(demo, dayOffset, '12:00'), demoTimeZone);
  for (const { names, firstDay, lastDay, reason } of demoAbsences) {
    const memberIds = names.map(getId);
    const period = { clubId, reason, startDate: getDate(firstDay), endDate: getDate(lastDay) };
    await db
      .insertInto('absencePeriods')
      .values(memberIds.map(memberId => ({ ...period, memberId })))
      .execute();
    await syncAbsenceDays(demo, memberIds);
  }
}
