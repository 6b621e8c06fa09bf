import { expect, it } from 'vitest';

import type { Difference } from './findDifferences';
import { formatDifferences } from './formatDifferences';

const offsetBox: Difference = {
  type: 'offset',
  componentPath: 'HeroTeamLink > View',
  text: 'Dames 1',
  mismatches: [{ property: 'top', expected: -12, actual: 1 / 3 }],
};

it('names the box with its expected and actual values', () => {
  expect(formatDifferences([offsetBox]).split('\n')).toEqual([
    '  offset: HeroTeamLink > View "Dames 1"',
    '    top: expected -12.0 (browser), actual 0.3 (Yoga)',
  ]);
});

it('lists a collapsed box before an offset box', () => {
  expect(formatDifferences([offsetBox, { ...offsetBox, type: 'collapsed' }])).toMatch(
    /^ {2}collapsed/,
  );
});

it('counts the differences after the tenth', () => {
  expect(formatDifferences(Array(13).fill(offsetBox))).toMatch(/and 3 more$/);
});
