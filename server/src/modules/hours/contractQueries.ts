import { compareNames, type Contract } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { requireFound } from '../../errors';
import type { MemberContext } from '../../http/legacyContext';
import { getWeekStartDate } from '../../localDates';
import { buildFileLink, type FileRow } from '../files/buildFileLink';
import { canLogHours } from './permissions';

type ContractRow = Omit<Contract, 'fileUrl' | 'document' | 'canLogHours'> & {
  file: FileRow | null;
};

const selectContracts = definePreparedQuery<
  [clubId: string, weekStartDate: string, contractId?: string, memberId?: string],
  ContractRow
>(
  'selectContracts',
  `select
    contracts.id, member_id as "memberId", members.name as "memberName", title,
    hours_per_week as "hoursPerWeek",
    (select json_build_object('id', id, 'name', name, 'mediaType', media_type, 'isPublic', is_public)
      from files where id = contracts.file_id) as file,
    (select coalesce(sum(hours), 0) from hour_entries
      where contract_id = contracts.id and date between $2::date and $2::date + 6) as "currentWeekHours",
    exists (select from hour_entries where contract_id = contracts.id) as "hasHours"
  from contracts join members on members.id = member_id
  where contracts.club_id = $1
    and ($3::uuid is null or contracts.id = $3) and ($4::uuid is null or member_id = $4)`,
);

/** Returns the club's contracts that match `filter`, by member name and title. */
export async function loadContracts(
  context: MemberContext,
  filter: { id?: string; memberId?: string },
): Promise<Contract[]> {
  const { db, caller, now } = context;
  const weekStartDate = getWeekStartDate(now, caller.club.timeZone);
  const rows = await selectContracts(db, caller.club.id, weekStartDate, filter.id, filter.memberId);
  return rows
    .map(row => {
      const document = row.file && buildFileLink(context, row.file);
      const fileUrl = document?.url ?? null;
      return { ...row, document, fileUrl, canLogHours: canLogHours(caller, row) };
    })
    .sort(
      (first, second) =>
        compareNames(first.memberName, second.memberName) ||
        compareNames(first.title, second.title),
    );
}

export async function getContract(context: MemberContext, id: string): Promise<Contract> {
  const [contract] = await loadContracts(context, { id });
  return requireFound(contract, `contract ${id}`);
}

/** Returns the contract's member, who cannot change until the transaction ends. */
export async function lockContract(
  { db, caller }: MemberContext,
  id: string,
): Promise<{ memberId: string }> {
  const contract = await db
    .selectFrom('contracts')
    .select('memberId')
    .where(eb => eb.and({ clubId: caller.club.id, id }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return requireFound(contract, `contract ${id}`);
}
