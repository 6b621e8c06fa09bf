import type { Selectable } from 'kysely';

import type { Club } from '@stickside/contract';

import { getPublicFileUrl } from '../../access/fileUrls';
import type { ClubContext } from '../../context';
import type { Database, QueryRow, Transaction } from '../../db/database';
import type { Clubs } from '../../db/tables';
import { requireFound } from '../../errors';

export const clubColumns = [
  'clubs.id',
  'clubs.name',
  'clubs.shortName',
  'clubs.address',
  'clubs.logoFileId',
  'clubs.timeZone',
  'clubs.privacyPolicyUrl',
  'clubs.hasChatModule',
  'clubs.hasHoursModule',
  'clubs.hasFoodModule',
] as const;

function selectClubs(db: Database) {
  return db.selectFrom('clubs').select(clubColumns);
}

export function buildClub(row: QueryRow<typeof selectClubs>): Club {
  return {
    id: row.id,
    name: row.name,
    shortName: row.shortName,
    address: row.address,
    logoUrl: row.logoFileId && getPublicFileUrl(row.logoFileId, 'list'),
    timeZone: row.timeZone,
    privacyPolicyUrl: row.privacyPolicyUrl,
    modules: { chat: row.hasChatModule, hours: row.hasHoursModule, food: row.hasFoodModule },
  };
}

export async function getClub(db: Database, clubId: string): Promise<Club> {
  const row = await selectClubs(db).where('id', '=', clubId).executeTakeFirst();
  return buildClub(requireFound(row, `club ${clubId}`));
}

export async function listClubs(db: Database): Promise<Club[]> {
  const rows = await selectClubs(db)
    .orderBy(eb => eb.fn('lower', ['name']))
    .execute();
  return rows.map(buildClub);
}

/** Locks the club's row, without blocking rows that reference it. */
export function lockClub({ db, club }: ClubContext<Transaction>): Promise<Selectable<Clubs>> {
  return db
    .selectFrom('clubs')
    .selectAll()
    .where('id', '=', club.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
