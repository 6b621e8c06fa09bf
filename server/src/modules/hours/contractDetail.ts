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
