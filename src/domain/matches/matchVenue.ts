import { getVenue, type ActivitySummary } from '@stickside/contract';

/** Like `getVenue`, but undefined for a match between other clubs and for other activities. */
export function getMatchVenue({ fixture }: ActivitySummary): 'home' | 'away' | undefined {
  if (!fixture || (!fixture.home.teamId && !fixture.away.teamId)) return undefined;
  return getVenue(fixture);
}

export function isAwayMatch(activity: ActivitySummary): boolean {
  return getMatchVenue(activity) === 'away';
}
