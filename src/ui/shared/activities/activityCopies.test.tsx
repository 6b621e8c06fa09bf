import { act, screen } from '@testing-library/react-native';

import { buildMatchDetail } from '@dev/fakeServer/fixtures/matches';
import { clubFixture, memberFixture } from '@dev/fakeServer/fixtures/session';
import { pressMenuAction } from '@dev/testing/openScreens';
import { advanceTimers, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';
import type { MatchDetail } from '@stickside/contract';

const match = buildMatchDetail({ canCancel: true });
const cancelledMatch: MatchDetail = { ...match, status: 'cancelled' };
const answeredMatch = { ...match, attendanceCounts: { present: 2, absent: 0, unknown: 10 } };

function setServerMatch({ server }: TestApp, serverMatch: MatchDetail) {
  server.respond('getHome', {
    club: clubFixture,
    member: memberFixture,
    items: [serverMatch],
    unknownTeamIds: [],
  });
  server.respond('listMatches', { items: [serverMatch] });
  server.respond('getMatch', serverMatch);
}

async function launchApp() {
  const app = new TestApp();
  setServerMatch(app, match);
  await app.launch();
  return app;
}

const openDetail = () => press(/Zwaluwen D3/);

describe.each([
  ['2 present', answeredMatch],
  ['Cancelled', cancelledMatch],
])('a match that changes to "%s" on the server', (text, changedMatch) => {
  const expectedText = new RegExp(text);

  it('updates a reopened detail after Home has been refreshed', async () => {
    const app = await launchApp();
    await openDetail();
    await press('Back');
    setServerMatch(app, changedMatch);

    await pullToRefresh();
    await openDetail();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('updates the open detail when Home refetches in the background', async () => {
    const app = await launchApp();
    await openDetail();
    setServerMatch(app, changedMatch);

    act(() => app.services.appLifecycle.foregroundChanged.emit(false));
    act(() => app.services.appLifecycle.foregroundChanged.emit(true));
    await advanceTimers(50);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('updates Home after the detail has been opened', async () => {
    const app = await launchApp();
    setServerMatch(app, changedMatch);

    await openDetail();
    await press('Back');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('a paged list', () => {
  it('is refetched after a conflicting detail has been fetched', async () => {
    const app = await launchApp();
    await press('Club');
    setServerMatch(app, cancelledMatch);

    await openDetail();
    await press('Back');

    expect(screen.getByText('Cancelled')).toBeVisible();
  });

  it('is refetched after a mutation of one of its activities', async () => {
    const app = await launchApp();
    await press('Club');
    await openDetail();
    setServerMatch(app, cancelledMatch);
    app.server.respond('cancelMatch', cancelledMatch);
    app.server.hang('getMatch');

    await pressMenuAction('Cancel match');
    await press('Cancel match');
    await press('Back');

    expect(screen.getByText('Cancelled')).toBeVisible();
  });
});

it('does not refetch Home after an equal detail', async () => {
  const { server } = await launchApp();

  await openDetail();
  await press('Back');

  expect(server.getRequests('getHome')).toHaveLength(1);
});

it('refetches Home once when getHome and getMatch keep differing', async () => {
  const { server } = await launchApp();
  server.respond('getMatch', answeredMatch);

  await openDetail();
  await advanceTimers(20_000);

  expect(server.getRequests('getHome')).toHaveLength(2);
});
