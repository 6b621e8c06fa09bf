import type { Selectable } from 'kysely';

import { compareByName, type Sponsor } from '@stickside/contract';

import { getPublicFileUrl } from '../../access/fileUrls';
import type { ClubContext } from '../../context';
import type { Sponsors } from '../../db/tables';
import { requireFound } from '../../errors';

function buildSponsor(row: Selectable<Sponsors>): Sponsor {
  return { ...row, imageUrl: getPublicFileUrl(row.imageFileId, 'list') };
}

export async function listSponsors({ db, club }: ClubContext): Promise<Sponsor[]> {
  const rows = await db
    .selectFrom('sponsors')
    .selectAll()
    .where('clubId', '=', club.id)
    .orderBy('id')
    .execute();
  return rows.sort(compareByName).map(buildSponsor);
}

export async function getSponsor({ db, club }: ClubContext, id: string): Promise<Sponsor> {
  const row = await db
    .selectFrom('sponsors')
    .selectAll()
    .where(eb => eb.and({ id, clubId: club.id }))
    .executeTakeFirst();
  return buildSponsor(requireFound(row, `sponsor ${id}`));
}
