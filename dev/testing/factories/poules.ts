import type { Insertable, Selectable } from 'kysely';

import type { Poules } from '@server/db/tables';
import type { UnrankedRow } from '@server/modules/poules/standingQueries';
import { calculatePoints } from '@stickside/contract';

import type { TestTeam } from './clubs';

/** Creates a poule in which `team` plays. */
export async function createPoule(
  team: TestTeam,
  overrides: Partial<Insertable<Poules>> = {},
): Promise<Selectable<Poules>> {
  const { db } = team.club;
  const poule = await db
    .insertInto('poules')
    .values({ clubId: team.clubId, name: '1st class, poule C', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  await db.updateTable('teams').set({ pouleId: poule.id }).where('id', '=', team.id).execute();
  return poule;
}

/** Returns a row whose `played` and `points` are derived from `won`, `drawn` and `lost`. */
export function buildStandingRow(
  teamName: string,
  overrides: Partial<UnrankedRow> = {},
): UnrankedRow {
  const row = { won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0, ...overrides };
  const played = row.won + row.drawn + row.lost;
  return { teamName, teamId: null, played, points: calculatePoints(row), ...row };
}

/** Creates a poule in which `team` plays, with `rows` as its standings. */
export async function createStandings(
  team: TestTeam,
  rows: UnrankedRow[],
): Promise<Selectable<Poules>> {
  const poule = await createPoule(team);
  const key = { clubId: team.clubId, pouleId: poule.id };
  for (const [index, row] of rows.entries()) {
    await team.club.db
      .insertInto('standingRows')
      .values({ ...row, ...key, position: index + 1 })
      .execute();
  }
  return poule;
}
