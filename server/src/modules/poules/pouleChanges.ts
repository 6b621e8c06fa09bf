import type { Poule, PouleInput } from '@stickside/contract';

import type { ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { insertIdempotently } from '../../db/insertIdempotently';
import { getPoule, lockPoule } from './pouleQueries';
import { rankRows } from './ranking';
import { listStandingRows, replaceStandingRows } from './standingQueries';

export async function createPoule(
  context: ClubContext,
  input: PouleInput & { id?: string },
): Promise<Poule> {
  const { db, club } = context;
  const { id } = await insertIdempotently(db, 'poules', { ...input, clubId: club.id }, []);
  return getPoule(context, id);
}

export async function updatePoule(
  context: ClubContext<Transaction>,
  pouleId: string,
  changes: Partial<PouleInput>,
): Promise<Poule> {
  const { db, club } = context;
  const poule = await lockPoule(context, pouleId);
  const { name = poule.name, rankingRule = poule.rankingRule } = changes;
  await db.updateTable('poules').set({ name, rankingRule }).where('id', '=', pouleId).execute();
  if (rankingRule !== poule.rankingRule) {
    // Both rules leave the same teams tied, so their stored head-to-head order stays valid.
    const key = { clubId: club.id, pouleId };
    await replaceStandingRows(db, key, rankRows(await listStandingRows(db, key), rankingRule));
  }
  return { id: poule.id, name, rankingRule };
}

export async function deletePoule(context: ClubContext, pouleId: string): Promise<void> {
  const poule = await getPoule(context, pouleId);
  await context.db.deleteFrom('poules').where('id', '=', poule.id).execute();
}
