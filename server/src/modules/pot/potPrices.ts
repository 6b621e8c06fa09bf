import {
  isTeamManager,
  type DrinkKind,
  type PotPrices,
  type RouteOutput,
} from '@stickside/contract';

import type { ClubContext, MemberContext } from '../../context';
import { ApplicationError, assertAllowed } from '../../errors';
import { getAudienceTeam } from '../directory/teamQueries';

export async function getPotPrices({ db, club }: ClubContext, teamId: string): Promise<PotPrices> {
  const prices = await db
    .selectFrom('potPrices')
    .select(['beerCents', 'lemonadeCents'])
    .where(eb => eb.and({ clubId: club.id, teamId }))
    .executeTakeFirst();
  return prices ?? { beerCents: null, lemonadeCents: null };
}

/** Returns the price of one unit of `kind`. Throws when it is null or differs from `expectedPriceCents`. */
export function requirePrice(
  prices: PotPrices,
  { kind, expectedPriceCents }: { kind: DrinkKind; expectedPriceCents?: number },
): number {
  const priceCents = prices[`${kind}Cents`];
  if (priceCents === null) {
    throw new ApplicationError('drinkPriceMissing', `the team has no price for kind ${kind}`);
  }
  if (expectedPriceCents !== undefined && expectedPriceCents !== priceCents) {
    throw new ApplicationError(
      'drinkPriceChanged',
      `kind ${kind} has priceCents=${priceCents}, received expectedPriceCents=${expectedPriceCents}`,
      { priceCents },
    );
  }
  return priceCents;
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
