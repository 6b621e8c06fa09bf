import {
  calculatePoints,
  maxStandingRowCount,
  type PouleStandings,
  type SingleStandingRow,
} from '@stickside/contract';

import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { createFieldError, requireFound } from '../../errors';
import { linkClubTeams } from './linkClubTeams';
import { lockEditablePoule } from './permissions';
import { rankRows } from './ranking';
import { listStandingRows, replaceStandingRows, type UnrankedRow } from './standingQueries';
import { buildUnrankedRow, loadStandings } from './standings';

type Context = MemberContext<Transaction>;

async function lockStandings(context: Context, pouleId: string): Promise<PouleStandings> {
  return loadStandings(context, await lockEditablePoule(context, pouleId));
}

async function lockStandingsOfRow(context: Context, rowId: string): Promise<PouleStandings> {
  const row = await context.db
    .selectFrom('standingRows')
    .select('pouleId')
    .where(eb => eb.and({ id: rowId, clubId: context.club.id }))
    .executeTakeFirst();
  return lockStandings(context, requireFound(row, `standing row ${rowId}`).pouleId);
}

function buildRow({
  deductedPoints = 0,
  ...row
}: SingleStandingRow & { id?: string }): UnrankedRow {
  return buildUnrankedRow({ ...row, points: calculatePoints(row) - deductedPoints });
}

function assertUniqueRow(fields: Partial<SingleStandingRow>, otherRows: UnrankedRow[]): void {
  for (const fieldName of ['teamName', 'teamId'] as const) {
    const value = fields[fieldName]?.toLowerCase();
    if (value && otherRows.some(row => row[fieldName]?.toLowerCase() === value)) {
      throw createFieldError(fieldName, 'duplicate');
    }
  }
}

async function saveRows(
  { db, club }: Context,
  { poule, teams }: PouleStandings,
  rows: UnrankedRow[],
): Promise<PouleStandings> {
  const key = { clubId: club.id, pouleId: poule.id };
  await replaceStandingRows(db, key, rankRows(rows, poule.rankingRule));
  return { poule, teams, items: await listStandingRows(db, key) };
}

export async function createStandingRow(
  context: Context,
  pouleId: string,
  input: SingleStandingRow & { id?: string },
): Promise<PouleStandings> {
  const { db, club } = context;
  const standings = await lockStandings(context, pouleId);
  const { items } = standings;
  const row = { ...buildRow(input), clubId: club.id, pouleId, position: items.length + 1 };
  const { id, isInserted } = await insertIdempotently(db, 'standingRows', row, ['pouleId']);
  if (!isInserted) return standings;
  if (items.length >= maxStandingRowCount) {
    throw createFieldError('teamName', `tooMany:${maxStandingRowCount}`);
  }
  assertUniqueRow(input, items);
  const addedRows = await linkClubTeams(context, [{ ...row, id }], items);
  return saveRows(context, standings, [...items, ...addedRows]);
}

/** Without `changes.deductedPoints`, the row keeps its deduction. */
export async function updateStandingRow(
  context: Context,
  rowId: string,
  changes: Partial<SingleStandingRow>,
): Promise<PouleStandings> {
  const standings = await lockStandingsOfRow(context, rowId);
  const { items } = standings;
  const row = requireFound(
    items.find(item => item.id === rowId),
    `standing row ${rowId}`,
  );
  const otherRows = items.filter(item => item !== row);
  assertUniqueRow(changes, otherRows);
  let editedRows = [
    buildRow({ ...row, deductedPoints: calculatePoints(row) - row.points, ...changes }),
  ];
  if (changes.teamName) editedRows = await linkClubTeams(context, editedRows, otherRows);
  return saveRows(
    context,
    standings,
    items.flatMap(item => (item === row ? editedRows : item)),
  );
}

export async function deleteStandingRow(context: Context, rowId: string): Promise<void> {
  const standings = await lockStandingsOfRow(context, rowId);
  await saveRows(
    context,
    standings,
    standings.items.filter(item => item.id !== rowId),
  );
}
