import type { Transaction } from '@server/db/database';
import { syncAbsenceDays } from '@server/modules/absences/absenceDays';

import { getDemoDate, type DemoClub } from './DemoClub';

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
  for (const { names, firstDay, lastDay, reason } of demoAbsences) {
    const memberIds = names.map(getId);
    const period = {
      clubId,
      reason,
      startDate: getDemoDate(demo, firstDay),
      endDate: getDemoDate(demo, lastDay),
    };
    await db
      .insertInto('absencePeriods')
      .values(memberIds.map(memberId => ({ ...period, memberId })))
      .execute();
    await syncAbsenceDays(demo, memberIds);
  }
}
