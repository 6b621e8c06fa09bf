import { isTeamManager, type PotPrices, type RouteOutput } from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { assertAllowed } from '../../errors';
import { getAudienceTeam } from '../directory/teamQueries';

export async function getPotPrices({ db, club }: ClubContext, teamId: string): Promise<PotPrices> {
  const prices = await db
    .selectFrom('potPrices')
    .select(['beerCents', 'lemonadeCents'])
    .where(eb => eb.and({ clubId: club.id, teamId }))
    .executeTakeFirst();
  return prices ?? { beerCents: null, lemonadeCents: null };
}

export async function setPotPrices(
  context: MemberContext,
  teamId: string,
  prices: Partial<PotPrices>,
): Promise<RouteOutput<'setPotPrices'>> {
  const { db, club, caller } = context;
  await getAudienceTeam(context, teamId);
  assertAllowed(isTeamManager(caller, teamId), `set the prices of team ${teamId}`);
  return db
    .insertInto('potPrices')
    .values({ clubId: club.id, teamId, ...prices })
    .onConflict(conflict => conflict.column('teamId').doUpdateSet({ ...prices, teamId }))
    .returning(['teamId', 'beerCents', 'lemonadeCents'])
    .executeTakeFirstOrThrow();
}
