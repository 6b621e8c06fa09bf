import { sql } from 'kysely';

import { idSchema, nilUuid, type RouteOutput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { matchAnyRow } from '../../db/expressions';
import { assertAllowed, createFieldError } from '../../errors';
import { containsSearchText, memberPageSize } from '../directory/searchMembers';
import { buildMemberListItem, isListedMember, selectMemberRecords } from './memberListQueries';

interface MemberListOptions {
  search?: string;
  includeDeactivated?: boolean;
  cursor?: string;
}

/** A cursor is the `id` of a page's last member, followed by their `searchName`. */
function parseSortKey(cursor = nilUuid): { searchName: string; id: string } {
  const idResult = idSchema.safeParse(cursor.slice(0, nilUuid.length));
  if (!idResult.success) throw createFieldError('cursor', 'invalid');
  return { searchName: cursor.slice(nilUuid.length), id: idResult.data };
}

export async function listMembers(
  context: MemberContext,
  { search = '', includeDeactivated = false, cursor }: MemberListOptions,
): Promise<RouteOutput<'listMembers'>> {
  const { db, club, caller } = context;
  assertAllowed(caller.isAdmin || !includeDeactivated, 'list deactivated members');
  const { searchName, id } = parseSortKey(cursor);
  // This subquery searches the index alone, so only the page's rows are read from the table.
  const pageIds = db
    .selectFrom('members')
    .select('id')
    .where(isListedMember(club, includeDeactivated))
    .where(eb => containsSearchText(eb.ref('searchName'), search))
    .where(eb => eb(eb.refTuple('searchName', 'id'), '>', eb.tuple(searchName, id)))
    .orderBy('searchName')
    .orderBy('id')
    .limit(sql.lit(memberPageSize + 1));
  const rows = await selectMemberRecords(db)
    .where('id', '=', matchAnyRow(pageIds))
    .orderBy('searchName')
    .orderBy('id')
    .execute();
  const lastRow = rows.length > memberPageSize ? rows[memberPageSize - 1] : undefined;
  return {
    items: rows.slice(0, memberPageSize).map(row => buildMemberListItem(context, row)),
    nextCursor: lastRow && lastRow.id + lastRow.searchName,
  };
}
