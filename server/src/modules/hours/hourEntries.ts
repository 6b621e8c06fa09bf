import { maxHoursPerDay, type HourEntry, type HourEntryInput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { ApplicationError, assertAllowed, createFieldError, requireFound } from '../../errors';
import { getLocalDate } from '../../localDates';
import { lockMember } from '../directory/memberQueries';
import { canLogHours, lockContract } from './contractQueries';

/** Bounds a week's size, since entries of 0 hours never reach `maxHoursPerDay`. */
const maxEntriesPerDay = 50;

/** Checks `date` over all the caller's contracts. `lockMember` serializes concurrent saves. */
async function assertWithinDayLimits(
  { db, club, caller, now }: MemberContext<Transaction>,
  date: string,
): Promise<void> {
  if (date > getLocalDate(now, club.timeZone)) throw createFieldError('date', 'futureDate');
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

/** Returns an entry of the club, and throws `forbidden` unless its contract is the caller's. */
async function getOwnHourEntry(
  { db, club, caller }: MemberContext,
  entryId: string,
): Promise<HourEntry> {
  const row = await db
    .selectFrom('hourEntries')
    .innerJoin('contracts', 'contracts.id', 'hourEntries.contractId')
    .select(['hourEntries.id', 'contractId', 'date', 'hours', 'note', 'memberId'])
    .where('hourEntries.clubId', '=', club.id)
    .where('hourEntries.id', '=', entryId)
    .executeTakeFirst();
  const entry = requireFound(row, `hour entry ${entryId}`);
  assertAllowed(canLogHours(caller, entry), `change hour entry ${entryId}`);
  return entry;
}

export async function createHourEntry(
  context: MemberContext<Transaction>,
  contractId: string,
  input: HourEntryInput & { id?: string },
): Promise<HourEntry> {
  const { db, club, caller } = context;
  await lockMember(context, caller.memberId);
  const contract = await lockContract(context, contractId);
  assertAllowed(canLogHours(caller, contract), `log hours on contract ${contractId}`);
  const values = { ...input, clubId: club.id, contractId };
  const { id } = await insertIdempotently(db, 'hourEntries', values, ['contractId']);
  const entry = await getOwnHourEntry(context, id);
  await assertWithinDayLimits(context, entry.date);
  return entry;
}

export async function updateHourEntry(
  context: MemberContext<Transaction>,
  entryId: string,
  changes: Partial<HourEntryInput>,
): Promise<HourEntry> {
  await lockMember(context, context.caller.memberId);
  const entry = { ...(await getOwnHourEntry(context, entryId)), ...changes };
  await context.db
    .updateTable('hourEntries')
    .set({ date: entry.date, hours: entry.hours, note: entry.note })
    .where('id', '=', entryId)
    .execute();
  await assertWithinDayLimits(context, entry.date);
  return entry;
}

export async function deleteHourEntry(context: MemberContext, entryId: string): Promise<void> {
  const entry = await getOwnHourEntry(context, entryId);
  await context.db.deleteFrom('hourEntries').where('id', '=', entry.id).execute();
}
