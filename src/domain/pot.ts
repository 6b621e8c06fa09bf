import type { DrinkKind, PotEntry, PotPrices } from '@stickside/contract';

export interface Drink {
  kind: DrinkKind;
  priceCents: number;
}

/** Returns the drinks that have a price, which can be zero. */
export function listDrinks(prices: PotPrices): Drink[] {
  return (['beer', 'lemonade'] as const).flatMap(kind => {
    const priceCents = prices[`${kind}Cents`];
    return priceCents === null ? [] : { kind, priceCents };
  });
}

/** The server grants the right; `now` only ends it for an entry that was cached before its deadline. */
export function isVoidable({ voidableUntil }: Pick<PotEntry, 'voidableUntil'>, now: Date): boolean {
  return voidableUntil !== null && now < new Date(voidableUntil);
}
