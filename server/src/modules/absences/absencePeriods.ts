import {
  findAbsenceRangeError,
  maxAbsencePeriodCount,
  type AbsenceChange,
  type AbsencePeriod,
  type AbsencePeriodInput,
  type NonEmptyArray,
} from '@stickside/contract';

import { getFamilyMemberIds, isInFamily } from '../../access/caller';
import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { ApplicationError, assertAllowed, createFieldError, requireFound } from '../../errors';
import { getLocalDate } from '../../localDates';
import { assertClubMember, lockMember } from '../directory/memberQueries';
import { applyAbsenceChange } from './applyAbsenceChange';

type Context = MemberContext<Transaction>;
type PeriodInput = AbsencePeriodInput & { idempotencyKey?: string };
type PeriodValues = Omit<PeriodInput, 'memberIds'>;

const periodColumns = ['id', 'memberId', 'startDate', 'endDate', 'reason'] as const;

/** Selects the periods that have not ended. The others can no longer be read or changed. */
function selectCurrentPeriods({ db, club, now }: ClubContext) {
  return db
    .selectFrom('absencePeriods')
    .select(periodColumns)
    .where('clubId', '=', club.id)
    .where('endDate', '>=', getLocalDate(now, club.timeZone))
    .orderBy('startDate')
    .orderBy('endDate')
    .orderBy('id');
}

function selectFamilyPeriods(context: MemberContext) {
  const memberIds = getFamilyMemberIds(context.caller);
  return selectCurrentPeriods(context).where('memberId', '=', matchAnyId(memberIds));
}

export function listFamilyPeriods(context: MemberContext): Promise<AbsencePeriod[]> {
  return selectFamilyPeriods(context).execute();
}

/** Serializes the changes of two parents to one child's periods. */
async function lockFamily(context: Context): Promise<void> {
  for (const memberId of getFamilyMemberIds(context.caller).toSorted()) {
    await lockMember(context, memberId);
  }
}

async function assertFamilyMember(context: Context, memberId: string): Promise<void> {
  await assertClubMember(context, memberId);
  assertAllowed(isInFamily(context.caller, memberId), `change the absences of member ${memberId}`);
}

/** Returns those of `ids` that exist. Throws `notFound` when none does. */
async function getFamilyPeriods(
  context: Context,
  ids: string[],
): Promise<NonEmptyArray<AbsencePeriod>> {
  const periods = await selectCurrentPeriods(context).where('id', '=', matchAnyId(ids)).execute();
  for (const { memberId } of periods) await assertFamilyMember(context, memberId);
  return [requireFound(periods[0], `absence period ${ids.join()}`), ...periods.slice(1)];
}

function assertValidRange({ club, now }: ClubContext, values: PeriodValues): void {
  const errorCode = findAbsenceRangeError(values, getLocalDate(now, club.timeZone));
  if (errorCode) throw createFieldError('endDate', errorCode);
}

function updatePeriod(
  context: Context,
  { id, startDate, endDate, reason }: PeriodValues & { id: string },
): Promise<AbsencePeriod> {
  assertValidRange(context, { startDate, endDate });
  return context.db
    .updateTable('absencePeriods')
    .set({ startDate, endDate, reason })
    .where('id', '=', id)
    .returning(periodColumns)
    .executeTakeFirstOrThrow();
}

/** Reuses the member's period with the same dates, so that a repeated request adds none. */
async function addPeriod(
  context: Context,
  memberId: string,
  { startDate, endDate, reason, idempotencyKey }: PeriodValues,
): Promise<AbsencePeriod> {
  const { db, club } = context;
  await assertFamilyMember(context, memberId);
  assertValidRange(context, { startDate, endDate });
  const periods = await selectCurrentPeriods(context).where('memberId', '=', memberId).execute();
  const equalPeriod = periods.find(
    period => period.startDate === startDate && period.endDate === endDate,
  );
  if (equalPeriod) return updatePeriod(context, { ...equalPeriod, reason });
  if (periods.length >= maxAbsencePeriodCount) {
    throw new ApplicationError(
      'tooManyAbsencePeriods',
      `member ${memberId} has maxAbsencePeriodCount=${maxAbsencePeriodCount} periods`,
      { limit: maxAbsencePeriodCount },
    );
  }
  // Its days are declared anew, so that it also overrides the answers inside an older period.
  await db
    .deleteFrom('absenceDays')
    .where('memberId', '=', memberId)
    .where(eb => eb.between('localDate', startDate, endDate))
    .execute();
  return db
    .insertInto('absencePeriods')
    .values({ clubId: club.id, memberId, startDate, endDate, reason, idempotencyKey })
    .returning(periodColumns)
    .executeTakeFirstOrThrow();
}

async function deletePeriodRow({ db }: Context, id: string): Promise<void> {
  await db.deleteFrom('absencePeriods').where('id', '=', id).execute();
}

/** Applies `changes` to the `periods` of `memberIds`, deletes the others, and adds the missing ones with `values`. */
async function replacePeriods(
  context: Context,
  periods: AbsencePeriod[],
  { memberIds, ...values }: PeriodInput,
  changes: Partial<PeriodValues> = values,
): Promise<AbsenceChange> {
  const items: AbsencePeriod[] = [];
  const effects = await applyAbsenceChange(context, async () => {
    for (const period of periods) {
      if (!memberIds.includes(period.memberId)) await deletePeriodRow(context, period.id);
      else items.push(await updatePeriod(context, { ...period, ...changes }));
    }
    for (const memberId of memberIds) {
      if (items.some(period => period.memberId === memberId)) continue;
      items.push(await addPeriod(context, memberId, values));
    }
  });
  return { items, ...effects };
}

export async function createPeriods(context: Context, input: PeriodInput): Promise<AbsenceChange> {
  await lockFamily(context);
  const retriedPeriods = input.idempotencyKey
    ? await selectFamilyPeriods(context)
        .where('idempotencyKey', '=', input.idempotencyKey)
        .execute()
    : [];
  return replacePeriods(context, retriedPeriods, input);
}

/** An added member gets the values of the first period, with `changes` applied. */
export async function updatePeriods(
  context: Context,
  ids: string[],
  changes: Partial<AbsencePeriodInput>,
): Promise<AbsenceChange> {
  await lockFamily(context);
  const periods = await getFamilyPeriods(context, ids);
  const memberIds = periods.map(period => period.memberId);
  return replacePeriods(context, periods, { ...periods[0], memberIds, ...changes }, changes);
}

export async function deletePeriod(context: Context, id: string): Promise<void> {
  await lockFamily(context);
  const [period] = await getFamilyPeriods(context, [id]);
  await applyAbsenceChange(context, () => deletePeriodRow(context, period.id));
}
