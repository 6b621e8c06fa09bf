import type { Sponsor, SponsorInput } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { insertIdempotently } from '../../db/insertIdempotently';
import { requireFound } from '../../errors';
import { assertUsableFile } from '../files/assertUsableFile';
import { getSponsor } from './sponsorQueries';

export async function createSponsor(
  context: MemberContext,
  input: SponsorInput & { id?: string },
): Promise<Sponsor> {
  const { db, club } = context;
  await assertUsableFile(context, input.imageFileId, 'sponsor');
  const { id } = await insertIdempotently(db, 'sponsors', { ...input, clubId: club.id }, []);
  return getSponsor(context, id);
}

export async function updateSponsor(
  context: MemberContext,
  sponsorId: string,
  changes: Partial<SponsorInput>,
): Promise<Sponsor> {
  const { db, club } = context;
  const key = { id: sponsorId, clubId: club.id };
  await assertUsableFile(context, changes.imageFileId, 'sponsor');
  await db
    .updateTable('sponsors')
    // `key` keeps the statement valid when `changes` is empty.
    .set({ ...changes, ...key })
    .where(eb => eb.and(key))
    .execute();
  return getSponsor(context, sponsorId);
}

export async function deleteSponsor({ db, club }: ClubContext, sponsorId: string): Promise<void> {
  const deletedRow = await db
    .deleteFrom('sponsors')
    .where(eb => eb.and({ id: sponsorId, clubId: club.id }))
    .returning('id')
    .executeTakeFirst();
  requireFound(deletedRow, `sponsor ${sponsorId}`);
}
