import type { DrinkKind, PotEntry, PotEntryInput, PotPrices } from '@stickside/contract';

export type EntryValues = Omit<PotEntryInput, 'id' | 'teamId'>;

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

/** Whether `now` is before `voidableUntil`, which is null when the user may not void the entry. */
export function isVoidable({ voidableUntil }: Pick<PotEntry, 'voidableUntil'>, now: Date): boolean {
  return voidableUntil !== null && now < new Date(voidableUntil);
}

/** Ignores `note`, which a retry updates, and `expectedPriceCents`, which only an unsaved entry needs. */
export function isSameEntry(first: EntryValues, second: EntryValues): boolean {
  const keys = ['memberId', 'kind', 'units', 'amountCents'] as const;
  return keys.every(key => first[key] === second[key]);
}
