import { calculatePoints, type Poule, type PouleStandings } from '@stickside/contract';

import { insertIdempotently } from '../../db/insertIdempotently';
import type { RouteContext } from '../../http/legacyContext';
import { assertCanEditStandings } from './permissions';
import { getPoule, lockPoule } from './pouleQueries';
import { rankRows } from './ranking';
import { listStandingRows, replaceStandingRows } from './standingQueries';

export async function createPoule(context: RouteContext<'createPoule'>): Promise<Poule> {
  const { db, caller, body } = context;
  const values = { ...body, clubId: caller.club.id };
  const { id } = await insertIdempotently(db, 'poules', values, []);
  return getPoule(context, id);
}

export async function updatePoule(context: RouteContext<'updatePoule'>): Promise<Poule> {
  const { db, caller, params, body } = context;
  const poule = await lockPoule(context, params.id);
  const { name = poule.name, rankingRule = poule.rankingRule } = body;
  await db.updateTable('poules').set({ name, rankingRule }).where('id', '=', poule.id).execute();
  if (rankingRule !== poule.rankingRule) {
    // Both rules leave the same teams tied, so their stored head-to-head order stays valid.
    const key = { clubId: caller.club.id, pouleId: poule.id };
    await replaceStandingRows(db, key, rankRows(await listStandingRows(db, key), rankingRule));
  }
  return { id: poule.id, name, rankingRule };
}

export async function replacePouleStandings(
  context: RouteContext<'replacePouleStandings'>,
): Promise<PouleStandings> {
  const { db, caller, params, body } = context;
  const poule = await lockPoule(context, params.id);
  assertCanEditStandings(caller, poule);
  const rows = body.items.map(row => ({
    ...row,
    teamId: row.teamId ?? null,
    played: row.won + row.drawn + row.lost,
    points: row.points ?? calculatePoints(row),
  }));
  const key = { clubId: caller.club.id, pouleId: poule.id };
  await replaceStandingRows(db, key, rankRows(rows, poule.rankingRule));
  return { poule, teams: poule.teams, items: await listStandingRows(db, key) };
}
