import { sql, type Expression } from 'kysely';

import type { RouteOutput } from '@stickside/contract';

import type { MemberContext } from '../../context';
import { matchAnyRow } from '../../db/expressions';
import { assertAllowed } from '../../errors';
import {
  containsSearchText,
  memberPageSize,
  parseMemberCursor,
  sliceMemberPage,
} from '../directory/searchMembers';
import { buildMemberListItem, isListedMember, selectMemberRecords } from './memberListQueries';

interface MemberListOptions {
  search?: string;
  includeDeactivated?: boolean;
  cursor?: string;
  /** Limits the list to the members that this subquery selects. */
  candidateIds?: Expression<{ memberId: string }>;
}

export async function listMembers(
  context: MemberContext,
  { search = '', includeDeactivated = false, cursor, candidateIds }: MemberListOptions,
): Promise<RouteOutput<'listMembers'>> {
  const { db, club, caller } = context;
  assertAllowed(caller.isAdmin || !includeDeactivated, 'list deactivated members');
  const { searchName, id } = parseMemberCursor(cursor);
  // This subquery searches the index alone, so only the page's rows are read from the table.
  let pageIds = db
    .selectFrom('members')
    .select('id')
    .where(isListedMember(club, includeDeactivated))
    .where(eb => containsSearchText(eb.ref('searchName'), search))
    .where(eb => eb(eb.refTuple('searchName', 'id'), '>', eb.tuple(searchName, id)))
    .orderBy('searchName')
    .orderBy('id')
    .limit(sql.lit(memberPageSize + 1));
  if (candidateIds) pageIds = pageIds.where('id', '=', matchAnyRow(candidateIds));
  const members = await selectMemberRecords(db)
    .where('id', '=', matchAnyRow(pageIds))
    .orderBy('searchName')
    .orderBy('id')
    .execute();
  const { rows, nextCursor } = sliceMemberPage(members);
  return { items: rows.map(row => buildMemberListItem(context, row)), nextCursor };
}
