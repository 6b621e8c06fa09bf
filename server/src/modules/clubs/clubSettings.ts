import type { ClubSettings } from '@stickside/contract';

import { ApplicationError } from '../../errors';
import type { MemberContext, RouteContext } from '../../http/legacyContext';
import { getClub, lockClub } from '../directory/clubQueries';
import { assertUsableFile } from '../files/assertUsableFile';
import { recomputeLocalDates } from './recomputeLocalDates';
import { resolveTimeZone } from './timeZones';

function assertOwnClub({ caller }: MemberContext, clubId: string): void {
  if (clubId !== caller.club.id) {
    throw new ApplicationError('notFound', `club ${clubId} is not the caller's club`);
  }
}

export async function getClubSettings(
  context: RouteContext<'getClubSettings'>,
): Promise<ClubSettings> {
  const { db, params } = context;
  assertOwnClub(context, params.id);
  const adminFields = await db
    .selectFrom('clubs')
    .select(['logoFileId', 'foodOrderingUrl', 'foodVideoId'])
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow();
  return { ...(await getClub(db, params.id)), ...adminFields };
}

export async function updateClub(context: RouteContext<'updateClub'>): Promise<ClubSettings> {
  const { db, params, body } = context;
  const { modules, ...fields } = body;
  assertOwnClub(context, params.id);
  const { id: clubId, timeZone: oldZone } = await lockClub(context);
  await assertUsableFile(context, fields.logoFileId, 'logo');
  const newZone = fields.timeZone ? await resolveTimeZone(db, fields.timeZone) : oldZone;
  await db
    .updateTable('clubs')
    .set({
      ...fields,
      timeZone: newZone,
      hasChatModule: modules?.chat,
      hasHoursModule: modules?.hours,
      hasFoodModule: modules?.food,
    })
    .where('id', '=', clubId)
    .execute();
  if (newZone !== oldZone) await recomputeLocalDates(db, { clubId, oldZone, newZone });
  return getClubSettings(context);
}
