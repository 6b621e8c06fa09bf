import { describe, expect, it } from 'vitest';

import { importTexts } from '@ui/shared/i18n/texts/imports';

import { matchFormat } from './matches/matchFormat';
import { memberFormat } from './members/memberFormat';
import { pouleFormat } from './poules/pouleFormat';

describe.each(['en', 'nl'] as const)('the headers that the app lists in %s', language => {
  it.each([
    ['memberName', memberFormat],
    ['memberDetails', memberFormat],
    ['parents', memberFormat],
    ['fixture', matchFormat],
    ['matchDetails', matchFormat],
    ['results', pouleFormat],
    ['standings', pouleFormat],
  ] as const)('are understood for %s', (groupName, format) => {
    const listedHeaders = importTexts[language].headers[groupName].split(', ');

    expect(Object.values(format.headersByField).flat()).toEqual(
      expect.arrayContaining(listedHeaders),
    );
  });
});
