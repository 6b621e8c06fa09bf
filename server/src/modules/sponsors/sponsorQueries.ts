import type { Selectable } from 'kysely';

import { compareByName, type Sponsor } from '@stickside/contract';

import type { Sponsors } from '../../db/tables';
import type { ClubContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';
import { getPublicFileUrl } from '../files/fileUrls';

function buildSponsor(row: Selectable<Sponsors>): Sponsor {
  return { ...row, imageUrl: getPublicFileUrl(row.imageFileId, 'list') };
}

export async function listSponsors({ db, caller }: ClubContext): Promise<Sponsor[]> {
  const rows = await db
    .selectFrom('sponsors')
    .selectAll()
    .where('clubId', '=', caller.club.id)
    .orderBy('id')
    .execute();
  return rows.sort(compareByName).map(buildSponsor);
}

export async function getSponsor({ db, caller }: ClubContext, id: string): Promise<Sponsor> {
  const row = await db
    .selectFrom('sponsors')
    .selectAll()
    .where(eb => eb.and({ id, clubId: caller.club.id }))
    .executeTakeFirst();
  return buildSponsor(requireFound(row, `sponsor ${id}`));
}
