import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import { idSchema, nilUuid, playerRoles, splitSearchTerms } from '@stickside/contract';

import type { ClubContext } from '../../context';
import { matchAnyRow } from '../../db/expressions';
import { createFieldError } from '../../errors';

export const memberPageSize = 50;

interface MemberSortKey {
  searchName: string;
  id: string;
}

/** A cursor is the `id` of a page's last member, followed by their `searchName`. */
export function parseMemberCursor(cursor = nilUuid): MemberSortKey {
  const idResult = idSchema.safeParse(cursor.slice(0, nilUuid.length));
  if (!idResult.success) throw createFieldError('cursor', 'invalid');
  return { searchName: cursor.slice(nilUuid.length), id: idResult.data };
}

/** Cuts `rows`, selected with a limit of `memberPageSize + 1`, to one page and its `nextCursor`. */
export function sliceMemberPage<Row extends MemberSortKey>(
  rows: Row[],
): { rows: Row[]; nextCursor?: string } {
  const lastRow = rows.length > memberPageSize ? rows[memberPageSize - 1] : undefined;
  return {
    rows: rows.slice(0, memberPageSize),
    nextCursor: lastRow && lastRow.id + lastRow.searchName,
  };
}

export function normalizeSearchText(text: Expression<string> | string): Expression<string> {
  return sql`normalize_search_text(${text})`;
}

/** Holds when `normalizedText` contains each term of `search`. A subquery runs once for all rows. */
export function containsSearchText(
  normalizedText: Expression<string>,
  search: string,
): Expression<SqlBool> {
  const conditions = splitSearchTerms(search).map(
    term => sql<SqlBool>`strpos(${normalizedText}, (select ${normalizeSearchText(term)})) > 0`,
  );
  return expressionBuilder().and(conditions);
}

/**
 * Returns up to `memberPageSize + 1` active members: those whose name matches `search`, or else the
 * players of the teams that do.
 */
export async function searchMemberIds(
  { db, club }: ClubContext,
  search: string,
): Promise<string[]> {
  const members = db
    .selectFrom('members')
    .select('id')
    .where(eb => eb.and({ clubId: club.id, status: 'active' }))
    .orderBy('searchName')
    .orderBy('id')
    .limit(sql.lit(memberPageSize + 1));
  const nameMatches = await members
    .where(eb => containsSearchText(eb.ref('searchName'), search))
    .execute();
  if (nameMatches.length > 0) return nameMatches.map(({ id }) => id);

  const playerIds = db
    .selectFrom('teams')
    .innerJoin('teamRoles', 'teamRoles.teamId', 'teams.id')
    .select('memberId')
    .where('teams.clubId', '=', club.id)
    .where('isArchived', '=', false)
    .where('role', 'in', playerRoles)
    .where(eb => containsSearchText(normalizeSearchText(eb.ref('teams.name')), search));
  const teamMatches = await members.where('id', '=', matchAnyRow(playerIds)).execute();
  return teamMatches.map(({ id }) => id);
}
