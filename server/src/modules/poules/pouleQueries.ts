import { jsonArrayFrom } from 'kysely/helpers/postgres';

import { compareNames, type PouleSummary } from '@stickside/contract';

import type { ClubContext } from '../../http/context';
import { requireFound } from '../../http/HttpError';

/** Returns the club's poules in natural order, or only the one with `pouleId`. */
export async function listPoules(
  { db, caller }: ClubContext,
  pouleId?: string,
): Promise<PouleSummary[]> {
  const poules = await db
    .selectFrom('poules')
    .select(eb => [
      'id',
      'name',
      'rankingRule',
      jsonArrayFrom(
        eb
          .selectFrom('teams')
          .select(['teams.id', 'teams.name'])
          .whereRef('teams.clubId', '=', 'poules.clubId')
          .whereRef('teams.pouleId', '=', 'poules.id')
          .where('teams.isArchived', '=', false)
          .orderBy('teams.name'),
      ).as('teams'),
      eb
        .selectFrom('standingRows')
        .select(eb.fn.countAll<number>().as('rowCount'))
        .whereRef('standingRows.pouleId', '=', 'poules.id')
        .$asScalar()
        .$notNull()
        .as('rowCount'),
    ])
    .where(eb => eb.and({ clubId: caller.club.id, id: pouleId }))
    .execute();
  return poules.sort((first, second) => compareNames(first.name, second.name));
}

export async function getPoule(context: ClubContext, pouleId: string): Promise<PouleSummary> {
  const [poule] = await listPoules(context, pouleId);
  return requireFound(poule, `poule ${pouleId}`);
}

/** Returns the poule, and makes other writers of its table wait for the current transaction. */
export async function lockPoule(context: ClubContext, pouleId: string): Promise<PouleSummary> {
  await context.db
    .selectFrom('poules')
    .select('id')
    .where(eb => eb.and({ clubId: context.caller.club.id, id: pouleId }))
    .forNoKeyUpdate()
    .execute();
  return getPoule(context, pouleId);
}
