import { getScoreOutcome, type ActivitySummary, type MatchOutcome } from '@stickside/contract';

type ScoredMatch = Pick<ActivitySummary, 'status' | 'fixture' | 'scoreHome' | 'scoreAway'>;

/**
 * Returns the outcome of a played match for the team `teamId`. Without `teamId` it is the outcome
 * for the club, which a match between two of its teams does not have.
 */
export function getMatchOutcome(
  { status, fixture, scoreHome, scoreAway }: ScoredMatch,
  teamId?: string,
): MatchOutcome | undefined {
  if (status !== 'played' || !fixture || scoreHome === undefined || scoreAway === undefined)
    return undefined;
  const [isHome, isAway] = [fixture.home, fixture.away].map(side =>
    teamId ? side.teamId === teamId : side.teamId !== null,
  );
  if (isHome === isAway) return undefined;
  return isHome ? getScoreOutcome(scoreHome, scoreAway) : getScoreOutcome(scoreAway, scoreHome);
}
