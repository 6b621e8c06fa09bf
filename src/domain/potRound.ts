import {
  compareByName,
  maxDrinkUnits,
  type DrinkKind,
  type Pot,
  type PotMember,
  type PotPrices,
  type RoundDrink,
} from '@stickside/contract';

import type { Drink } from './pot';

export type RoundMember = PotMember & { name: string };

/** Splits the team's current members by `presentMemberIds`. Each list is ordered by name. */
export function groupRoundMembers({
  members,
  presentMemberIds = [],
}: Pot): Record<'present' | 'others', RoundMember[]> {
  const currentMembers = members
    .filter((member): member is RoundMember => !member.hasLeft && member.name !== null)
    .sort(compareByName);
  return {
    present: currentMembers.filter(({ memberId }) => presentMemberIds.includes(memberId)),
    others: currentMembers.filter(({ memberId }) => !presentMemberIds.includes(memberId)),
  };
}

/** `members` omits a former member whose balance is zero. */
export function hasLeftTeam({ members }: Pot, memberId: string): boolean {
  return members.find(member => member.memberId === memberId)?.hasLeft ?? true;
}

/** Counts the units of `kind` for `memberId`, or for everyone without it. */
export function countUnits(drinks: RoundDrink[], kind: DrinkKind, memberId?: string): number {
  return drinks
    .filter(drink => drink.kind === kind && (!memberId || drink.memberId === memberId))
    .reduce((unitCount, drink) => unitCount + drink.units, 0);
}

/** Adds `unitChange` to each member's units, up to `maxDrinkUnits`. A drink without units is removed. */
export function addUnits(
  drinks: RoundDrink[],
  { kind, priceCents }: Drink,
  memberIds: string[],
  unitChange: number,
): RoundDrink[] {
  const otherDrinks = drinks.filter(
    drink => drink.kind !== kind || !memberIds.includes(drink.memberId),
  );
  const changedDrinks = memberIds.map(memberId => ({
    memberId,
    kind,
    units: Math.min(countUnits(drinks, kind, memberId) + unitChange, maxDrinkUnits),
    expectedPriceCents: priceCents,
  }));
  return [...otherDrinks, ...changedDrinks.filter(drink => drink.units > 0)];
}

/** Sets each `expectedPriceCents` from `prices`. A drink whose price is null keeps its value. */
export function applyPrices(drinks: RoundDrink[], prices: PotPrices): RoundDrink[] {
  return drinks.map(drink => ({
    ...drink,
    expectedPriceCents: prices[`${drink.kind}Cents`] ?? drink.expectedPriceCents,
  }));
}
