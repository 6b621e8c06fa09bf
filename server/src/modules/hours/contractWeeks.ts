import type { ContractDetail, ContractWeek } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import type { MemberContext } from '../../http/legacyContext';

const weeksPerPage = 12;

const selectContractWeeks = definePreparedQuery<
  [clubId: string, contractId: string, beforeDate?: string],
  ContractWeek
>(
  'selectContractWeeks',
  `select
    date_trunc('week', date::timestamp)::date as "startDate",
    extract(week from date) as "weekNumber",
    sum(hours) as "totalHours",
    json_agg(json_build_object(
      'id', id, 'contractId', contract_id, 'date', date, 'hours', hours, 'note', note
    ) order by date desc, sequence_number desc) as entries
  from hour_entries
  where club_id = $1 and contract_id = $2 and date < coalesce($3::date, 'infinity')
  group by "startDate", "weekNumber"
  order by "startDate" desc
  limit ${weeksPerPage + 1}`,
);

/** Returns a page of whole weeks. `cursor` is the Monday of the previous page's oldest week. */
export async function loadContractWeeks(
  { db, caller }: MemberContext,
  contractId: string,
  cursor: string | undefined,
): Promise<Pick<ContractDetail, 'items' | 'nextCursor'>> {
  const rows = await selectContractWeeks(db, caller.club.id, contractId, cursor);
  const items = rows.slice(0, weeksPerPage);
  return { items, nextCursor: rows.length > weeksPerPage ? items.at(-1)?.startDate : undefined };
}
