import { addUnits } from './potRound';

it('limits the units of each member to 24', () => {
  const drinks = [{ memberId: 'first', kind: 'beer' as const, units: 24, expectedPriceCents: 150 }];

  const result = addUnits(drinks, { kind: 'beer', priceCents: 150 }, ['first', 'second'], 1);

  expect(result.map(drink => drink.units)).toEqual([24, 1]);
});
