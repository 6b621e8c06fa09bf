import { syncAbsenceDays } from '@server/modules/absences/absenceDays';
import type { AbsencePeriod } from '@stickside/contract';

import { joinTransaction } from '../runAsJob';
import type { TestMember } from './members';

type PeriodValues = Pick<AbsencePeriod, 'startDate' | 'endDate'> & { reason?: string };

export async function createAbsencePeriod(
  { id: memberId, club }: TestMember,
  values: PeriodValues,
): Promise<AbsencePeriod> {
  const { db, clock } = club;
  const period = await db
    .insertInto('absencePeriods')
    .values({ clubId: club.id, memberId, ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
  await joinTransaction(db, transaction =>
    syncAbsenceDays({ db: transaction, now: clock.now() }, [memberId]),
  );
  return period;
}
