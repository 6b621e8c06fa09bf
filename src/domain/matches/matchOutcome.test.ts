import { getMatchOutcome } from './matchOutcome';

function buildMatch(
  homeTeamId: string | null,
  awayTeamId: string | null,
  scoreHome: number,
  scoreAway: number,
) {
  return {
    status: 'played' as const,
    fixture: {
      home: { teamId: homeTeamId, name: 'Home' },
      away: { teamId: awayTeamId, name: 'Away' },
    },
    scoreHome,
    scoreAway,
  };
}

it.each([
  ['a home win', buildMatch('a', null, 2, 0), 'a', 'won'],
  ['a home defeat', buildMatch('a', null, 0, 1), 'a', 'lost'],
  ['an away win', buildMatch(null, 'a', 1, 4), 'a', 'won'],
  ['an away defeat, for the club', buildMatch(null, 'a', 2, 1), undefined, 'lost'],
  ['a goalless draw', buildMatch('a', null, 0, 0), 'a', 'drawn'],
  ['a match of two club teams, for the away side', buildMatch('a', 'b', 3, 0), 'b', 'lost'],
  ['a match of two club teams, for the club', buildMatch('a', 'b', 3, 0), undefined, undefined],
  ['a match of other clubs', buildMatch(null, null, 3, 0), undefined, undefined],
  [
    'a cancelled match',
    { ...buildMatch('a', null, 3, 0), status: 'cancelled' as const },
    'a',
    undefined,
  ],
])('returns the outcome of %s', (_name, match, teamId, expectedOutcome) => {
  expect(getMatchOutcome(match, teamId)).toBe(expectedOutcome);
});
