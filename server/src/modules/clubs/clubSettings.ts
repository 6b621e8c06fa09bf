import { isOrderingUrlAllowed, type ClubChanges, type ClubSettings } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { ApplicationError, createFieldError } from '../../errors';
import { buildClub, clubColumns, lockClub } from '../directory/clubQueries';
import { assertUsableFile } from '../files/assertUsableFile';
import { isRenamed, renameStandingRows } from '../teams/renameStandingRows';
import { recomputeLocalDates } from './recomputeLocalDates';
import { resolveTimeZone } from './timeZones';

function assertOwnClub({ club }: ClubContext, clubId: string): void {
  if (clubId !== club.id) {
    throw new ApplicationError('notFound', `club ${clubId} is not the caller's club`);
  }
}

export async function getClubSettings(context: ClubContext, clubId: string): Promise<ClubSettings> {
  assertOwnClub(context, clubId);
  const row = await context.db
    .selectFrom('clubs')
    .select([...clubColumns, 'foodOrderingUrl', 'foodVideoId'])
    .where('id', '=', clubId)
    .executeTakeFirstOrThrow();
  const { logoFileId, foodOrderingUrl, foodVideoId } = row;
  return { ...buildClub(row), logoFileId, foodOrderingUrl, foodVideoId };
}

export async function updateClub(
  context: MemberContext<Transaction>,
  clubId: string,
  { modules, ...fields }: ClubChanges,
): Promise<ClubSettings> {
  const { db } = context;
  assertOwnClub(context, clubId);
  const savedClub = await lockClub(context);
  const oldZone = savedClub.timeZone;
  const { foodOrderingUrl: savedOrderingUrl } = await getClubSettings(context, clubId);
  if (!isOrderingUrlAllowed(fields.foodOrderingUrl, savedOrderingUrl)) {
    throw createFieldError('foodOrderingUrl', 'insecureUrl');
  }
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
  if (isRenamed(savedClub, fields)) await renameStandingRows(context);
  if (newZone !== oldZone) await recomputeLocalDates(context, { oldZone, newZone });
  return getClubSettings(context, clubId);
}
