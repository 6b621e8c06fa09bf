import type { PotPrices } from '@stickside/contract';

import type { MemberContext } from '../../http/legacyContext';

export async function getPotPrices(
  { db, caller }: MemberContext,
  teamId: string,
): Promise<PotPrices> {
  const prices = await db
    .selectFrom('potPrices')
    .select(['beerCents', 'lemonadeCents'])
    .where(eb => eb.and({ clubId: caller.club.id, teamId }))
    .executeTakeFirst();
  return prices ?? { beerCents: null, lemonadeCents: null };
}

export async function savePotPrices(
  { db, caller }: MemberContext,
  teamId: string,
  prices: PotPrices,
): Promise<void> {
  await db
    .insertInto('potPrices')
    .values({ clubId: caller.club.id, teamId, ...prices })
    .onConflict(conflict => conflict.column('teamId').doUpdateSet(prices))
    .execute();
}
