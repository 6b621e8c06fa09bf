import type { TeamRole } from '@stickside/contract';

import type { BaseContext, ChangeContext } from '../../context';
import type { Database } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import type { AuditAction } from '../../db/tables';
import { writeInBatches } from '../../db/writeInBatches';
import type { RoleKey } from '../directory/RoleKey';

export interface AuditEntryInput {
  action: AuditAction;
  /** The member whom the change concerns; of a parent link, the child. */
  memberId?: string;
  parentId?: string;
  /** The team must exist, because the entry stores its name. */
  teamId?: string;
  role?: TeamRole;
  /** The data rows of an imported file, or the number of invited members. */
  rowCount?: number;
}

async function getTeamNames(db: Database, teamIds: string[]): Promise<Map<string, string>> {
  if (teamIds.length === 0) return new Map();
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name'])
    .where('id', '=', matchAnyId([...new Set(teamIds)]))
    .execute();
  return new Map(teams.map(({ id, name }) => [id, name]));
}

/** Adds `entries` to the club's log in their order, with the caller as actor. A job records nothing. */
export async function recordAuditEntries(
  { db, club, caller, now, isImport = false }: ChangeContext,
  entries: AuditEntryInput[],
): Promise<void> {
  if (!caller) return;
  const teamNames = await getTeamNames(
    db,
    entries.flatMap(({ teamId }) => teamId ?? []),
  );
  const rows = entries.map(({ action, memberId, parentId, teamId, role, rowCount }) => ({
    clubId: club.id,
    action,
    actorId: caller.memberId,
    memberId,
    parentId,
    teamName: teamId && teamNames.get(teamId),
    role,
    rowCount,
    isImport,
    createdAt: now,
  }));
  await writeInBatches(rows, batch => db.insertInto('auditEntries').values(batch));
}

export function recordRoleEntries(
  context: ChangeContext,
  action: 'roleAdded' | 'roleEnded',
  roles: RoleKey[],
): Promise<void> {
  return recordAuditEntries(
    context,
    roles.map(role => ({ ...role, action })),
  );
}

/** Deletes the entries that are more than a year old. */
export async function deleteExpiredAuditEntries({ db, now }: BaseContext): Promise<void> {
  const retentionStart = new Date(now);
  retentionStart.setUTCFullYear(now.getUTCFullYear() - 1);
  await db.deleteFrom('auditEntries').where('createdAt', '<', retentionStart).execute();
}
