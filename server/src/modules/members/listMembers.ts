import { idSchema, nilUuid } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { assertAllowed, createFieldError } from '../../errors';
import type { RouteContext, RouteResult } from '../../http/legacyContext';
import { buildSearchConditionSql, memberPageSize } from '../directory/searchMembers';
import { buildMemberListItem, memberColumnsSql, type MemberRecord } from './memberRecord';

type SortKey = [searchName: string, id: string];

// The subquery searches the index alone, so only the page's rows are read from the table.
const selectMemberPage = definePreparedQuery<
  [clubId: string, includeDeactivated: boolean, search: string, ...previousKey: SortKey],
  MemberRecord & { cursor: string }
>(
  'selectMemberPage',
  `select ${memberColumnsSql}, id || search_name as cursor
  from members
  where id = any(array(
    select id from members
    where club_id = $1 and (status = 'active' or ($2 and status = 'deactivated'))
      and ${buildSearchConditionSql('search_name', '$3')}
      and (search_name, id) > ($4, $5)
    order by search_name, id limit ${memberPageSize + 1}
  ))
  order by search_name, id`,
);

/** A cursor is the id of a page's last member, followed by their `search_name`. */
function parseSortKey(cursor = nilUuid): SortKey {
  const idResult = idSchema.safeParse(cursor.slice(0, nilUuid.length));
  if (!idResult.success) throw createFieldError('cursor', 'invalid');
  return [cursor.slice(nilUuid.length), idResult.data];
}

export async function listMembers(
  context: RouteContext<'listMembers'>,
): Promise<RouteResult<'listMembers'>> {
  const { db, caller, query } = context;
  const { search = '', includeDeactivated = false } = query;
  assertAllowed(caller.isAdmin || !includeDeactivated, 'list deactivated members');
  const sortKey = parseSortKey(query.cursor);
  const rows = await selectMemberPage(db, caller.club.id, includeDeactivated, search, ...sortKey);
  return {
    items: rows.slice(0, memberPageSize).map(row => buildMemberListItem(context, row)),
    nextCursor: rows.length > memberPageSize ? rows[memberPageSize - 1]?.cursor : undefined,
  };
}
