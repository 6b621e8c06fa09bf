import type { StandingRow } from '@stickside/contract';

import type { Database, Transaction } from '../../db/database';

export type UnrankedRow = Omit<StandingRow, 'pouleId' | 'position'>;

interface PouleKey {
  clubId: string;
  pouleId: string;
}

export function listStandingRows(db: Database, key: PouleKey): Promise<StandingRow[]> {
  return db
    .selectFrom('standingRows')
    .selectAll()
    .where(eb => eb.and(key))
    .orderBy('position')
    .execute();
}

/** Stores `rows` with positions from 1. `lockPoule` excludes concurrent writers. */
export async function replaceStandingRows(
  db: Transaction,
  key: PouleKey,
  rows: UnrankedRow[],
): Promise<void> {
  await db
    .deleteFrom('standingRows')
    .where(eb => eb.and(key))
    .execute();
  if (rows.length === 0) return;
  await db
    .insertInto('standingRows')
    .values(rows.map((row, index) => ({ ...row, ...key, position: index + 1 })))
    .execute();
}
