import { compareByName, type PouleSummary } from '@stickside/contract';

import { definePreparedQuery } from '../../db/database';
import { buildJsonListSql } from '../../db/sqlFragments';
import { requireFound } from '../../errors';
import type { ClubContext } from '../../http/legacyContext';

const teamsSql = buildJsonListSql(
  'select id, name from teams where poule_id = poules.id and not is_archived order by name',
);

const clubPoulesSql = `
  select id, name, ranking_rule as "rankingRule", ${teamsSql} as teams,
    (select count(*) from standing_rows where poule_id = poules.id) as "rowCount"
  from poules where club_id = $1`;

const selectPoules = definePreparedQuery<[clubId: string], PouleSummary>(
  'selectPoules',
  clubPoulesSql,
);

const selectPoule = definePreparedQuery<[clubId: string, pouleId: string], PouleSummary>(
  'selectPoule',
  `${clubPoulesSql} and id = $2`,
);

/** Returns the club's poules in natural order. */
export async function listPoules({ db, caller }: ClubContext): Promise<PouleSummary[]> {
  const poules = await selectPoules(db, caller.club.id);
  return poules.sort(compareByName);
}

export async function getPoule(
  { db, caller }: ClubContext,
  pouleId: string,
): Promise<PouleSummary> {
  const [poule] = await selectPoule(db, caller.club.id, pouleId);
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
