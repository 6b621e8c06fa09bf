import type {
  DrinkKind,
  PotEntry,
  PotEntryInput,
  PotPrices,
  PotRoundInput,
} from '@stickside/contract';

type EntryValues = Omit<PotEntryInput, 'id' | 'teamId'>;

/** The body of a request that logs one entry or a round. */
export type PotInput = PotEntryInput | PotRoundInput;
export type PotValues = EntryValues | Pick<PotRoundInput, 'drinks'>;

export interface Drink {
  kind: DrinkKind;
  priceCents: number;
}

export const drinkKinds: readonly DrinkKind[] = ['beer', 'lemonade'];

/** Returns the drinks that have a price, which can be zero. */
export function listDrinks(prices: PotPrices): Drink[] {
  return drinkKinds.flatMap(kind => {
    const priceCents = prices[`${kind}Cents`];
    return priceCents === null ? [] : { kind, priceCents };
  });
}

/** Whether `now` is before `voidableUntil`, which is null when the user may not void the entry. */
export function isVoidable({ voidableUntil }: Pick<PotEntry, 'voidableUntil'>, now: Date): boolean {
  return voidableUntil !== null && now < new Date(voidableUntil);
}

export function isRound(values: PotValues): values is Pick<PotRoundInput, 'drinks'> {
  return 'drinks' in values;
}

function listEntryValues(values: PotValues): EntryValues[] {
  return isRound(values) ? values.drinks : [values];
}

/** Returns a deposit's amount, or the cost of drinks at their `expectedPriceCents`. */
export function calculateTotalCents(values: PotValues): number {
  return listEntryValues(values).reduce(
    (totalCents, { units = 1, expectedPriceCents = 0, amountCents }) =>
      totalCents + (amountCents ?? units * expectedPriceCents),
    0,
  );
}

function getFingerprint(values: PotValues): string {
  return listEntryValues(values)
    .map(({ memberId, kind, units, amountCents }) => [memberId, kind, units, amountCents].join())
    .sort()
    .join(';');
}

/** Ignores `note`, which a retry updates, and `expectedPriceCents`, which only an unsaved entry needs. */
export function hasSameEntries(first: PotValues, second: PotValues): boolean {
  return getFingerprint(first) === getFingerprint(second);
}
