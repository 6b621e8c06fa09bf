import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { compareByName, type PouleSummary } from '@stickside/contract';

import type { ClubContext } from '../../context';
import type { Transaction } from '../../db/database';
import { countRows } from '../../db/expressions';
import { requireFound } from '../../errors';

function selectPoules({ db, club }: ClubContext) {
  return db
    .selectFrom('poules')
    .select(['id', 'name', 'rankingRule'])
    .select(eb => [
      jsonArrayFrom(
        eb
          .selectFrom('teams')
          .select(['teams.id', 'teams.name'])
          .whereRef('teams.pouleId', '=', 'poules.id')
          .where('teams.isArchived', '=', false)
          .orderBy('teams.name'),
      ).as('teams'),
      countRows(eb.selectFrom('standingRows').whereRef('pouleId', '=', 'poules.id')).as('rowCount'),
    ])
    .where('clubId', '=', club.id);
}

/** Returns the club's poules in natural order. */
export async function listPoules(context: ClubContext): Promise<PouleSummary[]> {
  const poules = await selectPoules(context).execute();
  return poules.sort(compareByName);
}

export async function getPoule(context: ClubContext, pouleId: string): Promise<PouleSummary> {
  const poule = await selectPoules(context).where('id', '=', pouleId).executeTakeFirst();
  return requireFound(poule, `poule ${pouleId}`);
}

/** Locks and returns a poule of the club, or throws `notFound`. */
export async function lockPoule(
  context: ClubContext<Transaction>,
  pouleId: string,
): Promise<PouleSummary> {
  await context.db
    .selectFrom('poules')
    .select('id')
    .where(eb => eb.and({ clubId: context.club.id, id: pouleId }))
    .forNoKeyUpdate()
    .execute();
  return getPoule(context, pouleId);
}
