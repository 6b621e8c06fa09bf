import { describe, expect, it } from 'vitest';

import { matchesSearch } from './names';

describe('matchesSearch', () => {
  it.each(['Daan Wit', 'Wit Daan', 'Wit, Daan de', 'dewit', '\u200eDaan\u00a0W', ' '])(
    'finds Daan de Wit by %j',
    searchText => {
      expect(matchesSearch('Daan de Wit', searchText)).toBe(true);
    },
  );

  it.each([
    ['Bjørn Østergaard', 'bjorn oster'],
    ['Łukasz Wałęsa', 'lukasz walesa'],
    ['Elif Yılmaz', 'yilmaz'],
    ['Đorđe Petrović', 'dorde'],
  ])('finds %s by "%s", as the server does', (text, searchText) => {
    expect(matchesSearch(text, searchText)).toBe(true);
  });

  it.each([
    ['Daan Smit', 'Daan Wit'],
    ['MO14-2', 'MO14 1'],
    ['Heren 21', 'Heren 1'],
  ])('does not find %s by "%s"', (text, searchText) => {
    expect(matchesSearch(text, searchText)).toBe(false);
  });
});
