import type { Insertable, Selectable } from 'kysely';

import type { NewsItems, Sponsors } from '@server/db/tables';

import type { TestClub } from './clubs';
import { createFile } from './files';

export function createNewsItem(
  club: TestClub,
  overrides: Partial<Insertable<NewsItems>> = {},
): Promise<Selectable<NewsItems>> {
  const defaults = { title: 'New turf', body: 'Pitch 1 is closed.', publishedAt: club.clock.now() };
  return club.db
    .insertInto('newsItems')
    .values({ clubId: club.id, ...defaults, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createSponsor(
  club: TestClub,
  overrides: Partial<Insertable<Sponsors>> = {},
): Promise<Selectable<Sponsors>> {
  const imageFileId = overrides.imageFileId ?? (await createFile(club, 'sponsor')).id;
  const defaults = { name: 'Fietsen van Dijk', linkUrl: 'https://example.org/bikes' };
  return club.db
    .insertInto('sponsors')
    .values({ clubId: club.id, imageFileId, ...defaults, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}
