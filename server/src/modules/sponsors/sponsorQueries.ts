import type { Selectable } from 'kysely';

import { compareByName, type Sponsor } from '@stickside/contract';

import { getPublicFileUrl } from '../../access/fileUrls';
import type { Sponsors } from '../../db/tables';
import { requireFound } from '../../errors';
import type { ClubContext } from '../../http/legacyContext';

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
