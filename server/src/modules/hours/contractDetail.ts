import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import moment from 'moment-timezone';

import type { ContractDetail } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { assertAllowed } from '../../errors';
import { getContract } from './contractQueries';

const weeksPerPage = 12;
const monthCount = 12;

/** Returns a page of whole weeks. `cursor` is the Monday of the previous page's oldest week. */
async function loadContractWeeks(
  { db, club }: ClubContext,
  contractId: string,
  cursor: string | undefined,
): Promise<Pick<ContractDetail, 'items' | 'nextCursor'>> {
  const rows = await db
    .selectFrom('hourEntries')
    .select(eb => [
      sql<string>`date_trunc('week', ${eb.ref('date')}::timestamp)::date`.as('startDate'),
      eb.fn<number>('date_part', [sql.lit('week'), eb.fn.min('date')]).as('weekNumber'),
      eb.fn.sum<number>('hours').as('totalHours'),
      eb.fn
        .jsonAgg(
          jsonBuildObject({
            id: eb.ref('id'),
            contractId: eb.ref('contractId'),
            date: eb.ref('date'),
            hours: eb.ref('hours'),
            note: eb.ref('note'),
          }),
        )
        .orderBy('date', 'desc')
        .orderBy('sequenceNumber', 'desc')
        .as('entries'),
    ])
    .where(eb => eb.and({ clubId: club.id, contractId }))
    .where('date', '<', cursor ?? 'infinity')
    .groupBy('startDate')
    .orderBy('startDate', 'desc')
    .limit(sql.lit(weeksPerPage + 1))
    .execute();
  const items = rows.slice(0, weeksPerPage);
  return { items, nextCursor: rows.length > weeksPerPage ? items.at(-1)?.startDate : undefined };
}

async function listMonthTotals(
  { db, club, now }: ClubContext,
  contractId: string,
): Promise<ContractDetail['months']> {
  const getMonth = (ageMonths: number): string =>
    moment.tz(now, club.timeZone).subtract(ageMonths, 'months').format('YYYY-MM');
  const rows = await db
    .selectFrom('hourEntries')
    .select(({ fn }) => [
      fn<string>('to_char', ['date', sql.lit('YYYY-MM')]).as('month'),
      fn.sum<number>('hours').as('totalHours'),
    ])
    .where('contractId', '=', contractId)
    .where('date', '>=', `${getMonth(monthCount - 1)}-01`)
    .groupBy('month')
    .execute();
  const months = Array.from({ length: monthCount }, (_value, index) => getMonth(index));
  return months.map(month => rows.find(row => row.month === month) ?? { month, totalHours: 0 });
}

function listPastHours({ db }: ClubContext, contractId: string) {
  return db
    .selectFrom('pastContractHours')
    .select(['replacedDate', 'hoursPerWeek'])
    .where('contractId', '=', contractId)
    .orderBy('replacedDate')
    .execute();
}

/** Throws `forbidden` unless the caller is the contract's member or an admin. */
export async function getContractDetail(
  context: MemberContext,
  contractId: string,
  cursor: string | undefined,
): Promise<ContractDetail> {
  const contract = await getContract(context, contractId);
  assertAllowed(context.caller.isAdmin || contract.canLogHours, `read contract ${contractId}`);
  const [page, months, pastHours] = await Promise.all([
    loadContractWeeks(context, contractId, cursor),
    listMonthTotals(context, contractId),
    listPastHours(context, contractId),
  ]);
  const items = page.items.map(week => {
    const { hoursPerWeek } = pastHours.find(row => row.replacedDate > week.startDate) ?? contract;
    return { ...week, hoursPerWeek };
  });
  return { ...contract, ...page, items, months };
}
