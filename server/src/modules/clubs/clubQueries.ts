import type { Club } from '@stickside/contract';

import { definePreparedQuery, type Database } from '../../db/database';
import { requireFound } from '../../http/HttpError';
import { getPublicFileUrl } from '../files/fileUrls';

export type ClubRecord = Omit<Club, 'logoUrl'> & { logoFileId: string | null };

/** Selects a `ClubRecord` from the table `clubs`. */
export const clubRecordSql = `json_build_object(
  'id', clubs.id,
  'name', clubs.name,
  'shortName', clubs.short_name,
  'address', clubs.address,
  'logoFileId', clubs.logo_file_id,
  'timeZone', clubs.time_zone,
  'privacyPolicyUrl', clubs.privacy_policy_url,
  'modules', json_build_object(
    'chat', clubs.has_chat_module, 'hours', clubs.has_hours_module, 'food', clubs.has_food_module)
)`;

const selectClub = definePreparedQuery<[clubId: string], { club: ClubRecord }>(
  'selectClub',
  `select ${clubRecordSql} as club from clubs where id = $1`,
);

const selectClubs = definePreparedQuery<[], { club: ClubRecord }>(
  'selectClubs',
  `select ${clubRecordSql} as club from clubs order by lower(name)`,
);

export function buildClub({ logoFileId, ...club }: ClubRecord): Club {
  return { ...club, logoUrl: logoFileId && getPublicFileUrl(logoFileId, 'list') };
}

export async function getClub(db: Database, clubId: string): Promise<Club> {
  const [row] = await selectClub(db, clubId);
  return buildClub(requireFound(row, `club ${clubId}`).club);
}

export async function listClubs(db: Database): Promise<Club[]> {
  const rows = await selectClubs(db);
  return rows.map(row => buildClub(row.club));
}
