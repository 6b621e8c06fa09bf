import { getFixtureName } from '@stickside/contract';

import type { ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { getClub } from '../directory/clubQueries';

interface Names {
  name: string;
  shortName: string | null;
}

export function isRenamed(
  saved: Names,
  { name = saved.name, shortName = saved.shortName }: Partial<Names>,
): boolean {
  return name !== saved.name || shortName !== saved.shortName;
}

/** Gives the rows that link to team `teamId`, or without it to any team, the saved club and team name. */
export async function renameStandingRows(
  { db, club: { id: clubId } }: ClubContext<Transaction>,
  teamId?: string,
): Promise<void> {
  // An edit of one row rewrites its whole table, under the lock of its poule.
  await db
    .selectFrom('poules')
    .select('id')
    .where('clubId', '=', clubId)
    .forNoKeyUpdate()
    .execute();
  const club = await getClub(db, clubId);
  const rows = await db
    .selectFrom('standingRows')
    .innerJoin('teams', 'teams.id', 'standingRows.teamId')
    .select(['standingRows.id', 'teams.name', 'teams.shortName'])
    .where(eb => (teamId ? eb('teams.id', '=', teamId) : eb('teams.clubId', '=', clubId)))
    .execute();
  for (const { id, ...team } of rows) {
    await db
      .updateTable('standingRows')
      .set({ teamName: getFixtureName(club, team) })
      .where('id', '=', id)
      .execute();
  }
}
