import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openMatch } from '@dev/testing/openScreens';
import { press } from '@dev/testing/TestApp';
import type { MatchComparison } from '@stickside/contract';

const standing = { position: 2, teamCount: 12, won: 5, drawn: 1, lost: 2 };
const previousMatch = {
  id: createFixtureId(),
  startsAt: getLocalInstant('2026-10-10T12:00'),
  isHome: false,
  isPractice: false,
  goalsFor: 1,
  goalsAgainst: 2,
};

function openComparison(overrides: Partial<MatchComparison>) {
  return openMatch({
    comparison: { home: { recentOutcomes: [] }, away: { recentOutcomes: [] }, ...overrides },
  });
}

describe('the Form section', () => {
  it("shows the club's position and last results", async () => {
    await openComparison({ home: { standing, recentOutcomes: ['won', 'drawn', 'lost'] } });

    expect(screen.getByText('2nd')).toBeVisible();
    expect(screen.getByLabelText('Last results, oldest first: Won, Drawn, Lost')).toHaveTextContent(
      'WDL',
    );
  });

  it("shows the opponent's position and record", async () => {
    await openComparison({ away: { standing, recentOutcomes: [] } });

    expect(screen.getByText('2nd')).toBeVisible();
    expect(screen.getByLabelText('5 won, 1 drawn, 2 lost')).toHaveTextContent('5 W · 1 D · 2 L');
  });

  it('has no row for a team of which nothing is known', async () => {
    await openComparison({ home: { recentOutcomes: ['won'] } });

    expect(screen.getByText('Duinrand D2')).toBeVisible();
    expect(screen.queryByText('Zwaluwen D3')).toBeNull();
  });

  it('is hidden when nothing is known', async () => {
    await openComparison({});

    expect(screen.queryByRole('heading', { name: 'Form' })).toBeNull();
  });

  it("shows the previous match's score, venue and date", async () => {
    await openComparison({ previousMatch });

    expect(screen.getByText('Last time: lost 1–2')).toBeVisible();
    expect(screen.getByText('Away · 10 October 2026')).toBeVisible();
  });

  it('opens the previous match', async () => {
    const { app } = await openComparison({ previousMatch });

    await press(/Last time/);

    expect(app.server.getRequests('getMatch').at(-1)?.params).toEqual({ id: previousMatch.id });
  });

  it('returns from the previous match to this one', async () => {
    await openComparison({ previousMatch });
    await press(/Last time/);

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Form' })).toBeVisible();
  });
});
