import { describe, expect, it } from 'vitest';

import { createRandom } from '@dev/seed/createRandom';

import { assignFamilies, type RotaMatch, type Turn } from './assignFamilies';

const weekMs = 7 * 24 * 60 * 60 * 1000;

function createSeason(familyCount: number, matchCount: number) {
  const familyIds = Array.from({ length: familyCount }, (_, index) => `family-${index}`);
  const matches = Array.from({ length: matchCount }, (_, index) => ({
    startsAtMs: index * weekMs,
    availableFamilyIds: familyIds,
  }));
  return { familyIds, matches };
}

function createTurns(match: RotaMatch, titleKey: string, count: number): Turn[] {
  return Array.from({ length: count }, () => ({ match, titleKey }));
}

function listWeekIndices(turns: Turn[], familyId: string) {
  return turns
    .filter(turn => turn.familyId === familyId)
    .map(turn => turn.match.startsAtMs / weekMs);
}

function getCountDifference(turns: Turn[], familyIds: string[]) {
  const counts = familyIds.map(familyId => listWeekIndices(turns, familyId).length);
  return Math.max(...counts) - Math.min(...counts);
}

function getMinWeekGap(turns: Turn[], familyId: string) {
  const weeks = listWeekIndices(turns, familyId);
  return Math.min(...weeks.map((week, index) => week - (weeks[index - 1] ?? -Infinity)));
}

function assignRandomSeason(seed: number, { hasAbsences = false } = {}) {
  const { pickInteger } = createRandom(seed * 104_729);
  const { familyIds, matches } = createSeason(1 + pickInteger(18), 1 + pickInteger(22));
  const slots = ['driver', 'fruit', 'laundry'].map(title => ({ title, count: pickInteger(6) }));
  const turns = matches.flatMap(match => {
    if (hasAbsences) match.availableFamilyIds = familyIds.filter(() => pickInteger(4) > 0);
    return slots.flatMap(({ title, count }) =>
      pickInteger(3) > 0 ? createTurns(match, title, count) : [],
    );
  });
  assignFamilies(turns, []);
  return { familyIds, matches, turns };
}

describe('in 300 seeded seasons', () => {
  const seeds = Array.from({ length: 300 }, (_, index) => index + 1);

  it("the families' totals differ by at most one when all are available", () => {
    for (const seed of seeds) {
      const { familyIds, turns } = assignRandomSeason(seed);

      expect(getCountDifference(turns, familyIds), `seed=${seed}`).toBeLessThanOrEqual(1);
    }
  });

  it('a family has two turns in a match only when each available family has one', () => {
    for (const seed of seeds) {
      const { matches, turns } = assignRandomSeason(seed, { hasAbsences: true });

      const differences = matches.map(match =>
        getCountDifference(
          turns.filter(turn => turn.match === match),
          match.availableFamilyIds,
        ),
      );
      expect(Math.max(...differences), `seed=${seed}`).toBeLessThanOrEqual(1);
    }
  });

  it('only an available family gets a turn', () => {
    const turns = seeds.flatMap(seed => assignRandomSeason(seed, { hasAbsences: true }).turns);

    expect(
      turns.filter(
        ({ match, familyId }) => familyId && !match.availableFamilyIds.includes(familyId),
      ),
    ).toEqual([]);
  });
});

it('keeps the two turns of each of 15 families at least three weeks apart', () => {
  const { familyIds, matches } = createSeason(15, 10);
  const turns = matches.flatMap((match, index) => [
    ...createTurns(match, 'driver', index % 2 === 0 ? 4 : 0),
    ...createTurns(match, 'fruit', 1),
  ]);

  assignFamilies(turns, []);

  expect(familyIds.map(id => listWeekIndices(turns, id).length)).toEqual(Array(15).fill(2));
  expect(Math.min(...familyIds.map(id => getMinWeekGap(turns, id)))).toBeGreaterThanOrEqual(3);
});

it('spreads the turns of a family that has had fewer than the others', () => {
  const { familyIds, matches } = createSeason(7, 9);
  const pastMatch = { startsAtMs: -20 * weekMs, availableFamilyIds: [] };
  const existingTurns = familyIds
    .slice(1)
    .flatMap(familyId => createTurns(pastMatch, 'fruit', 2).map(turn => ({ ...turn, familyId })));
  const turns = matches.flatMap(match => createTurns(match, 'fruit', 1));

  assignFamilies(turns, existingTurns);

  expect(listWeekIndices(turns, 'family-0')).toHaveLength(3);
  expect(getMinWeekGap(turns, 'family-0')).toBeGreaterThanOrEqual(3);
});

it('gives an equal share to a family that is unavailable at the end', () => {
  const { matches } = createSeason(2, 4);
  for (const match of matches.slice(2)) match.availableFamilyIds = ['family-0'];
  const turns = matches.flatMap(match => createTurns(match, 'fruit', 1));

  assignFamilies(turns, []);

  expect(listWeekIndices(turns, 'family-1')).toEqual([0, 1]);
});
