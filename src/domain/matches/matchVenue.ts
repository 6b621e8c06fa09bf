import type { ActivitySummary } from '@stickside/contract';

/** An internal match is at home for both teams. A match between other clubs has no venue. */
export function getMatchVenue({ fixture }: ActivitySummary): 'home' | 'away' | undefined {
  if (fixture?.home.teamId) return 'home';
  return fixture?.away.teamId ? 'away' : undefined;
}
