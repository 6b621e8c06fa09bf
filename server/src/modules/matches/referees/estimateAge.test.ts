import { expect, it } from 'vitest';

import { estimateAge } from './estimateAge';

it.each([
  ['JO10-2', 'Boys', 10],
  ['Meisjes O14-1', 'Jeugd', 14],
  ['U16 Girls', 'Juniors', 16],
  ['Tigers', 'Under 8', 8],
  ["Mini's", 'Hockey', 12],
  ['Heren 12', 'Senioren', 30],
  ["Men's 2nd XI", 'Seniors', 30],
])('estimates a player of %s, in category %s, at %i', (name, category, expectedAge) => {
  expect(estimateAge([{ name, category }])).toBe(expectedAge);
});

it('estimates a member with a parent and no age limit as a child', () => {
  expect(estimateAge([], { hasParent: true })).toBe(12);
});
