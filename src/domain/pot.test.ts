import { isVoidable, listDrinks } from './pot';

describe('listDrinks', () => {
  it('omits a drink whose price is null, but not one whose price is 0', () => {
    expect(listDrinks({ beerCents: null, lemonadeCents: 0 })).toEqual([
      { kind: 'lemonade', priceCents: 0 },
    ]);
  });
});

describe('isVoidable', () => {
  it.each([
    ['2027-03-11T12:00:01Z', true],
    ['2027-03-11T12:00:00Z', false],
    [null, false],
  ])('with the deadline %s returns %s at noon', (voidableUntil, expectedResult) => {
    expect(isVoidable({ voidableUntil }, new Date('2027-03-11T12:00:00Z'))).toBe(expectedResult);
  });
});
