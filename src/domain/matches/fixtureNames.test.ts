import { getShortFixtureSegments, splitAtLongWords, splitFixtureName } from './fixtureNames';

const club = { name: 'HC Duinrand', shortName: 'Duinrand' };

describe('splitFixtureName', () => {
  it.each([
    ['Zwaluwen MO14-2', 'Zwaluwen', 'MO14-2'],
    ['De Meeuwen Heren 2', 'De Meeuwen', 'Heren 2'],
    ['Kievit Veteranen A', 'Kievit', 'Veteranen A'],
    ["Rapid '37 D1", "Rapid '37", 'D1'],
    ['Hampstead & Westminster Ladies 3', 'Hampstead & Westminster', 'Ladies 3'],
    ["Old Georgians Men's 2nd XI", 'Old Georgians', "Men's 2nd XI"],
    ['Surbiton U14 Girls', 'Surbiton', 'U14 Girls'],
    ['MHC De Reigers MO14 1', 'MHC De Reigers', 'MO14 1'],
    ['The parents', 'The parents', undefined],
  ])("splits another club's team %s", (name, clubName, teamName) => {
    expect(splitFixtureName({ teamId: null, name }, club)).toEqual({ clubName, teamName });
  });

  it("splits the club's own team after the club's name, whatever the team is called", () => {
    const side = { teamId: 'team', name: 'Duinrand Trimhockey dinsdag' };

    expect(splitFixtureName(side, club).teamName).toBe('Trimhockey dinsdag');
  });
});

describe('getShortFixtureSegments', () => {
  it("names the club's side by team and the opponent by club, in home and away order", () => {
    const home = { teamId: null, name: 'Zwaluwen MO14-2' };
    const away = { teamId: 'team', name: 'Duinrand MO14-1' };

    expect(getShortFixtureSegments({ home, away }, club)).toEqual([
      { text: 'Zwaluwen', isTruncatable: true },
      { text: '–', isTruncatable: false },
      { text: 'MO14-1', isTruncatable: false },
    ]);
  });

  it('keeps both teams of an internal match whole', () => {
    const home = { teamId: 'first', name: 'Duinrand MO14-1' };
    const away = { teamId: 'second', name: 'Duinrand MO14-2' };

    expect(getShortFixtureSegments({ home, away }, club)).toEqual([
      { text: 'MO14-1 – MO14-2', isTruncatable: false },
    ]);
  });
});

describe('splitAtLongWords', () => {
  it.each([
    ['De Meeuwen', ['De Meeuwen']],
    ['Hampstead & Westminster', ['Hampstead &', 'Westminster']],
    ['Klein-Zwitserland', ['Klein-', 'Zwitserland']],
  ])('splits "%s" into %j', (name, expectedTexts) => {
    expect(splitAtLongWords(name).map(({ text }) => text)).toEqual(expectedTexts);
  });

  it('sets isTruncatable only on a segment of one word', () => {
    expect(splitAtLongWords('Amsterdamsche Hockey Club')).toEqual([
      { text: 'Amsterdamsche', isTruncatable: true },
      { text: 'Hockey Club', isTruncatable: false },
    ]);
  });
});
