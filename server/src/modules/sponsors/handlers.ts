import type { sponsorRoutes } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import { requireFound } from '../../errors';
import type { RouteHandlers } from '../../http/legacyContext';
import { assertUsableFile } from '../files/assertUsableFile';
import { getSponsor, listSponsors } from './sponsorQueries';

export const sponsorHandlers: RouteHandlers<typeof sponsorRoutes> = {
  listSponsors: async context => ({ items: await listSponsors(context) }),

  async createSponsor(context) {
    const { db, caller, body } = context;
    await assertUsableFile(context, body.imageFileId, 'sponsor');
    const values = { ...body, clubId: caller.club.id };
    const { id } = await insertIdempotently(db, 'sponsors', values, []);
    return getSponsor(context, id);
  },

  async updateSponsor(context) {
    const { db, caller, params, body } = context;
    const key = { id: params.id, clubId: caller.club.id };
    await assertUsableFile(context, body.imageFileId, 'sponsor');
    await db
      .updateTable('sponsors')
      // `key` keeps the statement valid when `body` is empty.
      .set({ ...body, ...key })
      .where(eb => eb.and(key))
      .execute();
    return getSponsor(context, params.id);
  },

  async deleteSponsor({ db, caller, params }) {
    const deletedRow = await db
      .deleteFrom('sponsors')
      .where(eb => eb.and({ id: params.id, clubId: caller.club.id }))
      .returning('id')
      .executeTakeFirst();
    requireFound(deletedRow, `sponsor ${params.id}`);
  },
};
