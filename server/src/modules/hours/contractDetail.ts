import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { ContractDetail } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { assertAllowed } from '../../errors';
import { getContract } from './contractQueries';

const weeksPerPage = 12;

/** Returns a page of whole weeks. `cursor` is the Monday of the previous page's oldest week. */
async function loadContractWeeks(
  { db, club }: ClubContext,
  contractId: string,
  cursor: string | undefined,
): Promise<Pick<ContractDetail, 'items' | 'nextCursor'>> {
  const rows = await db
    .selectFrom('hourEntries')
    .select(({ fn, ref }) => [
      sql<string>`date_trunc('week', ${ref('date')}::timestamp)::date`.as('startDate'),
      sql<number>`extract(week from ${fn.min('date')})`.as('weekNumber'),
      fn.sum<number>('hours').as('totalHours'),
      fn
        .jsonAgg(
          jsonBuildObject({
            id: ref('id'),
            contractId: ref('contractId'),
            date: ref('date'),
            hours: ref('hours'),
            note: ref('note'),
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

/** Throws `forbidden` unless the caller is the contract's member or an admin. */
export async function getContractDetail(
  context: MemberContext,
  contractId: string,
  cursor: string | undefined,
): Promise<ContractDetail> {
  const contract = await getContract(context, contractId);
  assertAllowed(context.caller.isAdmin || contract.canLogHours, `read contract ${contractId}`);
  return { ...contract, ...(await loadContractWeeks(context, contractId, cursor)) };
}
