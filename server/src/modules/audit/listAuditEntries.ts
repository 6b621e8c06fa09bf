import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import {
  auditActionsByCategory,
  type AuditEntry,
  type AuditLogFilter,
  type RouteOutput,
} from '@stickside/contract';

import type { ClubContext } from '../../context';
import type { Database, QueryRow } from '../../db/database';
import type { DB } from '../../db/tables';
import { containsSearchText } from '../directory/searchMembers';

const pageSize = 50;
const memberColumns = ['actorId', 'memberId', 'parentId'] as const;

const eb = expressionBuilder<DB, 'auditEntries'>();

function selectMemberName(column: (typeof memberColumns)[number]) {
  return eb
    .selectFrom('members')
    .select('members.name')
    .whereRef('members.id', '=', column)
    .where('members.status', '<>', 'deleted');
}

function selectEntries(db: Database) {
  return db
    .selectFrom('auditEntries')
    .selectAll()
    .select([
      selectMemberName('actorId').as('actorName'),
      selectMemberName('memberId').as('memberName'),
      selectMemberName('parentId').as('parentName'),
    ]);
}

/** Holds for an entry whose actor, member or parent has a name that matches `search`. */
function hasMatchingMember({ db, club }: ClubContext, search: string): Expression<SqlBool> {
  const memberIds = db
    .selectFrom('members')
    .select('members.id')
    .where('members.clubId', '=', club.id)
    .where(member => containsSearchText(member.ref('searchName'), search));
  return eb.or(memberColumns.map(column => eb(column, 'in', memberIds)));
}

function buildAuditEntry(row: QueryRow<typeof selectEntries>): AuditEntry {
  return {
    id: String(row.id),
    action: row.action,
    actorId: row.actorId,
    actorName: row.actorName ?? undefined,
    memberId: row.memberId ?? undefined,
    memberName: row.memberName ?? undefined,
    parentId: row.parentId ?? undefined,
    parentName: row.parentName ?? undefined,
    teamName: row.teamName ?? undefined,
    role: row.role ?? undefined,
    rowCount: row.rowCount ?? undefined,
    isImport: row.isImport,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listAuditEntries(
  context: ClubContext,
  { category, search, cursor }: AuditLogFilter,
): Promise<RouteOutput<'listAuditEntries'>> {
  let query = selectEntries(context.db)
    .where('clubId', '=', context.club.id)
    .orderBy('id', 'desc')
    .limit(sql.lit(pageSize + 1));
  if (category) query = query.where('action', 'in', auditActionsByCategory[category]);
  if (search) query = query.where(hasMatchingMember(context, search));
  if (cursor) query = query.where('id', '<', Number(cursor));
  const rows = await query.execute();
  const items = rows.slice(0, pageSize).map(buildAuditEntry);
  return { items, nextCursor: rows.length > pageSize ? items.at(-1)?.id : undefined };
}
