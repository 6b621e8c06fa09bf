import { formatShortFixture, splitFixtureName } from './fixtureNames';

const club = { name: 'HC Duinrand', shortName: 'Duinrand' };

describe('splitFixtureName', () => {
  it.each([
    ['Zwaluwen MO14-2', 'Zwaluwen', 'MO14-2'],
    ['De Meeuwen Heren 2', 'De Meeuwen', 'Heren 2'],
    ['Kievit Veteranen A', 'Kievit', 'Veteranen A'],
    ["Rapid '37 D1", "Rapid '37", 'D1'],
    ['The parents', 'The parents', undefined],
  ])("splits another club's team %s", (name, clubName, teamName) => {
    expect(splitFixtureName({ teamId: null, name }, club)).toEqual({ clubName, teamName });
  });

  it("splits the club's own team after the club's name, whatever the team is called", () => {
    const side = { teamId: 'team', name: 'Duinrand Trimhockey dinsdag' };

    expect(splitFixtureName(side, club).teamName).toBe('Trimhockey dinsdag');
  });
});

describe('formatShortFixture', () => {
  it("names the club's side by team and the opponent by club, in home and away order", () => {
    const home = { teamId: null, name: 'Zwaluwen MO14-2' };
    const away = { teamId: 'team', name: 'Duinrand MO14-1' };

    expect(formatShortFixture({ home, away }, club)).toBe('Zwaluwen – MO14-1');
  });
});
