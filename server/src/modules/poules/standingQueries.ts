import type { PouleStandings, StandingRow } from '@stickside/contract';

import type { Database, Transaction } from '../../db/database';

export type UnrankedRow = Omit<StandingRow, 'pouleId' | 'position'>;

interface PouleKey {
  clubId: string;
  pouleId: string;
}

export function listStandingRows(db: Database, key: PouleKey): Promise<PouleStandings['items']> {
  return db
    .selectFrom('standingRows')
    .selectAll()
    .where(eb => eb.and(key))
    .orderBy('position')
    .execute();
}

/**
 * Stores `rows` with positions from 1. A row without `id` inherits that of the stored row with its
 * `teamName`, which someone may be editing. `lockPoule` excludes concurrent writers.
 */
export async function replaceStandingRows(
  db: Transaction,
  key: PouleKey,
  rows: UnrankedRow[],
): Promise<void> {
  const previousRows = await db
    .deleteFrom('standingRows')
    .where(eb => eb.and(key))
    .returning(['id', 'teamName'])
    .execute();
  if (rows.length === 0) return;
  const previousIds = new Map(previousRows.map(row => [row.teamName, row.id]));
  await db
    .insertInto('standingRows')
    .values(
      rows.map((row, index) => ({
        ...row,
        ...key,
        id: row.id ?? previousIds.get(row.teamName),
        position: index + 1,
      })),
    )
    .execute();
}
