import { maxHoursPerDay } from '@stickside/contract';

import { runInTransaction } from '../../db/database';
import { ApplicationError, createFieldError } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { lockMember } from '../directory/memberQueries';

/** Bounds a week's size, since entries of 0 hours never reach `maxHoursPerDay`. */
const maxEntriesPerDay = 50;

async function assertWithinDayLimits({ db, caller }: MemberContext, date: string): Promise<void> {
  const { totalHours, entryCount } = await db
    .selectFrom('hourEntries')
    .innerJoin('contracts', 'contracts.id', 'contractId')
    .select(({ fn }) => [
      fn.sum<number>('hours').as('totalHours'),
      fn.countAll<number>().as('entryCount'),
    ])
    .where(eb => eb.and({ memberId: caller.memberId, date }))
    .executeTakeFirstOrThrow();
  if (totalHours > maxHoursPerDay) {
    throw new ApplicationError(
      'dayHoursExceeded',
      `date ${date} would total ${totalHours} hours; the limit is ${maxHoursPerDay}`,
      { limit: maxHoursPerDay },
    );
  }
  if (entryCount > maxEntriesPerDay) throw createFieldError('date', `tooMany:${maxEntriesPerDay}`);
}

/**
 * Runs `saveEntry`, and rolls it back when its day exceeds a limit over all the caller's contracts.
 * The lock on the member makes concurrent requests count each other's entries.
 */
export function saveWithinDayLimits<Entry extends { date: string }>(
  requestContext: MemberContext,
  saveEntry: (context: MemberContext) => Promise<Entry>,
): Promise<Entry> {
  return runInTransaction(requestContext, async context => {
    await lockMember(context, context.caller.memberId);
    const entry = await saveEntry(context);
    await assertWithinDayLimits(context, entry.date);
    return entry;
  });
}
